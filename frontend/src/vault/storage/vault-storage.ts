import { validate as isUuid } from 'uuid';

import type { VaultAdapters } from '../../adapters/vault';
import { FORMAT_VERSION } from '../../crypto/aes-gcm';
import { decodeUtf8, encodeUtf8 } from '../../crypto/bytes';
import {
  collectBytes,
  createByteSource,
  decryptEnvelope,
  encryptEnvelope,
  getEnvelopeSize,
  type DecryptionKey,
} from '../../crypto/envelope';
import { Emitter } from '../../runtime/emitter';
import { VaultError } from '../errors';
import { deriveQueueKey, deriveVaultId } from '../keys/key-derivation';
import type { StoredRecord } from '../records/record-kind';
import { readFile, recoverDirectory, writeFileAtomically } from './file-io';
import { JobQueue } from './job-queue';
import { Tombstones } from './tombstones';
import { parseVersioned, serializeVersioned } from './versioned-json';

export const MAX_RECORD_SIZE_BYTES = 1024 * 1024;

interface RecordChange {
  id: string;
  /** Null if the record was deleted. */
  record: StoredRecord | null;
}

export function getVaultsDirectory({ files }: VaultAdapters): string {
  return `${files.documentDirectory}/vaults`;
}

/** Ids become file names and can come from the server. */
function validateId(id: string): string {
  if (!isUuid(id)) throw new Error(`id=${id} is not a UUID`);
  return id;
}

/** One vault's directory. Writing needs only the public key. */
export class VaultStorage {
  readonly vaultId: string;
  readonly directory: string;
  readonly queue: JobQueue;
  readonly tombstones: Tombstones;
  readonly recordChanges = new Emitter<RecordChange>();
  private recordIds = new Set<string>();
  private loading: Promise<void> | undefined;

  constructor(
    private readonly adapters: VaultAdapters,
    readonly publicKey: Uint8Array,
  ) {
    this.vaultId = deriveVaultId(adapters.crypto, publicKey);
    this.directory = `${getVaultsDirectory(adapters)}/${this.vaultId}`;
    this.tombstones = new Tombstones(adapters.files, `${this.directory}/deleted`);
    this.queue = new JobQueue(
      adapters,
      `${this.directory}/queue`,
      deriveQueueKey(adapters.crypto, publicKey),
    );
  }

  /** Marks the directory as a vault's, so that a later start notices if it or its keys are gone. */
  createDirectory(): Promise<void> {
    return writeFileAtomically(this.adapters.files, `${this.directory}/version`, [
      Uint8Array.of(FORMAT_VERSION),
    ]);
  }

  /** Every other method requires this to have resolved. A failed load is retried by the next call. */
  waitUntilLoaded(): Promise<void> {
    this.loading ??= this.load().catch((error: unknown) => {
      this.loading = undefined;
      throw error;
    });
    return this.loading;
  }

  getFileUri(evidenceId: string): string {
    return `${this.directory}/files/${validateId(evidenceId)}`;
  }

  getDownloadUri(evidenceId: string): string {
    return `${this.getFileUri(evidenceId)}.download`;
  }

  getRecordIds(): string[] {
    return [...this.recordIds];
  }

  hasRecord(id: string): boolean {
    return this.recordIds.has(id);
  }

  readRecordCiphertext(id: string): Promise<Uint8Array> {
    return readFile(this.adapters.files, this.getRecordUri(id));
  }

  async decryptRecord(key: DecryptionKey, id: string, ciphertext: Uint8Array): Promise<StoredRecord> {
    const segments = decryptEnvelope(this.adapters.crypto, key, `record:${id}`, createByteSource(ciphertext));
    return parseVersioned<StoredRecord>(decodeUtf8(await collectBytes(segments)));
  }

  /** Encrypts and stores `record`, and queues its backup. */
  async saveRecord(record: StoredRecord): Promise<void> {
    const id = validateId(record.value.id);
    const plaintext = encodeUtf8(serializeVersioned(record));
    if (getEnvelopeSize(plaintext.length) > MAX_RECORD_SIZE_BYTES) {
      throw new VaultError('record_too_large', `length=${plaintext.length} exceeds ${MAX_RECORD_SIZE_BYTES}`);
    }
    await this.queue.putJob({ type: 'put-record', id }, async () => {
      const chunks = encryptEnvelope(
        this.adapters.crypto,
        this.publicKey,
        `record:${id}`,
        createByteSource(plaintext),
      );
      await this.writeRecordFile(record, await collectBytes(chunks));
    });
  }

  /** Stores a record that is already encrypted, without queueing a backup. */
  async writeRecordFile(record: StoredRecord, ciphertext: Uint8Array): Promise<void> {
    const { id } = record.value;
    await writeFileAtomically(this.adapters.files, this.getRecordUri(id), [ciphertext]);
    this.recordIds.add(id);
    this.recordChanges.emit({ id, record });
  }

  deleteRecord(id: string): Promise<void> {
    return this.queue.putJob({ type: 'delete-record', id: validateId(id) }, () =>
      this.applyRecordDeletion(id),
    );
  }

  deleteFile(id: string): Promise<void> {
    return this.queue.putJob({ type: 'delete-file', id: validateId(id) }, () => this.applyFileDeletion(id));
  }

  /** Deletes the phone's copy without queueing a request. */
  async applyRecordDeletion(id: string): Promise<void> {
    await this.adapters.files.remove(this.getRecordUri(id));
    this.recordIds.delete(id);
    this.recordChanges.emit({ id, record: null });
    await this.tombstones.add('record', id);
  }

  async applyFileDeletion(id: string): Promise<void> {
    await this.removeEvidenceFile(id);
    await this.tombstones.add('file', id);
  }

  async removeEvidenceFile(id: string): Promise<void> {
    await this.adapters.files.remove(this.getFileUri(id));
    await this.adapters.files.remove(this.getDownloadUri(id));
  }

  async erase(): Promise<void> {
    await this.queue.close();
    await this.adapters.files.remove(this.directory);
  }

  private getRecordUri(id: string): string {
    return `${this.directory}/records/${validateId(id)}`;
  }

  private async load(): Promise<void> {
    const { files } = this.adapters;
    await recoverDirectory(files, `${this.directory}/files`);
    this.recordIds = new Set((await recoverDirectory(files, `${this.directory}/records`)).filter(isUuid));
    await this.queue.load();
    // A job is written before its local change, so a crash can leave a deletion half done.
    for (const { type, id } of this.queue.getJobs()) {
      if (type === 'delete-record') await this.applyRecordDeletion(id);
      if (type === 'delete-file') await this.applyFileDeletion(id);
      if (type === 'delete-file' && this.hasRecord(id)) await this.deleteRecord(id);
    }
  }
}
