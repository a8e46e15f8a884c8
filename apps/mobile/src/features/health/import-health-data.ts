import {
  addDays,
  createDailyReading,
  createEntryTime,
  createHealthSample,
  getHealthSampleId,
  getLocalMidnight,
  healthSampleKindSchema,
  reconcileSamples,
  sumSleepByWakeDate,
  type CalendarDate,
  type DailyTotal,
  type HealthSampleKind,
} from '@pcos/core';
import { compact } from 'es-toolkit';
import type { Account } from '../../account/open-account';
import type { HealthStore, ReadingChanges, TotalKind } from '../../services/health-store';
import { listRecords } from '../../storage/record-queries';
import { createDeletion, createSave } from '../../sync/record-write';
import type { HealthConnection } from './health-connection';

export const IMPORT_DAY_COUNT = 90;
/** Daily totals have no change feed, and a watch can deliver days late. */
const REREAD_DAY_COUNT = 7;

interface ImportContext {
  account: Pick<Account, 'database' | 'writeRecords'>;
  healthStore: HealthStore;
  connection: HealthConnection;
  now: number;
}

function getEarliestDate(now: number): CalendarDate {
  return addDays(createEntryTime(now).localDate, 1 - IMPORT_DAY_COUNT);
}

function getFirstRereadDate({ connection: { importedAt }, now }: ImportContext): CalendarDate {
  const earliestDate = getEarliestDate(now);
  if (importedAt === null) return earliestDate;
  const date = addDays(createEntryTime(Math.min(importedAt, now)).localDate, -REREAD_DAY_COUNT);
  return date > earliestDate ? date : earliestDate;
}

async function readDailyTotals(
  { healthStore, now }: ImportContext,
  kind: TotalKind | 'sleep_minutes',
  startDate: CalendarDate,
): Promise<DailyTotal[]> {
  if (kind !== 'sleep_minutes') {
    return healthStore.readDailyTotals(kind, {
      startTime: getLocalMidnight(startDate),
      endTime: now,
    });
  }
  // The first night begins on the day before.
  const startTime = getLocalMidnight(addDays(startDate, -1));
  return sumSleepByWakeDate(await healthStore.readSleepIntervals({ startTime, endTime: now }));
}

async function readKind(context: ImportContext, kind: HealthSampleKind): Promise<ReadingChanges> {
  const { healthStore, connection, now } = context;
  if (kind === 'weight' || kind === 'workout') {
    const range = { startTime: getLocalMidnight(getEarliestDate(now)), endTime: now };
    return healthStore.readChanges(kind, connection.anchors[kind], range);
  }

  const startDate = getFirstRereadDate(context);
  const readings = (await readDailyTotals(context, kind, startDate))
    .filter(({ date }) => date >= startDate)
    .map((total) => createDailyReading(kind, total));
  return { readings, deletedExternalIds: null, anchor: null };
}

/** Resolves with whether any reading was usable. */
async function storeReadings(
  { account, healthStore: { source }, now }: ImportContext,
  kind: HealthSampleKind,
  { readings, deletedExternalIds }: ReadingChanges,
): Promise<boolean> {
  const pastReadings = readings.filter((reading) => reading.time <= now);
  const samples = compact(
    pastReadings.map((reading) => createHealthSample({ kind, source }, reading)),
  );
  const dateRange = { startDate: getEarliestDate(now), endDate: createEntryTime(now).localDate };
  const storedSamples = await account.database.read(async (queryable) => [
    ...(await listRecords(queryable, 'healthSample', { dateRange })),
    ...(await listRecords(queryable, 'healthSample', {
      ids: deletedExternalIds?.map(getHealthSampleId) ?? [],
    })),
  ]);

  const { savedSamples, deletedIds } = reconcileSamples(
    storedSamples.filter((sample) => sample.kind === kind && sample.source === source),
    { samples, deletedExternalIds },
  );
  const writes = [
    ...savedSamples.map((sample) => createSave('healthSample', sample)),
    ...deletedIds.map((id) => createDeletion('healthSample', id)),
  ];
  if (writes.length > 0) await account.writeRecords(writes);
  return samples.length > 0;
}

/** Resolves with the connection to store. Repeating an interrupted import writes nothing twice. */
export async function importHealthData(
  context: ImportContext,
  onProgress: (progress: number) => void,
): Promise<HealthConnection> {
  const kinds = healthSampleKindSchema.options;
  const anchors = { ...context.connection.anchors };
  let hasData = false;
  for (const [index, kind] of kinds.entries()) {
    onProgress(index / kinds.length);
    const changes = await readKind(context, kind);
    hasData = (await storeReadings(context, kind, changes)) || hasData;
    // A reading dated in the future was skipped, so the next import must return it again.
    const isComplete = changes.readings.every((reading) => reading.time <= context.now);
    if (isComplete && (kind === 'weight' || kind === 'workout')) anchors[kind] = changes.anchor;
  }
  return { importedAt: context.now, anchors, hasData: hasData || context.connection.hasData };
}
