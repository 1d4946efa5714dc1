import { html, type Html } from './html';

export interface Fact {
  label: string;
  value: Html | string;
}

const STYLES = html`<style>
  @page {
    size: A4;
    margin: 18mm 16mm;
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      color: #4a5c50;
      font:
        8pt Roboto,
        Helvetica,
        Arial,
        sans-serif;
    }
  }
  * {
    box-sizing: border-box;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    margin: 0;
    color: #1a2e20;
    font:
      10pt/1.45 Roboto,
      Helvetica,
      Arial,
      sans-serif;
    overflow-wrap: anywhere;
  }
  h1 {
    margin: 0 0 10pt;
    padding-bottom: 8pt;
    border-bottom: 2pt solid #1b5e35;
    font-size: 20pt;
    line-height: 1.2;
  }
  h2 {
    margin: 18pt 0 6pt;
    color: #1b5e35;
    font-size: 13pt;
    break-after: avoid;
  }
  h3 {
    margin: 0 0 6pt;
    font-size: 12pt;
    break-after: avoid;
  }
  p {
    margin: 0 0 6pt;
  }
  table {
    width: 100%;
    margin-bottom: 6pt;
    border-collapse: collapse;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 4pt 10pt 4pt 0;
    border-bottom: 0.5pt solid #d5ded2;
    text-align: left;
    vertical-align: top;
  }
  th {
    color: #4a5c50;
    font-size: 9pt;
    font-weight: 600;
  }
  tbody th {
    width: 32%;
  }
  tbody tr:last-child > * {
    border-bottom: 0;
  }
  img {
    display: block;
    max-width: 100%;
    max-height: 95mm;
    margin: 6pt 0;
    break-inside: avoid;
  }
  .muted {
    color: #4a5c50;
    font-size: 9pt;
    font-weight: normal;
  }
  .text {
    white-space: pre-wrap;
  }
  .mono {
    font:
      8pt/1.6 'Roboto Mono',
      Menlo,
      monospace;
    white-space: pre-wrap;
  }
  .notice {
    margin: 6pt 0;
    padding: 7pt 10pt;
    border-left: 3pt solid #1b5e35;
    background: #f3f7ee;
  }
  .card {
    margin-bottom: 10pt;
    padding: 10pt 12pt 4pt;
    border: 0.75pt solid #b9c7bb;
    border-radius: 6pt;
    break-inside: avoid;
  }
  .page {
    break-before: page;
  }
</style>`;

/** Leaves out facts whose value is empty. */
export function renderFacts(facts: readonly Fact[]): Html {
  const rows = facts
    .filter(({ value }) => value !== '')
    .map(
      ({ label, value }) =>
        html`<tr>
          <th>${label}</th>
          <td><span class="text">${value}</span></td>
        </tr>`,
    );
  return html`<table>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

interface PdfDocument {
  title: string;
  language: string;
  body: Html;
}

/** The content security policy keeps the print engine from running scripts or loading anything. */
export function renderPdfDocument({ title, language, body }: PdfDocument): string {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'; img-src data:"
        />
        <title>${title}</title>
        ${STYLES}
      </head>
      <body>
        <h1>${title}</h1>
        ${body}
      </body>
    </html>`.markup;
}
