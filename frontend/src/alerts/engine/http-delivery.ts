import { addAlertPings, cancelAlert, getAlert, resolveAlert, startAlert } from '../../api/generated';
import { getEndingEvent, getPingEvents, type EndingEvent } from '../outbound-events';
import { alertActions } from '../slice';
import type { LocalAlert } from '../state';
import type { AlertStore } from './dependencies';
import { createPing, createStartRequest, type SendContext } from './protocol';

const MAX_PINGS_PER_REQUEST = 100;
/** A timeout of its own also disables the client's retry. The uplink retries. */
const REQUEST_OPTIONS = { timeout: 8_000 };

function sendEnding(event: EndingEvent): ReturnType<typeof cancelAlert<true>> {
  const options = { ...REQUEST_OPTIONS, path: { alert_id: event.alertId } };
  return event.type === 'alert.cancel'
    ? cancelAlert({ ...options, body: { elapsedMs: event.elapsedMs } })
    : resolveAlert({ ...options, body: { isDuress: event.isDuress } });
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
  const options = { ...REQUEST_OPTIONS, path: { alert_id: alert.id } };
  const endingEvent = getEndingEvent(alert);
  const pingEvents = getPingEvents(alert).slice(0, MAX_PINGS_PER_REQUEST);

  let response;
  if (!alert.serverAlert) {
    response = await startAlert({ ...REQUEST_OPTIONS, body: createStartRequest(alert, context) });
  } else if (endingEvent) {
    response = await sendEnding(endingEvent);
  } else if (pingEvents.length > 0) {
    const pings = pingEvents.map(({ fix }) => createPing(fix, context));
    response = await addAlertPings({ ...options, body: { pings } });
    pingEvents.forEach((event) => store.dispatch(alertActions.eventAcknowledged(event)));
  } else {
    response = await getAlert(options);
  }
  store.dispatch(alertActions.serverAlertReceived(response.data));
}
