import { create } from 'axios';
import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat, statfs } from 'node:fs/promises';
import { dirname } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import type { Servers } from '../../dev/scripts/servers';
import type { FilesAdapter } from '../../frontend/src/adapters/vault';
import { createHttpVaultServer } from '../../frontend/src/vault/backup/http-vault-server';
import type { SaveEvidenceRequest } from '../../frontend/src/vault/evidence/types';
import { Vault } from '../../frontend/src/vault/vault';
import { createNodeCrypto } from '../../frontend/tests/fakes/vault';
import { PhoneClient } from './phone-client';

export const MEBIBYTE = 1024 * 1024;
export const VAULT_PIN = '482916';

function handleMissingPath<Value>(fallback: Value) {
  return (error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT') throw error;
    return fallback;
  };
}

function createNodeFiles(directory: string): FilesAdapter {
  return {
    documentDirectory: `${directory}/documents`,
    cacheDirectory: `${directory}/cache`,
    getAvailableBytes: () => statfs(directory).then(({ bavail, bsize }) => bavail * bsize),
    getSize: (path) => stat(path).then(({ size }) => size, handleMissingPath(null)),
    getModificationTimeMs: (path) => stat(path).then(({ mtimeMs }) => mtimeMs),
    listDirectory: (path) => readdir(path).catch(handleMissingPath([])),
    async openReader(path) {
      const handle = await open(path);
      return {
        sizeBytes: (await handle.stat()).size,
        async read(offset, length) {
          const { buffer, bytesRead } = await handle.read(Buffer.allocUnsafeSlow(length), 0, length, offset);
          return buffer.subarray(0, bytesRead);
        },
        close: () => handle.close(),
      };
    },
    async openWriter(path, options) {
      await mkdir(dirname(path), { recursive: true });
      const handle = await open(path, options?.append ? 'a' : 'w');
      return { write: async (bytes) => void (await handle.write(bytes)), close: () => handle.close() };
    },
    move: rename,
    remove: (path) => rm(path, { recursive: true, force: true }),
    createFormDataFile: (path) => openAsBlob(path),
  };
}

/** Writes `sizeMebibytes` of random data and returns its SHA-256. */
export async function writeRandomFile(path: string, sizeMebibytes: number) {
  const hash = createHash('sha256');
  await using handle = await open(path, 'w');
  for (let index = 0; index < sizeMebibytes; index += 1) {
    const block = randomBytes(MEBIBYTE);
    hash.update(block);
    await handle.write(block);
  }
  return hash.digest('hex');
}

/** The app's vault engine under Node, with real files, against the real server. */
export class NodeVault implements Disposable {
  readonly http = create({ proxy: false });
  readonly vault: Vault;
  private readonly stopVault: () => void;
  private isOnline = true;

  private constructor(
    private readonly servers: Servers,
    readonly directory: string,
  ) {
    const files = createNodeFiles(directory);
    const secureValues = new Map<string, string>();
    // The generated client passes paths, and overrides the instance's baseURL.
    this.http.interceptors.request.use((request) => Object.assign(request, { baseURL: servers.apiUrl }));
    this.vault = new Vault({
      crypto: createNodeCrypto(),
      files,
      server: createHttpVaultServer(this.http, files),
      secureStorage: {
        getItem: async (key) => secureValues.get(key) ?? null,
        setItem: async (key, value) => void secureValues.set(key, value),
        removeItem: async (key) => void secureValues.delete(key),
      },
      clock: { getWallTimeMs: Date.now, getMonotonicTimeMs: () => performance.now() },
      network: { getState: () => ({ isOnline: this.isOnline, isWifi: true }), subscribe: () => () => {} },
      appState: { getStatus: () => 'active', subscribe: () => () => {} },
    });
    this.stopVault = this.vault.start();
  }

  [Symbol.dispose]() {
    this.stopVault();
  }

  /** Returns a phone with empty storage in a new child of `parentDirectory`. */
  static async start(servers: Servers, parentDirectory: string) {
    const directory = `${parentDirectory}/${randomUUID()}`;
    await mkdir(directory, { recursive: true });
    return new NodeVault(servers, directory);
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.vault.backup.retryNow();
  }

  async createVault() {
    const client = await this.signUp();
    await this.vault.account.createVault({ pin: VAULT_PIN, sessionToken: client.token });
    await this.vault.waitUntilIdle();
    return { client, recoveryCode: this.vault.credentials.getRecoveryCode() };
  }

  /** Restores from a new phone number, bringing deleted items back. */
  async restoreVault(recoveryCode: string, pin = VAULT_PIN) {
    await this.vault.account.restoreVault({ recoveryCode, pin, sessionToken: (await this.signUp()).token });
    await this.vault.restore.finish(await this.vault.restore.downloadRecords(), { shouldUndelete: true });
  }

  saveFile(uri: string, fields: Partial<SaveEvidenceRequest> = {}, onProgress?: () => void) {
    const details = {
      type: 'video',
      origin: 'imported',
      fileName: 'video.mp4',
      mimeType: 'video/mp4',
    } as const;
    return this.vault.evidence.save({ content: { uri }, ...details, ...fields }, onProgress);
  }

  async waitUntilSynced(id: string) {
    const deadlineMs = Date.now() + 120_000;
    while (this.vault.backup.getState(id)?.syncState !== 'synced') {
      if (Date.now() > deadlineMs)
        throw new Error(`id=${id} has ${JSON.stringify(this.vault.backup.getState(id))}`);
      this.vault.autoLock.recordActivity();
      await setTimeout(20);
    }
  }

  async hashFile(id: string, onProgress?: () => void) {
    const hash = createHash('sha256');
    for await (const segment of this.vault.evidence.readSegments(id, onProgress)) {
      hash.update(segment);
      onProgress?.();
    }
    return hash.digest('hex');
  }

  private signUp() {
    return PhoneClient.signUp(this.servers, { name: 'Thandi' });
  }
}
