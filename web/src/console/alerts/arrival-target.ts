import type { AlertSummary } from '../../api/generated';
import { formatDuration } from '../formatting';

interface TargetProgress {
  elapsedMs: number;
  /** From 0 at the start to 1 at the arrival target. */
  fraction: number;
  isOverTarget: boolean;
  text: string;
}

/** The timer runs from the moment the server received the alert until an arrival or the end. */
export function getTargetProgress(alert: AlertSummary, nowMs: number): TargetProgress {
  const startMs = Date.parse(alert.receivedAt);
  const targetMs = Date.parse(alert.arrivalTargetAt);
  const stoppedAt = alert.arrivedAt ?? alert.resolvedAt;
  const endMs = stoppedAt ? Date.parse(stoppedAt) : Math.max(nowMs, startMs);
  const isOverTarget = endMs > targetMs;
  const difference = formatDuration(Math.ceil(Math.abs(targetMs - endMs) / 1000) * 1000);
  let text = isOverTarget ? `${difference} over target` : `${difference} to target`;
  if (alert.arrivedAt) {
    text = isOverTarget ? `Arrived ${difference} over target` : 'Arrived within target';
  } else if (alert.resolvedAt) {
    text = 'Ended';
  }
  return {
    elapsedMs: endMs - startMs,
    fraction: Math.min(1, (endMs - startMs) / (targetMs - startMs)),
    isOverTarget,
    text,
  };
}
