import { groupBy, sortBy, sumBy } from 'es-toolkit';
import { createEntryTime } from '../time/entry-time';
import type { DailyTotal, TimeRange } from './health-readings';

const MILLISECONDS_PER_MINUTE = 60_000;
/** Intervals this close are one night, so that the stages before midnight join the next date. */
const MAX_AWAKE_GAP_MS = 120 * MILLISECONDS_PER_MINUTE;

interface SleepSession {
  endTime: number;
  asleepMs: number;
}

function listSessions(intervals: readonly TimeRange[]): SleepSession[] {
  const sessions: SleepSession[] = [];
  for (const { startTime, endTime } of sortBy(intervals, ['startTime'])) {
    const session = sessions.at(-1);
    if (session === undefined || startTime - session.endTime > MAX_AWAKE_GAP_MS) {
      sessions.push({ endTime, asleepMs: endTime - startTime });
    } else if (endTime > session.endTime) {
      session.asleepMs += endTime - Math.max(startTime, session.endTime);
      session.endTime = endTime;
    }
  }
  return sessions;
}

/** Returns the minutes in the union of `intervals` per wake date, in this device's time zone. */
export function sumSleepByWakeDate(intervals: readonly TimeRange[]): DailyTotal[] {
  const sessionsByDate = groupBy(
    listSessions(intervals),
    (session) => createEntryTime(session.endTime).localDate,
  );
  return Object.entries(sessionsByDate).map(([date, sessions]) => ({
    date,
    value: sumBy(sessions, (session) => session.asleepMs) / MILLISECONDS_PER_MINUTE,
  }));
}
