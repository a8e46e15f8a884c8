import {
  filterLogEntries,
  getLocalDate,
  getSharedSymptomRange,
  VARIABLE_CYCLE_LENGTH_DAYS,
  type CalendarDate,
  type CycleProfile,
  type OwnerRecords,
} from '@pcos/core';
import { between, desc, eq } from 'drizzle-orm';
import { maxBy } from 'es-toolkit';
import { logEntries, meals } from '../../database/schema';
import { findRecord, listPayloads, type UserScope } from '../records';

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

export async function readOwnerRecords(owner: UserScope, now: number): Promise<OwnerRecords> {
  const today = await readLocalDate(owner, now);
  const { startDate, endDate } = getSharedSymptomRange(today);
  const isInSharedRange = between(logEntries.localDate, startDate, endDate);
  const recentEntries = await listPayloads(owner, 'logEntry', isInSharedRange);
  return {
    today,
    profile: (await findRecord(owner, 'profile', owner.userId)) ?? FALLBACK_PROFILE,
    periods: await listPayloads(owner, 'period'),
    pauses: await listPayloads(owner, 'pause'),
    symptomEntries: filterLogEntries(recentEntries, 'symptom'),
  };
}
