import type { LocationFix } from '../adapters/alerts';
import { hasServerEnded, needsServer, type LocalAlert } from './state';

type StartEvent = { type: 'alert.start'; alertId: string };
type PingEvent = { type: 'ping'; alertId: string; fix: LocationFix };
type AudioEvent = { type: 'audio.chunk'; alertId: string; sequenceNumber: number };
type EndingEvent =
  | { type: 'alert.cancel'; alertId: string; elapsedMs: number }
  | { type: 'alert.resolve'; alertId: string; isDuress: boolean };
export type OutboundEvent = StartEvent | PingEvent | AudioEvent | EndingEvent;

export function getEndingEvent(alert: LocalAlert): EndingEvent | null {
  const { id: alertId, ending, serverAlert } = alert;
  if (hasServerEnded(alert)) return null;
  if (ending?.state === 'cancelled') {
    return { type: 'alert.cancel', alertId, elapsedMs: ending.elapsedMs };
  }
  if (ending) return { type: 'alert.resolve', alertId, isDuress: false };
  // Until the server has confirmed the alert, its start carries the duress flag.
  if (alert.isDuress && serverAlert?.isDuress === false) {
    return { type: 'alert.resolve', alertId, isDuress: true };
  }
  return null;
}

/** Returns the unacknowledged pings, newest first. */
export function getPingEvents(alert: LocalAlert): PingEvent[] {
  return alert.pendingFixes.map((fix): PingEvent => ({ type: 'ping', alertId: alert.id, fix })).reverse();
}

function getAudioEvents(alert: LocalAlert): AudioEvent[] {
  return alert.pendingChunkNumbers.map((sequenceNumber) => ({
    type: 'audio.chunk',
    alertId: alert.id,
    sequenceNumber,
  }));
}

function getUrgentEvents(alert: LocalAlert): OutboundEvent[] {
  const endingEvent = getEndingEvent(alert);
  return [
    // The start also subscribes the connection, so each connection sends it once.
    { type: 'alert.start', alertId: alert.id },
    ...(endingEvent ? [endingEvent] : []),
    ...getPingEvents(alert).slice(0, 1),
  ];
}

interface OutboundQueues {
  /** Starts, endings and each alert's newest ping. They never wait for an acknowledgement. */
  urgent: OutboundEvent[];
  audio: AudioEvent[];
  olderPings: PingEvent[];
}

/** In each queue, the events of a newer alert come first. */
export function getOutboundQueues(alerts: readonly LocalAlert[]): OutboundQueues {
  const unsettledAlerts = alerts.filter(needsServer);
  return {
    urgent: unsettledAlerts.flatMap(getUrgentEvents),
    audio: unsettledAlerts.flatMap(getAudioEvents),
    olderPings: unsettledAlerts.flatMap((alert) => getPingEvents(alert).slice(1)),
  };
}
