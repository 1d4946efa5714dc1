import { millisecondsInDay } from 'date-fns/constants';

import { SAST_OFFSET_MS } from '../formatting/formatters';

/** Returns the midnight, in SAST, that starts the day of `timeMs`. */
export function getDayStartMs(timeMs: number): number {
  return Math.floor((timeMs + SAST_OFFSET_MS) / millisecondsInDay) * millisecondsInDay - SAST_OFFSET_MS;
}

/** Counts calendar days in SAST: 0 for any time today, negative for an earlier day. */
export function countDaysUntil(timeMs: number, nowMs: number): number {
  return (getDayStartMs(timeMs) - getDayStartMs(nowMs)) / millisecondsInDay;
}
