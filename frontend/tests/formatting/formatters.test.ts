import { format } from 'date-fns/format';
import * as fc from 'fast-check';

import { createFormatters, formatIsoDate, toSastDate } from '../../src/formatting/formatters';
import { createI18n } from '../../src/i18n/create-i18n';
import type { Language } from '../../src/i18n/languages';

const loadFormatters = async (language: Language = 'en') => createFormatters(await createI18n(language));

it('shows 00:30 SAST on its South African date', async () => {
  expect((await loadFormatters()).formatDateTime('2027-01-07T22:30:00Z')).toBe('8 January 2027, 00:30');
});

it('agrees with date-fns on the SAST date and time', async () => {
  const { formatDateTime } = await loadFormatters();
  fc.assert(
    fc.property(fc.integer({ min: Date.UTC(1990, 0), max: Date.UTC(2100, 0) }), (timeMs) => {
      expect(`${formatIsoDate(timeMs)} ${formatDateTime(timeMs)}`).toBe(
        format(toSastDate(timeMs), 'yyyy-MM-dd d MMMM yyyy, HH:mm'),
      );
    }),
    { seed: 1 },
  );
});

it('uses the shipped month names', async () => {
  expect((await loadFormatters('st')).formatDate('2027-01-08T10:00:00Z')).toBe('8 Pherekgong 2027');
});

it('uses a decimal comma in Afrikaans', async () => {
  expect((await loadFormatters('af')).formatDistance(2.14)).toBe('2,1 km');
});

it.each([
  [512, '512 B'],
  [2048, '2 KB'],
  [2_516_582, '2.4 MB'],
  [200 * 1024 * 1024, '200 MB'],
])('formats %d bytes as %s', async (sizeBytes, expected) => {
  expect((await loadFormatters()).formatSize(sizeBytes)).toBe(expected);
});

it.each([
  [0.342, '340 m'],
  [0.999, '1 km'],
  [24.6, '25 km'],
])('formats %d km as %s', async (distanceKm, expected) => {
  expect((await loadFormatters()).formatDistance(distanceKm)).toBe(expected);
});

it.each([
  [-1, '0:00'],
  [8999, '0:08'],
  [3_725_000, '1:02:05'],
])('formats %d ms as %s', async (durationMs, expected) => {
  expect((await loadFormatters()).formatDuration(durationMs)).toBe(expected);
});
