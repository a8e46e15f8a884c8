import { addDays, countDaysBetween, createEntryTime, type Flow, type TimeRange } from '@pcos/core';
import { clamp, lowerCase, upperFirst } from 'es-toolkit';
import type { BleedingDay } from '../services/health-store';

/** Asleep (unspecified), core, deep and REM. 0 is in bed and 2 is awake. */
const HEALTHKIT_ASLEEP_VALUES = [1, 3, 4, 5];
/** Sleeping, light, deep and REM. 1 is awake and 3 is out of bed. */
const HEALTH_CONNECT_ASLEEP_STAGES = [2, 4, 5, 6];
/** 5, no flow, is absent. */
const HEALTHKIT_FLOWS = new Map<number, Flow | null>([
  [1, null],
  [2, 'light'],
  [3, 'medium'],
  [4, 'heavy'],
]);
const MAX_FLOW_SAMPLE_DAYS = 90;

interface CategorySample {
  value: number;
  startDate: Date;
  endDate: Date;
}

interface IsoRange {
  startTime: string;
  endTime: string;
}

export function mapHealthKitSleep(samples: readonly CategorySample[]): TimeRange[] {
  return samples
    .filter((sample) => HEALTHKIT_ASLEEP_VALUES.includes(sample.value))
    .map(({ startDate, endDate }) => ({
      startTime: startDate.getTime(),
      endTime: endDate.getTime(),
    }));
}

/** A session without stages counts as asleep throughout. */
export function mapHealthConnectSleep(
  sessions: (IsoRange & { stages?: (IsoRange & { stage: number })[] })[],
): TimeRange[] {
  return sessions
    .flatMap(({ stages = [], ...session }): IsoRange[] =>
      stages.length === 0
        ? [session]
        : stages.filter(({ stage }) => HEALTH_CONNECT_ASLEEP_STAGES.includes(stage)),
    )
    .map(({ startTime, endTime }) => ({
      startTime: Date.parse(startTime),
      endTime: Date.parse(endTime),
    }));
}

/** A sample covers one day or a whole period. One that ends at midnight excludes the new day. */
export function mapHealthKitFlow(samples: readonly CategorySample[]): BleedingDay[] {
  return samples.flatMap(({ value, startDate, endDate }) => {
    const flow = HEALTHKIT_FLOWS.get(value);
    if (flow === undefined) return [];
    const firstDate = createEntryTime(startDate.getTime()).localDate;
    const lastDate = createEntryTime(endDate.getTime() - 1).localDate;
    const dayCount = clamp(countDaysBetween(firstDate, lastDate) + 1, 1, MAX_FLOW_SAMPLE_DAYS);
    return Array.from({ length: dayCount }, (_, index) => ({
      date: addDays(firstDate, index),
      flow,
    }));
  });
}

/** Turns a constant's name, `traditionalStrengthTraining` or `ROCK_CLIMBING`, into words. */
export function formatWorkoutName(constantName: string | undefined): string {
  const name = lowerCase(constantName ?? 'other');
  return name.startsWith('other') ? 'Workout' : upperFirst(name);
}
