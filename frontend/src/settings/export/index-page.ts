import type { i18n as I18n } from 'i18next';

import { html, type Html } from '../../documents/html';
import { renderFacts, renderPdfDocument } from '../../documents/pdf-template';
import { getEvidenceTitle } from '../../evidence/presentation';
import { createFormatters } from '../../formatting/formatters';
import type { PhoneData } from './phone-data';
import type { ServerData } from './server-data';

const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/;
/** Identifiers, signatures and cached public listings appear only in the JSON files. */
const TECHNICAL_FIELD_PATTERN =
  /^(id|version|commitmentSalt|signature|publicKeyPem|lastServiceSearch)$|Ids?$/;

/** The print template has page margins only; this page is read in a browser. */
const SCREEN_STYLES = html`<meta name="viewport" content="width=device-width, initial-scale=1" />
  <style>
    @media screen {
      body {
        max-width: 52rem;
        margin: 0 auto;
        padding: 1.5rem;
        font-size: 15px;
      }
    }
    .card {
      break-inside: auto;
    }
    .text table,
    .text .card {
      white-space: normal;
    }
  </style>`;

export interface ExportContents {
  exportedAtMs: number;
  phoneData: PhoneData;
  serverData: ServerData | null;
  /** The path in the ZIP of each evidence item whose file is included. */
  pathsById: ReadonlyMap<string, string>;
  missingItemCount: number;
}

/** Converts `incidentAt` to "Incident at" and `safety-plan` to "Safety plan". */
function formatFieldName(name: string): string {
  const words = name
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/[-_]/g, ' ')
    .toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** Renders any JSON value, so that a new record kind or server section needs no change here. */
function renderValue(i18n: I18n, value: unknown): Html | string {
  if (typeof value === 'boolean') return i18n.t(value ? 'settings:profile.yes' : 'settings:profile.no');
  if (typeof value === 'number') return String(value);
  if (typeof value === 'string') {
    const isTimestamp = TIMESTAMP_PATTERN.test(value) && !Number.isNaN(Date.parse(value));
    return isTimestamp ? createFormatters(i18n).formatDateTime(value) : value;
  }
  if (typeof value !== 'object' || value === null) return '';
  if (Array.isArray(value)) {
    const items = value.map((item: unknown) =>
      typeof item === 'object'
        ? html`<div class="card">${renderValue(i18n, item)}</div>`
        : html`<p>${renderValue(i18n, item)}</p>`,
    );
    return items.length === 0 ? '' : html`${items}`;
  }
  const facts = Object.entries(value)
    .filter(([name]) => !TECHNICAL_FIELD_PATTERN.test(name))
    .map(([name, field]) => ({ label: formatFieldName(name), value: renderValue(i18n, field) }));
  return facts.every((fact) => fact.value === '') ? '' : renderFacts(facts);
}

function renderSections(i18n: I18n, sections: Record<string, unknown>): Html[] {
  return Object.entries(sections).flatMap(([name, value]) => {
    const content = renderValue(i18n, value);
    return content === ''
      ? []
      : html`<h3>${formatFieldName(name)}</h3>
          ${content}`;
  });
}

export function renderIndexPage(i18n: I18n, contents: ExportContents): string {
  const { exportedAtMs, phoneData, serverData, pathsById, missingItemCount } = contents;
  const { settings, contacts, evidence, records, activity } = phoneData;
  const t = i18n.getFixedT(null, 'settings');
  const renderLink = (path: string | undefined): Html | string =>
    path === undefined ? t('export.document.fileMissing') : html`<a href="${path}">${path}</a>`;
  const files = [
    ...evidence.map((item) => ({
      label: getEvidenceTitle(item, i18n.getFixedT(null, 'evidence')),
      value: renderLink(pathsById.get(item.id)),
    })),
    ...(serverData?.audioEntries ?? []).map(({ path }) => ({
      label: t('export.server.title'),
      value: renderLink(path),
    })),
  ];

  const body = html`${SCREEN_STYLES}
    <p class="muted">
      ${t('export.document.introduction', { date: createFormatters(i18n).formatDateTime(exportedAtMs) })}
    </p>
    ${missingItemCount > 0 && html`<p class="notice">${t('export.itemsMissing', { total: missingItemCount })}</p>`}
    ${!serverData && html`<p class="notice">${t('export.serverMissing')}</p>`}
    ${
      files.length > 0 &&
      html`<h2>${t('export.document.files')}</h2>
        ${renderFacts(files)}`
    }
    <h2>${t('export.phone.title')}</h2>
    ${renderSections(i18n, { settings, contacts, evidence, ...records, activity })}
    ${
      serverData &&
      html`<h2>${t('export.server.title')}</h2>
        ${renderSections(i18n, serverData.sections)}`
    }`;
  return renderPdfDocument({ title: t('export.document.title'), language: i18n.language, body });
}
