import type { AlertDetail, Position, TrackedAlert } from '../src/api/generated';

export const START_MS = Date.parse('2027-01-10T20:00:00Z');

export function getTimestamp(seconds: number) {
  return new Date(START_MS + seconds * 1000).toISOString();
}

export function createPosition(seconds: number, overrides: Partial<Position> = {}): Position {
  return { lat: -26.2, lng: 28, accuracyM: 10, at: getTimestamp(seconds), ...overrides };
}

export function createAlert(overrides: Partial<AlertDetail> = {}): AlertDetail {
  return {
    id: 'alert-1',
    version: 1,
    userId: 'user-1',
    displayName: 'Thandi',
    state: 'active',
    source: 'button',
    startedAt: getTimestamp(0),
    receivedAt: getTimestamp(0),
    ackAt: null,
    resolvedAt: null,
    clearedAt: null,
    arrivalTargetAt: getTimestamp(480),
    response: 'none',
    responderEtaAt: null,
    arrivedAt: null,
    dispatcher: null,
    alarm: null,
    isAlarming: true,
    urgency: 0,
    isDuress: false,
    outcome: null,
    needsReview: false,
    position: null,
    phone: '+27825550147',
    language: 'en',
    batteryLevel: null,
    isLocationSecret: false,
    checkInNote: null,
    emergencyProfile: null,
    contacts: [],
    trail: [],
    timeline: [],
    audioChunkCount: 0,
    ...overrides,
  };
}

export function createTrackedAlert(overrides: Partial<TrackedAlert> = {}): TrackedAlert {
  return {
    displayName: 'Thandi',
    language: 'en',
    state: 'active',
    response: 'none',
    outcome: null,
    startedAt: getTimestamp(0),
    resolvedAt: null,
    responderEtaAt: null,
    locationSharing: 'live',
    position: null,
    controlRoomPhone: '+27115550100',
    ...overrides,
  };
}
