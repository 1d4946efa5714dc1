import type { Position, TrackedAlert } from '../api/generated';
import {
  buildDirectionsUrl,
  formatCoordinates,
  formatDistance,
  STALE_POSITION_AGE_MS,
} from '../map/position';
import { getServerNowMs } from '../connection/server-clock';
import { getElement, setText } from './elements';
import type { MessageKey, Translate } from './messages';
import type { PageState } from './page-state';
import { getStatus, NO_LOCATION_MESSAGES } from './status';

const SAST_OFFSET_MS = 2 * 60 * 60 * 1000;

/** Old browsers have no time zone data, and South Africa has no daylight saving time. */
function formatSouthAfricanTime(isoTimestamp: string): string {
  return new Date(Date.parse(isoTimestamp) + SAST_OFFSET_MS).toISOString().slice(11, 16);
}

function describeTimes(alert: TrackedAlert, translate: Translate): string {
  return alert.resolvedAt
    ? translate('endedAt', { time: formatSouthAfricanTime(alert.resolvedAt) })
    : translate('startedAt', { time: formatSouthAfricanTime(alert.startedAt) });
}

function renderStatus(state: PageState, translate: Translate): void {
  const { alert } = state;
  const { tone, title, body } = getStatus(state);
  const name = alert?.displayName ?? '';
  const estimate =
    body === 'responderSent' && alert?.responderEtaAt
      ? ` ${translate('responderEstimate', { time: formatSouthAfricanTime(alert.responderEtaAt) })}`
      : '';
  getElement('status').className = `card status ${tone}`;
  setText('title', translate(title, { name }));
  setText('body', translate(body, { name }) + estimate);
  setText('time', alert ? describeTimes(alert, translate) : '');
  const isDangerPossible = tone === 'urgent' || alert?.state === 'cancelled';
  getElement('advice').hidden = getElement('no-call-advice').hidden = !isDangerPossible;
}

export function isPositionStale(position: Position): boolean {
  return getServerNowMs() - Date.parse(position.at) > STALE_POSITION_AGE_MS;
}

function renderPosition(position: Position, translate: Translate): void {
  const ageSeconds = Math.max(0, Math.floor((getServerNowMs() - Date.parse(position.at)) / 1000));
  const age =
    ageSeconds < 120
      ? translate('seconds', { count: ageSeconds })
      : translate('minutes', { count: Math.floor(ageSeconds / 60) });
  const isStale = isPositionStale(position);
  getElement('position-age').className = isStale ? 'stale' : '';
  setText('position-age', translate(isStale ? 'positionStale' : 'positionAge', { age }));
  setText('coordinates', formatCoordinates(position));
  setText('accuracy', translate('accuracy', { distance: formatDistance(position.accuracyM) }));
  getElement('directions').setAttribute('href', buildDirectionsUrl(position));
}

export function renderLabels(translate: Translate): void {
  Array.from(document.querySelectorAll('[data-message]')).forEach((element) => {
    element.textContent = translate(element.getAttribute('data-message') as MessageKey);
  });
  getElement('language').setAttribute('aria-label', translate('language'));
  getElement('trail').setAttribute('aria-label', translate('trail'));
}

export function renderPage(state: PageState, translate: Translate): void {
  const { alert, connection, trail } = state;
  const position = trail[trail.length - 1];
  setText('offline', connection === 'lost' ? translate('offline') : '');
  renderStatus(state, translate);
  setText(
    'location-message',
    alert && !position ? translate(NO_LOCATION_MESSAGES[alert.locationSharing]) : '',
  );
  getElement('location').hidden = !position;
  if (position) {
    renderPosition(position, translate);
  } else {
    setText('coordinates', '');
    getElement('directions').removeAttribute('href');
  }
  getElement('control-room').hidden = !alert;
  if (alert) {
    getElement('control-room').setAttribute('href', `tel:${alert.controlRoomPhone}`);
  }
}
