import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { toSastDate } from '../formatting/formatters';

/** Returns the midnight, in SAST, that starts the day of `timeMs`. */
export function getDayStartMs(timeMs: number): number {
  const offsetMs = -toSastDate(timeMs).getTimezoneOffset() * millisecondsInMinute;
  return Math.floor((timeMs + offsetMs) / millisecondsInDay) * millisecondsInDay - offsetMs;
}

/** Counts calendar days in SAST: 0 for any time today, negative for an earlier day. */
export function countDaysUntil(timeMs: number, nowMs: number): number {
  return (getDayStartMs(timeMs) - getDayStartMs(nowMs)) / millisecondsInDay;
}
