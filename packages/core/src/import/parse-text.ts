import { listCsvRows } from './csv-rows';
import { selectDateParser } from './date-text';
import type { DateQuestion, ImportContent, ImportOptions, PeriodHistory } from './import-content';
import { checkSize, ImportError } from './import-error';
import { parseArchive } from './parse-archive';
import { createPeriodHistory, type PeriodRows } from './period-history';
import { listTrackerRows } from './tracker-json';

const MAX_CSV_LENGTH = 5_000_000;
const MAX_ROW_COUNT = 20_000;
/** Allows a leading comment or code fence, so that edited JSON is not reported as a spreadsheet. */
const JSON_START_PATTERN = /^\s*((\/\/|```).*\r?\n\s*)?[[{]/;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new ImportError(
      "This JSON file is incomplete or has been edited, so it can't be read. Export it again.",
      { cause },
    );
  }
}

function parsePeriodRows(
  periodRows: PeriodRows,
  options: ImportOptions,
): PeriodHistory | DateQuestion {
  const { rows } = periodRows;
  if (rows.length > MAX_ROW_COUNT) {
    throw new ImportError(`This file holds more than ${MAX_ROW_COUNT} rows of periods.`);
  }
  const dateTexts = rows.flatMap((row) => [row.startText, row.endText ?? '']);
  const selection = selectDateParser(dateTexts, options);
  if (typeof selection !== 'function') return selection;
  return createPeriodHistory(periodRows, selection, options.today);
}

/** Identifies the format from the content, because file names are unreliable on phones. */
export function parseText(text: string, options: ImportOptions): ImportContent | DateQuestion {
  if (text.trim() === '') throw new ImportError('This file is empty.');
  if (text.includes('\0')) {
    throw new ImportError(
      'This isn\'t a UTF-8 text file. If it\'s a spreadsheet, save it as "CSV UTF-8" and try again.',
    );
  }
  if (!JSON_START_PATTERN.test(text)) {
    checkSize('This spreadsheet', text.length, MAX_CSV_LENGTH);
    return parsePeriodRows(listCsvRows(text, options.today), options);
  }

  const json = parseJson(text);
  const archive = parseArchive(json);
  if (archive) return archive;
  const trackerRows = listTrackerRows(json);
  if (trackerRows) return parsePeriodRows(trackerRows, options);
  throw new ImportError(
    "This file has no period history from Clue or Flo, and isn't an export from this app. From Clue, choose measurements.json.",
  );
}
