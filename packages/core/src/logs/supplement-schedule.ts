import { minBy } from 'es-toolkit';
import type { CalendarDate } from '../time/calendar-date';
import {
  createEntryTimeOnDate,
  getMinuteOfDay,
  moveEntryTime,
  type EntryTime,
} from '../time/entry-time';
import type { LogEntryOf } from './log-entry';
import type { Supplement, TimeOfDay } from './supplement';

const MINUTES_PER_HOUR = 60;
const TYPICAL_HOURS: Record<TimeOfDay, number> = {
  morning: 8,
  midday: 13,
  evening: 19,
  bedtime: 22,
};

/** Returns `now`, or for an earlier `localDate` the typical hour of `timeOfDay` on that date. */
export function createDoseTime(
  now: number,
  localDate: CalendarDate,
  timeOfDay: TimeOfDay | null,
): EntryTime {
  const entryTime = createEntryTimeOnDate(now, localDate);
  const isBackdated = entryTime.loggedAt < now;
  if (!isBackdated || timeOfDay === null) return entryTime;
  return moveEntryTime(entryTime, { minuteOfDay: TYPICAL_HOURS[timeOfDay] * MINUTES_PER_HOUR });
}

/** Returns the entry that checks off one scheduled dose. */
export function findDoseEntry(
  dayEntries: readonly LogEntryOf<'supplement'>[],
  supplement: Supplement,
  timeOfDay: TimeOfDay,
): LogEntryOf<'supplement'> | undefined {
  return dayEntries.find(
    (entry) => entry.supplementId === supplement.id && entry.timeOfDay === timeOfDay,
  );
}

/** Returns the unchecked scheduled time nearest to `entryTime`; `null` when none is left. */
export function findNearestUncheckedTime(
  dayEntries: readonly LogEntryOf<'supplement'>[],
  supplement: Supplement,
  entryTime: EntryTime,
): TimeOfDay | null {
  const hour = getMinuteOfDay(entryTime) / MINUTES_PER_HOUR;
  const uncheckedTimes = supplement.timesOfDay.filter(
    (timeOfDay) => !findDoseEntry(dayEntries, supplement, timeOfDay),
  );
  return minBy(uncheckedTimes, (timeOfDay) => Math.abs(TYPICAL_HOURS[timeOfDay] - hour)) ?? null;
}

/** Matches the name in any letter case, and prefers the item that also has the same dose. */
export function findSavedSupplement(
  supplements: readonly Supplement[],
  { name, dose }: Pick<Supplement, 'name' | 'dose'>,
): Supplement | undefined {
  const matches = supplements.filter(
    (supplement) => supplement.name.toLowerCase() === name.trim().toLowerCase(),
  );
  return matches.find((supplement) => supplement.dose === dose.trim()) ?? matches[0];
}
