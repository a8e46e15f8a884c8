import { summariseDays, type DateRange, type DaySummary } from '@pcos/core';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { useRecords } from '../../../account/use-records';

/** Returns the symptoms and weights of each day in `dateRange`; `undefined` until SQLite answers. */
export function useGoalDays(dateRange: DateRange): DaySummary[] | undefined {
  const options = { isPaused: !useIsFocused() };
  const logEntries = useRecords('logEntry', { dateRange }, options);
  const healthSamples = useRecords('healthSample', { dateRange }, options);
  return useMemo(
    () =>
      logEntries && healthSamples && summariseDays({ logEntries, healthSamples, meals: [] }, []),
    [logEntries, healthSamples],
  );
}
