import type { AlertDetail, AlertSummary, ConsoleServerFrame } from '../../../api/generated';

export interface FeedState {
  connection: 'connecting' | 'live' | 'lost';
  queue: ReadonlyMap<string, AlertSummary>;
  watchedAlertId: string | null;
  detail: AlertDetail | null;
  /** Base64 mu-law samples of the watched alert, by sequence number. */
  audioChunks: ReadonlyMap<number, string>;
  watchErrorCode: string | null;
}

export type FeedAction =
  ConsoleServerFrame | { type: 'connection.lost' } | { type: 'alert.watch'; alertId: string | null };

export const INITIAL_FEED_STATE: FeedState = {
  connection: 'connecting',
  queue: new Map(),
  watchedAlertId: null,
  detail: null,
  audioChunks: new Map(),
  watchErrorCode: null,
};

function updateQueue(
  queue: FeedState['queue'],
  alerts: readonly AlertSummary[],
  removedAlertIds: readonly string[],
): FeedState['queue'] {
  const nextQueue = new Map(queue);
  for (const alert of alerts) {
    if (alert.version >= (nextQueue.get(alert.id)?.version ?? 0)) {
      nextQueue.set(alert.id, alert);
    }
  }
  removedAlertIds.forEach((alertId) => nextQueue.delete(alertId));
  return nextQueue;
}

/** A detail also comes from an HTTP response, which a newer socket frame can precede. */
function applyDetail(state: FeedState, alert: AlertDetail): FeedState {
  const isCurrent = alert.id === state.watchedAlertId && alert.version >= (state.detail?.version ?? 0);
  const queue = state.queue.has(alert.id)
    ? updateQueue(state.queue, [alert], alert.clearedAt ? [alert.id] : [])
    : state.queue;
  return isCurrent ? { ...state, queue, detail: alert, watchErrorCode: null } : { ...state, queue };
}

export function reduceFeed(state: FeedState, action: FeedAction): FeedState {
  switch (action.type) {
    case 'queue.snapshot':
      return { ...state, connection: 'live', queue: updateQueue(new Map(), action.alerts, []) };
    case 'queue.update':
      return { ...state, queue: updateQueue(state.queue, action.alerts, action.removedAlertIds) };
    case 'connection.lost':
      return { ...state, connection: 'lost' };
    case 'alert.watch':
      return {
        ...state,
        watchedAlertId: action.alertId,
        detail: null,
        audioChunks: new Map(),
        watchErrorCode: null,
      };
    case 'alert.detail':
      return applyDetail(state, action.alert);
    case 'alert.audio':
      return action.alertId === state.watchedAlertId
        ? { ...state, audioChunks: new Map(state.audioChunks).set(action.sequence, action.samples) }
        : state;
    case 'error':
      return { ...state, watchErrorCode: action.code };
    case 'heartbeat':
      return state;
  }
}
