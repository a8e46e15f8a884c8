import type { ReportOptions } from '@pcos/core';
import { escape } from 'es-toolkit';
import { PDF_MARGIN_PT } from '../../services/share-pdf';
import palette from '../../ui/palette.json';
import type { ReportDocument, ReportFact } from './report-document';

const { text, textMuted, primary, outline } = palette.light;
const FONT_FAMILY = '-apple-system, Roboto, Helvetica, Arial, sans-serif';
/** A longer table splits across pages instead of leaving most of one blank. */
const MAX_UNSPLIT_ROW_COUNT = 14;

// Rules and weight carry the structure, so that the page reads the same in greyscale. Bars are
// borders, because a renderer may leave out backgrounds.
const STYLES = `
  body { margin: 0; color: ${text}; font: 10pt/1.35 ${FONT_FAMILY}; overflow-wrap: anywhere; }
  h1, h2 { font-family: Georgia, serif; font-weight: normal; }
  h1 { margin: 0; font-size: 22pt; line-height: 1.2; color: ${primary}; }
  h2 { margin: 13pt 0 3pt; font-size: 14pt; }
  h3 { display: inline; margin: 0 6pt 0 0; font-size: 10pt; }
  p { margin: 2pt 0; }
  ol { margin: 0; padding-left: 18pt; font-size: 9.5pt; }
  .note { color: ${textMuted}; font-size: 8.5pt; }
  .identity { display: flex; gap: 18pt; margin-top: 14pt; }
  .identity p { flex: 1; border-bottom: 0.5pt solid ${textMuted}; }
  .short, tr, li, .overview { break-inside: avoid; }
  h2, section > .note { break-after: avoid; }
  .overview { padding: 5pt 0; border-bottom: 0.5pt solid ${outline}; }
  h2 + .overview { border-top: 1pt solid ${text}; }
  .facts { display: grid; grid-template-columns: repeat(4, 1fr); gap: 0 10pt; }
  .facts > div { margin-top: 4pt; font-size: 8.5pt; line-height: 1.25; }
  .facts b { display: block; font-size: 10.5pt; }
  .facts small { color: ${textMuted}; font-size: 8pt; }
  table { width: 100%; margin-top: 4pt; border-collapse: collapse; table-layout: fixed; font-size: 9.5pt; }
  th, td { padding: 3pt 8pt 3pt 0; border-bottom: 0.5pt solid ${outline}; text-align: left; vertical-align: top; }
  th { border-bottom: 1pt solid ${text}; font-size: 8.5pt; }
  .bar { min-width: 1pt; margin-top: 3pt; border-top: 7pt solid ${primary}; }`;

/** Wraps each of `texts`, escaped, in a `tag` element. All user text passes through here. */
function renderTexts(tag: string, ...texts: string[]): string {
  return texts.map((content) => `<${tag} dir="auto">${escape(content)}</${tag}>`).join('');
}

/** A renderer that lacks CSS margin boxes prints the same pages without a footer. */
function renderPageRule(report: ReportDocument, paperSize: ReportOptions['paperSize']): string {
  const footerStyle = `color: ${textMuted}; font: 8pt ${FONT_FAMILY};`;
  const footerText = JSON.stringify(`${report.title}, ${report.rangeText}`);
  return `@page { size: ${paperSize}; margin: ${PDF_MARGIN_PT}pt;
    @bottom-left { ${footerStyle} content: ${footerText}; }
    @bottom-right { ${footerStyle} content: "Page " counter(page) " of " counter(pages); } }`;
}

function renderFact({ label = '', value, detail = '' }: ReportFact): string {
  return `<div>${renderTexts('div', label)}${renderTexts('b', value)}${renderTexts('small', detail)}</div>`;
}

function renderOverview({ title, finding, facts }: ReportDocument['overviews'][number]): string {
  return `<div class="overview">${renderTexts('h3', title)}${renderTexts('span', finding)}
    <div class="facts">${facts.map(renderFact).join('')}</div></div>`;
}

function renderBarCell(fraction: number | undefined): string {
  if (fraction === undefined) return '';
  return `<td><div class="bar" style="width: ${(fraction * 100).toFixed(1)}%"></div></td>`;
}

function renderTable({ title, note, columns, rows }: ReportDocument['tables'][number]): string {
  const hasBars = rows.some(({ barFraction }) => barFraction !== undefined);
  const head = renderTexts('th', ...columns, ...(hasBars ? [''] : []));
  const body = rows.map(
    ({ cells, barFraction }) =>
      `<tr>${renderTexts('td', ...cells)}${renderBarCell(barFraction)}</tr>`,
  );
  const className = rows.length <= MAX_UNSPLIT_ROW_COUNT ? 'short' : '';
  return `<section class="${className}">${renderTexts('h2', title)}<div class="note">${renderTexts('p', note)}</div>
    <table><thead><tr>${head}</tr></thead><tbody>${body.join('')}</tbody></table></section>`;
}

export function renderReportHtml(
  report: ReportDocument,
  paperSize: ReportOptions['paperSize'],
): string {
  const questions = `<section><h2>My questions</h2><ol>${renderTexts('li', ...report.questions)}</ol></section>`;
  return `<!doctype html><html lang="en-GB"><head><meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
    <title>${escape(report.title)}</title>
    <style>${renderPageRule(report, paperSize)} ${STYLES}</style></head><body>
    ${renderTexts('h1', report.title)}${renderTexts('p', report.subtitle)}
    <div class="note">${renderTexts('p', report.disclaimer)}</div>
    <div class="identity note"><p>Name</p><p>Date of birth</p></div>
    <h2>At a glance</h2>${report.overviews.map(renderOverview).join('')}
    ${report.questions.length > 0 ? questions : ''}
    ${report.tables.map(renderTable).join('')}
    </body></html>`;
}
