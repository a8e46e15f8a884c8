import { addDays, filterLogEntries, type LogEntryOf, type LogType } from '@pcos/core';
import { useRecords } from '../../account/use-records';
import { useToday } from '../../services/use-today';

/** Returns one type's entries of the last `dayCount` days, or `undefined` until SQLite answers. */
export function useRecentLogEntries<Type extends LogType>(
  logType: Type,
  dayCount: number,
): LogEntryOf<Type>[] | undefined {
  const today = useToday();
  const dateRange = { startDate: addDays(today, 1 - dayCount), endDate: today };
  const entries = useRecords('logEntry', { logType, dateRange });
  return entries && filterLogEntries(entries, logType);
}
