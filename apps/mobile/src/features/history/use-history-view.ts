import type { CalendarDate, DateRange } from '@pcos/core';
import { groupBy, uniq } from 'es-toolkit';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useEarliestVisibleDate } from '../../account/entitlements';
import { useToday } from '../../services/use-today';
import type { CalendarSource } from './calendar-day';
import { getMonth, getMonthRange, type Month } from './calendar-month';
import type { FilterOption } from './history-filters';
import type { HistoryRow } from './history-row';
import { useHistoryRows } from './use-history-rows';

interface Selection {
  month: Month;
  /** `null` lists the whole month. */
  date: CalendarDate | null;
}

interface HistoryView extends Pick<CalendarSource, 'today' | 'earliestDate' | 'rowsByDate'> {
  month: Month;
  selectedDate: CalendarDate | null;
  /** The selected date, then the month's earlier dates that have a row. */
  listedDates: CalendarDate[];
  /** The selected date, if it is past and the filter includes supplements. */
  doseListDate: CalendarDate | null;
  /** False for a month that is wholly locked or in the future. */
  hasUnlockedPastDays: boolean;
  /** True when the month has such days, and nothing to list for them. */
  isEmpty: boolean;
  selectMonth: (month: Month) => void;
  selectDate: (date: CalendarDate) => void;
}

/** The range is empty, with its start after its end, when the whole month is locked. */
function getUnlockedRange(month: Month, earliestDate: CalendarDate | null): DateRange {
  const range = getMonthRange(month);
  const isLimited = earliestDate !== null && earliestDate > range.startDate;
  return isLimited ? { ...range, startDate: earliestDate } : range;
}

function listDates(
  rows: HistoryRow[],
  selectedDate: CalendarDate | null,
  today: CalendarDate,
): CalendarDate[] {
  const rowDates = uniq(rows.map((row) => row.date));
  if (selectedDate === null) return rowDates;
  // Travel westwards can leave an entry on a date after today, so today lists those too.
  const otherDates = rowDates.filter((date) => selectedDate === today || date < selectedDate);
  return uniq([selectedDate, ...otherDates]);
}

function getDoseListDate(
  selectedDate: CalendarDate | null,
  today: CalendarDate,
  filter: FilterOption['filter'],
): CalendarDate | null {
  const hasSupplements = filter === 'all' || filter === 'supplement';
  return hasSupplements && selectedDate !== today ? selectedDate : null;
}

/** Reads one month, so the cost does not depend on the length of the history. */
export function useHistoryView({ filter }: FilterOption): HistoryView {
  const today = useToday();
  const earliestDate = useEarliestVisibleDate();
  // `null` selects today.
  const [selection, setSelection] = useState<Selection | null>(null);
  const { month, date } = selection ?? { month: getMonth(today), date: today };

  const range = getUnlockedRange(month, earliestDate);
  const selectedDate = date !== null && date >= range.startDate ? date : null;
  const monthRows = useHistoryRows(range, { isPaused: !useIsFocused() });
  const rows = monthRows?.filter((row) => filter === 'all' || row.kind === filter);
  const listedDates = rows ? listDates(rows, selectedDate, today) : [];
  const hasUnlockedPastDays = range.startDate <= range.endDate && range.startDate <= today;

  return {
    today,
    earliestDate,
    month,
    selectedDate,
    rowsByDate: groupBy(rows ?? [], (row) => row.date),
    listedDates,
    doseListDate: getDoseListDate(selectedDate, today, filter),
    hasUnlockedPastDays,
    isEmpty: hasUnlockedPastDays && rows?.length === 0 && selectedDate === null,
    selectMonth: (nextMonth) =>
      setSelection(nextMonth === getMonth(today) ? null : { month: nextMonth, date: null }),
    selectDate: (nextDate) =>
      setSelection(nextDate === today ? null : { month: getMonth(nextDate), date: nextDate }),
  };
}
