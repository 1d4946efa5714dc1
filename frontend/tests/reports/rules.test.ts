import * as fc from 'fast-check';

import { getComplaintBodies } from '../../src/reports/complaint-bodies';
import { renderComplaintLetter } from '../../src/reports/complaint-letter';
import { getReportFields, OFFICIAL_TYPES, type ReportFields } from '../../src/reports/records';
import { createReportSchema, toIncidentTimestamp } from '../../src/reports/schema';
import { createTestRuntime } from '../support/runtime';
import { buildReport } from './support';

const HOUR_MS = 3_600_000;

async function isValid(overrides: Partial<ReportFields>, now = '2026-03-03T10:00:00+02:00') {
  const { runtime } = await createTestRuntime();
  const schema = createReportSchema(runtime.i18n.getFixedT('en', 'reports'), {
    getCurrentTimeMs: () => Date.parse(now),
    evidenceItems: [{ id: 'large', sizeBytes: 50 * 2 ** 20 + 1 }],
  });
  return schema.isValid({ ...getReportFields(buildReport(runtime)), ...overrides });
}

async function renderLetter(overrides: Partial<ReportFields>, language = 'en') {
  const { runtime } = await createTestRuntime();
  await runtime.i18n.changeLanguage(language);
  const report = { ...buildReport(runtime), ...overrides };
  return renderComplaintLetter(runtime.i18n, report, getComplaintBodies('police')[0]!);
}

it('accepts a 20-character description and no place', async () => {
  expect(await isValid({ description: 'x'.repeat(20), place: '' })).toBe(true);
});

it.each<[string, Partial<ReportFields>]>([
  ['19 characters and white space', { description: `${'x'.repeat(19)} \n ` }],
  ['10 emoji', { description: '😠'.repeat(10) }],
  ['5001 characters', { description: 'x'.repeat(5001) }],
  ['a blank institution', { institution: '  ' }],
  ['no type of official', { officialType: null }],
  ['6 attachments', { evidenceIds: [...'abcdef'] }],
  ['an attachment above 50 MB', { evidenceIds: ['large'] }],
])('refuses %s', async (_name, overrides) => {
  expect(await isValid(overrides)).toBe(false);
});

it.each([
  ['2026-03-02T23:59:00+02:00', false],
  ['2026-03-03T00:01:00+02:00', true],
  ['2026-03-02T14:01:00-08:00', true],
  ['2026-03-03T10:59:00+13:00', false],
])('at %s, an incident on 3 March has isValid=%s', async (now, expected) => {
  expect(await isValid({ incidentAt: toIncidentTimestamp('2026-03-03T12:00:00+02:00') }, now)).toBe(expected);
});

it('maps every instant to the midnight that starts its day in SAST', () => {
  fc.assert(
    fc.property(fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2040, 0) }), (timeMs) => {
      const sastDate = new Date(timeMs + 2 * HOUR_MS).toISOString().slice(0, 10);
      expect(Date.parse(toIncidentTimestamp(timeMs))).toBe(Date.parse(`${sastDate}T00:00:00+02:00`));
    }),
    { seed: 1 },
  );
});

it('gives only the phone numbers that two sources confirm', () => {
  const phones = OFFICIAL_TYPES.flatMap(getComplaintBodies).flatMap(({ phone }) => phone ?? []);
  expect(new Set(phones)).toEqual(
    new Set(['0800 333 177', '0800 21 25 80', '080 911 6472', '0800 11 20 40']),
  );
});

it('keeps HTML and line breaks as text in the letter', async () => {
  const letter = await renderLetter({
    institution: '<i>SAPS</i>',
    description: '<script>a & b</script>\nLine 2',
  });
  expect(letter).toContain('<span class="text">&lt;script&gt;a &amp; b&lt;/script&gt;\nLine 2</span>');
  expect(letter).not.toContain('<i>');
});

it('dates the incident in SAST in the letter', async () => {
  expect(await renderLetter({ incidentAt: '2026-03-01T22:00:00.000Z' })).toContain('2 March 2026');
});

it('writes the letter in English and her language', async () => {
  const letter = await renderLetter({}, 'zu');
  expect(letter).toContain('Complaint / Isikhalazo');
  expect(letter).toContain('2 March 2026 / 2 Mashi 2026');
});
