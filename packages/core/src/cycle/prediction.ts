import { mean } from 'es-toolkit';
import {
  addDays,
  calendarDateSchema,
  countDaysBetween,
  type CalendarDate,
} from '../time/calendar-date';
import {
  listRepresentativeLengths,
  listUsableLengths,
  MAX_USABLE_CYCLE_LENGTH_DAYS,
  measureCycles,
  type MeasuredCycle,
  type PeriodStart,
} from './cycle-length';
import { estimateLengthWindow } from './length-window';
import type { PauseDates } from './pause';

const MIN_AVERAGED_CYCLE_COUNT = 2;
const MAX_AVERAGED_CYCLE_COUNT = 3;
const MISLEADING_LONG_CYCLE_COUNT = 2;
const MAX_NARROW_WINDOW_DAYS = 21;

/** The window includes both of its ends and always contains `startDate`. */
export interface PeriodPrediction {
  startDate: CalendarDate;
  windowStartDate: CalendarDate;
  windowEndDate: CalendarDate;
}

export interface PredictionInput {
  /** In any order. */
  periods: readonly PeriodStart[];
  defaultCycleLengthDays: number;
  pauses?: readonly PauseDates[];
  /** True for the Onboarding answer "It varies". */
  isCycleLengthVariable?: boolean;
}

/** Returns the lengths whose mean is the predicted length; none while there are too few. */
export function listAveragedLengths(cycles: readonly MeasuredCycle[]): number[] {
  const lengthsDays = listUsableLengths(cycles).slice(-MAX_AVERAGED_CYCLE_COUNT);
  return lengthsDays.length >= MIN_AVERAGED_CYCLE_COUNT ? lengthsDays : [];
}

/** Returns whether two of the last three cycles are too long for the predicted date to use. */
export function isPredictedDateMisleading(cycles: readonly MeasuredCycle[]): boolean {
  const longLengths = listRepresentativeLengths(cycles)
    .slice(-MAX_AVERAGED_CYCLE_COUNT)
    .filter((lengthDays) => lengthDays > MAX_USABLE_CYCLE_LENGTH_DAYS);
  return longLengths.length >= MISLEADING_LONG_CYCLE_COUNT;
}

/** Returns whether the window is too wide for phases or a countdown to be derived from the date. */
export function hasWideWindow({ windowStartDate, windowEndDate }: PeriodPrediction): boolean {
  return countDaysBetween(windowStartDate, windowEndDate) + 1 > MAX_NARROW_WINDOW_DAYS;
}

function validateInput({ periods, defaultCycleLengthDays }: PredictionInput): void {
  if (!Number.isInteger(defaultCycleLengthDays) || defaultCycleLengthDays < 1) {
    throw new RangeError('Invalid defaultCycleLengthDays: expected a positive integer');
  }
  const invalidIndex = periods.findIndex(
    (period) => !calendarDateSchema.safeParse(period.startDate).success,
  );
  if (invalidIndex !== -1) {
    throw new RangeError(`Invalid periods[${invalidIndex}].startDate: expected YYYY-MM-DD`);
  }
}

/**
 * Returns `null` with no period, and when a pause overlaps the open cycle. To display a prediction,
 * use `getCycleStatus`, which also withholds a date that is misleading or long past.
 */
export function predictNextPeriod(input: PredictionInput): PeriodPrediction | null {
  validateInput(input);
  const { periods, defaultCycleLengthDays, pauses = [], isCycleLengthVariable = false } = input;
  const cycles = measureCycles(periods, pauses);
  const openCycle = cycles.at(-1);
  if (!openCycle || openCycle.unusableReason === 'paused') return null;

  const averagedLengths = listAveragedLengths(cycles);
  const predictedLengthDays =
    averagedLengths.length > 0 ? Math.round(mean(averagedLengths)) : defaultCycleLengthDays;
  const lengthWindow = estimateLengthWindow(
    {
      lengthsDays: listRepresentativeLengths(cycles),
      statedLengthDays: defaultCycleLengthDays,
      isCycleLengthVariable,
    },
    predictedLengthDays,
  );
  const { startDate } = openCycle.period;
  return {
    startDate: addDays(startDate, predictedLengthDays),
    windowStartDate: addDays(startDate, lengthWindow.minDays),
    windowEndDate: addDays(startDate, lengthWindow.maxDays),
  };
}
