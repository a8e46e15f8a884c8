import { isDateInRange, type DateRange } from '@pcos/core';
import { orderBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useRecords, type ReadOptions } from '../../account/use-records';
import { useCycleOverview } from '../cycle';
import type { HistoryRow } from './history-row';
import { listImportedRows } from './imported-rows';
import { listLabRows } from './lab-rows';
import { listLogRows } from './log-rows';
import { listMealRows } from './meal-rows';
import { listPeriodRows } from './period-rows';

/** Returns every row in the range, latest first, or `undefined` until SQLite answers. */
export function useHistoryRows(
  { startDate, endDate }: DateRange,
  options?: ReadOptions,
): HistoryRow[] | undefined {
  const dateRange = useMemo(() => ({ startDate, endDate }), [startDate, endDate]);
  const logEntries = useRecords('logEntry', { dateRange }, options);
  const meals = useRecords('meal', { dateRange }, options);
  const healthSamples = useRecords('healthSample', { dateRange }, options);
  const labResults = useRecords('labResult', { dateRange }, options);
  const cycles = useCycleOverview()?.cycles;

  return useMemo(() => {
    if (!logEntries || !meals || !healthSamples || !labResults || !cycles) return undefined;
    const rows = [
      ...listPeriodRows(cycles, dateRange),
      ...listMealRows(meals),
      ...listLogRows(logEntries),
      ...listImportedRows(healthSamples),
      ...listLabRows(labResults),
    ];
    // `useRecords` returns the previous range's records while a new range loads.
    if (rows.some((row) => !isDateInRange(row.date, dateRange))) return undefined;
    return orderBy(rows, ['date', (row) => row.loggedAt ?? Infinity, 'key'], ['desc']);
  }, [logEntries, meals, healthSamples, labResults, cycles, dateRange]);
}
