import type { i18n as I18n, ParseKeys } from 'i18next';

import { formatBilingual } from '../documents/bilingual';
import { html } from '../documents/html';
import { renderFacts, renderPdfDocument } from '../documents/pdf-template';
import { createFormatters } from '../formatting/formatters';
import type { ComplaintBody } from './complaint-bodies';
import type { ReportFields } from './records';

const BLANK_LINE = '_'.repeat(48);
const HANDWRITTEN_FIELDS = ['name', 'idNumber', 'contact', 'signature', 'date'] as const;

/**
 * She fills in her details by hand, and the Nawe reference is left out: with her name beside it, it
 * would identify an anonymous report.
 */
export function renderComplaintLetter(i18n: I18n, report: ReportFields, body: ComplaintBody): string {
  const translateKey = (key: ParseKeys<'reports'>): string =>
    formatBilingual(i18n, (language) => i18n.getFixedT(language, 'reports')(key));
  const { officialType, institution, incidentAt, place, description } = report;
  const incidentDate = formatBilingual(i18n, (lng) =>
    createFormatters(i18n.cloneInstance({ lng, initAsync: false })).formatDate(incidentAt),
  );
  const incidentFacts = renderFacts([
    { label: translateKey('letter.to'), value: [body.name, body.email].filter(Boolean).join('\n') },
    { label: translateKey('fields.institution'), value: institution.trim() },
    {
      label: translateKey('fields.officialType'),
      value: officialType ? translateKey(`officialTypes.${officialType}`) : '',
    },
    { label: translateKey('fields.incidentAt'), value: incidentDate },
    { label: translateKey('fields.place'), value: place.trim() },
  ]);
  const senderFacts = renderFacts(
    HANDWRITTEN_FIELDS.map((field) => ({ label: translateKey(`letter.${field}`), value: `\n${BLANK_LINE}` })),
  );
  return renderPdfDocument({
    title: translateKey('letter.title'),
    language: i18n.language,
    body: html`${incidentFacts}
      <h2>${translateKey('fields.description')}</h2>
      <p><span class="text">${description.trim()}</span></p>
      <h2>${translateKey('letter.requestTitle')}</h2>
      <p>${translateKey('letter.request')}</p>
      <p>${translateKey('letter.privacy')}</p>
      <h2>${translateKey('letter.from')}</h2>
      ${senderFacts}`,
  });
}
