import { addDays, countDaysBetween, type CalendarDate, type DateRange } from '@pcos/core';
import { chunk, range } from 'es-toolkit';

const DAYS_PER_WEEK = 7;

/** A `YYYY-MM` month. String order equals chronological order. */
export type Month = string;

export function getMonth(date: CalendarDate): Month {
  return date.slice(0, 7);
}

export function addMonths(month: Month, monthCount: number): Month {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return getMonth(date.toISOString());
}

export function getMonthRange(month: Month): DateRange {
  return { startDate: `${month}-01`, endDate: addDays(`${addMonths(month, 1)}-01`, -1) };
}

/** Returns whole weeks that start on `firstWeekday` (0 is Sunday), with the neighbours' dates. */
export function listWeeks(month: Month, firstWeekday: number): CalendarDate[][] {
  const { startDate, endDate } = getMonthRange(month);
  const leadingDayCount =
    (new Date(startDate).getUTCDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const firstDate = addDays(startDate, -leadingDayCount);
  const weekCount = Math.ceil((countDaysBetween(firstDate, endDate) + 1) / DAYS_PER_WEEK);
  const dates = range(weekCount * DAYS_PER_WEEK).map((index) => addDays(firstDate, index));
  return chunk(dates, DAYS_PER_WEEK);
}
