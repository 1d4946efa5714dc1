import { createUuid, encodeUtf8 } from '../../crypto/bytes';
import { createByteSource, getEnvelopeSize, type ByteSource } from '../../crypto/envelope';
import { Mutex } from '../../runtime/mutex';
import { getCurrentTimestamp, type VaultEnvironment } from '../environment';
import { isVaultError, VaultError } from '../errors';
import type { VaultLock } from '../lock/vault-lock';
import type { RecordStore } from '../records/record-store';
import {
  assertFreeSpace,
  findSafeExtension,
  RESERVED_DISK_BYTES,
  withReader,
  writeFile,
} from '../storage/file-io';
import { getCachePath, getTemporaryDirectory } from '../storage/plaintext-files';
import { getBackupRecordId } from './backup-record';
import { buildEvidenceItem, buildEvidenceItems } from './evidence-items';
import type { EvidenceReader } from './evidence-reader';
import { writeEvidence } from './evidence-writer';
import {
  EVIDENCE_BACKUP_RECORD,
  EVIDENCE_RECORD,
  MAX_EVIDENCE_SIZE_BYTES,
  type EditableEvidenceFields,
  type EvidenceDetails,
  type EvidenceEvent,
  type EvidenceItem,
  type EvidenceRecord,
  type ProgressListener,
  type SaveEvidenceRequest,
  type SignedText,
} from './types';

interface EvidenceStoreDependencies {
  environment: VaultEnvironment;
  lock: VaultLock;
  records: RecordStore;
  reader: EvidenceReader;
}

function validateSize(sizeBytes: number): void {
  if (sizeBytes === 0) throw new VaultError('file_empty', 'sizeBytes=0');
  if (sizeBytes > MAX_EVIDENCE_SIZE_BYTES) {
    throw new VaultError('file_too_large', `sizeBytes=${sizeBytes} exceeds ${MAX_EVIDENCE_SIZE_BYTES}`);
  }
}

export class EvidenceStore {
  private readonly editMutex = new Mutex();

  constructor(private readonly dependencies: EvidenceStoreDependencies) {}

  /** Returns the new item's id. Works while locked, and a lock during the save does not stop it. */
  async save(request: SaveEvidenceRequest, onProgress?: ProgressListener): Promise<string> {
    const { environment, lock } = this.dependencies;
    const { crypto, files } = environment;
    const storage = await lock.getWritableStorage(request.vaultId);
    const {
      content,
      type,
      origin,
      fileName,
      mimeType,
      title = '',
      note = '',
      incidentAt = null,
      caseId = null,
    } = request;
    const createdAt = getCurrentTimestamp(environment);
    const capturedAt = request.capturedAt ?? createdAt;
    const details: EvidenceDetails = {
      type,
      source: 'manual',
      origin,
      fileName,
      mimeType,
      title,
      note,
      incidentAt,
      caseId,
      capturedAt,
      createdAt,
    };
    const id = createUuid(crypto);

    const saveSource = async (source: ByteSource, cachedSourcePath: string | null): Promise<void> => {
      validateSize(source.sizeBytes);
      await assertFreeSpace(files, getEnvelopeSize(source.sizeBytes) + RESERVED_DISK_BYTES);
      await writeEvidence(environment, storage, { id, details, source, cachedSourcePath, onProgress });
    };
    await ('text' in content
      ? saveSource(createByteSource(encodeUtf8(content.text)), null)
      : withReader(files, content.uri, (reader) => saveSource(reader, getCachePath(files, content.uri))));
    return id;
  }

  async list(): Promise<EvidenceItem[]> {
    const { records } = this.dependencies;
    return buildEvidenceItems(
      await records.list(EVIDENCE_RECORD),
      await records.list(EVIDENCE_BACKUP_RECORD),
    );
  }

  async getItem(id: string): Promise<EvidenceItem> {
    const record = await this.getRecord(id);
    return buildEvidenceItem(
      record,
      this.dependencies.records.findValue(EVIDENCE_BACKUP_RECORD, getBackupRecordId(id)),
    );
  }

  /** Only the editable fields of `changes` apply. */
  update(id: string, changes: Partial<EditableEvidenceFields>): Promise<void> {
    return this.editRecord(id, (record) => {
      const {
        title = record.title,
        note = record.note,
        incidentAt = record.incidentAt,
        caseId = record.caseId,
      } = changes;
      const events: EvidenceEvent['type'][] = [];
      if (note !== record.note) events.push('note-edited');
      if (title !== record.title || incidentAt !== record.incidentAt) events.push('details-edited');
      return { ...this.appendEvents(record, events), title, note, incidentAt, caseId };
    });
  }

  /** Reads every record first, so that a lock during the writes does not stop them. */
  recordExports(ids: readonly string[]): Promise<void> {
    const { lock, records } = this.dependencies;
    return this.editMutex.runExclusive(async () => {
      const exportedRecords = await Promise.all(ids.map((id) => this.getRecord(id)));
      const { storage } = lock.getSession();
      await records.runBatch(async () => {
        for (const record of exportedRecords) {
          await storage.saveRecord({
            kind: EVIDENCE_RECORD.name,
            value: this.appendEvents(record, ['exported']),
          });
        }
      });
    });
  }

  attachAlertTimeline(id: string, alertTimeline: SignedText): Promise<void> {
    return this.editRecord(id, (record) => ({ ...record, alertTimeline }));
  }

  delete(id: string): Promise<void> {
    return this.editMutex.runExclusive(async () => {
      const { source } = await this.getRecord(id);
      const { storage } = this.dependencies.lock.getSession();
      // Without the confirmation, the next unlock would import the alert again.
      if (source === 'panic') await storage.queue.putJob({ type: 'confirm-alert', id });
      await storage.deleteFile(id);
      await storage.deleteRecord(id);
      await storage.deleteRecord(getBackupRecordId(id));
    });
  }

  /** Yields the original bytes in segments of 1 MiB, and throws at the end if their hash differs. */
  async *readSegments(id: string, onDownloadProgress?: ProgressListener): AsyncGenerator<Uint8Array> {
    const { reader, lock } = this.dependencies;
    const record = await this.getRecord(id);
    yield* reader.readSegments(lock.getSession(), record, onDownloadProgress);
  }

  /** Returns the URI of a plaintext copy, which is removed on lock and at start-up. */
  async decryptToTemporaryFile(id: string, onDownloadProgress?: ProgressListener): Promise<string> {
    const { crypto, files } = this.dependencies.environment;
    const { fileName, sizeBytes } = await this.getRecord(id);
    await assertFreeSpace(files, sizeBytes);
    // Viewers choose a decoder by extension. The rest of the name stays private.
    const extension = findSafeExtension(fileName) ?? '';
    const uri = `${getTemporaryDirectory(files)}/${createUuid(crypto)}${extension}`;
    await writeFile(files, uri, this.readSegments(id, onDownloadProgress));
    return uri;
  }

  /** Returns whether the stored file still has the hash and size recorded at capture. */
  async verifyIntegrity(id: string, onDownloadProgress?: ProgressListener): Promise<boolean> {
    const { sizeBytes } = await this.getRecord(id);
    let readBytes = 0;
    try {
      for await (const segment of this.readSegments(id, onDownloadProgress)) readBytes += segment.length;
    } catch (error) {
      if (isVaultError(error, 'data_damaged')) return false;
      throw error;
    }
    return readBytes === sizeBytes;
  }

  /** Returns false for a restored item whose file is still only on the server. */
  async isOnPhone(id: string): Promise<boolean> {
    const { environment, lock } = this.dependencies;
    return (await environment.files.getSize(lock.getSession().storage.getFileUri(id))) !== null;
  }

  private async getRecord(id: string): Promise<EvidenceRecord> {
    const { records } = this.dependencies;
    await records.waitUntilReady();
    const record = records.findValue(EVIDENCE_RECORD, id);
    if (!record) throw new VaultError('item_missing', `no evidence has id=${id}`);
    return record;
  }

  private appendEvents(record: EvidenceRecord, types: EvidenceEvent['type'][]): EvidenceRecord {
    const at = getCurrentTimestamp(this.dependencies.environment);
    return { ...record, history: [...record.history, ...types.map((type) => ({ type, at }))] };
  }

  private editRecord(id: string, edit: (record: EvidenceRecord) => EvidenceRecord): Promise<void> {
    return this.editMutex.runExclusive(async () => {
      const value = edit(await this.getRecord(id));
      await this.dependencies.lock.getSession().storage.saveRecord({ kind: EVIDENCE_RECORD.name, value });
    });
  }
}
