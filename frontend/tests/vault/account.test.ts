import { MAX_PIN_ATTEMPT_COUNT } from '../../src/vault/lock/attempt-counter';
import {
  createBytes,
  createPhone,
  flushMicrotasks,
  OTHER_PIN,
  PIN,
  TestPhone,
  waitUntil,
  WRONG_PIN,
} from './test-phone';

it('brings everything back after a sign-out with a new session and the PIN', async () => {
  const phone = await createPhone();
  phone.platform.network.setOnline(false);
  const id = await phone.saveFile(createBytes(10));
  await phone.vault.credentials.changePin(OTHER_PIN);
  await phone.vault.account.signOut();
  phone.platform.network.setOnline(true);
  await phone.start();
  expect(phone.vault.state.get().status).toBe('signed-out');
  expect(phone.server.calls).toContain('signOut');

  await phone.unlock(OTHER_PIN);
  await phone.vault.account.linkOpenVault(phone.server.signIn());
  await phone.waitUntilSynced(id);
  expect(phone.account.files.has(id)).toBe(true);
});

it('returns to the first account after a sign-out if the key registration response was lost', async () => {
  const phone = await new TestPhone().start();
  phone.server.afterKeyUpdate = () => {
    phone.server.afterKeyUpdate = () => {};
    phone.platform.network.setOnline(false);
    throw new Error('the response was lost');
  };
  await phone.createVault();
  await phone.vault.account.signOut();
  phone.platform.network.setOnline(true);
  await phone.unlock();
  await phone.vault.account.linkOpenVault(phone.server.signIn());
  const id = await phone.saveNote('case');
  await flushMicrotasks();
  expect(phone.account.records.has(id)).toBe(true);
});

it('registers the key with the new account after a sign-out if it never reached the server', async () => {
  const phone = await new TestPhone().start();
  phone.platform.network.setOnline(false);
  await phone.createVault();
  await phone.vault.account.signOut();
  phone.platform.network.setOnline(true);
  await phone.unlock();
  const { sessionToken } = await phone.vault.account.linkOpenVault(phone.server.signIn());
  await flushMicrotasks();
  expect(phone.server.getAccount(sessionToken).key).not.toBeNull();
});

it('keeps only the deletion request after an offline deletion, and delivers it later', async () => {
  const phone = await createPhone();
  await phone.saveFile(createBytes(10));
  phone.platform.network.setOnline(false);
  await phone.vault.account.deleteAccount();
  await phone.start();
  expect(phone.vault.state.get().status).toBe('absent');
  expect([...phone.files.contents.keys(), ...phone.platform.secureStorage.items.keys()]).toEqual([
    'vault.pending-requests',
  ]);

  phone.platform.network.setOnline(true);
  await waitUntil(() => phone.dumpStorage() === '');
  expect(phone.account.isDeleted).toBe(true);
});

it('undoes a forced deletion with the recovery code', async () => {
  const phone = await createPhone();
  await phone.saveNote('case');
  await flushMicrotasks();
  const code = phone.vault.credentials.getRecoveryCode();
  await phone.vault.account.deleteAccount();
  await waitUntil(() => phone.account.isDeleted);
  const newPhone = await new TestPhone(phone.server).start();
  await newPhone.restore(code);
  expect(await newPhone.listNotes()).toEqual(['case']);
});

describe('a new vault', () => {
  async function createPhoneWithTwoVaults() {
    const phone = await createPhone();
    await phone.saveNote('old');
    phone.vault.lock();
    const oldAccount = phone.account;
    await phone.createVault(OTHER_PIN);
    return { phone, oldAccount };
  }

  it('starts empty, and the old PIN still opens the old vault', async () => {
    const { phone } = await createPhoneWithTwoVaults();
    expect(await phone.listNotes()).toEqual([]);
    await phone.start();
    await phone.unlock(PIN);
    expect(await phone.listNotes()).toEqual(['old']);
  });

  it("keeps the old vault's backup in the old account", async () => {
    const { phone, oldAccount } = await createPhoneWithTwoVaults();
    await phone.unlock(PIN);
    await phone.saveNote('later');
    await flushMicrotasks();
    expect([oldAccount.records.size, phone.account.records.size]).toEqual([2, 0]);
  });

  it('can be left for the old vault again', async () => {
    const { phone, oldAccount } = await createPhoneWithTwoVaults();
    await phone.unlock(PIN);
    const { sessionToken } = await phone.vault.account.makeOpenVaultPrimary();
    expect(phone.server.getAccount(sessionToken)).toBe(oldAccount);
    expect(phone.vault.state.get().isEarlierVault).toBe(false);
  });

  async function createPhoneWithFailedAttempts(attemptCount: number) {
    const phone = await createPhone();
    phone.vault.lock();
    for (let index = 0; index < attemptCount; index += 1) await phone.unlock(WRONG_PIN);
    return phone;
  }

  it("counts its PIN toward the old vault's attempt limit", async () => {
    const phone = await createPhoneWithFailedAttempts(MAX_PIN_ATTEMPT_COUNT - 1);
    await phone.createVault(OTHER_PIN);
    phone.vault.lock();
    expect((await phone.unlock(PIN)).outcome).not.toBe('correct');
  });

  it.each([PIN, OTHER_PIN])('is refused with pin=%s while the old vault is locked out', async (pin) => {
    const phone = await createPhoneWithFailedAttempts(MAX_PIN_ATTEMPT_COUNT);
    await expect(phone.createVault(pin)).rejects.toMatchObject({ code: 'account_switch_unavailable' });
  });

  it('cannot be used to delete the old vault', async () => {
    const { phone, oldAccount } = await createPhoneWithTwoVaults();
    await phone.vault.account.deleteAccount();
    await phone.start();
    await phone.createVault(PIN);
    expect(await phone.listNotes()).toEqual(['old']);
    expect(oldAccount.isDeleted).toBe(false);
  });
});
