import type { EvidenceItem } from '../vault/evidence/types';
import { countDaysUntil } from './calendar';
import type { Case, CaseDate, Interaction } from './records';

/** A case with everything that belongs to it. */
export interface CaseFile {
  details: Case;
  dates: CaseDate[];
  interactions: Interaction[];
  evidence: EvidenceItem[];
}

export type TimelineEntry = { id: string; timeMs: number } & (
  | { kind: 'date'; date: CaseDate }
  | { kind: 'interaction'; interaction: Interaction }
  | { kind: 'evidence'; item: EvidenceItem }
);

/** Returns the newest entry first. Evidence counts from its incident if that has a time. */
export function buildTimeline({ dates, interactions, evidence }: CaseFile): TimelineEntry[] {
  const entries: TimelineEntry[] = [
    ...dates.map((date) => ({ kind: 'date' as const, id: date.id, timeMs: Date.parse(date.date), date })),
    ...interactions.map((interaction) => ({
      kind: 'interaction' as const,
      id: interaction.id,
      timeMs: Date.parse(interaction.at),
      interaction,
    })),
    ...evidence.map((item) => ({
      kind: 'evidence' as const,
      id: item.id,
      timeMs: Date.parse(item.incidentAt ?? item.capturedAt),
      item,
    })),
  ];
  return entries.sort((first, second) => second.timeMs - first.timeMs || first.id.localeCompare(second.id));
}

/** Courts run late, so today's last date stays the next one until midnight. */
export function findNextDate({ details, dates }: CaseFile, nowMs: number): CaseDate | undefined {
  if (details.status === 'closed') return undefined;
  const sortedDates = [...dates].sort((first, second) => Date.parse(first.date) - Date.parse(second.date));
  const isFuture = ({ date }: CaseDate): boolean => Date.parse(date) > nowMs;
  const todayDates = sortedDates.filter(({ date }) => countDaysUntil(Date.parse(date), nowMs) === 0);
  return todayDates.find(isFuture) ?? todayDates.at(-1) ?? sortedDates.find(isFuture);
}

/** Orders by next date, then cases with no date, then closed ones; ties by the newest case. */
export function sortCaseFiles(files: readonly CaseFile[], nowMs: number): CaseFile[] {
  const isClosed = (file: CaseFile): number => Number(file.details.status === 'closed');
  const getNextTimeMs = (file: CaseFile): number => {
    const nextDate = findNextDate(file, nowMs);
    return nextDate ? Date.parse(nextDate.date) : Number.MAX_SAFE_INTEGER;
  };
  return [...files].sort(
    (first, second) =>
      isClosed(first) - isClosed(second) ||
      getNextTimeMs(first) - getNextTimeMs(second) ||
      Date.parse(second.details.createdAt) - Date.parse(first.details.createdAt),
  );
}
