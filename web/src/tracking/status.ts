import type { AlertOutcome, LocationSharing, ResponseStage, TrackedAlert } from '../api/generated';
import type { MessageKey } from './messages';
import type { PageState } from './page-state';

interface Status {
  tone: 'neutral' | 'urgent' | 'caution' | 'calm';
  title: MessageKey;
  body: MessageKey;
}

const OUTCOME_STATUSES: Record<AlertOutcome, Status> = {
  safe: { tone: 'calm', title: 'endedTitle', body: 'outcomeSafe' },
  taken_to_safety: { tone: 'calm', title: 'endedTitle', body: 'outcomeTakenToSafety' },
  medical_care: { tone: 'neutral', title: 'endedTitle', body: 'outcomeMedicalCare' },
  handed_to_police: { tone: 'neutral', title: 'endedTitle', body: 'outcomeHandedToPolice' },
  false_alarm: { tone: 'neutral', title: 'endedTitle', body: 'outcomeFalseAlarm' },
  not_found: { tone: 'urgent', title: 'personNotFoundTitle', body: 'outcomeNotFound' },
};

const RESPONSE_MESSAGES: Record<ResponseStage, MessageKey> = {
  none: 'acknowledged',
  responder_sent: 'responderSent',
  no_responder: 'noResponder',
  arrived: 'arrived',
};

/** What the page says in place of the map when it has no position. */
export const NO_LOCATION_MESSAGES: Record<LocationSharing, MessageKey> = {
  live: 'locationPending',
  secret: 'locationSecret',
  ended: 'locationEnded',
  expired: 'locationExpired',
};

function getAlertStatus({ state, response, outcome }: TrackedAlert): Status {
  switch (state) {
    case 'active':
      return { tone: 'urgent', title: 'activeTitle', body: 'waiting' };
    case 'acknowledged':
      return { tone: 'urgent', title: 'activeTitle', body: RESPONSE_MESSAGES[response] };
    case 'cancelled':
      return { tone: 'caution', title: 'cancelledTitle', body: 'cancelled' };
    case 'resolved':
      return outcome ? OUTCOME_STATUSES[outcome] : { tone: 'calm', title: 'endedTitle', body: 'markedSafe' };
  }
}

export function getStatus({ connection, alert }: PageState): Status {
  if (alert) {
    return getAlertStatus(alert);
  }
  return connection === 'refused'
    ? { tone: 'caution', title: 'notFoundTitle', body: 'notFoundBody' }
    : { tone: 'neutral', title: 'loadingTitle', body: 'loadingBody' };
}
