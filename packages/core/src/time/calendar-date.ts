import { z } from 'zod';

const MILLISECONDS_PER_DAY = 86_400_000;
const MIN_CALENDAR_DATE = '1900-01-01';

/** A `YYYY-MM-DD` date with no time zone. String order equals chronological order. */
export type CalendarDate = string;

export const calendarDateSchema = z.iso.date().refine((date) => date >= MIN_CALENDAR_DATE);

/** Both ends are inclusive. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

// Date.parse reads a date-only string as UTC midnight, so clock changes cannot affect the result.
export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns `endDate` minus `startDate` in days; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

export function isDateInRange(date: CalendarDate, range: DateRange): boolean {
  return range.startDate <= date && date <= range.endDate;
}
