import type { ContactStatus, PhoneAlert } from '../api/generated';
import { RECORDING_CHUNK_COUNT } from './constants';
import { createLocalAlert, type LocalAlert } from './state';
import type { ClockReading } from './use-clock-reading';

const CONFIRMED_AFTER_MS = 1_000;
const CONTACTS_NOTIFIED_AFTER_MS = 3_000;
const ACKNOWLEDGED_AFTER_MS = 6_000;
const RESPONDER_SENT_AFTER_MS = 14_000;
const SIMULATED_ACCURACY_M = 15;

function simulateServerAlert(startedAtMs: number, elapsedMs: number): PhoneAlert {
  const formatOffset = (offsetMs: number): string => new Date(startedAtMs + offsetMs).toISOString();
  const isAcknowledged = elapsedMs >= ACKNOWLEDGED_AFTER_MS;
  return {
    id: 'practice',
    version: 0,
    state: isAcknowledged ? 'acknowledged' : 'active',
    source: 'button',
    startedAt: formatOffset(0),
    ackAt: isAcknowledged ? formatOffset(ACKNOWLEDGED_AFTER_MS) : null,
    resolvedAt: null,
    response: elapsedMs >= RESPONDER_SENT_AFTER_MS ? 'responder_sent' : 'none',
    responderEtaAt: null,
    arrivalTargetAt: null,
    isUnanswered: false,
    isDuress: false,
    outcome: null,
    contacts: [],
    serverTime: formatOffset(elapsedMs),
  };
}

export function simulateContactStatus(start: ClockReading, now: ClockReading): ContactStatus {
  return now.monotonicTimeMs - start.monotonicTimeMs >= CONTACTS_NOTIFIED_AFTER_MS ? 'sent' : 'queued';
}

/**
 * Returns what the practice screen shows at `now`. The result never enters the store, so the engine
 * cannot send it and it cannot block a real alert.
 */
export function simulatePracticeAlert(start: ClockReading, now: ClockReading): LocalAlert {
  const elapsedMs = Math.max(0, now.monotonicTimeMs - start.monotonicTimeMs);
  const recordedChunkCount = Math.min(Math.floor(elapsedMs / 1_000), RECORDING_CHUNK_COUNT);
  const isConfirmed = elapsedMs >= CONFIRMED_AFTER_MS;
  // The screen shows only the accuracy and age of a fix.
  const fix = { lat: NaN, lng: NaN, accuracyM: SIMULATED_ACCURACY_M, timestampMs: now.wallTimeMs };
  return {
    ...createLocalAlert({
      id: 'practice',
      sessionToken: '',
      contacts: [],
      startedAtMs: start.wallTimeMs,
      activatedAtMonotonicMs: start.monotonicTimeMs,
      isDuress: false,
    }),
    serverAlert: isConfirmed ? simulateServerAlert(start.wallTimeMs, elapsedMs) : null,
    sharedFix: isConfirmed ? fix : null,
    recordingStatus: recordedChunkCount < RECORDING_CHUNK_COUNT ? 'recording' : 'none',
    recordedChunkCount,
  };
}
