import { randomBytes, randomUUID } from 'node:crypto';
import { setImmediate, setTimeout } from 'node:timers/promises';

import { collectBytes } from '../../src/crypto/envelope';
import type { SaveEvidenceRequest } from '../../src/vault/evidence/types';
import { defineRecordKind } from '../../src/vault/records/record-kind';
import { Vault } from '../../src/vault/vault';
import { createFakePlatformAdapters } from '../fakes/platform';
import { createFakeVaultAdapters } from '../fakes/vault';
import { computeSha256, FakeVaultServer } from '../fakes/vault-server';

export const PIN = '482916';
export const OTHER_PIN = '730154';
export const DURESS_PIN = '205871';
export const WRONG_PIN = '000000';
export const MEBIBYTE = 1024 * 1024;
export const NOTE_RECORD = defineRecordKind<{ id: string; text: string }>('note');

const WAIT_TIMEOUT_MS = 30_000;
const stopFunctions: (() => void)[] = [];

afterEach(() => {
  stopFunctions.splice(0).forEach((stop) => stop());
  jest.useRealTimers();
});

export async function waitUntil(isDone: () => boolean) {
  for (let waitedMs = 0; !isDone(); waitedMs += 5) {
    if (waitedMs > WAIT_TIMEOUT_MS) throw new Error(`Timed out waiting for ${isDone.toString()}`);
    await setTimeout(5);
  }
}

/** The fakes use only microtasks, so whatever can run has run by the next macrotask. */
export function flushMicrotasks() {
  return setImmediate();
}

/** The vault engine on fake adapters, without React. */
export class TestPhone {
  readonly platform = createFakePlatformAdapters();
  readonly adapters = createFakeVaultAdapters();
  readonly files = this.adapters.files;
  vault!: Vault;
  token = '';
  private stopVault = () => {};

  constructor(readonly server = new FakeVaultServer()) {}

  get account() {
    return this.server.getAccount(this.token);
  }

  stop() {
    this.stopVault();
  }

  /** Starts a new process on the same storage. */
  async start() {
    this.stop();
    this.vault = new Vault({ ...this.platform, ...this.adapters, server: this.server.connect(this.files) });
    this.stopVault = this.vault.start();
    stopFunctions.push(this.stopVault);
    await this.vault.waitUntilIdle();
    return this;
  }

  async createVault(pin = PIN) {
    const link = await this.vault.account.createVault({ pin, sessionToken: this.server.signIn() });
    this.token = link.sessionToken;
    await this.vault.waitUntilIdle();
    await flushMicrotasks();
    return link;
  }

  async unlock(pin = PIN) {
    const result = await this.vault.unlock(pin);
    await this.vault.waitUntilIdle();
    return result;
  }

  async restore(recoveryCode: string, { pin = PIN, shouldUndelete = false } = {}) {
    const link = await this.vault.account.restoreVault({
      recoveryCode,
      pin,
      sessionToken: this.server.signIn(),
    });
    this.token = link.sessionToken;
    const summary = await this.vault.restore.downloadRecords();
    await this.vault.restore.finish(summary, { shouldUndelete });
    await flushMicrotasks();
    return summary;
  }

  saveFile(bytes: Uint8Array, fields: Partial<SaveEvidenceRequest> = {}) {
    const content = { uri: this.files.addPickedFile(`${randomUUID()}.jpg`, bytes) };
    return this.vault.evidence.save({
      content,
      type: 'photo',
      origin: 'captured',
      fileName: 'photo.jpg',
      mimeType: 'image/jpeg',
      ...fields,
    });
  }

  async saveNote(text: string) {
    const id = randomUUID();
    await this.vault.records.save(NOTE_RECORD, { id, text });
    return id;
  }

  async listNotes() {
    return (await this.vault.records.list(NOTE_RECORD)).map(({ text }) => text).sort();
  }

  readFile(id: string) {
    return collectBytes(this.vault.evidence.readSegments(id));
  }

  async hashFile(id: string) {
    return computeSha256(await this.readFile(id));
  }

  getSyncState(id: string) {
    return this.vault.backup.getState(id)?.syncState;
  }

  waitUntilSynced(id: string) {
    return waitUntil(() => this.getSyncState(id) === 'synced');
  }

  findUri(suffix: string) {
    return [...this.files.contents.keys()].find((uri) => uri.endsWith(suffix))!;
  }

  /** Returns the name and content of everything that the phone stores. */
  dumpStorage() {
    const files = [...this.files.contents].map(
      ([uri, bytes]) => `${uri} ${Buffer.from(bytes).toString('latin1')}`,
    );
    return [...files, ...this.platform.secureStorage.items].join('\n');
  }
}

/** Returns a phone with an open, empty vault. */
export async function createPhone() {
  const phone = await new TestPhone().start();
  await phone.createVault();
  return phone;
}

export function createBytes(length: number) {
  return new Uint8Array(randomBytes(length));
}
