import { defineRecordKind } from '../vault/records/record-kind';

export const CASE_STATUSES = ['open', 'in_court', 'closed'] as const;

export type CaseStatus = (typeof CASE_STATUSES)[number];

/** Timestamps in these records are ISO 8601 in UTC. */
export interface Case {
  id: string;
  title: string;
  reference: string;
  /** The court or police station. */
  venue: string;
  status: CaseStatus;
  createdAt: string;
}

export interface CaseDate {
  id: string;
  caseId: string;
  label: string;
  date: string;
  /** Null if the date has no reminder. */
  remindDaysBefore: number | null;
}

export interface Interaction {
  id: string;
  caseId: string;
  at: string;
  withRole: string;
  summary: string;
}

export const CASE_RECORD = defineRecordKind<Case>('case');
export const CASE_DATE_RECORD = defineRecordKind<CaseDate>('case-date');
export const INTERACTION_RECORD = defineRecordKind<Interaction>('case-interaction');
