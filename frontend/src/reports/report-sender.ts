import type { Unsubscribe } from '../adapters/platform';
import { getErrorCode } from '../api/errors';
import { submitReport } from '../api/generated';
import { createUuid } from '../crypto/bytes';
import { getBackgroundSync } from '../runtime/background-sync';
import { ObservableValue } from '../runtime/observable-value';
import { RetryingWorker } from '../runtime/retrying-worker';
import { defineService, type Runtime } from '../runtime/runtime';
import { watchStore } from '../store/watch-store';
import { isVaultError } from '../vault/errors';
import { getVault } from '../vault/get-vault';
import type { DraftReport, SentReport } from './records';
import { isRefusal } from './refusal';
import { ReportStore } from './report-store';
import { outboxEntryRemoved, type OutboxEntry } from './slice';

/** Resolves to the sent report, or to a draft if the server refuses it. Rejects on a transient failure. */
async function submitEntry(
  { http, adapters }: Runtime,
  { report, isAnonymous, sessionToken }: OutboxEntry,
): Promise<SentReport | DraftReport> {
  const { submissionId, officialType, institution, incidentAt, place, description, evidenceIds } = report;
  try {
    const { data: receipt } = await submitReport({
      axios: http,
      headers: sessionToken === null ? {} : { Authorization: `Bearer ${sessionToken}` },
      body: {
        id: submissionId,
        officialType,
        institution,
        incidentAt,
        place,
        description,
        anonymous: isAnonymous,
        attachmentCount: evidenceIds.length,
      },
    });
    // A captive portal answers 200 with its own page.
    if (!receipt.reference || !receipt.statusToken) throw new Error('the response has no receipt');
    return {
      ...report,
      status: 'submitted',
      reference: receipt.reference,
      statusToken: receipt.statusToken,
      attachmentStates: evidenceIds.map(() => 'pending'),
      updatedAt: new Date(adapters.platform.clock.getWallTimeMs()).toISOString(),
    };
  } catch (error) {
    if (!isRefusal(error)) throw error;
    const refusalCode = getErrorCode(error);
    return {
      ...report,
      status: 'draft',
      refusalCode,
      submissionId: refusalCode === 'report_conflict' ? createUuid(adapters.vault.crypto) : submissionId,
    };
  }
}

/** Sends the outbox, also while locked and from the background task, and writes each result to its vault. */
class ReportSender {
  readonly activeReportId = new ObservableValue<string | null>(null);
  private readonly worker = new RetryingWorker('sendReports', () => this.sendOutbox());

  constructor(private readonly runtime: Runtime) {}

  start(): Unsubscribe {
    const { store, adapters } = this.runtime;
    const retryNow = (): void => this.retryNow();
    const stopFunctions = [
      watchStore(store, (state) => state.reports.outbox, retryNow),
      adapters.platform.network.subscribe(retryNow),
      adapters.platform.appState.subscribe(retryNow),
      getBackgroundSync(this.runtime).addSource({
        hasPendingData: () => store.getState().reports.outbox.length > 0,
        subscribe: (listener) => store.subscribe(listener),
        sendPendingData: () => this.worker.runNow(),
      }),
      () => this.worker.stop(),
    ];
    this.worker.requestRun();
    return () => stopFunctions.forEach((stop) => stop());
  }

  retryNow(): void {
    this.worker.retryNow();
  }

  /** One failing report does not block the others. */
  private async sendOutbox(): Promise<void> {
    if (!this.runtime.adapters.platform.network.getState().isOnline) return;
    const errors: unknown[] = [];
    for (const { report } of this.runtime.store.getState().reports.outbox) {
      await this.sendReport(report.id).catch((error: unknown) => errors.push(error));
    }
    this.activeReportId.set(null);
    if (errors.length > 0) throw errors[0];
  }

  private async sendReport(reportId: string): Promise<void> {
    const vault = getVault(this.runtime);
    await vault.waitUntilLoaded();
    const entry = this.findEntry(reportId);
    if (!entry) return;
    this.activeReportId.set(reportId);
    const result = await submitEntry(this.runtime, entry);
    // A sign-out or a deletion during the request has removed the entry.
    if (!this.findEntry(reportId)) return;
    await new ReportStore(vault, entry.vaultId).saveReport(result).catch((error: unknown) => {
      // A change of the duress PIN erases the decoy, whose entry would otherwise be sent indefinitely.
      if (!isVaultError(error, 'vault_missing')) throw error;
    });
    this.runtime.store.dispatch(outboxEntryRemoved(reportId));
  }

  private findEntry(reportId: string): OutboxEntry | undefined {
    return this.runtime.store.getState().reports.outbox.find(({ report }) => report.id === reportId);
  }
}

export const getReportSender = defineService((runtime) => new ReportSender(runtime));
