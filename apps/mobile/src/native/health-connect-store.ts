import {
  addDays,
  createEntryTime,
  getLocalMidnight,
  type DailyTotal,
  type HealthReading,
  type TimeRange,
} from '@pcos/core';
import { findKey } from 'es-toolkit';
import * as HealthConnect from 'react-native-health-connect';
import type { HealthStore, ReadingChanges } from '../services/health-store';
import { formatWorkoutName, mapHealthConnectSleep } from './health-mapping';

const MILLISECONDS_PER_MINUTE = 60_000;
/** Without the history permission, whose grant the library cannot report, older reads fail. */
const DEFAULT_HISTORY_DAYS = 29;
const RECORD_TYPES = {
  steps: 'Steps',
  active_energy: 'ActiveCaloriesBurned',
  sleep: 'SleepSession',
  weight: 'Weight',
  workout: 'ExerciseSession',
} as const;

type RecordType = (typeof RECORD_TYPES)[keyof typeof RECORD_TYPES];
type TimeRangeFilter = HealthConnect.ReadRecordsOptions['timeRangeFilter'];
type ReadingRecord =
  HealthConnect.RecordResult<'Weight'> | HealthConnect.RecordResult<'ExerciseSession'>;

async function isGranted(recordType: RecordType): Promise<boolean> {
  await HealthConnect.initialize();
  const permissions = await HealthConnect.getGrantedPermissions();
  return permissions.some((permission) => permission.recordType === recordType);
}

function readWithinHistoryLimit<Result>(
  { startTime, endTime }: TimeRange,
  read: (timeRangeFilter: TimeRangeFilter) => Promise<Result>,
): Promise<Result> {
  const readFrom = (time: number): Promise<Result> =>
    read({
      operator: 'between',
      startTime: new Date(time).toISOString(),
      endTime: new Date(endTime).toISOString(),
    });
  const limitTime = getLocalMidnight(
    addDays(createEntryTime(endTime).localDate, -DEFAULT_HISTORY_DAYS),
  );
  return readFrom(startTime).catch(() => readFrom(Math.max(startTime, limitTime)));
}

function readAllRecords<Type extends RecordType>(
  recordType: Type,
  range: TimeRange,
): Promise<HealthConnect.RecordResult<Type>[]> {
  return readWithinHistoryLimit(range, async (timeRangeFilter) => {
    const records: HealthConnect.RecordResult<Type>[] = [];
    let pageToken: string | undefined;
    do {
      const page = await HealthConnect.readRecords(recordType, { timeRangeFilter, pageToken });
      records.push(...page.records);
      pageToken = page.pageToken;
    } while (pageToken);
    return records;
  });
}

async function aggregateByDay<Type extends 'Steps' | 'ActiveCaloriesBurned'>(
  recordType: Type,
  range: TimeRange,
  getValue: (result: HealthConnect.AggregateResult<Type>) => number,
): Promise<DailyTotal[]> {
  if (!(await isGranted(recordType))) return [];
  const timeRangeSlicer = { period: 'DAYS', length: 1 } as const;
  const days = await readWithinHistoryLimit(range, (timeRangeFilter) =>
    HealthConnect.aggregateGroupByPeriod({ recordType, timeRangeFilter, timeRangeSlicer }),
  );
  // `startTime` is a local date and time.
  return days.map(({ startTime, result }) => ({
    date: startTime.slice(0, 10),
    value: getValue(result),
  }));
}

function mapReading(record: ReadingRecord): HealthReading {
  const externalId = record.metadata?.id ?? '';
  if ('weight' in record) {
    return {
      externalId,
      time: Date.parse(record.time),
      value: record.weight.inKilograms,
      name: '',
    };
  }
  const time = Date.parse(record.startTime);
  const name = formatWorkoutName(
    findKey(HealthConnect.ExerciseType, (type) => type === record.exerciseType),
  );
  return {
    externalId,
    time,
    value: (Date.parse(record.endTime) - time) / MILLISECONDS_PER_MINUTE,
    name,
  };
}

/** Resolves with `null` when the token has expired. */
async function readChangesSince(changesToken: string): Promise<ReadingChanges | null> {
  const readings: HealthReading[] = [];
  const deletedExternalIds: string[] = [];
  let page = { nextChangesToken: changesToken, hasMore: true };
  while (page.hasMore) {
    const changes = await HealthConnect.getChanges({ changesToken: page.nextChangesToken });
    if (changes.changesTokenExpired) return null;
    for (const { record } of changes.upsertionChanges) {
      if (record.recordType === 'Weight' || record.recordType === 'ExerciseSession')
        readings.push(mapReading(record));
    }
    deletedExternalIds.push(...changes.deletionChanges.map(({ recordId }) => recordId));
    page = changes;
  }
  return { readings, deletedExternalIds, anchor: page.nextChangesToken };
}

export const healthConnectStore: HealthStore = {
  source: 'health_connect',
  isAvailable: async () =>
    (await HealthConnect.getSdkStatus()) === HealthConnect.SdkAvailabilityStatus.SDK_AVAILABLE,

  async requestAccess() {
    await HealthConnect.initialize();
    const granted = await HealthConnect.requestPermission([
      ...Object.values(RECORD_TYPES).map(
        (recordType) => ({ accessType: 'read', recordType }) as const,
      ),
      { accessType: 'read', recordType: 'ReadHealthDataHistory' },
    ]);
    return granted.length > 0;
  },

  readDailyTotals: (kind, range) =>
    kind === 'steps'
      ? aggregateByDay('Steps', range, (result) => result.COUNT_TOTAL)
      : aggregateByDay(
          'ActiveCaloriesBurned',
          range,
          (result) => result.ACTIVE_CALORIES_TOTAL.inKilocalories,
        ),

  async readSleepIntervals(range) {
    if (!(await isGranted(RECORD_TYPES.sleep))) return [];
    return mapHealthConnectSleep(await readAllRecords(RECORD_TYPES.sleep, range));
  },

  async readChanges(kind, anchor, range) {
    const recordType = RECORD_TYPES[kind];
    if (!(await isGranted(recordType)))
      return { readings: [], deletedExternalIds: null, anchor: null };
    const changes = anchor === null ? null : await readChangesSince(anchor);
    if (changes) return changes;

    // The token is created first, so that a record written during the read is not missed.
    const { nextChangesToken } = await HealthConnect.getChanges({ recordTypes: [recordType] });
    const records =
      kind === 'weight'
        ? await readAllRecords('Weight', range)
        : await readAllRecords('ExerciseSession', range);
    return {
      readings: records.map(mapReading),
      deletedExternalIds: null,
      anchor: nextChangesToken,
    };
  },
};
