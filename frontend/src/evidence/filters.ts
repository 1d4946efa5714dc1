import { formatIsoDate } from '../formatting/formatters';
import type { EvidenceItem, EvidenceType } from '../vault/evidence/types';

/** An incident is the SAST date on which it happened, as yyyy-MM-dd. */
export type EvidenceScope = { kind: 'incident' | 'case'; key: string };

export interface EvidenceFilter {
  type: EvidenceType | null;
  scope: EvidenceScope | null;
  query: string;
}

export const EMPTY_FILTER: EvidenceFilter = { type: null, scope: null, query: '' };

export interface DateGroup {
  key: string;
  /** The timestamp of one item in the group. */
  at: string;
  data: EvidenceItem[];
}

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

function isInScope(item: EvidenceItem, { kind, key }: EvidenceScope): boolean {
  if (kind === 'case') return item.caseId === key;
  return item.incidentAt !== null && formatIsoDate(item.incidentAt) === key;
}

/** Every word of the query must occur in the title or the note, ignoring case and accents. */
export function filterItems(
  items: readonly EvidenceItem[],
  { type, scope, query }: EvidenceFilter,
  getTitle: (item: EvidenceItem) => string,
): EvidenceItem[] {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  return items.filter((item) => {
    if ((type !== null && item.type !== type) || (scope !== null && !isInScope(item, scope))) return false;
    const text = words.length === 0 ? '' : normalizeText(`${getTitle(item)}\n${item.note}`);
    return words.every((word) => text.includes(word));
  });
}

/** Groups by SAST date, newest first. Items without the timestamp are left out. */
export function groupByDate(items: readonly EvidenceItem[], field: 'capturedAt' | 'incidentAt'): DateGroup[] {
  const groups = new Map<string, DateGroup>();
  for (const item of items) {
    const at = item[field];
    if (at === null) continue;
    const key = formatIsoDate(at);
    const group = groups.get(key) ?? { key, at, data: [] };
    group.data.push(item);
    groups.set(key, group);
  }
  return [...groups.values()].sort((first, second) => (first.key < second.key ? 1 : -1));
}
