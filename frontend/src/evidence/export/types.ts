import type { EvidenceItem } from '../../vault/evidence/types';

export interface ChronologyEvent {
  at: string;
  title: string;
  detail?: string;
  /** Exported only together with her other notes. */
  privateNote?: string;
}

export interface CaseChronology {
  title: string;
  facts: { label: string; value: string }[];
  events: ChronologyEvent[];
}

export interface ExportOptions {
  format: 'package' | 'summary';
  includesNotes: boolean;
  includesLocations: boolean;
}

export interface ExportRequest extends ExportOptions {
  items: readonly EvidenceItem[];
  chronology?: CaseChronology;
}
