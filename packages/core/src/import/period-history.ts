import { sortBy } from 'es-toolkit';
import { flowSchema, type Flow } from '../cycle/period';
import { doPeriodsOverlap } from '../cycle/period-editing';
import { countDaysBetween, type CalendarDate } from '../time/calendar-date';
import type { DateParser } from './date-text';
import type { ImportedPeriod, PeriodHistory, SkippedRow } from './import-content';
import { ImportError } from './import-error';

const MAX_PERIOD_COUNT = 2000;
/** A longer range is more probably a mistyped date than one bleed. */
const MAX_RANGE_DAY_COUNT = 120;
const MAX_QUOTED_TEXT_LENGTH = 40;
/** Bleeding that resumes within this many days continues the period, as on the period form. */
const MAX_BLEEDING_GAP_DAYS = 3;

/** One row of a file: a whole period, or one bleeding day when `endText` is absent. */
export interface PeriodRow {
  location: string;
  startText: string;
  /** Empty for a period whose end is unknown. */
  endText?: string;
  flow: Flow | null;
  isCycleExcluded?: boolean;
  /** Set when the row is unusable whatever its dates are. In the user's words. */
  skipReason?: string;
}

export interface PeriodRows {
  source: PeriodHistory['source'];
  rows: PeriodRow[];
}

/** Also reads `very_heavy`. Returns `null` for any other text. */
export function parseFlow(text: string): Flow | null {
  const name = text.toLowerCase().replace(/^very[_ ]/, '');
  return flowSchema.safeParse(name).data ?? null;
}

export function quoteText(text: string): string {
  return `"${text.slice(0, MAX_QUOTED_TEXT_LENGTH)}"`;
}

function describeUnreadableDate(text: string): string {
  if (text === '') return 'There is no start date';
  if (/^\d{5}$/.test(text)) return `"${text}" is a number. Format its column as dates`;
  return `${quoteText(text)} isn't a date like 2026-03-14`;
}

/** Returns the row's period, or the reason for skipping it. */
function parseRow(
  { startText, endText = startText, flow, isCycleExcluded = false }: PeriodRow,
  parseDate: DateParser,
  today: CalendarDate,
): ImportedPeriod | string {
  const startDate = parseDate(startText);
  if (startDate === null) return describeUnreadableDate(startText);
  if (startDate > today) return "It's in the future";
  const period = { startDate, lastBleedingDate: null, flow, isCycleExcluded, note: '' };
  if (endText === '') return { ...period, endDate: null };

  const endDate = parseDate(endText);
  if (endDate === null) return describeUnreadableDate(endText);
  if (endDate < startDate) return 'It ends before it starts';
  if (countDaysBetween(startDate, endDate) >= MAX_RANGE_DAY_COUNT) {
    return `It lasts more than ${MAX_RANGE_DAY_COUNT} days`;
  }
  // A future end is the other app's prediction for a period in progress.
  return { ...period, endDate: endDate > today ? null : endDate };
}

function joinPeriods(earlier: ImportedPeriod, later: ImportedPeriod): ImportedPeriod {
  const flows = [earlier.flow, later.flow];
  return {
    ...earlier,
    endDate: (later.endDate ?? '') > (earlier.endDate ?? '') ? later.endDate : earlier.endDate,
    flow: flowSchema.options.filter((flow) => flows.includes(flow)).at(-1) ?? null,
    isCycleExcluded: earlier.isCycleExcluded || later.isCycleExcluded,
  };
}

function isContinuation(earlier: ImportedPeriod, later: ImportedPeriod): boolean {
  if (earlier.endDate === null || later.endDate === null) return doPeriodsOverlap(earlier, later);
  return countDaysBetween(earlier.endDate, later.startDate) <= MAX_BLEEDING_GAP_DAYS;
}

function joinContinuations(periods: ImportedPeriod[]): ImportedPeriod[] {
  const joinedPeriods: ImportedPeriod[] = [];
  for (const period of sortBy(periods, ['startDate'])) {
    const previous = joinedPeriods.at(-1);
    if (previous && isContinuation(previous, period)) {
      joinedPeriods[joinedPeriods.length - 1] = joinPeriods(previous, period);
    } else {
      joinedPeriods.push(period);
    }
  }
  return joinedPeriods;
}

/** Bleeding days do not record an end, so a period that bled yesterday or today stays open. */
function reopenRecentPeriod(period: ImportedPeriod, today: CalendarDate): ImportedPeriod {
  const { endDate } = period;
  if (endDate === null || countDaysBetween(endDate, today) > 1) return period;
  return { ...period, endDate: null, lastBleedingDate: endDate };
}

export function createPeriodHistory(
  { source, rows }: PeriodRows,
  parseDate: DateParser,
  today: CalendarDate,
): PeriodHistory {
  const rowPeriods: ImportedPeriod[] = [];
  const skippedRows: SkippedRow[] = [];
  for (const row of rows) {
    const result = row.skipReason ?? parseRow(row, parseDate, today);
    if (typeof result === 'string') skippedRows.push({ location: row.location, reason: result });
    else rowPeriods.push(result);
  }

  const periods = joinContinuations(rowPeriods);
  if (periods.length === 0) {
    const [row] = skippedRows;
    const detail = row ? ` ${row.location}: ${row.reason}.` : '';
    throw new ImportError(`No periods were found.${detail}`);
  }
  if (periods.length > MAX_PERIOD_COUNT) {
    throw new ImportError(`This file holds more than ${MAX_PERIOD_COUNT} periods.`);
  }
  const hasDailyRows = rows.every((row) => row.endText === undefined);
  return {
    kind: 'periods',
    source,
    periods: hasDailyRows ? periods.map((period) => reopenRecentPeriod(period, today)) : periods,
    skippedRows,
  };
}
