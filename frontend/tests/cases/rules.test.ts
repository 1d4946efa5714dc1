import * as fc from 'fast-check';

import { countDaysUntil } from '../../src/cases/calendar';
import { getReminderTimeMs, planReminders } from '../../src/cases/reminder-plan';
import { findNextDate, sortCaseFiles, type CaseFile } from '../../src/cases/case-file';
import type { Case } from '../../src/cases/records';
import { buildCase, buildDate, NOW } from './support';

const NOW_MS = Date.parse(NOW);
const DAY_MS = 86_400_000;
const sastDayFormat = new Intl.DateTimeFormat('en-CA', { timeZone: 'Africa/Johannesburg' });

function buildFile(dateTimes: string[], overrides: Partial<Case> = {}): CaseFile {
  const details = buildCase(overrides);
  return {
    details,
    dates: dateTimes.map((dateTime) => buildDate(details.id, dateTime)),
    interactions: [],
    evidence: [],
  };
}

describe('getReminderTimeMs', () => {
  it.each([
    ['2027-03-12T09:00+02:00', 1, '2027-03-11T08:00+02:00'],
    ['2027-03-12T00:00+02:00', 1, '2027-03-11T08:00+02:00'],
    ['2027-03-12T00:30+02:00', 1, '2027-03-11T08:00+02:00'],
    ['2027-03-11T23:59+02:00', 1, '2027-03-10T08:00+02:00'],
    ['2027-03-11T17:30-05:00', 1, '2027-03-11T08:00+02:00'],
    ['2028-03-01T09:00+02:00', 1, '2028-02-29T08:00+02:00'],
    ['2027-03-12T14:00+02:00', 0, '2027-03-12T08:00+02:00'],
    ['2027-03-12T08:30+02:00', 0, '2027-03-12T06:30+02:00'],
    ['2027-03-12T00:30+02:00', 0, '2027-03-12T00:00+02:00'],
  ])('date=%s with remindDaysBefore=%i gives %s', (date, remindDaysBefore, expected) => {
    expect(getReminderTimeMs(date, remindDaysBefore)).toBe(Date.parse(expected));
  });

  it('is never after the date, and is remindDaysBefore SAST days before it', () => {
    const dates = fc.date({ min: new Date('2020-01-01'), max: new Date('2060-01-01'), noInvalidDate: true });
    fc.assert(
      fc.property(dates, fc.nat(60), (date, remindDaysBefore) => {
        const fireAtMs = getReminderTimeMs(date.toISOString(), remindDaysBefore);
        const dayDifferenceMs =
          Date.parse(sastDayFormat.format(date)) - Date.parse(sastDayFormat.format(fireAtMs));
        expect(fireAtMs).toBeLessThanOrEqual(date.getTime());
        expect(dayDifferenceMs).toBe(remindDaysBefore * DAY_MS);
      }),
      { seed: 11, numRuns: 500 },
    );
  });
});

it('plans one reminder exactly for a future date with a reminder in a case that is not closed', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('open', 'in_court', 'closed'),
      fc.integer({ min: -3 * DAY_MS, max: 30 * DAY_MS }),
      fc.option(fc.nat(14)),
      (status, offsetMs, remindDaysBefore) => {
        const details = buildCase({ status });
        const date = buildDate(details.id, new Date(NOW_MS + offsetMs).toISOString(), { remindDaysBefore });
        const isExpected = status !== 'closed' && offsetMs > 0 && remindDaysBefore !== null;
        expect(planReminders([details], [date], NOW_MS)).toHaveLength(Number(isExpected));
      },
    ),
    { seed: 11 },
  );
});

it.each([
  ['2027-03-10T23:59:59+02:00', '2027-03-11T00:00:00+02:00', 1],
  ['2027-03-11T00:00:00+02:00', '2027-03-11T23:59:59+02:00', 0],
  ['2027-03-11T01:00:00+02:00', '2027-03-11T09:00:00+02:00', 0],
  ['2027-03-11T00:00:00+02:00', '2027-03-10T23:59:59+02:00', -1],
])('from now=%s, %s is %i SAST days away', (now, time, expected) => {
  expect(countDaysUntil(Date.parse(time), Date.parse(now))).toBe(expected);
});

describe('findNextDate', () => {
  it.each([
    [
      'the earliest future date',
      ['2027-04-01T09:00+02:00', '2027-03-01T09:00+02:00', '2027-03-20T09:00+02:00'],
      2,
    ],
    ["today's date after its time", ['2027-03-10T09:00+02:00', '2027-03-11T09:00+02:00'], 0],
    [
      "today's later date before today's earlier one",
      ['2027-03-10T09:00+02:00', '2027-03-10T15:00+02:00'],
      1,
    ],
  ])('returns %s', (_name, dateTimes, expectedIndex) => {
    const file = buildFile(dateTimes);
    expect(findNextDate(file, NOW_MS)).toBe(file.dates[expectedIndex]);
  });
});

it('sorts cases by next date, with closed cases last', () => {
  const closed = buildFile(['2027-03-11T09:00+02:00'], { status: 'closed' });
  const undated = buildFile([]);
  const later = buildFile(['2027-05-01T09:00+02:00']);
  const earlier = buildFile(['2027-04-01T09:00+02:00']);
  expect(sortCaseFiles([closed, undated, later, earlier], NOW_MS)).toEqual([earlier, later, undated, closed]);
});
