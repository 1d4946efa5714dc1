import type { Unsubscribe } from '../../adapters/platform';
import { RetryingWorker } from '../../runtime/retrying-worker';
import { getCurrentTimestamp } from '../environment';
import { saveBackupRecord } from '../evidence/backup-record';
import type { UploadFileJob } from '../storage/jobs';
import type { TransferState, VaultBackupOptions } from './vault-backup';

const PROGRESS_INTERVAL_MS = 500;
const BYTES_PER_INTERVAL = 512 * 1024;

/**
 * Takes a decoy's items through the states of a real backup, because an item that never shows as
 * backed up would reveal the duress PIN. It sends nothing and forges no receipt.
 */
export class DecoyBackup {
  readonly transfers = new Map<string, TransferState>();
  private readonly worker = new RetryingWorker('simulateBackup', () => this.finishJobs());
  private readonly unsubscribeFromQueue: Unsubscribe;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(readonly options: VaultBackupOptions) {
    this.unsubscribeFromQueue = options.storage.queue.changes.subscribe(() => {
      this.worker.requestRun();
      options.onChange();
    });
  }

  retryNow(): void {
    this.worker.retryNow();
  }

  stop(): void {
    this.unsubscribeFromQueue();
    this.worker.stop();
    clearTimeout(this.timer);
  }

  private async finishJobs(): Promise<void> {
    const { environment, storage } = this.options;
    await storage.waitUntilLoaded();
    for (const job of storage.queue.getJobs()) {
      if (!environment.network.getState().isOnline) return;
      if (job.type === 'upload-file') await this.simulateUpload(job);
      else if (job.type !== 'save-evidence') await storage.queue.advanceJob(job, null);
    }
  }

  /** Ignores an open alert, unlike a real backup, because a pause would reveal a silent one. */
  private canUpload(job: UploadFileJob): boolean {
    const { environment, keyring, storage } = this.options;
    const { isOnline, isWifi } = environment.network.getState();
    const isNetworkAllowed = isWifi || !keyring.findEntry(storage.vaultId)?.isWifiOnly;
    return isOnline && isNetworkAllowed && storage.queue.isCurrent(job);
  }

  private async simulateUpload(job: UploadFileJob): Promise<void> {
    const { environment, storage, onChange } = this.options;
    for (let offset = 0; offset < job.sizeBytes && this.canUpload(job); offset += BYTES_PER_INTERVAL) {
      this.transfers.set(job.id, { progress: offset / job.sizeBytes });
      onChange();
      await new Promise((resolve) => (this.timer = setTimeout(resolve, PROGRESS_INTERVAL_MS)));
    }
    if (this.canUpload(job)) {
      const backedUpAt = getCurrentTimestamp(environment);
      await saveBackupRecord(storage, { evidenceId: job.id, receipt: null, backedUpAt });
      await storage.queue.advanceJob(job, null);
    }
    this.transfers.delete(job.id);
    onChange();
  }
}
