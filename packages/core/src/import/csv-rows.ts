import { maxBy } from 'es-toolkit';
import Papa from 'papaparse';
import type { Flow } from '../cycle/period';
import type { CalendarDate } from '../time/calendar-date';
import { isDateText } from './date-text';
import { ImportError } from './import-error';
import { parseFlow, type PeriodRow, type PeriodRows } from './period-history';

const DELIMITERS = [',', ';', '\t', '|'];
/** The header is among the first rows, after any title. */
const SAMPLE_ROW_COUNT = 50;

const START_HEADING_PATTERN = /\b(start(s|ed)?|startdate|begin|began|from|first day)\b/;
const END_HEADING_PATTERN = /\b(end(s|ed)?|enddate|stop(ped)?|finish(ed)?|to|until|last day)\b/;
const FLOW_HEADING_PATTERN = /\b(flow|heaviness|intensity)\b/;
const PERIOD_HEADING_PATTERN = /\b(period|bleed(ing)?)\b/;
const CYCLE_HEADING_PATTERN = /\bcycle\b/;
/** A dash or a word that people type for a period without an end. */
const OPEN_END_PATTERN = /^([-–—?]*|n\/?a|null|none|ongoing)$/i;

/** drip's value 0 is spotting, which starts no period. */
const DRIP_FLOWS: Record<string, Flow> = { 1: 'light', 2: 'medium', 3: 'heavy' };

interface CsvRow {
  location: string;
  cells: string[];
}

function splitRows(text: string, today: CalendarDate): CsvRow[] {
  // Papa Parse's own choice of delimiter fails on a title row.
  const countDates = (delimiter: string): number =>
    Papa.parse<string[]>(text, { delimiter, preview: SAMPLE_ROW_COUNT })
      .data.flat()
      .filter((cell) => isDateText(cell, today)).length;
  const delimiter = maxBy(DELIMITERS, countDates);
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  const quoteError = errors.find((error) => error.code === 'MissingQuotes');
  if (quoteError) {
    const rowNumber = (quoteError.row ?? 0) + 1;
    throw new ImportError(`Row ${rowNumber} has a quotation mark that is never closed.`);
  }
  return data
    .map((cells, index) => ({
      location: `Row ${index + 1}`,
      cells: cells.map((cell) => cell.trim()),
    }))
    .filter(({ cells }) => cells.some(Boolean));
}

/** Returns `Start Date`, `start_date` and `startDate` as `start date`. */
function listHeadings({ cells }: CsvRow): string[] {
  return cells.map((cell) =>
    cell
      .replace(/([a-z])([A-Z])/g, '$1 $2')
      .replace(/[^a-z]+/gi, ' ')
      .toLowerCase(),
  );
}

/** Of several matching columns, such as `ovulation start` and `period start`, prefers the period's. */
function findColumn(headings: string[], pattern: RegExp): number {
  const matches = headings.filter((heading) => pattern.test(heading));
  const heading = matches.find((match) => PERIOD_HEADING_PATTERN.test(match)) ?? matches[0];
  return heading === undefined ? -1 : headings.indexOf(heading);
}

function listDripRows(headings: string[], rows: CsvRow[]): PeriodRow[] {
  const getCell = (row: CsvRow, heading: string): string =>
    row.cells[headings.indexOf(heading)] ?? '';
  return rows.flatMap((row) => {
    const flow = DRIP_FLOWS[Number(getCell(row, 'bleeding value'))];
    const isExcluded = /^(true|1)$/i.test(getCell(row, 'bleeding exclude'));
    if (flow === undefined || isExcluded) return [];
    return [{ location: row.location, startText: getCell(row, 'date'), flow }];
  });
}

function listRangeRows(headings: string[], rows: CsvRow[]): PeriodRow[] {
  const startIndex = findColumn(headings, START_HEADING_PATTERN);
  // The end of a cycle is the day before the next period, and not the end of bleeding.
  const endHeadings = headings.map((heading, index) =>
    index === startIndex || CYCLE_HEADING_PATTERN.test(heading) ? '' : heading,
  );
  const endIndex = findColumn(endHeadings, END_HEADING_PATTERN);
  const flowIndex = findColumn(headings, FLOW_HEADING_PATTERN);
  return rows.map(({ location, cells }) => ({
    location,
    startText: cells[startIndex] ?? '',
    endText: (cells[endIndex] ?? '').replace(OPEN_END_PATTERN, ''),
    flow: parseFlow(cells[flowIndex] ?? ''),
  }));
}

function isRangeHeader(row: CsvRow, nextRow: CsvRow | undefined, today: CalendarDate): boolean {
  const headings = listHeadings(row);
  const startIndex = findColumn(headings, START_HEADING_PATTERN);
  if (startIndex === -1) return false;
  const endIndex = findColumn(headings, END_HEADING_PATTERN);
  const hasEndColumn = endIndex !== -1 && endIndex !== startIndex;
  return hasEndColumn || isDateText(nextRow?.cells[startIndex] ?? '', today);
}

/** Reads a drip export, or a table of start and end dates. */
export function listCsvRows(text: string, today: CalendarDate): PeriodRows {
  const rows = splitRows(text.replace(/\r\n?/g, '\n'), today);
  for (const [index, row] of rows.slice(0, SAMPLE_ROW_COUNT).entries()) {
    const headings = listHeadings(row);
    if (headings.includes('bleeding value')) {
      return { source: 'drip', rows: listDripRows(headings, rows.slice(index + 1)) };
    }
    if (isRangeHeader(row, rows[index + 1], today)) {
      return { source: 'csv', rows: listRangeRows(headings, rows.slice(index + 1)) };
    }
  }

  const [startText = '', endText = ''] = rows[0]?.cells ?? [];
  if (isDateText(startText, today) && isDateText(endText, today)) {
    return { source: 'csv', rows: listRangeRows(['start', 'end'], rows) };
  }
  throw new ImportError(
    'No start dates were found. A spreadsheet needs a column headed "Start", and can have one headed "End".',
  );
}
