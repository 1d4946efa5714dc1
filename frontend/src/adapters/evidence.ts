export type EvidenceAdapters = Record<string, never>;
