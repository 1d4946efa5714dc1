import { CANCEL_WINDOW_MS } from './constants';
import { hasServerEnded, isVisiblyOpen, type LocalAlert } from './state';

export type AlertPhase =
  | 'connecting'
  | 'offline'
  | 'active'
  | 'unanswered'
  | 'acknowledged'
  | 'responderSent'
  | 'noResponder'
  | 'arrived';

export type EndingKind = 'cancelled' | 'safe' | 'closed' | 'notFound';

export function getAlertPhase({ serverAlert }: LocalAlert, isLinkDown: boolean): AlertPhase {
  if (isLinkDown) return 'offline';
  if (!serverAlert) return 'connecting';
  if (serverAlert.response === 'arrived') return 'arrived';
  if (serverAlert.response === 'responder_sent') return 'responderSent';
  if (serverAlert.response === 'no_responder') return 'noResponder';
  if (serverAlert.isUnanswered) return 'unanswered';
  return serverAlert.state === 'acknowledged' ? 'acknowledged' : 'active';
}

/** Returns null while the alert shows as open. The duress PIN gives the same result as the real one. */
export function getEndingKind(alert: LocalAlert): EndingKind | null {
  if (isVisiblyOpen(alert)) return null;
  if (alert.ending?.state === 'cancelled') return 'cancelled';
  if (alert.ending || alert.isDuress) return 'safe';
  return alert.serverAlert?.outcome === 'not_found' ? 'notFound' : 'closed';
}

export function isEndingConfirmed(alert: LocalAlert): boolean {
  return hasServerEnded(alert) || (alert.ending === null && alert.serverAlert?.isDuress === true);
}

export function getCancelWindowRemainingMs(alert: LocalAlert, monotonicTimeMs: number): number {
  if (alert.activatedAtMonotonicMs === null) return 0;
  const elapsedMs = Math.max(0, monotonicTimeMs - alert.activatedAtMonotonicMs);
  return Math.max(0, CANCEL_WINDOW_MS - elapsedMs);
}
