import { z } from 'zod';
import { calendarDateSchema, type CalendarDate } from './calendar-date';

const MILLISECONDS_PER_MINUTE = 60_000;
const MAX_UTC_OFFSET_MINUTES = 14 * 60;
const MAX_INSTANT = Date.UTC(9999, 0, 1);

/** Milliseconds since the Unix epoch. */
export const instantSchema = z.int().min(0).max(MAX_INSTANT);

export const entryTimeSchema = z.object({
  loggedAt: instantSchema,
  localDate: calendarDateSchema,
  /** Minutes east of UTC when the entry was made: 60 in Berlin in winter. */
  utcOffsetMinutes: z.int().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES),
});

/** When a log or meal happened. The stored offset keeps its date and time fixed during travel. */
export type EntryTime = z.infer<typeof entryTimeSchema>;

export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  getTime: () => number;
}

export const systemClock: Clock = { getTime: () => Date.now() };

export function getLocalDate(instant: number, utcOffsetMinutes: number): CalendarDate {
  return new Date(instant + utcOffsetMinutes * MILLISECONDS_PER_MINUTE).toISOString().slice(0, 10);
}

/** Returns the entry time of `instant`, by default in this device's time zone. */
export function createEntryTime(
  instant: number,
  utcOffsetMinutes = 0 - new Date(instant).getTimezoneOffset(),
): EntryTime {
  return {
    loggedAt: instant,
    localDate: getLocalDate(instant, utcOffsetMinutes),
    utcOffsetMinutes,
  };
}

/** Returns the minutes since midnight that the clock showed where the entry was made. */
export function getMinuteOfDay({ loggedAt, localDate, utcOffsetMinutes }: EntryTime): number {
  const minutesSinceUtcMidnight = (loggedAt - Date.parse(localDate)) / MILLISECONDS_PER_MINUTE;
  return Math.floor(minutesSinceUtcMidnight) + utcOffsetMinutes;
}

/** Returns `entryTime` at another date or clock time, in the same UTC offset. */
export function moveEntryTime(
  entryTime: EntryTime,
  target: { localDate?: CalendarDate; minuteOfDay?: number },
): EntryTime {
  const { localDate = entryTime.localDate, minuteOfDay = getMinuteOfDay(entryTime) } = target;
  const { utcOffsetMinutes } = entryTime;
  const offsetMs = (minuteOfDay - utcOffsetMinutes) * MILLISECONDS_PER_MINUTE;
  return { loggedAt: Date.parse(localDate) + offsetMs, localDate, utcOffsetMinutes };
}

export function hasConsistentLocalDate(entryTime: EntryTime): boolean {
  return entryTime.localDate === getLocalDate(entryTime.loggedAt, entryTime.utcOffsetMinutes);
}

/** Returns the time of a new entry: `now`, or the same clock time on an earlier `localDate`. */
export function createEntryTimeOnDate(now: number, localDate?: CalendarDate): EntryTime {
  const entryTime = createEntryTime(now);
  const isBackdated = localDate !== undefined && localDate < entryTime.localDate;
  return isBackdated ? moveEntryTime(entryTime, { localDate }) : entryTime;
}

/**
 * Returns the message for the user when `entryTime` is in the future, or `undefined`. A time that
 * equals `storedTime` is never judged again.
 */
export function validateEntryTime(
  entryTime: EntryTime,
  now: number,
  storedTime?: EntryTime | null,
): string | undefined {
  const isFuture = entryTime.loggedAt > now && entryTime.loggedAt !== storedTime?.loggedAt;
  return isFuture ? "Choose a time that isn't in the future" : undefined;
}
