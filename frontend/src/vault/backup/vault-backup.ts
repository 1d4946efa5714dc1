import type { Unsubscribe } from '../../adapters/platform';
import { RetryingWorker } from '../../runtime/retrying-worker';
import { getCurrentTimestamp, type VaultEnvironment } from '../environment';
import { isVaultError } from '../errors';
import { saveBackupRecord } from '../evidence/backup-record';
import type { Keyring, VaultEntry } from '../keys/keyring';
import { getServerCopyId } from '../panic/panic-evidence';
import type { Job, UploadFileJob } from '../storage/jobs';
import type { VaultStorage } from '../storage/vault-storage';
import { disconnectIfRefused } from './disconnect';
import { uploadFile } from './file-upload';
import { markKeyUploaded, uploadKey } from './key-upload';
import { uploadRecords } from './record-upload';

const MAX_SMALL_FILE_SIZE_BYTES = 8 * 1024 * 1024;

export type TransferState = { progress: number } | { failure: 'quota_exceeded' | 'upload_failed' };

/** Each priority has its own worker, so that a stalled file delays only files like it. */
type UploadPriority = 'urgent' | 'small' | 'large';

function getPriority({ isUrgent, sizeBytes }: UploadFileJob): UploadPriority {
  if (isUrgent) return 'urgent';
  return sizeBytes <= MAX_SMALL_FILE_SIZE_BYTES ? 'small' : 'large';
}

/** Runs every job, so that one failure does not block the rest, then rethrows the first error. */
async function runJobs<Item>(jobs: Item[], runJob: (job: Item) => Promise<void>): Promise<void> {
  const errors: unknown[] = [];
  for (const job of jobs) await runJob(job).catch((error: unknown) => errors.push(error));
  if (errors.length > 0) throw errors[0];
}

export interface VaultBackupOptions {
  environment: VaultEnvironment;
  keyring: Keyring;
  storage: VaultStorage;
  /** While true, no file uploads but panic evidence on Wi-Fi. */
  isThrottled: () => boolean;
  onChange: () => void;
}

/** Sends one vault's queued jobs to the server. It needs no PIN. */
export class VaultBackup {
  readonly transfers = new Map<string, TransferState>();
  private readonly workers: RetryingWorker[];
  private readonly unsubscribeFromQueue: Unsubscribe;
  private isStopped = false;

  constructor(readonly options: VaultBackupOptions) {
    const priorities: UploadPriority[] = ['urgent', 'small', 'large'];
    this.workers = [
      this.createWorker('syncKey', (token) => this.syncKey(token)),
      this.createDataWorker('requestReceipts', (token) => this.requestReceipts(token)),
      this.createDataWorker('syncRecords', (token) => this.syncRecords(token)),
      ...priorities.map((priority) =>
        this.createDataWorker('uploadFiles', (token) => this.uploadFiles(token, priority)),
      ),
    ];
    let jobCount = 0;
    this.unsubscribeFromQueue = options.storage.queue.changes.subscribe(() => {
      // New work does not wait for the backoff of an older failure.
      const previousJobCount = jobCount;
      jobCount = options.storage.queue.getJobCount();
      if (jobCount > previousJobCount) this.retryNow();
      else this.workers.forEach((worker) => worker.requestRun());
      options.onChange();
    });
  }

  retryNow(): void {
    this.workers.forEach((worker) => worker.retryNow());
  }

  /** Resolves once no worker runs. One worker's result can start another, as a receipt starts an upload. */
  async waitUntilIdle(): Promise<void> {
    const runs = this.workers.flatMap((worker) => worker.getCurrentRun() ?? []);
    if (runs.length === 0) return;
    await Promise.all(runs);
    await this.waitUntilIdle();
  }

  hasPendingData(): boolean {
    const entry = this.findEntry();
    if (!entry?.sessionToken) return false;
    return entry.pendingPinHash !== null || this.options.storage.queue.getJobCount() > 0;
  }

  stop(): void {
    this.isStopped = true;
    this.unsubscribeFromQueue();
    this.workers.forEach((worker) => worker.stop());
  }

  private findEntry(): VaultEntry | undefined {
    return this.options.keyring.findEntry(this.options.storage.vaultId);
  }

  private isConnected(token: string): boolean {
    return (
      !this.isStopped &&
      this.options.environment.network.getState().isOnline &&
      this.findEntry()?.sessionToken === token
    );
  }

  private createWorker(name: string, work: (token: string) => Promise<void>): RetryingWorker {
    const { keyring, storage } = this.options;
    return new RetryingWorker(name, async () => {
      await storage.waitUntilLoaded();
      const token = this.findEntry()?.sessionToken;
      if (!token || !this.isConnected(token)) return;
      try {
        await work(token);
      } catch (error) {
        if (!(await disconnectIfRefused(keyring, storage.vaultId, token, error))) throw error;
      }
    });
  }

  /** Data waits for the key, without which no restore could find it. */
  private createDataWorker(name: string, work: (token: string) => Promise<void>): RetryingWorker {
    return this.createWorker(name, async (token) => {
      if (this.findEntry()?.isRegistered) await work(token);
    });
  }

  private async syncKey(token: string): Promise<void> {
    const { environment, keyring } = this.options;
    const entry = this.findEntry();
    if (!entry?.pendingPinHash) return;
    await uploadKey(environment, token, entry, entry.pendingPinHash);
    await markKeyUploaded(keyring, entry);
  }

  private getUploadJobs(): UploadFileJob[] {
    return this.options.storage.queue.getJobs().filter((job) => job.type === 'upload-file');
  }

  private requestReceipts(token: string): Promise<void> {
    const { environment, storage } = this.options;
    const jobs = this.getUploadJobs().filter(({ receipt }) => receipt === null);
    return runJobs(jobs, async (job) => {
      if (!this.isConnected(token)) return;
      await this.trackTransfer(job.id, async () => {
        const receipt = await environment.server.createReceipt(token, job.commitment);
        if (!storage.queue.isCurrent(job)) return;
        await saveBackupRecord(storage, { evidenceId: job.id, receipt, backedUpAt: null });
        await storage.queue.advanceJob(job, { ...job, receipt });
      });
    });
  }

  /** Deletions go first, because they free quota. */
  private syncRecords(token: string): Promise<void> {
    const { environment, storage } = this.options;
    const steps = [
      ...storage.queue.getJobs().map((job) => () => this.sendJob(token, job)),
      () => uploadRecords(environment.server, token, storage),
    ];
    return runJobs(steps, async (runStep) => {
      if (this.isConnected(token)) await runStep();
    });
  }

  private async sendJob(token: string, job: Job): Promise<void> {
    const { server } = this.options.environment;
    const { queue } = this.options.storage;
    const { type, id } = job;
    if (!queue.isCurrent(job)) return;
    // The server drops its audio on confirmation, so the vault's copy must be backed up first.
    const isAlertBackedUp = (): boolean =>
      ![id, getServerCopyId(id)].some((itemId) => queue.hasPendingBackup(itemId));
    if (type === 'delete-record') await server.deleteRecord(token, id);
    else if (type === 'delete-file') await server.deleteFile(token, id);
    else if (type === 'undelete-file') await server.undeleteFile(token, id);
    else if (type === 'confirm-alert' && isAlertBackedUp()) await server.confirmAlertHandover(token, id);
    else return;
    await queue.advanceJob(job, null);
  }

  private canUpload(token: string, job: UploadFileJob): boolean {
    const { environment, storage, isThrottled } = this.options;
    if (!this.isConnected(token) || !storage.queue.isCurrent(job)) return false;
    const { isWifi } = environment.network.getState();
    // On a slow link even a recording would starve the alert's socket, which streams the same audio.
    if (isThrottled()) return job.isUrgent && isWifi;
    return job.isUrgent || isWifi || !this.findEntry()?.isWifiOnly;
  }

  private uploadFiles(token: string, priority: UploadPriority): Promise<void> {
    const { environment, storage } = this.options;
    const jobs = this.getUploadJobs()
      .filter((job) => job.receipt !== null && getPriority(job) === priority)
      .sort((first, second) => first.sizeBytes - second.sizeBytes);
    return runJobs(jobs, async (job) => {
      const canContinue = (): boolean => this.canUpload(token, job);
      if (!canContinue()) return;
      await this.trackTransfer(job.id, async () => {
        const onProgress = (progress: number): void => this.setTransfer(job.id, { progress });
        const isComplete = await uploadFile(environment, storage, { token, job, canContinue, onProgress });
        // A deletion can reach the server before the part that was in flight.
        if (!storage.hasRecord(job.id)) await storage.deleteFile(job.id);
        if (!isComplete || !storage.queue.isCurrent(job)) return;
        await saveBackupRecord(storage, {
          evidenceId: job.id,
          receipt: job.receipt,
          backedUpAt: getCurrentTimestamp(environment),
        });
        await storage.queue.advanceJob(job, null);
      });
    });
  }

  private async trackTransfer(id: string, transfer: () => Promise<void>): Promise<void> {
    try {
      await transfer();
      this.setTransfer(id, null);
    } catch (error) {
      this.setTransfer(id, {
        failure: isVaultError(error, 'quota_exceeded') ? 'quota_exceeded' : 'upload_failed',
      });
      throw error;
    }
  }

  private setTransfer(id: string, state: TransferState | null): void {
    if (state) this.transfers.set(id, state);
    else this.transfers.delete(id);
    this.options.onChange();
  }
}
