import { getCurrentLocation } from '../../src/alerts/current-location';
import { createFakeAdapters } from '../support/runtime';
import { setUpAlertTests } from './support';

setUpAlertTests();

function createAdapters(cachedFixAgeMs: number) {
  const adapters = createFakeAdapters();
  const cachedFix = { lat: -26, lng: 28, accuracyM: 50, timestampMs: Date.now() - cachedFixAgeMs };
  adapters.alerts.location.setFix(cachedFix);
  return { adapters, cachedFix, getCurrentFix: jest.spyOn(adapters.alerts.location, 'getCurrentFix') };
}

it('returns a recent cached fix without requesting another', async () => {
  const { adapters, cachedFix, getCurrentFix } = createAdapters(60_000);
  expect(await getCurrentLocation(adapters)).toEqual(cachedFix);
  expect(getCurrentFix).not.toHaveBeenCalled();
});

it('prefers a fresh fix to an old cached one', async () => {
  const { adapters, getCurrentFix } = createAdapters(600_000);
  const freshFix = { lat: -33.9, lng: 18.4, accuracyM: 5, timestampMs: Date.now() };
  getCurrentFix.mockResolvedValue(freshFix);
  expect(await getCurrentLocation(adapters)).toEqual(freshFix);
});

it('returns the old cached fix after a 10 s timeout', async () => {
  const { adapters, cachedFix, getCurrentFix } = createAdapters(600_000);
  getCurrentFix.mockReturnValue(new Promise(() => undefined));
  const request = getCurrentLocation(adapters);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await request).toEqual(cachedFix);
});

it('returns null without the permission', async () => {
  const { adapters } = createAdapters(0);
  adapters.alerts.location.isPermitted = false;
  expect(await getCurrentLocation(adapters)).toBeNull();
});
