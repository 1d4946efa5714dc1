import type { AlarmReason, AlertOutcome, AlertSummary, ResponseStage } from '../../api/generated';
import type { Tone } from '../components/Badge';
import { formatAge, formatPhoneNumber } from '../formatting';

const MIN_REPORTED_DELAY_MS = 30_000;

export interface Label {
  text: string;
  tone: Tone;
}

export const OUTCOME_LABELS: Record<AlertOutcome, Label> = {
  safe: { text: 'Confirmed safe', tone: 'success' },
  taken_to_safety: { text: 'Taken to safety', tone: 'success' },
  medical_care: { text: 'Receiving medical care', tone: 'warning' },
  handed_to_police: { text: 'Handed to the police', tone: 'neutral' },
  not_found: { text: 'Not found', tone: 'error' },
  false_alarm: { text: 'False alarm', tone: 'neutral' },
};

const ALARM_TEXTS: Record<AlarmReason, string> = {
  unacknowledged: 'Unanswered: escalated',
  no_responder_sent: 'Still no responder sent',
  dispatcher_disconnected: 'Dispatcher disconnected',
};

const RESPONSE_LABELS: Record<ResponseStage, Label> = {
  none: { text: 'Acknowledged', tone: 'warning' },
  responder_sent: { text: 'Responder sent', tone: 'warning' },
  no_responder: { text: 'No responder available', tone: 'error' },
  arrived: { text: 'Responder arrived', tone: 'success' },
};

/** The server sends the caller's number when she gave no name. */
export function getCallerName(alert: AlertSummary): string {
  return formatPhoneNumber(alert.displayName);
}

export function isAlertOpen(alert: AlertSummary): boolean {
  return alert.state === 'active' || alert.state === 'acknowledged';
}

export function getStatusLabel(alert: AlertSummary): Label {
  if (alert.outcome) {
    return OUTCOME_LABELS[alert.outcome];
  }
  if (!isAlertOpen(alert)) {
    const text = alert.state === 'cancelled' ? 'Cancelled on the phone' : 'Marked safe on the phone';
    return { text, tone: alert.needsReview ? 'warning' : 'neutral' };
  }
  if (alert.alarm) {
    return { text: ALARM_TEXTS[alert.alarm], tone: 'critical' };
  }
  return alert.state === 'active'
    ? { text: 'Waiting for a dispatcher', tone: 'error' }
    : RESPONSE_LABELS[alert.response];
}

/** How long the alert took to reach the server, or null for an ordinary network delay. */
export function getReportedDelayMs(alert: AlertSummary): number | null {
  const delayMs = Date.parse(alert.receivedAt) - Date.parse(alert.startedAt);
  return delayMs >= MIN_REPORTED_DELAY_MS ? delayMs : null;
}

export function getMarkings(alert: AlertSummary): Label[] {
  const delayMs = getReportedDelayMs(alert);
  const markings: (Label | false)[] = [
    alert.isDuress && { text: 'Duress', tone: 'critical' },
    alert.source === 'check_in' && { text: 'Check-in timer', tone: 'neutral' },
    alert.source === 'sms' && { text: 'By SMS', tone: 'neutral' },
    delayMs !== null && { text: `Delayed ${formatAge(delayMs)}`, tone: 'neutral' },
  ];
  return markings.filter((marking) => marking !== false);
}
