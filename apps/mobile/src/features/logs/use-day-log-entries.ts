import type { CalendarDate, LogEntry } from '@pcos/core';
import { useMemo } from 'react';
import { useAccount } from '../../account/account-context';
import { useRecords } from '../../account/use-records';
import { listRecords, type RecordFilter } from '../../storage/record-queries';

function createDayFilter(date: CalendarDate): RecordFilter {
  return { dateRange: { startDate: date, endDate: date } };
}

/** Returns `undefined` until SQLite answers. */
export function useDayLogEntries(date: CalendarDate): LogEntry[] | undefined {
  const entries = useRecords('logEntry', createDayFilter(date));
  // `useRecords` returns the previous date's entries while a new date loads.
  return useMemo(() => entries?.filter((entry) => entry.localDate === date), [entries, date]);
}

/** Returns a function that reads a date's entries afresh, for a rule that a save must keep. */
export function useReadDayLogEntries(): (date: CalendarDate) => Promise<LogEntry[]> {
  const { database } = useAccount();
  return (date) =>
    database.read((queryable) => listRecords(queryable, 'logEntry', createDayFilter(date)));
}
