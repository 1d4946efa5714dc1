import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { getDayStartMs } from './calendar';
import type { Case, CaseDate } from './records';
import type { PlannedReminder } from './slice';
import type { CaseFile } from './case-file';

export const REMINDER_ID_PREFIX = 'case:';

const REMINDER_TIME_OF_DAY_MS = 8 * millisecondsInHour;
const MIN_LEAD_TIME_MS = 2 * millisecondsInHour;

/**
 * Returns 08:00 SAST on the day `remindDaysBefore` days before `date`. On the day itself it is at
 * least two hours before `date`, but not before midnight.
 */
export function getReminderTimeMs(date: string, remindDaysBefore: number): number {
  const dateMs = Date.parse(date);
  const dayStartMs = getDayStartMs(dateMs) - remindDaysBefore * millisecondsInDay;
  return Math.max(dayStartMs, Math.min(dayStartMs + REMINDER_TIME_OF_DAY_MS, dateMs - MIN_LEAD_TIME_MS));
}

/** Plans a reminder for each future date of a case that is not closed. Its time may have passed. */
export function planReminders(
  cases: readonly Case[],
  dates: readonly CaseDate[],
  nowMs: number,
): PlannedReminder[] {
  const activeCaseIds = new Set(cases.filter(({ status }) => status !== 'closed').map(({ id }) => id));
  return dates.flatMap(({ id, caseId, date, remindDaysBefore }) => {
    if (remindDaysBefore === null || !activeCaseIds.has(caseId) || Date.parse(date) <= nowMs) return [];
    const fireAtMs = getReminderTimeMs(date, remindDaysBefore);
    return { id: `${REMINDER_ID_PREFIX}${id}:${fireAtMs}`, fireAtMs };
  });
}

export function hasPlannedReminder({ details, dates }: CaseFile, nowMs: number): boolean {
  return planReminders([details], dates, nowMs).length > 0;
}
