import type { UnknownAction } from '@reduxjs/toolkit';
import * as fc from 'fast-check';

import { getEndingKind } from '../../src/alerts/alert-phase';
import { getOutboundQueues } from '../../src/alerts/outbound-events';
import { MAX_PENDING_PING_COUNT } from '../../src/alerts/ping-queue';
import { alertActions, alertsSlice } from '../../src/alerts/slice';
import { hasServerEnded, isOpen, isVisiblyOpen, type AlertsState } from '../../src/alerts/state';
import { createServerAlert } from '../fakes/alert-server';

const { reducer, getInitialState } = alertsSlice;

const alertId = fc.constantFrom('a', 'b', 'c');
const timeMs = fc.nat(60_000);
const fix = fc.record({
  lat: fc.constantFrom(-26.2, 0, NaN, 91),
  lng: fc.constantFrom(28, 0),
  accuracyM: fc.nat(100),
  timestampMs: timeMs,
});
const serverAlert = fc
  .record({
    id: alertId,
    version: fc.nat(5),
    state: fc.constantFrom('active', 'acknowledged', 'resolved', 'cancelled'),
    isDuress: fc.boolean(),
  })
  .map((fields) => createServerAlert(fields.id, fields));

const actionSequence = fc.array(
  fc.oneof(
    fc
      .record({
        id: alertId,
        startedAtMs: timeMs,
        sessionToken: fc.constant('token'),
        contacts: fc.constant([]),
        activatedAtMonotonicMs: fc.constant(0),
        isDuress: fc.boolean(),
      })
      .map(alertActions.alertRaised),
    fc.record({ alertId, monotonicTimeMs: fc.nat(20_000) }).map(alertActions.alertCancelled),
    fc
      .record({ isDuress: fc.boolean(), sessionToken: fc.constantFrom('token', 'other-token') })
      .map(alertActions.safetyDeclared),
    fc.record({ fix, wallTimeMs: timeMs }).map(alertActions.fixReceived),
    fc.record({ fix, wallTimeMs: timeMs }).map(alertActions.fixReceived),
    fc.record({ type: fc.constant('ping'), alertId, fix }).map(alertActions.eventAcknowledged),
    serverAlert.map(alertActions.serverAlertReceived),
    fc.constant(alertActions.endingsDismissed()),
    fc.constant(alertActions.processStarted({ storedChunkNumbers: {}, wallTimeMs: 0 })),
  ),
  { maxLength: 40, size: 'max' },
);

function checkTransitions(check: (previous: AlertsState, next: AlertsState, action: UnknownAction) => void) {
  fc.assert(
    fc.property(actionSequence, (actions) => {
      let state = getInitialState();
      for (const action of actions) {
        const nextState = reducer(state, action);
        check(state, nextState, action);
        state = nextState;
      }
    }),
    { seed: 7, numRuns: 200 },
  );
}

function findAlert({ items }: AlertsState, id: string) {
  return items.find((alert) => alert.id === id);
}

describe('for any sequence of actions', () => {
  it('an alert leaves the store only after the server has ended it', () => {
    checkTransitions((previous, next, action) => {
      const removedAlerts = previous.items.filter(
        (alert) => !findAlert(next, alert.id) && !hasServerEnded(alert),
      );
      const endedIds = alertActions.serverAlertReceived.match(action) ? [action.payload.id] : [];
      expect(endedIds).toEqual(expect.arrayContaining(removedAlerts.map(({ id }) => id)));
    });
  });

  it('every alert that the server has not ended is queued, newest first', () => {
    checkTransitions((_, { items }) => {
      const expectedIds = items.filter((alert) => !hasServerEnded(alert)).map(({ id }) => id);
      const startIds = getOutboundQueues(items)
        .urgent.filter(({ type, alertId: id }) => type === 'alert.start' && expectedIds.includes(id))
        .map((event) => event.alertId);
      expect(startIds).toEqual(expectedIds);
    });
  });

  it('the duress PIN ends no alert and leaves none visible', () => {
    checkTransitions((_, state) => {
      const { items } = reducer(
        state,
        alertActions.safetyDeclared({ isDuress: true, sessionToken: 'token' }),
      );
      expect(items.map(isOpen)).toEqual(state.items.map(isOpen));
      expect(items.filter(isVisiblyOpen)).toEqual([]);
    });
  });

  it('the duress PIN and the real PIN show the same ending', () => {
    checkTransitions((_, state) => {
      const [duressEndings, realEndings] = [true, false].map((isDuress) =>
        reducer(state, alertActions.safetyDeclared({ isDuress, sessionToken: 'token' })).items.map(
          getEndingKind,
        ),
      );
      expect(duressEndings).toEqual(realEndings);
    });
  });

  it('a cancel never ends a duress alert or one older than 10 s', () => {
    checkTransitions((_, { items }) => {
      const invalidCancels = items.filter(
        ({ ending, isDuress }) => ending?.state === 'cancelled' && (isDuress || ending.elapsedMs > 10_000),
      );
      expect(invalidCancels).toEqual([]);
    });
  });

  it('a visibly open alert is never dismissed', () => {
    checkTransitions((_, { items }) => {
      expect(items.filter((alert) => isVisiblyOpen(alert) && alert.isDismissed)).toEqual([]);
    });
  });

  it('an older server state never replaces a newer one', () => {
    checkTransitions((previous, next) => {
      for (const { id, serverAlert: current } of next.items) {
        expect(current?.version ?? 0).toBeGreaterThanOrEqual(
          findAlert(previous, id)?.serverAlert?.version ?? 0,
        );
      }
    });
  });

  it('queued pings are valid and strictly increasing in time', () => {
    checkTransitions((_, { items }) => {
      for (const { pendingFixes } of items) {
        const times = pendingFixes.map(({ timestampMs }) => timestampMs);
        expect(times).toEqual([...new Set(times)].sort((first, second) => first - second));
        expect(
          pendingFixes.filter(({ lat, lng }) => !(Math.abs(lat) <= 90) || (lat === 0 && lng === 0)),
        ).toEqual([]);
      }
    });
  });

  it('an ended alert queues no further ping', () => {
    checkTransitions((previous, next) => {
      for (const { id, pendingFixes } of previous.items.filter((alert) => !isOpen(alert))) {
        expect(pendingFixes).toEqual(expect.arrayContaining(findAlert(next, id)?.pendingFixes ?? []));
      }
    });
  });
});

it('drops the oldest pings when the queue is full', () => {
  let state = reducer(
    undefined,
    alertActions.alertRaised({
      id: 'a',
      startedAtMs: 0,
      sessionToken: 'token',
      contacts: [],
      activatedAtMonotonicMs: 0,
      isDuress: false,
    }),
  );
  for (let index = 0; index <= MAX_PENDING_PING_COUNT; index++) {
    const timestampMs = index * 10_000;
    state = reducer(
      state,
      alertActions.fixReceived({
        fix: { lat: -26, lng: 28, accuracyM: 5, timestampMs },
        wallTimeMs: timestampMs,
      }),
    );
  }
  expect(state.items[0]?.pendingFixes).toHaveLength(MAX_PENDING_PING_COUNT);
  expect(state.items[0]?.pendingFixes[0]?.timestampMs).toBe(10_000);
});
