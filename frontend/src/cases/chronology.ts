import type { i18n as I18n, ParseKeys } from 'i18next';

import { formatBilingual } from '../documents/bilingual';
import type { CaseChronology } from '../evidence/export/types';
import type { CaseFile } from './case-file';

/** The export sorts these events and merges the linked evidence into them. */
export function buildChronology(
  i18n: I18n,
  { details, dates, interactions }: CaseFile,
  nowMs: number,
): CaseChronology {
  const translateKey = (key: ParseKeys<'cases'>): string =>
    formatBilingual(i18n, (language) => i18n.getFixedT(language, 'cases')(key));
  return {
    title: details.title,
    facts: [
      { label: translateKey('form.reference'), value: details.reference },
      { label: translateKey('form.venue'), value: details.venue },
      { label: translateKey('form.status'), value: translateKey(`statuses.${details.status}`) },
    ],
    events: [
      ...dates.map(({ date, label }) => ({
        at: date,
        title: label,
        detail: translateKey(Date.parse(date) > nowMs ? 'date.upcoming' : 'date.title'),
      })),
      ...interactions.map(({ at, withRole, summary }) => ({
        at,
        title: `${translateKey('interaction.title')}: ${withRole}`,
        detail: summary,
      })),
    ],
  };
}
