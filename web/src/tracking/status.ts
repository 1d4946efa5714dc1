import type { AlertOutcome, LocationSharing, ResponseStage, TrackedAlert } from '../api/generated';
import type { MessageKey } from './messages';
import type { PageState } from './page-state';

type StatusKey = Exclude<TrackedAlert['state'], 'acknowledged'> | ResponseStage | AlertOutcome;

interface Status {
  tone: 'neutral' | 'urgent' | 'caution' | 'calm';
  title: MessageKey;
  body: MessageKey;
}

/** backend/nawe/web_pages/basic_tracking.py chooses from this table too. */
export const ALERT_STATUSES: Record<StatusKey, Status> = {
  active: { tone: 'urgent', title: 'activeTitle', body: 'waiting' },
  none: { tone: 'urgent', title: 'activeTitle', body: 'acknowledged' },
  responder_sent: { tone: 'urgent', title: 'activeTitle', body: 'responderSent' },
  no_responder: { tone: 'urgent', title: 'activeTitle', body: 'noResponder' },
  arrived: { tone: 'urgent', title: 'activeTitle', body: 'arrived' },
  cancelled: { tone: 'caution', title: 'cancelledTitle', body: 'cancelled' },
  resolved: { tone: 'calm', title: 'endedTitle', body: 'markedSafe' },
  safe: { tone: 'calm', title: 'endedTitle', body: 'outcomeSafe' },
  taken_to_safety: { tone: 'calm', title: 'endedTitle', body: 'outcomeTakenToSafety' },
  medical_care: { tone: 'neutral', title: 'endedTitle', body: 'outcomeMedicalCare' },
  handed_to_police: { tone: 'neutral', title: 'endedTitle', body: 'outcomeHandedToPolice' },
  false_alarm: { tone: 'neutral', title: 'endedTitle', body: 'outcomeFalseAlarm' },
  not_found: { tone: 'urgent', title: 'personNotFoundTitle', body: 'outcomeNotFound' },
};

/** What the page says instead of the map when it has no position. */
export const NO_LOCATION_MESSAGES: Record<LocationSharing, MessageKey> = {
  live: 'locationPending',
  secret: 'locationSecret',
  ended: 'locationEnded',
  expired: 'locationExpired',
};

function getStatusKey({ state, response, outcome }: TrackedAlert): StatusKey {
  if (state === 'acknowledged') {
    return response;
  }
  return state === 'resolved' && outcome ? outcome : state;
}

export function getStatus({ connection, alert }: PageState): Status {
  if (alert) {
    return ALERT_STATUSES[getStatusKey(alert)];
  }
  return connection === 'refused'
    ? { tone: 'caution', title: 'notFoundTitle', body: 'notFoundBody' }
    : { tone: 'neutral', title: 'loadingTitle', body: 'loadingBody' };
}
