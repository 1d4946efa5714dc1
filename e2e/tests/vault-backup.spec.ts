import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, test } from '../support/fixtures';
import { NodeVault, VAULT_PIN, writeRandomFile } from '../support/node-vault';
import { PhoneClient } from '../support/phone-client';
import { executeSql } from '../support/server-storage';

const MARKER = 'PLAINTEXT-MARKER';
const textEntry = {
  content: { text: MARKER },
  type: 'text',
  origin: 'written',
  fileName: 'entry.txt',
  mimeType: 'text/plain',
} as const;

async function readAllFiles(directory: string) {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  const paths = entries.filter((entry) => entry.isFile()).map((entry) => join(entry.parentPath, entry.name));
  return (await Promise.all(paths.map((path) => readFile(path, 'latin1')))).join();
}

test('a file of several parts comes back identical on another phone and number', async ({ servers }, {
  outputDir,
}) => {
  using phone = await NodeVault.start(servers, outputDir);
  using newPhone = await NodeVault.start(servers, outputDir);
  const { recoveryCode } = await phone.createVault();
  const sha256 = await writeRandomFile(`${outputDir}/source`, 9);
  const id = await phone.saveFile(`${outputDir}/source`);
  await phone.waitUntilSynced(id);

  await newPhone.restoreVault(recoveryCode);
  expect(await newPhone.hashFile(id)).toBe(sha256);

  await phone.vault.backup.refreshUsage();
  expect(phone.vault.state.get().backupConnection).toBe('replaced');
});

test('the SMS code alone, and the recovery code without the PIN, yield nothing', async ({ servers }, {
  outputDir,
}) => {
  using phone = await NodeVault.start(servers, outputDir);
  using newPhone = await NodeVault.start(servers, outputDir);
  const { recoveryCode } = await phone.createVault();
  const id = await phone.vault.evidence.save(textEntry);
  await phone.waitUntilSynced(id);

  const { token } = await PhoneClient.signUp(servers, { name: 'Other' });
  const response = await fetch(`${servers.apiUrl}/evidence/${id}`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  expect(response.status).toBe(404);
  await expect(newPhone.restoreVault(recoveryCode, '000000')).rejects.toMatchObject({
    code: 'credentials_refused',
  });
});

test('a restore undoes the deletion of an item and of the account, after a PIN change', async ({ servers }, {
  outputDir,
}) => {
  using phone = await NodeVault.start(servers, outputDir);
  using newPhone = await NodeVault.start(servers, outputDir);
  const { client, recoveryCode } = await phone.createVault();
  const getStatus = async (path: string) =>
    (await fetch(servers.apiUrl + path, { headers: { Authorization: `Bearer ${client.token}` } })).status;
  const id = await phone.vault.evidence.save(textEntry);
  await phone.waitUntilSynced(id);
  await phone.vault.evidence.delete(id);
  await expect.poll(() => getStatus(`/evidence/${id}`)).not.toBe(200);
  await phone.vault.credentials.changePin('730154');
  await expect.poll(() => phone.vault.state.get().hasPendingKeyChange).toBe(false);
  await expect.poll(async () => (await phone.vault.restore.downloadRecords()).deletedRecords).toHaveLength(2);
  await phone.vault.account.deleteAccount();
  await expect.poll(() => getStatus('/account')).toBe(401);

  await newPhone.restoreVault(recoveryCode, '730154');
  await newPhone.waitUntilSynced(id);
  expect(await newPhone.hashFile(id)).toBe(createHash('sha256').update(MARKER).digest('hex'));
});

test('an unlock brings back an item that a restored server holds as deleted', async ({ servers }, {
  outputDir,
}) => {
  using phone = await NodeVault.start(servers, outputDir);
  const { client } = await phone.createVault();
  const id = await phone.vault.evidence.save(textEntry);
  await phone.waitUntilSynced(id);
  for (const table of ['vault_records', 'evidence_files'])
    executeSql(servers, `UPDATE ${table} SET deleted_at = now() WHERE id = '${id}'`);
  phone.vault.lock();

  await phone.vault.unlock(VAULT_PIN);

  const headers = { Authorization: `Bearer ${client.token}` };
  await expect
    .poll(async () => (await fetch(`${servers.apiUrl}/evidence/${id}`, { headers })).status)
    .toBe(200);
  await expect.poll(async () => (await phone.vault.restore.downloadRecords()).deletedRecords).toEqual([]);
});

test('a vault whose account a restored server lacks is backed up again', async ({ servers }, {
  outputDir,
}) => {
  using phone = await NodeVault.start(servers, outputDir);
  using newPhone = await NodeVault.start(servers, outputDir);
  const { recoveryCode } = await phone.createVault();
  const id = await phone.vault.evidence.save(textEntry);
  await phone.waitUntilSynced(id);
  executeSql(servers, `DELETE FROM users WHERE id = (SELECT user_id FROM vault_records WHERE id = '${id}')`);
  await phone.vault.backup.refreshUsage();

  await phone.vault.account.linkOpenVault((await PhoneClient.signUp(servers, { name: 'Thandi' })).token);
  await phone.vault.waitUntilIdle();
  await phone.waitUntilSynced(id);

  await newPhone.restoreVault(recoveryCode);
  expect(await newPhone.hashFile(id)).toBe(createHash('sha256').update(MARKER).digest('hex'));
});

test("marker text is in no request, none of the phone's files, the media directory or the logs", async ({
  servers,
}, { outputDir }) => {
  using phone = await NodeVault.start(servers, outputDir);
  const requestBodies: string[] = [];
  phone.http.interceptors.request.use((request) => {
    requestBodies.push(JSON.stringify(request.data ?? null));
    return request;
  });
  const { recoveryCode } = await phone.createVault();
  await phone.waitUntilSynced(await phone.vault.evidence.save({ ...textEntry, title: MARKER, note: MARKER }));

  const ciphertexts = [...requestBodies.join().matchAll(/"ciphertext":"([^"]+)"/g)].map(([, value]) =>
    atob(value!),
  );
  const everything = [
    ...requestBodies,
    ...ciphertexts,
    await readAllFiles(phone.directory),
    await readAllFiles(servers.directory),
  ].join();
  expect(ciphertexts).not.toEqual([]);
  expect([MARKER, recoveryCode, `"${VAULT_PIN}"`].filter((secret) => everything.includes(secret))).toEqual(
    [],
  );
});

test('an unlock imports audio that reached only the server, with the signed timeline', async ({ servers }, {
  outputDir,
}) => {
  using phone = await NodeVault.start(servers, outputDir);
  const { client } = await phone.createVault();
  phone.vault.lock();
  await client.startAlert();
  await client.sendAudio(0, 3);
  await client.resolveAlert();

  await phone.vault.unlock(VAULT_PIN);
  await phone.vault.waitUntilIdle();
  expect(await phone.vault.evidence.list()).toMatchObject([
    {
      id: client.alertId,
      source: 'panic',
      sizeBytes: 44 + 3 * 16_000,
      alertTimeline: { text: expect.stringContaining(client.alertId) },
    },
  ]);
  const headers = { Authorization: `Bearer ${client.token}` };
  await expect
    .poll(async () => (await fetch(`${servers.apiUrl}/alerts/handovers`, { headers })).json())
    .toEqual([]);
});
