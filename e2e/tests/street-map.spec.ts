import { signInToConsole } from '../support/console';
import { expect, test } from '../support/fixtures';
import { stubGoogleMaps } from '../support/google-maps-stub';
import { raiseAlert } from '../support/phone-client';

test.use({ serverEnv: { GOOGLE_MAPS_API_KEY: 'test-maps-key' } });

test('the tracking page loads Google Maps only on a tap, without the token', async ({ page, servers }) => {
  const requests = await stubGoogleMaps(page, 'load');
  const trackingUrl = await (await raiseAlert(servers, { name: 'Thandi' })).getTrackingUrl();
  await page.goto(trackingUrl);
  await expect(page.getByTestId('tracking-coordinates')).toBeVisible();
  expect(requests).toHaveLength(0);

  await page.getByTestId('show-map-button').click();

  await expect(page.getByText('Stub map at -26.2612,27.8631')).toBeVisible();
  expect(JSON.stringify(requests)).not.toContain(trackingUrl.split('/').at(-1));
});

test('the tracking page can be reloaded after the map has loaded', async ({ page, servers }) => {
  await stubGoogleMaps(page, 'load');
  await page.goto(await (await raiseAlert(servers, { name: 'Thandi' })).getTrackingUrl());
  await page.getByTestId('show-map-button').click();

  await page.reload();

  await expect(page.getByTestId('tracking-coordinates')).toBeVisible();
});

test('the tracking page keeps the trail when the map fails', async ({ page, servers }) => {
  await stubGoogleMaps(page, 'fail');
  await page.goto(await (await raiseAlert(servers, { name: 'Thandi' })).getTrackingUrl());

  await page.getByTestId('show-map-button').click();

  await expect(page.getByTestId('map-message')).toContainText('did not load');
  await expect(page.getByTestId('tracking-trail')).toBeVisible();
});

test('the console shows Google Maps and falls back when Google rejects the key', async ({
  page,
  servers,
}) => {
  await stubGoogleMaps(page, 'load');
  await raiseAlert(servers, { name: 'Thandi' });
  await signInToConsole(page, servers.apiUrl);
  await expect(page.getByTestId('street-map')).toHaveText('Stub map at -26.2612,27.8631');

  await page.evaluate('gm_authFailure()');

  await expect(page.getByTestId('map-notice')).toContainText('Street map unavailable');
  await expect(page.getByTestId('alert-trail').locator('polyline')).toBeAttached();
});
