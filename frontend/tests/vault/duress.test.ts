import type { Vault } from '../../src/vault/vault';
import { createBytes, createPhone, DURESS_PIN, flushMicrotasks, OTHER_PIN, PIN } from './test-phone';

async function createDuressPhone({ raisesSilentAlert = false } = {}) {
  const phone = await createPhone();
  await phone.saveNote('real');
  await phone.vault.credentials.confirmRecoveryCode();
  const recoveryCode = phone.vault.credentials.getRecoveryCode();
  await phone.vault.credentials.setDuressPin(DURESS_PIN, { raisesSilentAlert });
  await flushMicrotasks();
  phone.vault.lock();
  return { phone, recoveryCode };
}

it('opens an empty, working vault that sends nothing to the server', async () => {
  const { phone } = await createDuressPhone();
  phone.server.calls.length = 0;
  expect(await phone.unlock(DURESS_PIN)).toEqual({ outcome: 'duress' });
  expect(await phone.listNotes()).toEqual([]);
  const id = await phone.saveFile(createBytes(10));
  await phone.start();
  await phone.unlock(DURESS_PIN);
  expect(await phone.vault.evidence.verifyIntegrity(id)).toBe(true);
  expect(phone.server.calls).toEqual([]);
});

it('shows an item as backed up once the phone is online, without a request or a receipt', async () => {
  const { phone } = await createDuressPhone();
  await phone.unlock(DURESS_PIN);
  phone.platform.network.setOnline(false);
  phone.server.calls.length = 0;
  const id = await phone.saveFile(createBytes(10));
  expect(phone.getSyncState(id)).toBe('local');

  phone.platform.network.setOnline(true);
  await phone.waitUntilSynced(id);
  expect(await phone.vault.evidence.getItem(id)).toMatchObject({
    backedUpAt: expect.any(String),
    receipt: null,
  });
  expect(phone.vault.backup.getUnsyncedCount()).toBe(0);
  expect(phone.server.calls).toEqual([]);
});

it('shows items as backed up in a decoy that was deleted and reopened', async () => {
  const { phone } = await createDuressPhone();
  await phone.unlock(DURESS_PIN);
  await phone.vault.account.deleteAccount();
  await phone.createVault(DURESS_PIN);
  const id = await phone.saveFile(createBytes(10));
  await phone.waitUntilSynced(id);
  expect(phone.vault.isDecoyOpen()).toBe(true);
});

it('shows the state of a vault with no duress PIN, and another recovery code', async () => {
  const { phone, recoveryCode } = await createDuressPhone();
  await phone.unlock(PIN);
  const realState = phone.vault.state.get();
  await phone.unlock(DURESS_PIN);
  expect(phone.vault.state.get()).toEqual({
    ...realState,
    duressSettings: null,
    openVaultId: expect.any(String),
  });
  expect(phone.vault.credentials.getRecoveryCode()).not.toBe(recoveryCode);
});

it('does the same key derivations and writes for the duress PIN as for the real PIN', async () => {
  const { phone } = await createDuressPhone();
  const spies = [
    jest.spyOn(phone.adapters.crypto, 'derivePbkdf2Key'),
    jest.spyOn(phone.platform.secureStorage, 'removeItem'),
    jest.spyOn(phone.platform.secureStorage, 'setItem'),
  ];
  const countCalls = async (pin: string) => {
    spies.forEach((spy) => spy.mockClear());
    await phone.vault.unlock(pin);
    return spies.map((spy) => spy.mock.calls.length);
  };
  expect(await countCalls(DURESS_PIN)).toEqual(await countCalls(PIN));
});

it.each([
  ['unlock', DURESS_PIN, true, 1],
  ['unlock', DURESS_PIN, false, 0],
  ['unlock', PIN, true, 0],
  ['verifyPin', DURESS_PIN, true, 0],
] as const)(
  '%s(%s) with raisesSilentAlert=%s raises %i silent alerts',
  async (method, pin, raisesSilentAlert, expectedCount) => {
    const { phone } = await createDuressPhone({ raisesSilentAlert });
    const listener = jest.fn();
    phone.vault.subscribeToSilentAlerts(listener);
    await phone.vault[method](pin);
    expect(listener).toHaveBeenCalledTimes(expectedCount);
  },
);

it.each<[string, (vault: Vault) => Promise<void>]>([
  ['a PIN change', (vault) => vault.credentials.changePin(OTHER_PIN)],
  ['a PIN change to the real PIN', (vault) => vault.credentials.changePin(PIN)],
  ['a new recovery code', (vault) => vault.credentials.replaceRecoveryCode(DURESS_PIN)],
  ['a new duress PIN', (vault) => vault.credentials.setDuressPin(OTHER_PIN, { raisesSilentAlert: true })],
  ['removing the duress PIN', (vault) => vault.credentials.removeDuressPin()],
  ['the Wi-Fi preference', (vault) => vault.backup.setWifiOnly(true)],
  ['a sign-out', (vault) => vault.account.signOut()],
  ['an account deletion', (vault) => vault.account.deleteAccount()],
])('leaves the real vault whole after %s in the decoy', async (_name, runAction) => {
  const { phone } = await createDuressPhone();
  await phone.unlock(PIN);
  const entryKey = `vault.entry.${phone.vault.state.get().openVaultId}`;
  const realEntry = phone.platform.secureStorage.items.get(entryKey);
  await phone.unlock(DURESS_PIN);
  phone.server.calls.length = 0;
  await runAction(phone.vault);
  await phone.start();

  expect(phone.server.calls).toEqual([]);
  expect(phone.platform.secureStorage.items.get(entryKey)).toBe(realEntry);
  await phone.unlock(PIN);
  expect(await phone.listNotes()).toEqual(['real']);
});

it('keeps the duress settings until a removal of the duress PIN succeeds', async () => {
  const { phone } = await createDuressPhone({ raisesSilentAlert: true });
  await phone.unlock(PIN);
  jest.spyOn(phone.files, 'remove').mockRejectedValueOnce(new Error('Injected file removal failure'));
  await expect(phone.vault.credentials.removeDuressPin()).rejects.toThrow();
  expect(phone.vault.state.get().duressSettings).toEqual({ raisesSilentAlert: true });

  await phone.vault.credentials.removeDuressPin();
  expect(phone.vault.state.get().duressSettings).toBeNull();
  expect(await phone.unlock(DURESS_PIN)).toMatchObject({ outcome: 'wrong' });
});

it('looks like a new phone after a deletion in the decoy, until the real PIN is chosen again', async () => {
  const { phone } = await createDuressPhone();
  const { token } = phone;
  await phone.unlock(DURESS_PIN);
  await phone.vault.account.deleteAccount();
  await phone.start();
  expect(phone.vault.state.get().status).toBe('absent');
  expect(await phone.createVault(PIN)).toEqual({ result: 'reopened', sessionToken: token });
  expect(await phone.listNotes()).toEqual(['real']);
});

it('refuses one PIN for both vaults', async () => {
  const { phone } = await createDuressPhone();
  await phone.unlock(PIN);
  await expect(phone.vault.credentials.changePin(DURESS_PIN)).rejects.toMatchObject({ code: 'pin_in_use' });
  await expect(phone.vault.credentials.setDuressPin(PIN, { raisesSilentAlert: false })).rejects.toMatchObject(
    { code: 'pin_in_use' },
  );
});

describe('a duress PIN that is set in the decoy', () => {
  async function createPhoneWithNestedDecoy() {
    const { phone } = await createDuressPhone();
    await phone.unlock(DURESS_PIN);
    await phone.saveNote('decoy');
    await phone.vault.credentials.setDuressPin(OTHER_PIN, { raisesSilentAlert: false });
    await phone.start();
    return phone;
  }

  it('opens another empty vault', async () => {
    const phone = await createPhoneWithNestedDecoy();

    expect(await phone.unlock(OTHER_PIN)).toEqual({ outcome: 'duress' });
    expect(await phone.listNotes()).toEqual([]);
  });

  it('relinks the real account after a sign-out there', async () => {
    const phone = await createPhoneWithNestedDecoy();
    await phone.unlock(OTHER_PIN);
    await phone.vault.account.signOut();
    await phone.unlock(OTHER_PIN);

    const link = await phone.vault.account.linkOpenVault(phone.server.signIn());

    expect(link).toEqual({ result: 'reopened', sessionToken: phone.token });
  });

  it.each<[string, string, (vault: Vault) => Promise<void>]>([
    ['the first duress PIN is removed', PIN, (vault) => vault.credentials.removeDuressPin()],
    ["the decoy's account is deleted", DURESS_PIN, (vault) => vault.account.deleteAccount()],
  ])('opens nothing after %s', async (_name, pin, runAction) => {
    const phone = await createPhoneWithNestedDecoy();
    await phone.unlock(pin);

    await runAction(phone.vault);

    expect(await phone.unlock(OTHER_PIN)).toMatchObject({ outcome: 'wrong' });
  });
});
