import { expect, it } from 'vitest';

import type { TrackedAlert } from '../src/api/generated';
import { createTranslator, MESSAGES } from '../src/tracking/messages';
import { applyUpdate, INITIAL_STATE } from '../src/tracking/page-state';
import { getStatus } from '../src/tracking/status';
import { createPosition, createTrackedAlert, getTimestamp } from './factories';

function applyAlert(overrides: Partial<TrackedAlert>) {
  const state = { ...INITIAL_STATE, trail: [createPosition(0)] };
  return applyUpdate(state, {
    type: 'tracking.update',
    alert: createTrackedAlert(overrides),
    trail: [],
    serverTime: getTimestamp(0),
  });
}

function listPlaceholders(messages: Record<string, string>) {
  return Object.entries(messages).map(([key, text]) => [key, text.match(/\{\w+\}/g)]);
}

it.each(['secret', 'ended', 'expired'] as const)('erases the trail when sharing is %s', (locationSharing) => {
  expect(applyAlert({ locationSharing }).trail).toEqual([]);
});

it.each<Partial<TrackedAlert>>([{ state: 'cancelled' }, { state: 'resolved', outcome: 'not_found' }])(
  'never presents %o as safe',
  (overrides) => {
    const { tone, body } = getStatus(applyAlert(overrides));

    expect(tone).not.toBe('calm');
    expect(MESSAGES.en[body]).toContain('Nobody has confirmed');
  },
);

it.each(['zu', 'xh', 'af', 'st'] as const)('has every key and placeholder in %s', (language) => {
  expect(listPlaceholders(MESSAGES[language])).toEqual(listPlaceholders(MESSAGES.en));
});

it('inserts a name literally', () => {
  expect(createTranslator('en')('activeTitle', { name: '$& {time}' })).toBe('$& {time} needs help');
});
