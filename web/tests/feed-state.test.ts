import { expect, it } from 'vitest';

import { INITIAL_FEED_STATE, reduceFeed, type FeedAction } from '../src/console/alerts/feed/feed-state';
import { createAlert, getTimestamp } from './factories';

const serverTime = getTimestamp(0);
const SNAPSHOT: FeedAction = { type: 'queue.snapshot', alerts: [createAlert()], serverTime };
const WATCH: FeedAction = { type: 'alert.watch', alertId: 'alert-1' };

function reduceActions(...actions: FeedAction[]) {
  return actions.reduce(reduceFeed, INITIAL_FEED_STATE);
}

it('keeps the queue while the connection is lost', () => {
  expect(reduceActions(SNAPSHOT, { type: 'connection.lost' }).queue.size).toBe(1);
});

it('replaces the whole queue with the snapshot after a reconnect', () => {
  const state = reduceActions(
    SNAPSHOT,
    { type: 'connection.lost' },
    { ...SNAPSHOT, alerts: [createAlert({ id: 'alert-2' })] },
  );

  expect([state.connection, ...state.queue.keys()]).toEqual(['live', 'alert-2']);
});

it('ignores a detail older than the stored version', () => {
  const state = reduceActions(
    SNAPSHOT,
    WATCH,
    { type: 'alert.detail', alert: createAlert({ version: 3 }) },
    { type: 'alert.detail', alert: createAlert({ version: 2 }) },
  );

  expect([state.detail?.version, state.queue.get('alert-1')?.version]).toEqual([3, 3]);
});

it('removes an alert from the queue when its detail is cleared', () => {
  const alert = createAlert({ version: 2, clearedAt: getTimestamp(9) });

  expect(reduceActions(SNAPSHOT, { type: 'alert.detail', alert }).queue.size).toBe(0);
});

it('never shows the audio or detail of the previously watched alert', () => {
  const audio: FeedAction = { type: 'alert.audio', alertId: 'alert-1', sequence: 0, samples: 'AA==' };
  const detail: FeedAction = { type: 'alert.detail', alert: createAlert() };

  const state = reduceActions(
    WATCH,
    audio,
    detail,
    { type: 'alert.watch', alertId: 'alert-2' },
    audio,
    detail,
  );

  expect([state.detail, state.audioChunks.size]).toEqual([null, 0]);
});
