import {
  listCycles,
  summariseDays,
  type CalendarDate,
  type CycleProfile,
  type DaySummary,
} from '@pcos/core';
import { eq, inArray } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { chunk } from 'es-toolkit';
import { healthSamples, logEntries, meals } from '../../database/schema';
import { listPayloads, type UserScope } from '../records';

/** Bounds the rows that are parsed without yielding to the event loop. */
const DATES_PER_BATCH = 180;

async function listLoggedDates({ executor, userId }: UserScope): Promise<CalendarDate[]> {
  const rows = await union(
    executor
      .select({ date: logEntries.localDate })
      .from(logEntries)
      .where(eq(logEntries.userId, userId)),
    executor.select({ date: meals.localDate }).from(meals).where(eq(meals.userId, userId)),
    executor
      .select({ date: healthSamples.localDate })
      .from(healthSamples)
      .where(eq(healthSamples.userId, userId)),
  );
  return rows.map((row) => row.date).sort();
}

/** Summarises all of the user's days, oldest first. */
export async function readDaySummaries(
  scope: UserScope,
  profile: CycleProfile,
): Promise<DaySummary[]> {
  const dates = await listLoggedDates(scope);
  // The last logged date stands for today, so the result depends on the records alone.
  const today = dates.at(-1);
  if (today === undefined) return [];
  const periods = await listPayloads(scope, 'period');
  const pauses = await listPayloads(scope, 'pause');
  const cycles = listCycles({ periods, pauses, profile, today });

  const days: DaySummary[] = [];
  for (const batch of chunk(dates, DATES_PER_BATCH)) {
    const records = {
      logEntries: await listPayloads(scope, 'logEntry', inArray(logEntries.localDate, batch)),
      meals: await listPayloads(scope, 'meal', inArray(meals.localDate, batch)),
      healthSamples: await listPayloads(
        scope,
        'healthSample',
        inArray(healthSamples.localDate, batch),
      ),
    };
    days.push(...summariseDays(records, cycles));
  }
  return days;
}
