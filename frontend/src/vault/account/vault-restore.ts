import { DecryptionError } from '../../crypto/aes-gcm';
import { logError } from '../../runtime/log-error';
import { listServerRecords } from '../backup/list-server-records';
import type { ServerRecord } from '../backup/vault-server';
import type { VaultEnvironment } from '../environment';
import { EVIDENCE_BACKUP_RECORD, EVIDENCE_RECORD } from '../evidence/types';
import type { Keyring } from '../keys/keyring';
import type { VaultLock, VaultSession } from '../lock/vault-lock';
import type { StoredRecord } from '../records/record-kind';
import type { RecordStore } from '../records/record-store';
import { JOB_SUBJECTS } from '../storage/jobs';

export interface RestoreSummary {
  unreadableCount: number;
  /** Records deleted in the last 14 days, which the server has not purged yet. */
  deletedRecords: StoredRecord[];
}

/** Excludes the backup records that accompany evidence. */
export function countVisibleRecords(records: StoredRecord[]): number {
  return records.filter((record) => !EVIDENCE_BACKUP_RECORD.isKindOf(record)).length;
}

/** Downloads the open vault's records. Files follow on demand. It is safe to repeat. */
export class VaultRestore {
  constructor(
    private readonly environment: VaultEnvironment,
    private readonly keyring: Keyring,
    private readonly lock: VaultLock,
    private readonly records: RecordStore,
  ) {}

  async downloadRecords(): Promise<RestoreSummary> {
    const { server } = this.environment;
    const session = await this.records.waitUntilReady();
    const sessionToken = this.keyring.getSessionToken(session.vaultId);

    const summary: RestoreSummary = { unreadableCount: 0, deletedRecords: [] };
    // The backup can deliver a local change after the server has listed the record's older version.
    const { queue, recordChanges } = session.storage;
    const changedIds = new Set(
      queue.getJobs().flatMap(({ type, id }) => (JOB_SUBJECTS[type] === 'record' ? [id] : [])),
    );
    // After a lost session, the phone's version of a record is the newer one.
    if (this.keyring.getEntry(session.vaultId).hasLostSession)
      session.storage.getRecordIds().forEach((id) => changedIds.add(id));
    const unsubscribe = recordChanges.subscribe(({ id }) => changedIds.add(id));
    try {
      for await (const serverRecord of listServerRecords(server, sessionToken)) {
        if (!changedIds.has(serverRecord.id)) await this.importRecord(session, serverRecord, summary);
      }
    } finally {
      unsubscribe();
    }
    return summary;
  }

  /** Ends the restore, bringing `deletedRecords` back or leaving them to be purged. */
  async finish(
    { deletedRecords }: RestoreSummary,
    { shouldUndelete }: { shouldUndelete: boolean },
  ): Promise<void> {
    const { vaultId, storage } = this.lock.getSession();
    for (const record of deletedRecords) {
      const { id } = record.value;
      // A reconnected phone can still be uploading the file of an item that another phone deleted.
      const isUploading = storage.queue.findJob('file', id)?.type === 'upload-file';
      if (shouldUndelete) {
        // A queued undeletion would replace that upload.
        if (isUploading)
          await this.environment.server.undeleteFile(this.keyring.getSessionToken(vaultId), id);
        else if (EVIDENCE_RECORD.isKindOf(record)) await storage.queue.putJob({ type: 'undelete-file', id });
        await storage.saveRecord(record);
      } else {
        if (EVIDENCE_RECORD.isKindOf(record)) {
          await (storage.hasRecord(id) ? storage.deleteFile(id) : storage.applyFileDeletion(id));
        }
        await storage.applyRecordDeletion(id);
      }
    }
    await this.keyring.updateEntry(vaultId, () => ({ isRestorePending: false }));
  }

  private async importRecord(
    session: VaultSession,
    { id, ciphertext, isDeleted }: ServerRecord,
    summary: RestoreSummary,
  ): Promise<void> {
    const { storage, decryptionKey } = this.lock.getSession(session.vaultId);
    // An unreadable record is never overwritten.
    if (this.records.getUnreadableIds().has(id)) return;
    try {
      const record = await storage.decryptRecord(decryptionKey, id, ciphertext);
      if (isDeleted) summary.deletedRecords.push(record);
      else await storage.writeRecordFile(record, ciphertext);
    } catch (error) {
      if (!(error instanceof DecryptionError)) throw error;
      summary.unreadableCount += 1;
      logError('restoreRecord', error);
    }
  }
}
