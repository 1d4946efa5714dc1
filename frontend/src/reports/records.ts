import type { OfficialType, ReportStatus } from '../api/generated';
import { defineRecordKind } from '../vault/records/record-kind';

export const OFFICIAL_TYPES: readonly OfficialType[] = [
  'police',
  'court',
  'health',
  'social_services',
  'other',
];

export interface ReportFields {
  officialType: OfficialType | null;
  institution: string;
  /** ISO 8601: the start of the day in SAST. */
  incidentAt: string;
  place: string;
  description: string;
  evidenceIds: string[];
  anonymous: boolean;
}

export type ReportPrefill = Partial<Omit<ReportFields, 'anonymous'>>;

export type AttachmentState = 'pending' | 'sent' | 'failed';

interface ReportBase extends ReportFields {
  id: string;
  /** The id that the server gets. It differs from `id`, which the backup stores beside her account. */
  submissionId: string;
  /** ISO 8601: the last edit, or the time of sending. */
  updatedAt: string;
}

export interface DraftReport extends ReportBase {
  status: 'draft';
  /** The error code with which the server last refused it. */
  refusalCode: string | null;
}

export interface QueuedReport extends ReportBase {
  status: 'queued';
  officialType: OfficialType;
}

export interface SentReport extends ReportBase {
  status: ReportStatus;
  officialType: OfficialType;
  reference: string;
  statusToken: string;
  /** One per entry of `evidenceIds`. */
  attachmentStates: AttachmentState[];
}

export type Report = DraftReport | QueuedReport | SentReport;

export const REPORT_RECORD = defineRecordKind<Report>('report');

export function isSent(report: Report): report is SentReport {
  return report.status === 'submitted' || report.status === 'received';
}

export function hasDataToSend(report: Report): boolean {
  return report.status === 'queued' || (isSent(report) && report.attachmentStates.includes('pending'));
}

export function getReportFields(report: ReportFields): ReportFields {
  const { officialType, institution, incidentAt, place, description, evidenceIds, anonymous } = report;
  return { officialType, institution, incidentAt, place, description, evidenceIds, anonymous };
}
