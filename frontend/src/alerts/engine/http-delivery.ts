import { isAxiosError } from 'axios';

import { addAlertPings, cancelAlert, getAlert, resolveAlert, startAlert } from '../../api/generated';
import { getEndingEvent, getPingEvents } from '../outbound-events';
import { alertActions } from '../slice';
import type { LocalAlert } from '../state';
import type { AlertStore } from './dependencies';
import { createPing, createStartRequest, type SendContext } from './protocol';

const MAX_PINGS_PER_REQUEST = 100;
/** A timeout of its own also disables the client's retry. The uplink retries. */
const REQUEST_TIMEOUT_MS = 8_000;
const HTTP_UNAUTHORIZED = 401;

/** True if the alert's session is no longer valid for it, so that a retry cannot succeed. */
export function isPermanentRefusal(error: unknown): boolean {
  return isAxiosError(error) && error.response?.status === HTTP_UNAUTHORIZED;
}

/** True if HTTP can carry a pending event of `alert`. Audio needs the socket. */
export function hasHttpEvents(alert: LocalAlert): boolean {
  return !alert.serverAlert || getEndingEvent(alert) !== null || alert.pendingFixes.length > 0;
}

/** Sends the most urgent pending request of `alert`, or polls its state if there is none. */
export async function sendNextRequest(
  store: AlertStore,
  alert: LocalAlert,
  context: SendContext,
): Promise<void> {
  const requestOptions = {
    timeout: REQUEST_TIMEOUT_MS,
    headers: { Authorization: `Bearer ${alert.sessionToken}` },
  };
  const options = { ...requestOptions, path: { alert_id: alert.id } };
  const endingEvent = getEndingEvent(alert);
  const pingEvents = getPingEvents(alert).slice(0, MAX_PINGS_PER_REQUEST);

  let response;
  if (!alert.serverAlert) {
    response = await startAlert({ ...requestOptions, body: createStartRequest(alert, context) });
  } else if (endingEvent?.type === 'alert.cancel') {
    response = await cancelAlert({ ...options, body: { elapsedMs: endingEvent.elapsedMs } });
  } else if (endingEvent) {
    response = await resolveAlert({ ...options, body: { isDuress: endingEvent.isDuress } });
  } else if (pingEvents.length > 0) {
    const pings = pingEvents.map(({ fix }) => createPing(fix, context));
    response = await addAlertPings({ ...options, body: { pings } });
    pingEvents.forEach((event) => store.dispatch(alertActions.eventAcknowledged(event)));
  } else {
    response = await getAlert(options);
  }
  store.dispatch(alertActions.serverAlertReceived(response.data));
}
