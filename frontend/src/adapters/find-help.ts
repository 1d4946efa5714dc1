export type FindHelpAdapters = Record<string, never>;
