import type { LocationFix } from '../adapters/alerts';
import { PING_INTERVAL_MS } from './constants';
import { getAlertTimeMs, type LocalAlert } from './state';

/** Two hours of pings. Beyond that the oldest are dropped. */
export const MAX_PENDING_PING_COUNT = 720;

export function isValidFix({ lat, lng, accuracyM, timestampMs }: LocationFix): boolean {
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && accuracyM >= 0;
  // Some location providers report 0,0 when they have no fix.
  return isInRange && Number.isFinite(timestampMs) && !(lat === 0 && lng === 0);
}

function getIntervalIndex(alert: LocalAlert, fix: LocationFix): number {
  return Math.floor((fix.timestampMs - alert.startedAtMs) / PING_INTERVAL_MS);
}

/**
 * Updates the Immer draft `alert`, queueing the first fix of each ping interval. Fixes drive the
 * pings because timers stop in the background.
 */
export function recordFix(alert: LocalAlert, deviceFix: LocationFix, wallTimeMs: number): void {
  const previousFix = alert.latestFix;
  const latestTimeMs = Math.max(alert.startedAtMs, previousFix?.timestampMs ?? 0);
  const clockRegressionMs = latestTimeMs - getAlertTimeMs(alert, wallTimeMs);
  if (clockRegressionMs > 0) alert.clockOffsetMs += clockRegressionMs;

  const timestampMs = getAlertTimeMs(alert, Math.min(deviceFix.timestampMs, wallTimeMs));
  if (previousFix && timestampMs <= previousFix.timestampMs) return;

  const fix = { ...deviceFix, timestampMs };
  alert.latestFix = fix;
  if (!previousFix || getIntervalIndex(alert, fix) > getIntervalIndex(alert, previousFix)) {
    alert.pendingFixes = [...alert.pendingFixes, fix].slice(-MAX_PENDING_PING_COUNT);
  }
}
