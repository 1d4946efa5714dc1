import type { Unsubscribe } from '../../adapters/platform';
import { getEnvelopeSize } from '../../crypto/envelope';
import { Emitter } from '../../runtime/emitter';
import { logError } from '../../runtime/log-error';
import type { VaultEnvironment } from '../environment';
import { getBackupRecordId } from '../evidence/backup-record';
import { EVIDENCE_BACKUP_RECORD } from '../evidence/types';
import { computePinHash } from '../keys/key-derivation';
import type { Keyring, VaultEntry } from '../keys/keyring';
import type { VaultLock } from '../lock/vault-lock';
import type { RecordStore } from '../records/record-store';
import type { StorageRegistry } from '../storage/storage-registry';
import { DecoyBackup } from './decoy-backup';
import { disconnectIfRefused } from './disconnect';
import { uploadKey } from './key-upload';
import { reconcileBackup } from './reconciliation';
import { VaultBackup } from './vault-backup';
import type { StorageUsage } from './vault-server';

export interface BackupState {
  syncState: 'local' | 'uploading' | 'synced' | 'failed';
  /** From 0 to 1. */
  progress: number;
  /** `file_unavailable` marks a restored item whose file never left the earlier phone. */
  failure: 'quota_exceeded' | 'upload_failed' | 'file_unavailable' | null;
}

const LOCAL_STATE: BackupState = { syncState: 'local', progress: 0, failure: null };
const SYNCED_STATE: BackupState = { syncState: 'synced', progress: 1, failure: null };

/** Runs the backup of every vault on the phone, and reports on the open or primary one. */
export class BackupEngine {
  readonly changes = new Emitter();
  private readonly backups = new Map<string, VaultBackup | DecoyBackup>();
  private readonly usageByVaultId = new Map<string, StorageUsage>();
  private isThrottled = false;

  constructor(
    private readonly environment: VaultEnvironment,
    private readonly keyring: Keyring,
    private readonly storages: StorageRegistry,
    private readonly lock: VaultLock,
    private readonly records: RecordStore,
  ) {}

  /** Requires a loaded keyring. */
  start(): Unsubscribe {
    const { network, appState } = this.environment;
    const unsubscribeFunctions = [
      this.keyring.changes.subscribe(() => this.retryNow()),
      network.subscribe(() => this.retryNow()),
      appState.subscribe((status) => status === 'active' && this.retryNow()),
      this.records.changes.subscribe(() => this.changes.emit()),
    ];
    this.retryNow();
    return () => {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      this.backups.forEach((backup) => backup.stop());
      this.backups.clear();
    };
  }

  retryNow(): void {
    for (const [vaultId, backup] of this.backups) {
      // Erasing a decoy keeps its entry and replaces its storage.
      if (this.keyring.findEntry(vaultId) && backup.options.storage === this.storages.getStorage(vaultId))
        continue;
      backup.stop();
      this.backups.delete(vaultId);
    }
    for (const entry of this.keyring.getEntries()) {
      (this.backups.get(entry.id) ?? this.createBackup(entry)).retryNow();
    }
    this.changes.emit();
  }

  /** Returns whether any vault on the phone has data that its account lacks. */
  hasPendingData(): boolean {
    return this.getRealBackups().some((backup) => backup.hasPendingData());
  }

  /** Resolves once every queued job is sent, has failed or is held back. */
  async sendPendingData(): Promise<void> {
    this.retryNow();
    await Promise.all(this.getRealBackups().map((backup) => backup.waitUntilIdle()));
  }

  /** Leaves the connection to an open alert: no file uploads but panic evidence on Wi-Fi. */
  setThrottled(isThrottled: boolean): void {
    this.isThrottled = isThrottled;
    this.backups.forEach((backup) => backup.retryNow());
  }

  /** Receipts, records and panic evidence use any connection. */
  async setWifiOnly(isWifiOnly: boolean): Promise<void> {
    await this.keyring.updateEntry(this.lock.getSession().vaultId, () => ({ isWifiOnly }));
  }

  /** Returns null if no item has this id. While locked it reports on the primary vault. */
  getState(evidenceId: string): BackupState | null {
    const vaultId = this.findCurrentVaultId();
    if (vaultId === undefined) return null;
    const storage = this.storages.getStorage(vaultId);
    if (!storage.hasRecord(evidenceId)) return null;
    const backupRecordId = getBackupRecordId(evidenceId);
    if (!storage.queue.hasPendingBackup(evidenceId)) {
      const isFileMissing =
        this.records.getList(EVIDENCE_BACKUP_RECORD).status === 'ready' &&
        !this.keyring.getEntry(vaultId).isRestorePending &&
        !this.records.findValue(EVIDENCE_BACKUP_RECORD, backupRecordId)?.backedUpAt;
      if (isFileMissing) return { syncState: 'failed', progress: 0, failure: 'file_unavailable' };
      return storage.queue.hasPendingBackup(backupRecordId)
        ? { ...SYNCED_STATE, syncState: 'uploading' }
        : SYNCED_STATE;
    }
    const transfer = this.backups.get(vaultId)?.transfers.get(evidenceId);
    if (!transfer || !this.environment.network.getState().isOnline) return LOCAL_STATE;
    return 'failure' in transfer
      ? { syncState: 'failed', progress: 0, failure: transfer.failure }
      : { syncState: 'uploading', progress: transfer.progress, failure: null };
  }

  /** Counts the evidence items and other records that exist only on this phone. */
  getUnsyncedCount(): number {
    const vaultId = this.findCurrentVaultId();
    const jobs = vaultId === undefined ? [] : this.storages.getStorage(vaultId).queue.getJobs();
    const ids = jobs
      .filter(({ type }) => type === 'put-record' || type === 'upload-file')
      .map(({ id }) => id)
      .filter((id) => !this.records.findValue(EVIDENCE_BACKUP_RECORD, id));
    return new Set(ids).size;
  }

  /**
   * Returns false if a file of this size is known not to fit the backup quota. It can still be
   * saved on the phone, since refusing evidence would lose it.
   */
  hasQuotaFor(sizeBytes: number): boolean {
    const vaultId = this.findCurrentVaultId();
    const usage = vaultId === undefined ? undefined : this.usageByVaultId.get(vaultId);
    if (vaultId === undefined || !usage) return true;
    const jobs = this.storages.getStorage(vaultId).queue.getJobs();
    const queuedBytes = jobs.reduce(
      (total, job) => total + (job.type === 'upload-file' ? job.sizeBytes : 0),
      0,
    );
    return usage.usedBytes + queuedBytes + getEnvelopeSize(sizeBytes) <= usage.quotaBytes;
  }

  /** Updates what `hasQuotaFor` knows, and notices a replaced phone that has nothing to upload. */
  async refreshUsage(): Promise<void> {
    const vaultId = this.findCurrentVaultId();
    const token = vaultId === undefined ? null : this.keyring.getEntry(vaultId).sessionToken;
    if (vaultId === undefined || token === null || !this.environment.network.getState().isOnline) return;
    try {
      this.usageByVaultId.set(vaultId, await this.environment.server.getUsage(token));
    } catch (error) {
      if (!(await disconnectIfRefused(this.keyring, vaultId, token, error))) logError('refreshUsage', error);
    }
  }

  /** Repeats the open vault's changes that the server has lost. Call `refreshUsage` first. */
  async reconcile(): Promise<void> {
    const { environment, keyring } = this;
    const session = this.lock.session.get();
    if (!session || session.isDecoy || this.isThrottled || !environment.network.getState().isOnline) return;
    const { vaultId, storage } = session;
    const entry = keyring.getEntry(vaultId);
    const {
      sessionToken: token,
      isRegistered,
      isRestorePending,
      pendingPinHash,
      retiredCredentials = [],
    } = entry;
    const usage = this.usageByVaultId.get(vaultId);
    // During a restore the server's records can be newer than the phone's.
    if (token === null || !usage || !isRegistered || isRestorePending) return;
    if (pendingPinHash === null && retiredCredentials.length > 0) {
      await uploadKey(
        environment,
        token,
        entry,
        computePinHash(environment.crypto, session.credentials),
      ).catch((error: unknown) => logError('repeatKeyUpload', error));
    }
    const records = await this.records.listAll();
    await reconcileBackup({ environment, keyring, storage, token, records, usage });
  }

  private getRealBackups(): VaultBackup[] {
    return [...this.backups.values()].filter((backup) => backup instanceof VaultBackup);
  }

  private findCurrentVaultId(): string | undefined {
    return this.lock.session.get()?.vaultId ?? this.keyring.findPrimaryEntry()?.id;
  }

  private createBackup({ id: vaultId, realVaultId }: VaultEntry): VaultBackup | DecoyBackup {
    const Backup = realVaultId === null ? VaultBackup : DecoyBackup;
    const backup = new Backup({
      environment: this.environment,
      keyring: this.keyring,
      storage: this.storages.getStorage(vaultId),
      isThrottled: () => this.isThrottled,
      onChange: () => this.changes.emit(),
    });
    this.backups.set(vaultId, backup);
    return backup;
  }
}
