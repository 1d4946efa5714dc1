import type { i18n as I18n, ParseKeys } from 'i18next';

import { formatBilingual } from '../../documents/bilingual';
import { html, type Html } from '../../documents/html';
import { renderFacts, renderPdfDocument, type Fact } from '../../documents/pdf-template';
import { createFormatters, type Formatters } from '../../formatting/formatters';
import type { EvidenceType } from '../../vault/evidence/types';
import { parseAlertTimeline } from '../alert-timeline';
import { compareByTime } from './exhibits';
import type { Exhibit, ExhibitContent, ExportEnvironment, ExportRequest } from './types';
import { buildGuideSteps, type GuideStep } from './verification-guide';

/** The print engine takes the document as one string, so what it embeds is limited, by type. */
const MAX_EMBEDDED_LENGTHS: Partial<Record<EvidenceType, number>> = {
  photo: 4 * 1024 * 1024,
  text: 2 * 1024 * 1024,
};

interface ReportContext {
  request: ExportRequest;
  gpsItemIds: ReadonlySet<string>;
  /** Returns the English text beside its translation. */
  translate: (key: ParseKeys<'evidence'>) => string;
  formatters: Formatters;
}

function createContext(i18n: I18n, request: ExportRequest, gpsItemIds: ReadonlySet<string>): ReportContext {
  return {
    request,
    gpsItemIds,
    translate: (key) => formatBilingual(i18n, (language) => i18n.getFixedT(language, 'evidence')(key)),
    formatters: createFormatters(i18n.cloneInstance({ lng: 'en' })),
  };
}

function renderChronology(
  { request, translate, formatters }: ReportContext,
  exhibits: readonly Exhibit[],
): Html {
  const caseRows = (request.chronology?.events ?? []).map(({ at, title, detail, privateNote }) => {
    const details = [detail, request.includesNotes && privateNote].filter(Boolean);
    return { at, number: null, title, details: details.map((text) => html`<div class="text">${text}</div>`) };
  });
  const exhibitRows = exhibits.map(({ at, number, title, item }) => {
    const dateLabel = translate(item.incidentAt === null ? `facts.${item.origin}At` : 'facts.incidentAt');
    return {
      at,
      number,
      title,
      details: [html`<div class="muted">${translate(`types.${item.type}`)} · ${dateLabel}</div>`],
    };
  });
  const rows = [...caseRows, ...exhibitRows].sort(compareByTime).map(
    ({ at, number, title, details }) =>
      html`<tr>
        <td>${formatters.formatDateTime(at)}</td>
        <td><b>${title}</b>${details}</td>
        <td>${number}</td>
      </tr>`,
  );
  // A case's PDF already has this heading as its title.
  const heading = request.chronology ? null : html`<h2>${translate('pdf.chronology')}</h2>`;
  return html`${heading}
    <table>
      <thead>
        <tr>
          <th style="width: 28%">${translate('pdf.date')}</th>
          <th>${translate('pdf.event')}</th>
          <th style="width: 15%">${translate('pdf.exhibit')}</th>
        </tr>
      </thead>
      <tbody>
        ${rows}
      </tbody>
    </table>`;
}

function listFacts({ request, translate, formatters }: ReportContext, { item, path }: Exhibit): Fact[] {
  const { formatDateTime, formatSize } = formatters;
  const timeline = (item.alertTimeline && parseAlertTimeline(item.alertTimeline)) ?? [];
  return [
    {
      label: translate('facts.type'),
      value: `${translate(`types.${item.type}`)} (${formatSize(item.sizeBytes)})`,
    },
    {
      label: translate('facts.origin'),
      value: translate(`origins.${item.source === 'panic' ? 'panic' : item.origin}`),
    },
    {
      label: translate('facts.incidentAt'),
      value: item.incidentAt === null ? '' : formatDateTime(item.incidentAt),
    },
    { label: translate(`facts.${item.origin}At`), value: formatDateTime(item.capturedAt) },
    {
      label: translate('receipt.title'),
      value: item.receipt ? formatDateTime(item.receipt.receivedAt) : translate('pdf.noReceipt'),
    },
    {
      label: translate('facts.file'),
      value: request.format === 'package' ? (path ?? translate('pdf.withheld')) : '',
    },
    { label: 'SHA-256', value: html`<span class="mono">${item.sha256}</span>` },
    { label: translate('form.note'), value: request.includesNotes ? item.note : '' },
    {
      label: translate('panic.timeline'),
      value: timeline
        .map(({ kind, at }) => `${formatDateTime(at)}: ${translate(`timeline.${kind}`)}`)
        .join('\n'),
    },
  ];
}

function renderExhibit(context: ReportContext, exhibit: Exhibit, content: Html | null): Html {
  const { translate, gpsItemIds } = context;
  return html`<section class="card">
    <h3>${translate('pdf.exhibit')} ${exhibit.number}: ${exhibit.title}</h3>
    ${content}
    ${gpsItemIds.has(exhibit.item.id) && html`<p class="notice">${translate('pdf.hasGpsData')}</p>`}
    ${renderFacts(listFacts(context, exhibit))}
  </section>`;
}

function renderContent(content: ExhibitContent): Html {
  return 'text' in content
    ? html`<p class="notice text">${content.text}</p>`
    : html`<img src="${content.imageDataUri}" alt="" />`;
}

function renderGuide({ translate }: ReportContext, steps: readonly GuideStep[]): Html {
  const sections = steps.map(
    ({ heading, text, commands }, index) =>
      html`<h3>${index + 1}. ${heading}</h3>
        <p>${text}</p>
        ${commands && html`<p class="notice mono">${commands}</p>`}`,
  );
  return html`<section class="page">
    <h2>${translate('pdf.guide')}</h2>
    ${sections}
  </section>`;
}

/** Returns the HTML of a summary, or of the PDF inside a package. */
export async function renderReport(
  { i18n, apiBaseUrl, readContent }: ExportEnvironment,
  request: ExportRequest,
  exhibits: readonly Exhibit[],
  gpsItemIds: ReadonlySet<string>,
): Promise<string> {
  const context = createContext(i18n, request, gpsItemIds);
  const { translate, formatters } = context;
  const { chronology, format, exportedAt } = request;
  const isPackage = format === 'package';

  const cards: Html[] = [];
  const remainingLengths = { ...MAX_EMBEDDED_LENGTHS };
  for (const exhibit of exhibits) {
    const { type } = exhibit.item;
    const remainingLength = remainingLengths[type];
    const isShown = (isPackage || request.includesContents) && remainingLength !== undefined;
    const content = isShown && remainingLength > 0 ? await readContent(exhibit.item) : null;
    const markup = content && renderContent(content);
    if (isShown && markup) remainingLengths[type] = remainingLength - markup.markup.length;
    const placeholder = isShown ? html`<p class="muted">${translate('pdf.notShown')}</p>` : null;
    cards.push(renderExhibit(context, exhibit, markup ?? placeholder));
  }

  const body = html`
    ${renderFacts([
      { label: translate('form.case'), value: chronology?.title ?? '' },
      ...(chronology?.facts ?? []),
      { label: translate('pdf.exportedAt'), value: formatters.formatDateTime(exportedAt) },
      { label: translate('pdf.exhibits'), value: String(exhibits.length) },
    ])}
    <p class="muted">${translate('pdf.clock')}</p>
    ${renderChronology(context, exhibits)}
    ${
      cards.length > 0 &&
      html`<h2>${translate('pdf.exhibits')}</h2>
        ${cards}`
    }
    ${isPackage && renderGuide(context, buildGuideSteps(exhibits, apiBaseUrl))}
  `;
  const title = translate(chronology ? 'pdf.chronology' : `export.formats.${format}`);
  return renderPdfDocument({ title, language: 'en', body });
}
