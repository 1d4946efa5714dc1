import { randomUUID } from 'node:crypto';

import { createHttpVaultServer } from '../../src/vault/backup/http-vault-server';
import type { UploadFileJob } from '../../src/vault/storage/jobs';
import { createTestRuntime } from '../support/runtime';

const id = randomUUID();
const job: UploadFileJob = {
  type: 'upload-file',
  id,
  sizeBytes: 3,
  sha256: 'hash',
  encIv: 'iv',
  commitment: '',
  receipt: null,
  isUrgent: false,
};

async function createServer() {
  const { runtime, adapters, api } = await createTestRuntime();
  return {
    api,
    runtime,
    files: adapters.vault.files,
    server: createHttpVaultServer(runtime.http, adapters.vault.files),
  };
}

afterEach(() => jest.useRealTimers());

it("sends the vault's own token instead of the app's", async () => {
  const { api, server } = await createServer();
  api.on('GET /vault/usage', () => ({ body: {} }));
  await server.getUsage('earlier-token');
  expect(api.getRequests('GET /vault/usage')[0]?.headers.authorization).toBe('Bearer earlier-token');
});

it('writes a record again if the stored revision is ahead of the clock', async () => {
  const { api, server } = await createServer();
  const storedRevision = Date.now() * 2;
  api.on('PUT /vault/records', ({ body }) => ({
    body: [{ id, revision: Math.max(storedRevision, body[0].revision) }],
  }));
  await server.putRecords('token', [{ id, ciphertext: Uint8Array.of(1) }]);
  expect(api.getRequests('PUT /vault/records').at(-1)?.body[0].revision).toBe(storedRevision + 1);
});

it("passes React Native's file descriptor to FormData as the last field", async () => {
  const { api, files, server } = await createServer();
  const descriptor = { uri: 'file:///part', name: 'part', type: 'application/octet-stream' };
  jest.spyOn(files, 'createFormDataFile').mockResolvedValue(descriptor as unknown as Blob);
  const append = jest.spyOn(FormData.prototype, 'append');
  api.on('PUT /evidence/:id', () => ({ body: { receivedBytes: 3, isComplete: true } }));
  await server.uploadFilePart('token', { job, offset: 0, uri: descriptor.uri, onProgress: jest.fn() });
  expect(append).toHaveBeenLastCalledWith('part', descriptor);
});

it('aborts a transfer that moves no byte for a minute', async () => {
  const { runtime, server } = await createServer();
  jest.useFakeTimers();
  runtime.http.defaults.adapter = ({ signal }) =>
    new Promise((_resolve, reject) =>
      signal?.addEventListener?.('abort', () => reject(new Error('aborted'))),
    );
  const settled = Promise.allSettled([server.downloadFileRange('token', id, 0, 3)]);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(await settled).toMatchObject([{ status: 'rejected' }]);
});
