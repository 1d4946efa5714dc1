import type { i18n as I18n, ParseKeys } from 'i18next';

import { formatBilingual } from '../documents/bilingual';
import type { CaseChronology } from '../evidence/export/types';
import type { CaseFile } from './timeline';

/** The export sorts these events and merges the linked evidence into them. */
export function buildChronology(
  i18n: I18n,
  { details, dates, interactions }: CaseFile,
  nowMs: number,
): CaseChronology {
  const translate = (key: ParseKeys<'cases'>): string =>
    formatBilingual(i18n, (language) => i18n.getFixedT(language, 'cases')(key));
  return {
    title: details.title,
    facts: [
      { label: translate('form.reference'), value: details.reference },
      { label: translate('form.venue'), value: details.venue },
      { label: translate('form.status'), value: translate(`statuses.${details.status}`) },
    ],
    events: [
      ...dates.map(({ date, label }) => ({
        at: date,
        title: label,
        detail: translate(Date.parse(date) > nowMs ? 'date.upcoming' : 'date.title'),
      })),
      ...interactions.map(({ at, withRole, summary }) => ({
        at,
        title: `${translate('interaction.title')}: ${withRole}`,
        detail: summary,
      })),
    ],
  };
}
