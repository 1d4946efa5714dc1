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
