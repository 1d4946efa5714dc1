import { computeSha256 } from '../fakes/vault-server';
import {
  createBytes,
  createPhone,
  flushMicrotasks,
  MEBIBYTE,
  NOTE_RECORD,
  OTHER_PIN,
  PIN,
  TestPhone,
  waitUntil,
  WRONG_PIN,
} from './test-phone';

const bytes = createBytes(2 * MEBIBYTE + 1);

async function createBackedUpPhone() {
  const phone = await createPhone();
  await phone.saveNote('case');
  const id = await phone.saveFile(bytes);
  await phone.waitUntilSynced(id);
  return {
    phone,
    id,
    code: phone.vault.credentials.getRecoveryCode(),
    newPhone: await new TestPhone(phone.server).start(),
  };
}

it('restores records first and files on demand', async () => {
  const { id, code, newPhone } = await createBackedUpPhone();
  await newPhone.restore(code);
  expect(await newPhone.listNotes()).toEqual(['case']);
  expect(await newPhone.vault.evidence.isOnPhone(id)).toBe(false);
  expect(await newPhone.hashFile(id)).toBe(computeSha256(bytes));
  expect(newPhone.getSyncState(id)).toBe('synced');
});

it('stores nothing after the recovery code with a wrong PIN', async () => {
  const { code, newPhone } = await createBackedUpPhone();
  await expect(newPhone.restore(code, { pin: WRONG_PIN })).rejects.toMatchObject({
    code: 'credentials_refused',
  });
  expect(newPhone.dumpStorage()).toBe('');
});

it('resumes an interrupted download', async () => {
  const { phone, id, code, newPhone } = await createBackedUpPhone();
  await newPhone.restore(code);
  await expect(
    newPhone.vault.evidence.verifyIntegrity(id, () => newPhone.vault.lock()),
  ).rejects.toMatchObject({ code: 'vault_locked' });
  await newPhone.unlock();
  expect(await newPhone.hashFile(id)).toBe(computeSha256(bytes));
  expect(phone.server.calls.filter((call) => call === 'downloadFileRange')).toHaveLength(3);
});

it('offers a deleted item back, with its file', async () => {
  const { phone, id, code, newPhone } = await createBackedUpPhone();
  await phone.vault.evidence.delete(id);
  await flushMicrotasks();
  await newPhone.restore(code, { shouldUndelete: true });
  expect(await newPhone.hashFile(id)).toBe(computeSha256(bytes));
});

it('leaves a deleted item deleted if she declines', async () => {
  const { phone, id, code, newPhone } = await createBackedUpPhone();
  await phone.vault.evidence.delete(id);
  await flushMicrotasks();
  await newPhone.restore(code);
  expect(await newPhone.vault.evidence.list()).toEqual([]);
});

it('does not show an item as backed up if its file never left the earlier phone', async () => {
  const { phone, code, newPhone } = await createBackedUpPhone();
  phone.vault.backup.setThrottled(true);
  const id = await phone.saveFile(createBytes(10));
  await flushMicrotasks();
  await newPhone.restore(code);
  expect(newPhone.vault.backup.getState(id)).toMatchObject({
    syncState: 'failed',
    failure: 'file_unavailable',
  });
});

it('tells the replaced phone, which keeps its unsynced items', async () => {
  const { phone, code, newPhone } = await createBackedUpPhone();
  await newPhone.restore(code);
  const id = await phone.saveFile(createBytes(10));
  await waitUntil(() => phone.vault.state.get().backupConnection === 'replaced');
  expect(await phone.vault.evidence.verifyIntegrity(id)).toBe(true);
});

it('asks for a restore if app data is present and the secure store is empty, then finds unsynced items', async () => {
  const { phone, code } = await createBackedUpPhone();
  phone.platform.network.setOnline(false);
  const id = await phone.saveFile(createBytes(10));
  phone.platform.secureStorage.items.clear();
  await phone.start();
  expect(phone.vault.state.get().status).toBe('keys-missing');
  phone.platform.network.setOnline(true);
  await phone.restore(code);
  await phone.waitUntilSynced(id);
});

it('restores with the PIN alone if the keychain survived an uninstall', async () => {
  const { phone } = await createBackedUpPhone();
  phone.files.contents.clear();
  await phone.start();
  expect(phone.vault.state.get().status).toBe('signed-out');
  await phone.unlock();
  await phone.vault.account.linkOpenVault(phone.server.signIn());
  await phone.vault.restore.downloadRecords();
  expect(await phone.listNotes()).toEqual(['case']);
});

describe('changing credentials', () => {
  it('opens with the new PIN only', async () => {
    const { phone } = await createBackedUpPhone();
    await phone.vault.credentials.changePin(OTHER_PIN);
    await phone.start();
    expect([(await phone.unlock(PIN)).outcome, (await phone.unlock(OTHER_PIN)).outcome]).toEqual([
      'wrong',
      'correct',
    ]);
  });

  it('queues offline changes and delivers the last one while locked', async () => {
    const { phone, code, newPhone } = await createBackedUpPhone();
    phone.platform.network.setOnline(false);
    for (const pin of ['111111', '222222', '333333', '444444', '555555', OTHER_PIN])
      await phone.vault.credentials.changePin(pin);
    await phone.start();
    expect(phone.vault.state.get().hasPendingKeyChange).toBe(true);
    expect(
      Math.max(...[...phone.platform.secureStorage.items.values()].map(({ length }) => length)),
    ).toBeLessThan(1600);
    phone.platform.network.setOnline(true);
    await waitUntil(() => !phone.vault.state.get().hasPendingKeyChange);
    await newPhone.restore(code, { pin: OTHER_PIN });
  });

  it('delivers a second change after the response to the first was lost', async () => {
    const { phone, code, newPhone } = await createBackedUpPhone();
    phone.server.afterKeyUpdate = jest.fn().mockImplementationOnce(() => {
      phone.platform.network.setOnline(false);
      throw new Error('response lost');
    });
    await phone.vault.credentials.changePin('111111');
    await phone.vault.credentials.changePin(OTHER_PIN);
    phone.platform.network.setOnline(true);
    await waitUntil(() => !phone.vault.state.get().hasPendingKeyChange);
    await newPhone.restore(code, { pin: OTHER_PIN });
    expect(await newPhone.listNotes()).toEqual(['case']);
  });

  it('invalidates the old recovery code and asks her to save the new one', async () => {
    const { phone, code, newPhone } = await createBackedUpPhone();
    await phone.vault.credentials.confirmRecoveryCode();
    await phone.vault.credentials.replaceRecoveryCode(PIN);
    await flushMicrotasks();
    expect(phone.vault.state.get().isRecoveryCodeConfirmed).toBe(false);
    await expect(newPhone.restore(code)).rejects.toMatchObject({ code: 'credentials_refused' });
    await newPhone.restore(phone.vault.credentials.getRecoveryCode());
  });
});

it('keeps an edit that the backup delivers while a restore is downloading the older version', async () => {
  const phone = await createPhone();
  const id = await phone.saveNote('old');
  await flushMicrotasks();
  const oldRecord = { ...phone.account.records.get(id)! };
  phone.platform.network.setOnline(false);
  await phone.vault.records.save(NOTE_RECORD, { id, text: 'new' });
  phone.server.afterListing = async () => {
    phone.platform.network.setOnline(true);
    await waitUntil(() => phone.account.records.get(id)!.ciphertext !== oldRecord.ciphertext);
  };
  await phone.vault.restore.downloadRecords();
  expect(await phone.listNotes()).toEqual(['new']);
});

it('still uploads the file of an item that another phone deleted and she brings back', async () => {
  const phone = await createPhone();
  const code = phone.vault.credentials.getRecoveryCode();
  phone.server.beforePart = () => Promise.reject(new Error('reset'));
  const id = await phone.saveFile(createBytes(10));
  await flushMicrotasks();
  const newPhone = await new TestPhone(phone.server).start();
  await newPhone.restore(code);
  await newPhone.vault.evidence.delete(id);
  await flushMicrotasks();

  await phone.restore(code, { shouldUndelete: true });
  phone.server.beforePart = async () => {};
  phone.vault.backup.retryNow();
  await flushMicrotasks();
  expect(phone.account.files.get(id)).toMatchObject({ isComplete: true, isDeleted: false });
});
