import { DecryptionError } from '../../crypto/aes-gcm';
import { logError } from '../../runtime/log-error';
import type { ServerRecord } from '../backup/vault-server';
import type { VaultEnvironment } from '../environment';
import { VaultError } from '../errors';
import { EVIDENCE_BACKUP_RECORD, EVIDENCE_RECORD } from '../evidence/types';
import type { Keyring } from '../keys/keyring';
import type { VaultLock, VaultSession } from '../lock/vault-lock';
import type { StoredRecord } from '../records/record-kind';
import type { RecordStore } from '../records/record-store';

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
    const { sessionToken } = this.keyring.getEntry(session.vaultId);
    if (sessionToken === null) throw new VaultError('backup_disconnected', 'the vault has no session');

    const summary: RestoreSummary = { unreadableCount: 0, deletedRecords: [] };
    let afterId: string | null = null;
    do {
      const page: ServerRecord[] = await server.listRecords(sessionToken, afterId);
      for (const serverRecord of page) await this.importRecord(session, serverRecord, summary);
      afterId = page.at(-1)?.id ?? null;
    } while (afterId !== null);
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
      if (shouldUndelete) {
        if (EVIDENCE_RECORD.isKindOf(record)) await storage.queue.putJob({ type: 'undelete-file', id });
        await storage.saveRecord(record);
      } else {
        await storage.removeEvidenceFile(id);
        await storage.removeRecordFile(id);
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
    // A queued local change is newer than the backup, and an unreadable record is never overwritten.
    if (storage.queue.findJob('record', id) || this.records.getUnreadableIds().has(id)) return;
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
