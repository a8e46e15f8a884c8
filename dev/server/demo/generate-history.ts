import { randomUUID } from 'node:crypto';
import {
  addDays,
  countDaysBetween,
  createEntryTime,
  DEFAULT_SETTINGS,
  VARIABLE_CYCLE_LENGTH_DAYS,
  type CalendarDate,
  type LogEntry,
  type Meal,
  type Period,
  type Profile,
  type Supplement,
} from '@pcos/core';
import { range } from 'es-toolkit';
import type { DemoDay } from './demo-day';
import { generateLogEntries } from './generate-log-entries';
import { generateMeals } from './generate-meals';
import { generatePeriods } from './generate-periods';
import { createRandom } from './random';

/** The most recent days have no gaps. */
const COMPLETE_DAY_COUNT = 7;
const TRACKED_DAY_PROBABILITY = 0.92;

export interface HistoryOptions {
  userId: string;
  now: number;
  dayCount: number;
  seed: number;
}

export interface DemoHistory {
  profile: Profile;
  supplements: Supplement[];
  periods: Period[];
  /** Meals and log entries are most recent first. */
  meals: Meal[];
  logEntries: LogEntry[];
}

function createProfile(userId: string, firstDate: CalendarDate): Profile {
  return {
    ...DEFAULT_SETTINGS,
    id: userId,
    consentedAt: Date.parse(firstDate),
    goals: ['cycle_regularity', 'energy'],
    dietPreferences: [],
    activityLevel: 'light',
    cycleLengthDays: VARIABLE_CYCLE_LENGTH_DAYS,
    isCycleLengthVariable: true,
    periodLengthDays: 5,
  };
}

function locateInCycle(
  date: CalendarDate,
  periods: Period[],
): Pick<DemoDay, 'cycleDay' | 'daysUntilNextPeriod'> {
  const currentPeriod = periods.find((period) => period.startDate <= date);
  const nextPeriod = periods.findLast((period) => period.startDate > date);
  return {
    cycleDay: currentPeriod ? countDaysBetween(currentPeriod.startDate, date) + 1 : Infinity,
    daysUntilNextPeriod: nextPeriod ? countDaysBetween(date, nextPeriod.startDate) : Infinity,
  };
}

/** Generates `dayCount` days of tracking up to `now`. Only the IDs are not determined by `seed`. */
export function generateHistory({ userId, now, dayCount, seed }: HistoryOptions): DemoHistory {
  const random = createRandom(seed);
  const today = createEntryTime(now).localDate;
  const firstDate = addDays(today, 1 - dayCount);
  const periods = generatePeriods(firstDate, today, random);
  const supplements: Supplement[] = [
    { id: randomUUID(), name: 'Metformin', dose: '500 mg', timesOfDay: ['morning', 'evening'] },
    { id: randomUUID(), name: 'Inositol', dose: '2 g', timesOfDay: ['morning', 'evening'] },
  ];
  const days = range(dayCount)
    .filter((age) => age < COMPLETE_DAY_COUNT || random.drawBoolean(TRACKED_DAY_PROBABILITY))
    .map((age): DemoDay => {
      const date = addDays(today, -age);
      return { date, now, isToday: age === 0, random, ...locateInCycle(date, periods) };
    });

  return {
    profile: createProfile(userId, firstDate),
    supplements,
    periods,
    meals: days.flatMap(generateMeals),
    logEntries: days.flatMap((day) => generateLogEntries(day, supplements)),
  };
}
