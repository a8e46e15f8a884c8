import {
  addDays,
  countDaysBetween,
  createDailyReading,
  createEntryTime,
  createHealthSample,
  listObservedDays,
  type HealthSample,
} from '@pcos/core';
import { compact, range } from 'es-toolkit';
import type { DemoHistory } from './generate-history';
import { createRandom } from './random';

const MAX_IMPORTED_DAY_COUNT = 180;
const SHORT_SLEEP_PROBABILITIES = { withFatigue: 0.8, withoutFatigue: 0.25 };

/** Generates steps and sleep. Short nights go with fatigue, so that there is a pattern to find. */
export function generateHealthSamples(
  { logEntries, profile }: DemoHistory,
  now: number,
  seed: number,
): HealthSample[] {
  const random = createRandom(seed);
  const today = createEntryTime(now).localDate;
  const fatigueDays = listObservedDays(logEntries).filter((day) => day.severities.has('fatigue'));
  const fatigueDates = new Set(fatigueDays.map((day) => day.date));
  const firstDate = createEntryTime(profile.consentedAt, 0).localDate;
  const dayCount = Math.min(countDaysBetween(firstDate, today) + 1, MAX_IMPORTED_DAY_COUNT);

  return range(dayCount).flatMap((age) => {
    const date = addDays(today, -age);
    const { withFatigue, withoutFatigue } = SHORT_SLEEP_PROBABILITIES;
    const isSleepShort = random.drawBoolean(fatigueDates.has(date) ? withFatigue : withoutFatigue);
    const totals = [
      { kind: 'steps', value: random.drawInteger(3000, 12_000) },
      {
        kind: 'sleep_minutes',
        value: isSleepShort ? random.drawInteger(320, 415) : random.drawInteger(420, 520),
      },
    ] as const;
    return compact(
      totals.map(({ kind, value }) =>
        createHealthSample(
          { kind, source: 'apple_health' },
          createDailyReading(kind, { date, value }),
        ),
      ),
    );
  });
}
