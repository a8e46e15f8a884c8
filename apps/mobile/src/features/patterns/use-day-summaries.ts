import {
  isDateInRange,
  summariseDays,
  type DateRange,
  type DaySummary,
  type LogType,
  type RecordPayloads,
  type RecordType,
} from '@pcos/core';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { useAccount } from '../../account/account-context';
import { createRecordQueryKey } from '../../account/query-keys';
import { listRecords, type RecordFilter } from '../../storage/record-queries';
import { useCycleOverview } from '../cycle';

/** Water and supplements are most of the entries, and no chart shows them. */
const CHARTED_LOG_TYPES: LogType[] = ['symptom', 'no_symptoms', 'weight', 'movement'];

interface DaySummaries {
  /** `undefined` until SQLite answers. */
  days: DaySummary[] | undefined;
  /** True while `days` still comes from the previous range. */
  isChangingRange: boolean;
}

/** Reads only while the screen is focused, so that a save elsewhere never waits for a long range. */
function useFocusedRecords<Type extends RecordType>(
  recordType: Type,
  filters: RecordFilter[],
): UseQueryResult<RecordPayloads[Type][]> {
  const { database } = useAccount();
  return useQuery({
    queryKey: createRecordQueryKey(recordType, filters),
    queryFn: () =>
      database.read(async (queryable) => {
        const reads = filters.map((filter) => listRecords(queryable, recordType, filter));
        return (await Promise.all(reads)).flat();
      }),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData<RecordPayloads[Type][]>,
    throwOnError: true,
  });
}

export function useDaySummaries({ startDate, endDate }: DateRange): DaySummaries {
  const dateRange = { startDate, endDate };
  const logFilters = CHARTED_LOG_TYPES.map((logType) => ({ dateRange, logType }));
  const entryQuery = useFocusedRecords('logEntry', logFilters);
  const mealQuery = useFocusedRecords('meal', [{ dateRange }]);
  const sampleQuery = useFocusedRecords('healthSample', [{ dateRange }]);
  const cycles = useCycleOverview()?.cycles;

  const logEntries = entryQuery.data;
  const meals = mealQuery.data;
  const healthSamples = sampleQuery.data;
  const days = useMemo(() => {
    if (!logEntries || !meals || !healthSamples || !cycles) return undefined;
    // The records of a previous, longer range may be outside the user's entitlement.
    return summariseDays({ logEntries, meals, healthSamples }, cycles).filter((day) =>
      isDateInRange(day.date, { startDate, endDate }),
    );
  }, [logEntries, meals, healthSamples, cycles, startDate, endDate]);
  const queries = [entryQuery, mealQuery, sampleQuery];
  return { days, isChangingRange: queries.some((query) => query.isPlaceholderData) };
}
