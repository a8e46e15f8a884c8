import type { ReportOptions } from '@pcos/core';
import { escape } from 'es-toolkit';
import { PDF_MARGIN_PT } from '../../services/share-pdf';
import palette from '../../ui/palette.json';
import type { ReportDocument, ReportTable } from './report-document';

const { text, textMuted, primary, outline } = palette.light;

// Rules and weight carry the structure, so that the page reads the same in greyscale.
const STYLES = `
  body { margin: 0; color: ${text}; font: 10pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
  h1, h2 { font-family: Georgia, serif; font-weight: normal; }
  h1 { margin: 0; font-size: 24pt; color: ${primary}; }
  h2 { margin: 18pt 0 4pt; font-size: 14pt; }
  p { margin: 2pt 0; }
  ol { margin: 0; padding-left: 18pt; }
  .note { color: ${textMuted}; font-size: 8.5pt; }
  .identity { display: flex; gap: 18pt; margin-top: 16pt; }
  .identity p { flex: 1; border-bottom: 0.5pt solid ${textMuted}; }
  section { break-inside: avoid; }
  table { width: 100%; margin-top: 4pt; border-collapse: collapse; table-layout: fixed; }
  tr { break-inside: avoid; }
  th, td { padding: 3.5pt 8pt 3.5pt 0; border-bottom: 0.5pt solid ${outline}; text-align: left; vertical-align: top; }
  thead th { border-bottom: 1pt solid ${text}; font-size: 8.5pt; }
  .highlights { border-top: 1pt solid ${text}; }
  .highlights th { width: 25%; }`;

/** Wraps each of `texts`, escaped, in a `tag` element. All user text passes through here. */
function renderTexts(tag: string, ...texts: string[]): string {
  return texts.map((content) => `<${tag} dir="auto">${escape(content)}</${tag}>`).join('');
}

function renderTable({ title, note, columns, rows }: ReportTable): string {
  const body = rows.map((cells) => `<tr>${renderTexts('td', ...cells)}</tr>`).join('');
  return `<section>${renderTexts('h2', title)}<div class="note">${renderTexts('p', note)}</div>
    <table><thead><tr>${renderTexts('th', ...columns)}</tr></thead><tbody>${body}</tbody></table></section>`;
}

export function renderReportHtml(
  report: ReportDocument,
  paperSize: ReportOptions['paperSize'],
): string {
  const highlights = report.highlights.map(
    (highlight) =>
      `<tr>${renderTexts('th', highlight.title)}${renderTexts('td', highlight.text)}</tr>`,
  );
  const questions = `<section><h2>My questions</h2><ol>${renderTexts('li', ...report.questions)}</ol></section>`;
  return `<!doctype html><html lang="en-GB"><head><meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
    <title>${escape(report.title)}</title>
    <style>@page { size: ${paperSize}; margin: ${PDF_MARGIN_PT}pt; } ${STYLES}</style></head><body>
    ${renderTexts('h1', report.title)}${renderTexts('p', report.subtitle)}
    <div class="note">${renderTexts('p', report.footnote)}</div>
    <div class="identity note"><p>Name</p><p>Date of birth</p></div>
    <h2>At a glance</h2><table class="highlights">${highlights.join('')}</table>
    ${report.questions.length > 0 ? questions : ''}
    ${report.tables.map(renderTable).join('')}
    </body></html>`;
}
