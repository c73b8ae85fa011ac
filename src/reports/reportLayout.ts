import type { ReportHeader } from '@/domain/reports/reports';
import { lightTheme } from '@/lib/theme';
import { formatAgeSpan } from '@/domain/babies/formatAgeSpan';
import type { DateFormatter } from '@/utils/formatDate';
import { html, type Html } from './html';

const { colors } = lightTheme;

const STYLES = `
  @page { margin: 36pt; }
  body { margin: 0; color: ${colors.text}; font: 9.5pt/1.4 -apple-system, Roboto, sans-serif;
    overflow-wrap: anywhere; -webkit-print-color-adjust: exact; }
  header { margin-bottom: 8pt; padding-bottom: 8pt; border-bottom: 3pt solid ${colors.primary}; }
  h1 { margin: 0; font-size: 20pt; }
  h2 { margin: 14pt 0 4pt; font-size: 12.5pt; break-after: avoid; }
  p, ul { margin: 3pt 0; }
  ul { padding-left: 14pt; columns: 2; column-gap: 18pt; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr, li, .alert, .record { break-inside: avoid; }
  th, td { padding: 3.5pt 6pt; text-align: left; vertical-align: top;
    border-bottom: 0.5pt solid ${colors.track}; }
  th { background: ${colors['gray-tint']}; font-size: 8.5pt; }
  small { color: ${colors.muted}; font-size: 8.5pt; }
  .record h3 { margin: 10pt 0 3pt; font-size: 11pt; }
  .record table { border-top: 0.5pt solid ${colors.track}; }
  .record th { width: 17%; }
  figure { display: inline-block; width: 32%; margin: 2pt 2pt 2pt 0; vertical-align: top; }
  figure img { display: block; max-width: 100%; max-height: 180pt; }
  .overline { color: ${colors.link}; font-weight: bold; }
  .note { white-space: pre-wrap; font-style: italic; }
  .alert { margin-top: 12pt; padding: 8pt 12pt; border: 1.5pt solid ${colors.red}; border-radius: 8pt; }
  .alert h2 { margin-top: 0; }
  .alert h2, .severe, .avoid { color: ${colors.red}; font-weight: bold; }
  .compact { font-size: 8.5pt; line-height: 1.25; }
  .compact small { font-size: 7.5pt; }
  .moderate, .paused { color: ${colors.yellow}; font-weight: bold; }
`;

export const NONE_RECORDED = html`<p>None recorded.</p>`;

interface Column<Row> {
  title: string;
  widthPercent: number;
  renderCell: (row: Row) => Html | string | number;
}

export function renderTable<Row>(columns: Column<Row>[], rows: Row[]): Html {
  if (rows.length === 0) return NONE_RECORDED;

  const headerCells = columns.map(
    ({ title, widthPercent }) => html`<th style="width: ${widthPercent}%">${title}</th>`,
  );
  const bodyRows = rows.map(
    (row) =>
      html`<tr>
        ${columns.map((column) => html`<td>${column.renderCell(row)}</td>`)}
      </tr>`,
  );
  return html`<table>
    <thead>
      <tr>
        ${headerCells}
      </tr>
    </thead>
    <tbody>
      ${bodyRows}
    </tbody>
  </table>`;
}

/** A name can contain commas, or right-to-left text that must not reorder its neighbors. */
export function renderNames(items: { name: string }[]): Html {
  return html`${items.map(({ name }, index) => html`${index > 0 && ' · '}<bdi>${name}</bdi>`)}`;
}

/** Appends an asterisk, which the report explains, to each food of `reportedFoodIds`. */
export function renderFoodNames(
  foods: { id: string; name: string }[],
  reportedFoodIds: string[],
): Html {
  return renderNames(
    foods.map(({ id, name }) => ({ name: reportedFoodIds.includes(id) ? `${name}*` : name })),
  );
}

export function renderDocument(
  title: string,
  { baby, age, date }: ReportHeader,
  { formatDate }: DateFormatter,
  content: Html,
): string {
  const correctedAge = age.corrected && ` (corrected: ${formatAgeSpan(age.corrected)})`;

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}: ${baby.name}</title>
        <style>
          ${{ markup: STYLES }}
        </style>
      </head>
      <body>
        <header>
          <p class="overline">${title} · ${formatDate(date)}</p>
          <h1>${baby.name}</h1>
          <p>Born ${formatDate(baby.birthDate)} · ${formatAgeSpan(age.actual)}${correctedAge}</p>
          <small>Made with Spoonlet from the family’s own records. It is not a diagnosis.</small>
        </header>
        ${content}
      </body>
    </html>`.markup;
}
