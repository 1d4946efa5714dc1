import { defineRecordKind } from '../vault/records/record-kind';

export interface Case {
  id: string;
  title: string;
  reference: string;
  /** The court or police station. */
  venue: string;
  status: 'open' | 'in_court' | 'closed';
  createdAt: string;
}

export const CASE_RECORD = defineRecordKind<Case>('case');
