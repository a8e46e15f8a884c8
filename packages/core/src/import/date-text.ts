import { uniqBy } from 'es-toolkit';
import { calendarDateSchema, type CalendarDate } from '../time/calendar-date';
import type { DateOrder, DateQuestion, ImportOptions } from './import-content';
import { ImportError } from './import-error';

const MAX_DATE_TEXT_LENGTH = 60;
const DATE_ORDERS: DateOrder[] = ['day_first', 'month_first', 'year_first'];
const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];
const TIME_PATTERN = /[t\s,]+\d{1,2}:\d\d.*$/;
const IGNORED_WORD_PATTERN = /^(st|nd|rd|th|of|(mon|tue|wed|thu|fri|sat|sun)[a-z]*)$/;

export type DateParser = (text: string) => CalendarDate | null;

function splitDateText(text: string): string[] {
  if (text.length > MAX_DATE_TEXT_LENGTH) return [];
  const dateText = text.trim().toLowerCase().replace(TIME_PATTERN, '');
  const separatedText = dateText.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  return (separatedText.match(/\d+|[a-z]+/g) ?? []).filter(
    (part) => !IGNORED_WORD_PATTERN.test(part),
  );
}

function findMonthNumber(name: string): string {
  return String(MONTH_NAMES.findIndex((month) => name.length >= 3 && month.startsWith(name)) + 1);
}

/** Returns the year, month and day. A month's name or a leading full year overrides `dateOrder`. */
function orderParts(first: string, second: string, third: string, dateOrder: DateOrder): string[] {
  if (/[a-z]/.test(first)) return [third, findMonthNumber(first), second];
  const hasNamedMonth = /[a-z]/.test(second);
  const month = hasNamedMonth ? findMonthNumber(second) : second;
  if (first.length === 4) return [first, month, third];
  if (hasNamedMonth || dateOrder === 'day_first') return [third, month, first];
  return dateOrder === 'month_first' ? [third, first, second] : [first, month, third];
}

/** A time of day is dropped without conversion. A two-digit year is from 2000 to next year. */
export function createDateParser(dateOrder: DateOrder, today: CalendarDate): DateParser {
  const maxShortYear = Number(today.slice(2, 4)) + 1;
  return (text) => {
    const [first, second, third, ...rest] = splitDateText(text);
    if (!first || !second || !third || rest.length > 0) return null;
    const [year = '', month = '', day = ''] = orderParts(first, second, third, dateOrder);
    const fullYear = year.length === 2 && Number(year) <= maxShortYear ? `20${year}` : year;
    const date = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
    return calendarDateSchema.safeParse(date).data ?? null;
  };
}

export function isDateText(text: string, today: CalendarDate): boolean {
  return /\d/.test(text) && DATE_ORDERS.some((order) => createDateParser(order, today)(text));
}

/** Returns the one parser that reads all of a file's dates, or a question when several do. */
export function selectDateParser(
  texts: readonly string[],
  { today, dateOrder }: ImportOptions,
): DateParser | DateQuestion {
  if (dateOrder) return createDateParser(dateOrder, today);
  const dateTexts = texts.filter((text) => isDateText(text, today));
  const readings = DATE_ORDERS.map((order) => ({
    dateOrder: order,
    dates: dateTexts.map(createDateParser(order, today)),
  }));
  const validReadings = readings.filter(({ dates }) => !dates.includes(null));
  const [firstReading] = validReadings;
  if (!firstReading) {
    const [first, second] = readings.map(({ dates }) => dateTexts[dates.indexOf(null)]);
    throw new ImportError(
      `The dates "${first ?? ''}" and "${second ?? ''}" have their day and month in different orders. Write every date the same way, such as 2026-03-14.`,
    );
  }

  const distinctReadings = uniqBy(validReadings, ({ dates }) => dates.join());
  if (distinctReadings.length === 1) return createDateParser(firstReading.dateOrder, today);
  const index = dateTexts.findIndex((_text, textIndex) =>
    distinctReadings.some(({ dates }) => dates[textIndex] !== firstReading.dates[textIndex]),
  );
  return {
    kind: 'date_question',
    text: dateTexts[index] ?? '',
    choices: distinctReadings.map((reading) => ({
      dateOrder: reading.dateOrder,
      date: reading.dates[index] ?? '',
    })),
  };
}
