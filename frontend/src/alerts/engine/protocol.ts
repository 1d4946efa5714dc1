import { parse as parseUuid } from 'uuid';

import type { LocationFix } from '../../adapters/alerts';
import type {
  PingReport,
  AlertRecipient,
  ErrorFrame,
  EventAckFrame,
  LocationFix as ApiLocationFix,
  PhoneClientFrame,
  StartAlertRequest,
} from '../../api/generated';
import type { OutboundEvent } from '../outbound-events';
import { getAlertAgeMs, type LocalAlert } from '../state';

const AUDIO_FORMAT_VERSION = 1;
const AUDIO_ALERT_ID_OFFSET = 1;
const AUDIO_SEQUENCE_OFFSET = 17;
const AUDIO_SAMPLES_OFFSET = 19;
/** About one metre. More digits only cost data. */
export const COORDINATE_DECIMAL_COUNT = 5;

export type UnsyncedProfile = Pick<StartAlertRequest, 'displayName' | 'language'>;

/** Values that are read when an event is sent, not when it is queued. */
export interface SendContext {
  wallTimeMs: number;
  batteryLevel: number | null;
  sessionToken: string | null;
  contacts: AlertRecipient[];
  unsyncedProfile: UnsyncedProfile | null;
  isLocationSecret: boolean;
}

export function toApiFix({ lat, lng, accuracyM, timestampMs }: LocationFix): ApiLocationFix {
  return {
    lat: Number(lat.toFixed(COORDINATE_DECIMAL_COUNT)),
    lng: Number(lng.toFixed(COORDINATE_DECIMAL_COUNT)),
    accuracyM: Math.ceil(accuracyM),
    at: new Date(timestampMs).toISOString(),
  };
}

export function toApiRecipients(contacts: readonly AlertRecipient[]): AlertRecipient[] {
  return contacts
    .filter(({ notifyOnPanic }) => notifyOnPanic)
    .map(({ id, name, phone }) => ({ id, name, phone }));
}

export function createPing(fix: LocationFix, context: SendContext): PingReport {
  return { ...toApiFix(fix), batteryLevel: context.batteryLevel };
}

export function createStartRequest(alert: LocalAlert, context: SendContext): StartAlertRequest {
  const isCurrentSession = alert.sessionToken === context.sessionToken;
  const contacts = isCurrentSession ? context.contacts : alert.contacts;
  return {
    ...(isCurrentSession && context.unsyncedProfile),
    alertId: alert.id,
    startedAt: new Date(alert.startedAtMs).toISOString(),
    ageMs: getAlertAgeMs(alert, context.wallTimeMs),
    location: alert.latestFix && toApiFix(alert.latestFix),
    batteryLevel: context.batteryLevel,
    // Default values are omitted: at 128 kbit/s every 16 bytes delay the alert by 1 ms.
    contacts: toApiRecipients(contacts),
    earlierAccounts: alert.earlierAccounts,
    isCovert: (alert.earlierAccounts && alert.isCovert) || undefined,
    finalState: alert.serverAlert ? undefined : alert.ending?.state,
    isDuress: (alert.isDuress && alert.ending === null) || undefined,
    isLocationSecret: context.isLocationSecret || undefined,
  };
}

export function encodeJsonFrame(frame: PhoneClientFrame): string {
  return JSON.stringify(frame);
}

export function encodeAudioFrame(
  alertId: string,
  sequenceNumber: number,
  samples: Uint8Array,
): Uint8Array<ArrayBuffer> {
  const frame = new Uint8Array(AUDIO_SAMPLES_OFFSET + samples.length);
  frame[0] = AUDIO_FORMAT_VERSION;
  frame.set(parseUuid(alertId), AUDIO_ALERT_ID_OFFSET);
  new DataView(frame.buffer).setUint16(AUDIO_SEQUENCE_OFFSET, sequenceNumber);
  frame.set(samples, AUDIO_SAMPLES_OFFSET);
  return frame;
}

export function isReplyTo(event: OutboundEvent, reply: EventAckFrame | ErrorFrame): boolean {
  if (reply.event !== event.type || reply.alertId !== event.alertId) return false;
  if (event.type === 'ping') return reply.at === toApiFix(event.fix).at;
  if (event.type === 'audio.chunk') return reply.sequence === event.sequenceNumber;
  return true;
}
