import {
  filterLogEntries,
  getLocalDate,
  getSharedSymptomRange,
  logEntrySchema,
  VARIABLE_CYCLE_LENGTH_DAYS,
  type CalendarDate,
  type CycleProfile,
  type OwnerRecords,
} from '@pcos/core';
import { and, between, desc, eq } from 'drizzle-orm';
import { maxBy } from 'es-toolkit';
import { logEntries, meals, pauses, periods } from '../../database/schema';
import { findRecord, type UserScope } from '../records';

/** For an owner whose profile has not synced yet: the Onboarding answer "It varies". */
const FALLBACK_PROFILE: CycleProfile = {
  cycleLengthDays: VARIABLE_CYCLE_LENGTH_DAYS,
  isCycleLengthVariable: true,
  periodLengthDays: 5,
};

/** Uses the UTC offset of the owner's latest log or meal, and UTC when there is none. */
async function readLocalDate({ executor, userId }: UserScope, now: number): Promise<CalendarDate> {
  const latestEntries = [];
  for (const table of [logEntries, meals]) {
    const rows = await executor
      .select({ loggedAt: table.loggedAt, utcOffsetMinutes: table.utcOffsetMinutes })
      .from(table)
      .where(eq(table.userId, userId))
      .orderBy(desc(table.loggedAt))
      .limit(1);
    latestEntries.push(...rows);
  }
  const latestEntry = maxBy(latestEntries, (entry) => entry.loggedAt);
  return getLocalDate(now, latestEntry?.utcOffsetMinutes ?? 0);
}

async function readSymptomEntries(
  { executor, userId }: UserScope,
  today: CalendarDate,
): Promise<OwnerRecords['symptomEntries']> {
  const { startDate, endDate } = getSharedSymptomRange(today);
  const rows = await executor
    .select()
    .from(logEntries)
    .where(and(eq(logEntries.userId, userId), between(logEntries.localDate, startDate, endDate)));
  return filterLogEntries(logEntrySchema.array().parse(rows), 'symptom');
}

export async function readOwnerRecords(owner: UserScope, now: number): Promise<OwnerRecords> {
  const { executor, userId } = owner;
  const today = await readLocalDate(owner, now);
  return {
    today,
    profile: (await findRecord(owner, 'profile', userId)) ?? FALLBACK_PROFILE,
    periods: await executor.select().from(periods).where(eq(periods.userId, userId)),
    pauses: await executor.select().from(pauses).where(eq(pauses.userId, userId)),
    symptomEntries: await readSymptomEntries(owner, today),
  };
}
