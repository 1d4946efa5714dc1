import { waitFor } from '@testing-library/react-native';

import { decodeUtf8 } from '../../src/crypto/bytes';
import { collectBytes } from '../../src/crypto/envelope';
import { getVault } from '../../src/vault/get-vault';
import type { StoredRecord } from '../../src/vault/records/record-kind';
import { setOnline } from '../alerts/support';
import { createFakeAdapters, createTestRuntime } from '../support/runtime';
import { loadFixtureValues, loadFixtureVaults, readFixtureJson } from './fixture-files';
import { DURESS_PIN, PIN } from './test-phone';

const FIXTURE_NAME = 'release-1.0.0';
const ALERT_ID = 'bc6161ee-90a8-4f74-9ff8-e870705d4be6';
const expectedRecords = readFixtureJson<Record<'real' | 'decoy', StoredRecord[]>>(
  `${FIXTURE_NAME}/expected-records.json`,
);

/** The phone was killed offline, 2 s into an alert. It starts a minute later, still offline. */
async function startUpgradedPhone() {
  const adapters = createFakeAdapters();
  const { secureStorage, keyValueStorage, clock } = adapters.platform;
  setOnline(adapters, false);
  clock.setWallTime('2027-01-08T19:43:00Z');
  loadFixtureVaults(adapters.vault.files, FIXTURE_NAME);
  loadFixtureValues(secureStorage, `${FIXTURE_NAME}/secure-storage.json`);
  loadFixtureValues(keyValueStorage, `${FIXTURE_NAME}/key-value-storage.json`);
  const { runtime } = await createTestRuntime({ adapters, isSignedIn: false });
  const vault = getVault(runtime);
  await vault.waitUntilIdle();
  return { runtime, adapters, vault };
}

async function openVault(pin = PIN) {
  const { vault } = await startUpgradedPhone();
  await vault.unlock(pin);
  await vault.waitUntilIdle();
  return vault;
}

it('loads the session and every slice of the app state', async () => {
  const { runtime } = await startUpgradedPhone();

  expect(runtime.session.getToken()).toBe('test-token');
  expect(runtime.store.getState()).toMatchObject({
    account: { language: 'zu', phone: '+27825550147', displayName: 'Thandi' },
    alerts: { isLocationSecret: true, items: [{ id: ALERT_ID, ending: null }] },
    cases: { scheduledIds: [expect.stringMatching(/^case:/)] },
    checkIn: { timer: { deadlineAtMs: Date.parse('2027-01-08T20:42:00Z') } },
    contacts: { items: [{ name: 'Lerato' }, { name: 'Sipho' }, { name: 'Mama' }] },
    findHelp: { cachedList: { services: [] } },
    onboarding: { step: 'complete' },
    quickExit: { isDisguised: true },
    settings: { pendingPreferences: { changes: { isLocationSecret: true } } },
    storageStatus: { hasUnreadableData: false },
  });
});

it('delivers the open alert with its contacts and unsent audio', async () => {
  const { adapters } = await startUpgradedPhone();
  const { server } = adapters.alerts;

  setOnline(adapters, true);

  await waitFor(() => expect(server.getReceivedEvents('audio.chunk')).toHaveLength(2));
  expect(server.alerts.get(ALERT_ID)?.contacts).toMatchObject([{ name: 'Lerato' }, { name: 'Sipho' }]);
});

it('keeps the count of wrong PINs', async () => {
  const { vault } = await startUpgradedPhone();

  expect(vault.lockout.getRemainingAttemptCount()).toBe(4);
});

it.each([
  ['real', PIN],
  ['decoy', DURESS_PIN],
] as const)('reads every record of the %s vault', async (name, pin) => {
  const vault = await openVault(pin);
  // The unlock applies a pending edit to the written entry.
  const unchangedRecords = expectedRecords[name].filter(
    ({ value }) => !('type' in value && value.type === 'text'),
  );

  expect(await vault.records.listAll()).toEqual(expect.arrayContaining(unchangedRecords));
  expect(vault.getUnreadableCount()).toBe(0);
});

it('reads every file, and joins the interrupted recording', async () => {
  const vault = await openVault();
  const items = await vault.evidence.list();

  expect(items.map(({ type }) => type).sort()).toEqual(['audio', 'photo', 'text']);
  for (const { id } of items) expect(await vault.evidence.verifyIntegrity(id)).toBe(true);
});

it('applies the title that was typed while locked to its entry', async () => {
  const vault = await openVault();
  const { id } = (await vault.evidence.list()).find(({ type }) => type === 'text')!;

  await waitFor(async () => expect((await vault.evidence.getItem(id)).title).toBe('Typed while locked'));
  expect(decodeUtf8(await collectBytes(vault.evidence.readSegments(id)))).toBe('He came at ten.');
});
