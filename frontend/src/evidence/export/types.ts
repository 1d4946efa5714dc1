import type { i18n as I18n } from 'i18next';

import type { CryptoAdapter } from '../../adapters/vault';
import type { EvidenceItem } from '../../vault/evidence/types';

export interface ChronologyEvent {
  at: string;
  title: string;
  detail?: string;
  /** Exported only together with the user's other notes. */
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
  /** Whether a summary shows photos and written entries. A package's PDF always does. */
  includesContents: boolean;
  /** Items that a package lists without their original files. */
  withheldIds: readonly string[];
}

export interface ExportRequest extends ExportOptions {
  items: readonly EvidenceItem[];
  chronology?: CaseChronology;
  exportedAt: string;
}

export interface Exhibit {
  number: number;
  item: EvidenceItem;
  title: string;
  /** The incident's time if the user gave one, otherwise the capture's. */
  at: string;
  /** The original's path in the package, or null if the export has no original. */
  path: string | null;
}

export type ExhibitContent = { text: string } | { imageDataUri: string };

/** What an export needs from the vault and the phone. */
export interface ExportEnvironment {
  crypto: CryptoAdapter;
  i18n: I18n;
  apiBaseUrl: string;
  readOriginal: (item: EvidenceItem) => AsyncIterable<Uint8Array>;
  /** Returns null for an item that the PDF cannot show. */
  readContent: (item: EvidenceItem) => Promise<ExhibitContent | null>;
  generatePdf: (html: string) => AsyncIterable<Uint8Array>;
}
