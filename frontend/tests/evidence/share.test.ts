import { encodeUtf8 } from '../../src/crypto/bytes';
import { shareStream } from '../../src/documents/share';
import { getVault } from '../../src/vault/get-vault';
import { SHARED_FILE_RETENTION_MS } from '../../src/vault/storage/temporary-files';
import { createTestRuntime, restartRuntime } from '../support/runtime';
import { flushMicrotasks } from '../vault/test-phone';
import { createOpenVault, findPlaintext } from './support';

const LETTER = { fileName: 'letter.txt', mimeType: 'text/plain', chunks: [encodeUtf8('MARKER')] };

async function createOpenRuntime() {
  const { runtime, adapters } = await createTestRuntime({ prepare: createOpenVault });
  const vault = getVault(runtime);
  await vault.waitUntilIdle();
  return { runtime, adapters, vault, files: adapters.vault.files };
}

it('keeps a shared file through a lock, so that the other app can read it', async () => {
  const { runtime, vault, files } = await createOpenRuntime();
  await shareStream(runtime, LETTER);
  vault.lock();
  await flushMicrotasks();
  expect(findPlaintext(files)).toHaveLength(1);
});

it('removes a shared file after its retention period', async () => {
  const { runtime, files } = await createOpenRuntime();
  jest.useFakeTimers();
  await shareStream(runtime, LETTER);
  await jest.advanceTimersByTimeAsync(SHARED_FILE_RETENTION_MS);
  expect(findPlaintext(files)).toEqual([]);
});

it('removes a shared file at the next start', async () => {
  const { runtime, files } = await createOpenRuntime();
  await shareStream(runtime, LETTER);
  await getVault((await restartRuntime(runtime)).runtime).waitUntilIdle();
  expect(findPlaintext(files)).toEqual([]);
});

it('removes a shared file when the account is deleted', async () => {
  const { runtime, vault, files } = await createOpenRuntime();
  await shareStream(runtime, LETTER);
  await vault.account.deleteAccount();
  await flushMicrotasks();
  expect(findPlaintext(files)).toEqual([]);
});

it('removes the file at once if the share sheet fails', async () => {
  const { runtime, adapters, files } = await createOpenRuntime();
  jest.spyOn(adapters.evidence.sharing, 'shareFile').mockRejectedValue(new Error('no activity'));
  await expect(shareStream(runtime, LETTER)).rejects.toThrow('no activity');
  expect(findPlaintext(files)).toEqual([]);
});
