import { isAxiosError } from 'axios';

import type { Unsubscribe } from '../adapters/platform';
import { logError } from '../runtime/log-error';
import { ObservableValue } from '../runtime/observable-value';
import { RetryingWorker } from '../runtime/retrying-worker';
import { defineService, type Runtime } from '../runtime/runtime';
import { isVaultError } from '../vault/errors';
import { getVault } from '../vault/get-vault';
import type { Vault } from '../vault/vault';
import { uploadAttachment } from './attachment-upload';
import { hasDataToSend, isSent, REPORT_RECORD, type AttachmentState, type SentReport } from './records';
import { isRefusal } from './refusal';
import { ReportStore } from './report-store';

interface UploadActivity {
  reportId: string;
  /** From 0 to 1, over the report's attachments. */
  progress: number;
}

interface UploadRun {
  store: ReportStore;
  /** Aborts when the vault locks. */
  signal: AbortSignal;
}

/** Uploads the attachments of the open vault's sent reports. Decrypting them needs the PIN. */
class AttachmentSender {
  readonly activity = new ObservableValue<UploadActivity | null>(null);
  private readonly vault: Vault;
  private readonly worker = new RetryingWorker('sendReportAttachments', () => this.sendAllAttachments());

  constructor(private readonly runtime: Runtime) {
    this.vault = getVault(runtime);
  }

  start(): Unsubscribe {
    const stopFunctions = [
      this.vault.records.changes.subscribe(() => this.worker.requestRun()),
      this.vault.state.subscribe(() => this.worker.retryNow()),
      this.runtime.adapters.platform.network.subscribe(() => this.worker.retryNow()),
      () => this.worker.stop(),
    ];
    this.worker.requestRun();
    return () => stopFunctions.forEach((stop) => stop());
  }

  /** One failing report does not block the others. */
  private async sendAllAttachments(): Promise<void> {
    const reports = this.vault.records.getList(REPORT_RECORD).records.filter(isSent).filter(hasDataToSend);
    if (reports.length === 0 || !this.runtime.adapters.platform.network.getState().isOnline) return;
    const controller = new AbortController();
    const { openVaultId } = this.vault.state.get();
    const unsubscribe = this.vault.state.subscribe((state) => {
      if (state.openVaultId !== openVaultId) controller.abort();
    });
    const run = { store: new ReportStore(this.vault), signal: controller.signal };
    const errors: unknown[] = [];
    for (const report of reports) {
      if (run.signal.aborted) break;
      await this.sendAttachments(run, report).catch((error: unknown) => errors.push(error));
    }
    unsubscribe();
    this.activity.set(null);
    if (errors.length > 0 && !run.signal.aborted) throw errors[0];
  }

  private async sendAttachments(run: UploadRun, report: SentReport): Promise<void> {
    this.activity.set({ reportId: report.id, progress: 0 });
    for (const [position, evidenceId] of report.evidenceIds.entries()) {
      if (report.attachmentStates[position] !== 'pending' || !run.store.findReport(report.id)) continue;
      const state = await this.sendAttachment(run, report, position, evidenceId);
      await run.store.updateReport(report.id, (current) => {
        if (!isSent(current)) return current;
        const attachmentStates = [...current.attachmentStates];
        attachmentStates[position] = state;
        return { ...current, attachmentStates };
      });
    }
  }

  private async sendAttachment(
    { store, signal }: UploadRun,
    report: SentReport,
    position: number,
    evidenceId: string,
  ): Promise<AttachmentState> {
    const onProgress = (progress: number): void => {
      if (!store.findReport(report.id)) throw new Error('the report was deleted during its upload');
      this.activity.set({ reportId: report.id, progress: (position + progress) / report.evidenceIds.length });
    };
    try {
      await uploadAttachment(this.runtime, { report, position, evidenceId, signal, onProgress });
      return 'sent';
    } catch (error) {
      const isTransient = isAxiosError(error) ? !isRefusal(error) : isVaultError(error, 'disk_full');
      if (isTransient || signal.aborted) throw error;
      logError('uploadReportAttachment', error);
      return 'failed';
    }
  }
}

export const getAttachmentSender = defineService((runtime) => new AttachmentSender(runtime));
