import { createUuid } from '../crypto/bytes';
import { logError } from '../runtime/log-error';
import { ObservableValue } from '../runtime/observable-value';
import type { Runtime } from '../runtime/runtime';
import { getReportFields, type DraftReport, type ReportFields, type ReportPrefill } from './records';
import type { ReportStore } from './report-store';
import { toIncidentTimestamp } from './schema';

const SAVE_DELAY_MS = 1500;

interface DraftOrigin {
  reportId?: string;
  prefill?: ReportPrefill;
}

/** A report being edited. It saves itself after each pause in typing; an untouched new one is not stored. */
export class Draft {
  readonly hasSaveFailed = new ObservableValue(false);
  private report: DraftReport;
  private hasUnsavedChanges: boolean;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly adapters: Runtime['adapters'],
    private readonly store: ReportStore,
    { reportId, prefill }: DraftOrigin,
  ) {
    const storedReport = reportId === undefined ? undefined : store.findReport(reportId);
    this.report = storedReport?.status === 'draft' ? storedReport : this.createReport(prefill);
    this.hasUnsavedChanges = prefill !== undefined;
  }

  getReport(): DraftReport {
    return this.report;
  }

  changeFields(fields: ReportFields): void {
    this.report = { ...this.report, ...getReportFields(fields), updatedAt: this.getTimestamp() };
    this.hasUnsavedChanges = true;
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      this.flushChanges().catch((error: unknown) => logError('saveReportDraft', error));
    }, SAVE_DELAY_MS);
  }

  async flushChanges(): Promise<void> {
    clearTimeout(this.timer);
    if (!this.hasUnsavedChanges) return;
    this.hasUnsavedChanges = false;
    try {
      await this.store.saveReport(this.report);
      this.hasSaveFailed.set(false);
    } catch (error) {
      this.hasUnsavedChanges = true;
      this.hasSaveFailed.set(true);
      throw error;
    }
  }

  discardDraft(): Promise<void> {
    clearTimeout(this.timer);
    this.hasUnsavedChanges = false;
    return this.store.deleteReport(this.report.id);
  }

  private getTimestamp(): string {
    return new Date(this.adapters.platform.clock.getWallTimeMs()).toISOString();
  }

  private createReport(prefill: ReportPrefill = {}): DraftReport {
    const { crypto } = this.adapters.vault;
    const updatedAt = this.getTimestamp();
    return {
      id: createUuid(crypto),
      submissionId: createUuid(crypto),
      status: 'draft',
      refusalCode: null,
      updatedAt,
      officialType: prefill.officialType ?? null,
      institution: prefill.institution ?? '',
      incidentAt: toIncidentTimestamp(prefill.incidentAt ?? updatedAt),
      place: prefill.place ?? '',
      description: prefill.description ?? '',
      evidenceIds: prefill.evidenceIds ?? [],
      anonymous: true,
    };
  }
}
