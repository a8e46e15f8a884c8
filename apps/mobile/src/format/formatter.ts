import { countDaysBetween, getMinuteOfDay, type CalendarDate, type EntryTime } from '@pcos/core';
import { memoize } from 'es-toolkit';
import type { DeviceLocale } from '../services/services';
import { useServices } from '../services/services-context';

const DATE_STYLES = {
  /** 16 Mar */
  short: { day: 'numeric', month: 'short' },
  /** 16 Mar 2027 */
  shortWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 16 March */
  long: { day: 'numeric', month: 'long' },
  /** 16 March 2027 */
  longWithYear: { day: 'numeric', month: 'long', year: 'numeric' },
  /** Tuesday 16 March */
  withWeekday: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Tue 16 March */
  withShortWeekday: { weekday: 'short', day: 'numeric', month: 'long' },
  /** March 2027 */
  month: { month: 'long', year: 'numeric' },
  /** Mar */
  monthName: { month: 'short' },
  /** Tuesday */
  weekday: { weekday: 'long' },
  /** Tue */
  shortWeekday: { weekday: 'short' },
  /** T */
  weekdayInitial: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

export interface Formatter {
  formatDate: (date: CalendarDate, style: DateStyle) => string;
  /** "Today", "Yesterday", or the date, with its year unless that is the year of `today`. */
  formatRelativeDate: (date: CalendarDate, today: CalendarDate) => string;
  /** The time that the clock showed where the entry was made. */
  formatTime: (entryTime: EntryTime) => string;
  formatMinuteOfDay: (minuteOfDay: number) => string;
  formatNumber: (value: number, maxFractionDigits?: number) => string;
  /** Without digit grouping, for the initial text of a field. */
  formatInputNumber: (value: number, maxFractionDigits?: number) => string;
}

export function createFormatter({ languageTag, uses24HourClock }: DeviceLocale): Formatter {
  // Calendar dates and clock times are formatted as UTC, so that the phone's zone cannot move them.
  const getDateFormat = memoize(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(languageTag, { ...DATE_STYLES[style], timeZone: 'UTC' }),
  );
  const timeFormat = new Intl.DateTimeFormat(languageTag, {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
    timeZone: 'UTC',
  });
  const getNumberFormat = memoize(
    (maximumFractionDigits: number) =>
      new Intl.NumberFormat(languageTag, { maximumFractionDigits }),
  );

  function formatDate(date: CalendarDate, style: DateStyle): string {
    return getDateFormat(style).format(new Date(date));
  }

  function formatMinuteOfDay(minuteOfDay: number): string {
    return timeFormat.format(Date.UTC(2000, 0, 1, 0, minuteOfDay));
  }

  function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
    const ageDays = countDaysBetween(date, today);
    if (ageDays === 0) return 'Today';
    if (ageDays === 1) return 'Yesterday';
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'shortWithYear');
  }

  return {
    formatDate,
    formatRelativeDate,
    formatMinuteOfDay,
    formatTime: (entryTime) => formatMinuteOfDay(getMinuteOfDay(entryTime)),
    formatNumber: (value, maxFractionDigits = 0) =>
      getNumberFormat(maxFractionDigits).format(value),
    formatInputNumber: (value, maximumFractionDigits = 0) =>
      value.toLocaleString(`${languageTag}-u-nu-latn`, {
        maximumFractionDigits,
        useGrouping: false,
      }),
  };
}

const getFormatter = memoize(createFormatter);

export function useFormatter(): Formatter {
  return getFormatter(useServices().locale);
}
