import Papa from 'papaparse';
import type { UnparsedPayload } from '../sync/protocol';

/** Without it, Excel decodes the file with the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

const CONVERTED_TEXT_PATTERNS = [
  // A formula.
  /^[=+\-@\t\r]/,
  // Text such as `1/2`, `20-41`, `007` or `1e5`. An ISO date is exempt.
  /^(?!\d{4}-\d\d-\d\d$)[\d(.$£€][\d\s.,:/%()e+-]*$/i,
  /^(true|false)$/i,
];

function formatCell(columnName: string, value: unknown): unknown {
  if (typeof value === 'string') {
    return CONVERTED_TEXT_PATTERNS.some((pattern) => pattern.test(value)) ? `'${value}` : value;
  }
  const isInstant = typeof value === 'number' && columnName.endsWith('At');
  if (isInstant) return new Date(value).toISOString();
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : value;
}

/** Text that a spreadsheet would evaluate or convert gets a leading apostrophe. */
export function formatCsv(rows: readonly UnparsedPayload[]): string {
  const fields = [...new Set(rows.flatMap((row) => Object.keys(row)))];
  const data = rows.map((row) => fields.map((field) => formatCell(field, row[field])));
  return `${BYTE_ORDER_MARK}${Papa.unparse({ fields, data })}\r\n`;
}
