import { isAxiosError } from 'axios';

import type { Unsubscribe } from '../adapters/platform';
import { getErrorCode } from '../api/errors';
import { submitReport } from '../api/generated';
import { createUuid } from '../crypto/bytes';
import { logError } from '../runtime/log-error';
import { ObservableValue } from '../runtime/observable-value';
import { RetryingWorker } from '../runtime/retrying-worker';
import { defineService, type Runtime } from '../runtime/runtime';
import { isVaultError } from '../vault/errors';
import { getVault } from '../vault/get-vault';
import type { Vault } from '../vault/vault';
import { uploadAttachment } from './attachment-upload';
import {
  hasDataToSend,
  isSent,
  REPORT_RECORD,
  type AttachmentState,
  type QueuedReport,
  type SentReport,
} from './records';
import { ReportStore } from './report-store';

const TRANSIENT_STATUSES = [408, 429];

interface SendingActivity {
  reportId: string;
  /** From 0 to 1, over the report's attachments. */
  progress: number;
}

interface SendingRun {
  store: ReportStore;
  /** Aborts when the vault locks. */
  signal: AbortSignal;
}

/** True if the same request can never succeed. A response that is not ours, such as a proxy's, may pass. */
function isRefusal(error: unknown): boolean {
  const status = (isAxiosError(error) && error.response?.status) || 0;
  const isClientError = status >= 400 && status < 500 && !TRANSIENT_STATUSES.includes(status);
  return isClientError && !['unknown', 'offset_mismatch', 'malformed_upload'].includes(getErrorCode(error));
}

/** Sends the open vault's queued reports. Their text needs the PIN, so nothing is sent while locked. */
class ReportSender {
  readonly activity = new ObservableValue<SendingActivity | null>(null);
  private readonly vault: Vault;
  private readonly worker = new RetryingWorker('sendReports', () => this.sendAll());

  constructor(private readonly runtime: Runtime) {
    this.vault = getVault(runtime);
  }

  start(): Unsubscribe {
    const stopFunctions = [
      this.vault.records.changes.subscribe(() => this.worker.requestRun()),
      this.vault.state.subscribe(() => this.retryNow()),
      this.runtime.adapters.platform.network.subscribe(() => this.retryNow()),
      () => this.worker.stop(),
    ];
    this.worker.requestRun();
    return () => stopFunctions.forEach((stop) => stop());
  }

  retryNow(): void {
    this.worker.retryNow();
  }

  private async sendAll(): Promise<void> {
    const reports = this.vault.records.getList(REPORT_RECORD).records.filter(hasDataToSend);
    if (reports.length === 0 || !this.runtime.adapters.platform.network.getState().isOnline) return;
    const controller = new AbortController();
    const { openVaultId } = this.vault.state.get();
    const unsubscribe = this.vault.state.subscribe((state) => {
      if (state.openVaultId !== openVaultId) controller.abort();
    });
    const run = { store: new ReportStore(this.vault), signal: controller.signal };
    // Text goes before any attachment, and one failing report does not hold back the others.
    const ids = reports.sort((a, b) => Number(isSent(a)) - Number(isSent(b))).map(({ id }) => id);
    const errors: unknown[] = [];
    for (const id of ids) {
      if (!run.signal.aborted) await this.sendReport(run, id).catch((error: unknown) => errors.push(error));
    }
    unsubscribe();
    this.activity.set(null);
    if (errors.length > 0 && !run.signal.aborted) throw errors[0];
  }

  private async sendReport(run: SendingRun, id: string): Promise<void> {
    this.activity.set({ reportId: id, progress: 0 });
    const queuedReport = run.store.findReport(id);
    if (queuedReport?.status === 'queued') await this.sendText(run, queuedReport);
    const report = run.store.findReport(id);
    if (!report || !isSent(report)) return;
    for (const [position, evidenceId] of report.evidenceIds.entries()) {
      if (report.attachmentStates[position] !== 'pending' || !run.store.findReport(id)) continue;
      const state = await this.sendAttachment(run, report, position, evidenceId);
      await run.store.updateReport(id, (current) =>
        isSent(current)
          ? {
              ...current,
              attachmentStates: current.attachmentStates.map((old, index) =>
                index === position ? state : old,
              ),
            }
          : current,
      );
    }
  }

  private async sendText({ store, signal }: SendingRun, report: QueuedReport): Promise<void> {
    const { http, session, adapters } = this.runtime;
    const { submissionId, officialType, institution, incidentAt, place, description, evidenceIds } = report;
    // The decoy must not act in the real account's name.
    const anonymous = report.anonymous || this.vault.isDecoyOpen();
    try {
      const { data: receipt } = await submitReport({
        axios: http,
        signal,
        headers: anonymous ? {} : { Authorization: `Bearer ${session.getToken() ?? ''}` },
        body: {
          id: submissionId,
          officialType,
          institution,
          incidentAt,
          place,
          description,
          anonymous,
          attachmentCount: evidenceIds.length,
        },
      });
      // A captive portal answers 200 with its own page.
      if (!receipt.reference || !receipt.statusToken) throw new Error('the response holds no receipt');
      await store.updateReport(report.id, () => ({
        ...report,
        status: 'submitted',
        reference: receipt.reference,
        statusToken: receipt.statusToken,
        attachmentStates: evidenceIds.map(() => 'pending'),
        updatedAt: new Date(adapters.platform.clock.getWallTimeMs()).toISOString(),
      }));
    } catch (error) {
      if (!isRefusal(error)) throw error;
      const refusalCode = getErrorCode(error);
      await store.updateReport(report.id, (current) => ({
        ...current,
        status: 'draft',
        refusalCode,
        submissionId: refusalCode === 'report_conflict' ? createUuid(adapters.vault.crypto) : submissionId,
      }));
    }
  }

  private async sendAttachment(
    { store, signal }: SendingRun,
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

export const getReportSender = defineService((runtime) => new ReportSender(runtime));
