import { RECONCILIATION_INTERVAL_MS } from '../../src/vault/backup/reconciliation';
import {
  createBytes,
  createPhone,
  DURESS_PIN,
  flushMicrotasks,
  NOTE_RECORD,
  PIN,
  TestPhone,
} from './test-phone';

async function unlockAgain(phone: TestPhone, pin = PIN) {
  phone.vault.lock();
  await phone.unlock(pin);
  await flushMicrotasks();
}

function eraseServerData({ account }: TestPhone) {
  account.records.clear();
  account.files.clear();
}

async function createPhoneWithFile() {
  const phone = await createPhone();
  const id = await phone.saveFile(createBytes(10));
  await phone.waitUntilSynced(id);
  return { phone, id };
}

it('uploads a lost item again, so that another phone can restore it', async () => {
  const { phone, id } = await createPhoneWithFile();
  const expectedHash = await phone.hashFile(id);
  eraseServerData(phone);
  await unlockAgain(phone);
  const newPhone = await new TestPhone(phone.server).start();
  await newPhone.restore(phone.vault.credentials.getRecoveryCode());
  expect(await newPhone.hashFile(id)).toBe(expectedHash);
});

it('keeps the original receipt', async () => {
  const { phone } = await createPhoneWithFile();
  eraseServerData(phone);
  await unlockAgain(phone);
  expect(phone.server.calls.filter((call) => call === 'createReceipt')).toHaveLength(1);
});

it('uploads a lost edit once the interval has elapsed', async () => {
  const phone = await createPhone();
  const id = await phone.saveNote('first');
  await unlockAgain(phone);
  const olderRecord = phone.account.records.get(id)!;
  await phone.vault.records.save(NOTE_RECORD, { id, text: 'second' });
  await flushMicrotasks();
  const expectedRecord = phone.account.records.get(id);
  phone.account.records.set(id, olderRecord);
  const { clock } = phone.platform;
  const laterTimeMs = clock.getWallTimeMs() + RECONCILIATION_INTERVAL_MS;
  jest.spyOn(clock, 'getWallTimeMs').mockReturnValue(laterTimeMs);
  await unlockAgain(phone);
  expect(phone.account.records.get(id)).toEqual(expectedRecord);
});

it('does not upload an item that is deleted during the comparison', async () => {
  const { phone, id } = await createPhoneWithFile();
  eraseServerData(phone);
  phone.server.afterListing = () => phone.vault.evidence.delete(id);
  await unlockAgain(phone);
  expect([phone.account.records.size, phone.account.files.size]).toEqual([0, 0]);
});

it('reports a lost file that the phone does not hold', async () => {
  const { phone, id } = await createPhoneWithFile();
  phone.files.contents.delete(phone.findUri(`/files/${id}`));
  eraseServerData(phone);
  await unlockAgain(phone);
  expect(phone.vault.backup.getState(id)?.failure).toBe('file_unavailable');
});

it('lists no records within the interval while the usage matches', async () => {
  const { phone } = await createPhoneWithFile();
  await unlockAgain(phone);
  phone.server.calls.length = 0;
  await unlockAgain(phone);
  expect(phone.server.calls).not.toContain('listRecords');
});

it('makes no request in the decoy', async () => {
  const { phone } = await createPhoneWithFile();
  await phone.vault.credentials.setDuressPin(DURESS_PIN, { raisesSilentAlert: false });
  eraseServerData(phone);
  phone.server.calls.length = 0;
  await unlockAgain(phone, DURESS_PIN);
  expect(phone.server.calls).toEqual([]);
});
