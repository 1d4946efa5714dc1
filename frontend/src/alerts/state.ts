import type { AccountField } from '../account/slice';
import type { LocationFix } from '../adapters/alerts';
import type {
  AlertConfiguration,
  AlertRecipient,
  EarlierAccount,
  LatestContactStatus,
  PhoneAlert,
} from '../api/generated';
import type { TrustedContact } from '../contacts/slice';

type AlertEnding = { state: 'cancelled'; elapsedMs: number } | { state: 'resolved' };

export type RecordingStatus = 'recording' | 'saved' | 'save-failed' | 'unavailable' | 'none';

/** An alert as the phone holds it. It is `pending` until `serverAlert` is set. */
export interface LocalAlert {
  id: string;
  /** The session that raised the alert. The server accepts it for this alert after a sign-out too. */
  sessionToken: string;
  /** The contacts at activation. They are sent only if the phone has left that session. */
  contacts: AlertRecipient[];
  /** The earlier accounts at activation, oldest first. Absent if there were none. */
  earlierAccounts?: EarlierAccount[];
  /** Raised while the calculator was shown. */
  isCovert?: boolean;
  /** A duress alert under a check-in timer's id, which the server may already have used. */
  hasTimerId?: boolean;
  startedAtMs: number;
  /** Added to the wall clock, so that this alert's times increase if the clock is set back. */
  clockOffsetMs: number;
  /** Monotonic time of activation. Null after a restart, which closes the cancel window. */
  activatedAtMonotonicMs: number | null;
  /** The last state that the server confirmed. */
  serverAlert: PhoneAlert | null;
  /** Set on the phone at once, and sent until the server confirms it. */
  ending: AlertEnding | null;
  /** The alert stays open, but no screen shows it as open. */
  isDuress: boolean;
  /** The user has left the screen that shows the ending. */
  isDismissed: boolean;
  /** The server refused the start. It is tried again after a restart. */
  isRefused: boolean;
  hasOpenedFallbackSms: boolean;
  latestFix: LocationFix | null;
  /** The newest fix that the server acknowledged. */
  sharedFix: LocationFix | null;
  /** Unacknowledged pings, oldest first. */
  pendingFixes: LocationFix[];
  recordingStatus: RecordingStatus;
  recordedChunkCount: number;
  /** Sequence numbers of unacknowledged audio chunks. `AudioQueue` holds the samples. */
  pendingChunkNumbers: number[];
}

/** The state of an account at the moment when the phone moved to a newer vault. */
export interface AccountSnapshot {
  displayName: string;
  phone: string | null;
  contacts: TrustedContact[];
  hasUnsyncedContacts: boolean;
  isLocationSecret: boolean;
  unfetchedFields: AccountField[];
  leftAtMs: number;
  /** Left during onboarding, as after a deletion in the decoy. No screen shows it and no alert carries it. */
  isConcealed: boolean;
}

export interface AlertsState {
  /** Newest first. An alert stays until it is dismissed and the server has all of its events. */
  items: LocalAlert[];
  isLinkDown: boolean;
  isLocationAvailable: boolean;
  /** Contacts are alerted, but only the control room gets coordinates. */
  isLocationSecret: boolean;
  /** Cached, because the SMS fallback needs it offline. */
  configuration: AlertConfiguration | null;
  contactStatuses: LatestContactStatus[];
  isBatteryGuidanceDismissed: boolean;
  /** In order of arrival on this phone. Only vaults older than the current one have a snapshot. */
  vaultHistory: { vaultId: string; snapshot: AccountSnapshot | null }[];
}

export function hasServerEnded({ serverAlert }: LocalAlert): boolean {
  return serverAlert?.state === 'resolved' || serverAlert?.state === 'cancelled';
}

export function isOpen(alert: LocalAlert): boolean {
  return alert.ending === null && !hasServerEnded(alert);
}

export function isVisiblyOpen(alert: LocalAlert): boolean {
  return isOpen(alert) && !alert.isDuress;
}

/** Anyone can start a new account on this phone, so its PIN must not reach another's hidden alert. */
export function isHiddenInSession(alert: LocalAlert, sessionToken: string | null): boolean {
  return isOpen(alert) && alert.isDuress && alert.sessionToken === sessionToken;
}

/** True while the phone has to keep a connection for `alert`. */
export function needsServer(alert: LocalAlert): boolean {
  const hasPendingData = alert.pendingFixes.length > 0 || alert.pendingChunkNumbers.length > 0;
  return !alert.isRefused && (!hasServerEnded(alert) || hasPendingData);
}

export function hasEarlierLocationSecrecy({ earlierAccounts = [] }: LocalAlert): boolean {
  return earlierAccounts.some(({ isLocationSecret }) => isLocationSecret);
}

export function getAlertTimeMs(alert: LocalAlert, wallTimeMs: number): number {
  return wallTimeMs + alert.clockOffsetMs;
}

export function getAlertAgeMs(alert: LocalAlert, wallTimeMs: number): number {
  return Math.max(0, getAlertTimeMs(alert, wallTimeMs) - alert.startedAtMs);
}

export type AlertOrigin = Pick<
  LocalAlert,
  | 'id'
  | 'sessionToken'
  | 'contacts'
  | 'earlierAccounts'
  | 'isCovert'
  | 'hasTimerId'
  | 'startedAtMs'
  | 'activatedAtMonotonicMs'
  | 'isDuress'
>;

export function createLocalAlert(origin: AlertOrigin): LocalAlert {
  return {
    ...origin,
    clockOffsetMs: 0,
    serverAlert: null,
    ending: null,
    isDismissed: origin.isDuress,
    isRefused: false,
    hasOpenedFallbackSms: false,
    latestFix: null,
    sharedFix: null,
    pendingFixes: [],
    recordingStatus: 'none',
    recordedChunkCount: 0,
    pendingChunkNumbers: [],
  };
}
