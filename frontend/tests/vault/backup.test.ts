import { randomUUID } from 'node:crypto';

import { PART_SIZE_BYTES } from '../../src/vault/backup/file-upload';
import {
  createBytes,
  createPhone,
  flushMicrotasks,
  MEBIBYTE,
  NOTE_RECORD,
  waitUntil,
  type TestPhone,
} from './test-phone';

const LARGE_SIZE_BYTES = 9 * MEBIBYTE;

async function saveRecording(phone: TestPhone) {
  const alertId = randomUUID();
  await phone.vault.panicRecordings.appendChunk({
    alertId,
    startedAt: new Date().toISOString(),
    sequence: 0,
    muLaw: createBytes(8000),
  });
  await phone.vault.panicRecordings.finish(alertId);
  return alertId;
}

it('keeps an item local while offline and uploads it while locked after a restart', async () => {
  const phone = await createPhone();
  phone.platform.network.setOnline(false);
  const id = await phone.saveFile(createBytes(10));
  await phone.start();
  expect(phone.getSyncState(id)).toBe('local');
  phone.platform.network.setOnline(true);
  await phone.waitUntilSynced(id);
  expect(phone.account.files.get(id)?.isComplete).toBe(true);
});

it('gets the receipt before it uploads the file', async () => {
  const phone = await createPhone();
  await phone.waitUntilSynced(await phone.saveFile(createBytes(10)));
  expect(phone.server.calls.filter((call) => call === 'createReceipt' || call === 'uploadFilePart')).toEqual([
    'createReceipt',
    'uploadFilePart',
  ]);
});

it('uploads small items and panic audio while a large upload is stalled', async () => {
  const phone = await createPhone();
  phone.server.beforePart = (_id, offset) => (offset > 0 ? new Promise(() => {}) : Promise.resolve());
  const largeId = await phone.saveFile(createBytes(LARGE_SIZE_BYTES));
  await phone.waitUntilSynced(await phone.saveFile(createBytes(10)));
  await phone.waitUntilSynced(await saveRecording(phone));
  expect(phone.vault.backup.getState(largeId)).toMatchObject({
    syncState: 'uploading',
    progress: expect.closeTo(4 / 9),
  });
});

it('resumes an interrupted upload from its offset after a restart', async () => {
  const phone = await createPhone();
  phone.server.beforePart = (_id, offset) =>
    offset > 0 ? Promise.reject(new Error('reset')) : Promise.resolve();
  const id = await phone.saveFile(createBytes(LARGE_SIZE_BYTES));
  await waitUntil(() => phone.getSyncState(id) === 'failed');
  phone.server.beforePart = async () => {};
  await phone.start();
  await phone.waitUntilSynced(id);
  expect(phone.server.uploadedParts.map(({ offset }) => offset / PART_SIZE_BYTES)).toEqual([0, 1, 1, 2]);
});

it('retries by itself and sends nothing twice if the last response is lost', async () => {
  jest.useFakeTimers();
  const phone = await createPhone();
  phone.server.afterPart = () => Promise.reject(new Error('response lost'));
  const id = await phone.saveFile(createBytes(10));
  await waitUntil(() => phone.getSyncState(id) === 'failed');
  await jest.advanceTimersByTimeAsync(2000);
  await phone.waitUntilSynced(id);
  expect(phone.server.uploadedParts).toHaveLength(1);
  expect(await phone.vault.evidence.list()).toHaveLength(1);
});

it('holds files for Wi-Fi, but not receipts or panic audio', async () => {
  const phone = await createPhone();
  await phone.vault.backup.setWifiOnly(true);
  phone.platform.network.setWifi(false);
  const id = await phone.saveFile(createBytes(10));
  await phone.waitUntilSynced(await saveRecording(phone));
  expect(phone.getSyncState(id)).toBe('local');
  expect((await phone.vault.evidence.getItem(id)).receipt).not.toBeNull();
  phone.platform.network.setWifi(true);
  await phone.waitUntilSynced(id);
});

it('holds panic audio on mobile data until the alert ends', async () => {
  const phone = await createPhone();
  phone.platform.network.setWifi(false);
  phone.vault.backup.setThrottled(true);
  const alertId = await saveRecording(phone);
  await phone.vault.backup.sendPendingData();
  expect(phone.server.uploadedParts).toEqual([]);

  phone.vault.backup.setThrottled(false);

  await phone.waitUntilSynced(alertId);
});

it('uploads only panic audio on Wi-Fi during an alert', async () => {
  const phone = await createPhone();
  phone.vault.backup.setThrottled(true);
  await phone.saveFile(createBytes(10));
  const alertId = await saveRecording(phone);
  await phone.waitUntilSynced(alertId);
  expect([...phone.account.files.keys()]).toEqual([alertId]);
});

it('warns about a full quota, keeps the item and uploads none of it', async () => {
  const phone = await createPhone();
  phone.server.quotaBytes = 1000;
  await phone.vault.backup.refreshUsage();
  expect([phone.vault.backup.hasQuotaFor(100), phone.vault.backup.hasQuotaFor(2000)]).toEqual([true, false]);
  const id = await phone.saveFile(createBytes(2000));
  await waitUntil(() => phone.vault.backup.getState(id)?.failure === 'quota_exceeded');
  expect(phone.server.uploadedParts).toEqual([]);
  expect(await phone.vault.evidence.verifyIntegrity(id)).toBe(true);
});

it('deletes the server copy of an item that is deleted during its upload', async () => {
  const phone = await createPhone();
  phone.server.beforePart = async (id) => {
    await phone.vault.evidence.delete(id);
    await flushMicrotasks();
  };
  const id = await phone.saveFile(createBytes(10));
  await waitUntil(() => phone.account.files.has(id));
  await flushMicrotasks();
  expect(phone.account.files.get(id)?.isDeleted).toBe(true);
});

it('backs up the last of several quick edits', async () => {
  const phone = await createPhone();
  const id = randomUUID();
  await Promise.all(['a', 'b', 'c'].map((text) => phone.vault.records.save(NOTE_RECORD, { id, text })));
  await flushMicrotasks();
  expect(phone.account.records.get(id)?.ciphertext).toEqual(
    phone.files.getContents(phone.findUri(`records/${id}`)),
  );
});

it('counts each item that is not backed up once', async () => {
  const phone = await createPhone();
  phone.platform.network.setOnline(false);
  await phone.saveFile(createBytes(10));
  await phone.saveNote('draft');
  expect(phone.vault.backup.getUnsyncedCount()).toBe(2);
});
