import type { ResponseTimes } from '../../api/generated';
import { formatDuration } from '../formatting';

/** The alerts that count against the target. One that nobody reached counts as a miss. */
export function countDueAlerts(times: ResponseTimes): number {
  return times.onTimeCount + times.lateCount + times.noArrivalCount;
}

/** Rounds down, so that "100%" means that no alert missed the target. */
export function formatOnTimeShare(times: ResponseTimes): string {
  const dueCount = countDueAlerts(times);
  return dueCount === 0 ? '–' : `${Math.floor((100 * times.onTimeCount) / dueCount)}%`;
}

export function formatSeconds(seconds: number | null): string {
  return seconds === null ? '–' : formatDuration(seconds * 1000);
}
