import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import type { AlertDetail } from '../src/api/generated';
import { listAvailableActions } from '../src/console/alerts/actions/available-actions';
import { getTargetProgress } from '../src/console/alerts/arrival-target';
import { getMarkings } from '../src/console/alerts/labels';
import { findNextAlarm, orderQueue } from '../src/console/alerts/queue/queue-order';
import { formatAge, formatDuration, formatTime } from '../src/console/formatting';
import { createAlert, getTimestamp, START_MS } from './factories';

describe('queue order', () => {
  it('puts the most urgent first, then the oldest', () => {
    const alerts = [
      createAlert({ id: 'handled', userId: 'a', urgency: 3, startedAt: getTimestamp(0) }),
      createAlert({ id: 'newer', userId: 'b', startedAt: getTimestamp(20) }),
      createAlert({ id: 'older', userId: 'c', startedAt: getTimestamp(10) }),
    ];

    expect(orderQueue(alerts).map(({ id }) => id)).toEqual(['older', 'newer', 'handled']);
  });

  it("keeps every alert, with each user's alerts adjacent", () => {
    const entry = fc.record({ userId: fc.constantFrom('a', 'b', 'c'), urgency: fc.nat(4) });
    const property = fc.property(fc.array(entry), (entries) => {
      const userIds = orderQueue(
        entries.map((fields, index) => createAlert({ ...fields, id: `${index}` })),
      ).map(({ userId }) => userId);

      expect(userIds).toHaveLength(entries.length);
      expect(userIds.filter((userId, index) => userId !== userIds[index - 1])).toEqual([...new Set(userIds)]);
    });
    fc.assert(property, { seed: 1 });
  });

  it('wraps around to find the next alarm', () => {
    const alerts = [createAlert({ id: 'first' }), createAlert(), createAlert({ isAlarming: false })];

    expect(findNextAlarm(alerts, 1)?.id).toBe('first');
  });
});

const OWNED = { state: 'acknowledged', isAlarming: false, dispatcher: { id: 'me', name: 'Me' } } as const;

it.each<[string, Partial<AlertDetail>, string[]]>([
  ['a new alert', {}, ['acknowledge', 'resolve']],
  ['an own alert', OWNED, ['responder-sent', 'no-responder', 'resolve']],
  ['an arrival', { ...OWNED, response: 'arrived' }, ['resolve']],
  ["a colleague's alert", { ...OWNED, dispatcher: { id: 'other', name: 'Other' } }, ['take-over']],
  ['a closed alert', { ...OWNED, clearedAt: getTimestamp(9) }, []],
])('offers the actions for %s', (_name, overrides, expected) => {
  expect(listAvailableActions(createAlert(overrides), 'me')).toEqual(expected);
});

it.each<[Partial<AlertDetail>, number, string]>([
  [{}, 192, '4:48 to target'],
  [{}, 540, '1:00 over target'],
  [{}, -5, '8:00 to target'],
  [{ arrivedAt: getTimestamp(400) }, 900, 'Arrived within target'],
  [{ arrivedAt: getTimestamp(500) }, 900, 'Arrived 0:20 over target'],
])('describes the arrival target of %o at %i s', (overrides, seconds, expected) => {
  expect(getTargetProgress(createAlert(overrides), START_MS + seconds * 1000).text).toBe(expected);
});

it.each<[Partial<AlertDetail>, string[]]>([
  [{}, []],
  [{ isDuress: true, source: 'check_in' }, ['Duress', 'Check-in timer']],
  [{ source: 'sms', receivedAt: getTimestamp(95) }, ['By SMS', 'Delayed 95 s']],
])('marks %o', (overrides, expected) => {
  expect(getMarkings(createAlert(overrides)).map(({ text }) => text)).toEqual(expected);
});

it('formats times in South African time', () => {
  expect(formatTime('2027-01-10T22:30:00Z')).toBe('00:30:00');
});

it('formats durations and ages of more than an hour', () => {
  expect([formatDuration(3_787_000), formatAge(3 * 3_600_000)]).toEqual(['1:03:07', '3 h']);
});
