import { addDays, createEntryTime, getLocalMidnight, type CalendarDate } from '@pcos/core';
import { range } from 'es-toolkit';
import type { FakeHealthData } from './fake-health-store';

const DAY_COUNT = 120;
const HOUR_MS = 3_600_000;
const PERIOD_INTERVAL_DAYS = 41;
const PERIOD_LENGTH_DAYS = 5;

/** Depends only on `date`, so that a later launch reads the same values. */
function generateDay(date: CalendarDate): FakeHealthData {
  const midnight = getLocalMidnight(date);
  const dayNumber = Date.parse(date) / (24 * HOUR_MS);
  const variation = ((dayNumber * 37) % 101) / 100;
  const steps = Math.round(4000 + 8000 * variation);
  const bedtime = midnight - HOUR_MS;
  const weight = {
    externalId: `W-${date}`,
    time: midnight + 7 * HOUR_MS,
    value: 74 + variation,
    name: '',
  };
  const workout = {
    externalId: `X-${date}`,
    time: midnight + 18 * HOUR_MS,
    value: 35,
    name: 'Walking',
  };
  return {
    quantities: [
      { kind: 'steps', device: 'watch', time: midnight, value: steps },
      { kind: 'steps', device: 'phone', time: midnight, value: steps - 300 },
      { kind: 'active_energy', device: 'watch', time: midnight, value: steps / 25 },
    ],
    sleepIntervals: [
      { startTime: bedtime, endTime: bedtime + 4 * HOUR_MS },
      { startTime: bedtime, endTime: bedtime + (6 + 2.5 * variation) * HOUR_MS },
    ],
    events: [
      ...(dayNumber % 7 === 0 ? [{ kind: 'weight', reading: weight } as const] : []),
      ...(dayNumber % 3 === 0 ? [{ kind: 'workout', reading: workout } as const] : []),
    ],
    bleedingDays:
      dayNumber % PERIOD_INTERVAL_DAYS < PERIOD_LENGTH_DAYS ? [{ date, flow: 'medium' }] : [],
  };
}

/** Returns four months up to `now`, which a phone and a watch both recorded. */
export function generateHealthData(now: number): FakeHealthData {
  const today = createEntryTime(now).localDate;
  const days = range(1 - DAY_COUNT, 1).map((offset) => generateDay(addDays(today, offset)));
  return {
    quantities: days.flatMap((day) => day.quantities),
    sleepIntervals: days.flatMap((day) => day.sleepIntervals),
    events: days.flatMap((day) => day.events),
    bleedingDays: days.flatMap((day) => day.bleedingDays),
  };
}
