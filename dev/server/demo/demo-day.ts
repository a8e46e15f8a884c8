import { randomUUID } from 'node:crypto';
import { createEntryTime, type CalendarDate, type EntryTime } from '@pcos/core';
import type { Random } from './random';

const MILLISECONDS_PER_MINUTE = 60_000;
const MINUTES_PER_HOUR = 60;
const MAX_DELAY_MINUTES = 45;

export interface DemoDay {
  date: CalendarDate;
  now: number;
  isToday: boolean;
  /** 1 on the first day of a period. */
  cycleDay: number;
  daysUntilNextPeriod: number;
  random: Random;
}

/** Returns the fields that every entry shares, at a little after `hour` in the local time zone. */
export function createEntry(day: DemoDay, hour: number): EntryTime & { id: string; note: string } {
  // Without an offset, a date and time is parsed as local.
  const midnight = Date.parse(`${day.date}T00:00`);
  const minuteOfDay = hour * MINUTES_PER_HOUR + day.random.drawInteger(0, MAX_DELAY_MINUTES);
  const loggedAt = Math.min(midnight + minuteOfDay * MILLISECONDS_PER_MINUTE, day.now);
  return { id: randomUUID(), note: '', ...createEntryTime(loggedAt) };
}
