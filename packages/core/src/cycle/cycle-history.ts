import { clamp } from 'es-toolkit';
import { countDaysBetween, type CalendarDate } from '../time/calendar-date';
import { getBleeding, type Bleeding } from './bleeding';
import { MAX_USABLE_CYCLE_LENGTH_DAYS, measureCycles, type MeasuredCycle } from './cycle-length';
import type { CycleRecords } from './cycle-records';
import { findPausesBetween, listStartedPauses } from './pause';
import type { Period } from './period';
import { buildPhaseSegments, getPhaseOfDay, type CyclePhase, type PhaseSegment } from './phase';
import {
  hasWideWindow,
  isPredictedDateMisleading,
  predictNextPeriod,
  type PeriodPrediction,
} from './prediction';

export interface Cycle extends MeasuredCycle<Period> {
  startDate: CalendarDate;
  /** `lengthDays` for a finished cycle, and today's cycle day for the open one. */
  elapsedDayCount: number;
  bleeding: Bleeding;
  /** Covers the elapsed days only. */
  phases: PhaseSegment[];
}

export interface CycleDay {
  cycleDay: number;
  phase: CyclePhase;
  isBleeding: boolean;
}

interface CycleHistory {
  cycles: Cycle[];
  /** `null` with no period, across a pause, and when the date would mislead. */
  prediction: PeriodPrediction | null;
}

/** Returns the length that the phases of the open cycle count back from, if it is certain enough. */
function getPredictedPhaseLength(
  startDate: CalendarDate,
  prediction: PeriodPrediction | null,
  today: CalendarDate,
): number | null {
  if (!prediction || today > prediction.windowEndDate || hasWideWindow(prediction)) return null;
  return countDaysBetween(startDate, prediction.startDate);
}

function describeCycle(
  cycle: MeasuredCycle<Period>,
  prediction: PeriodPrediction | null,
  { pauses, profile, today }: CycleRecords,
): Cycle {
  const { startDate } = cycle.period;
  const bleeding = getBleeding(cycle.period, profile.periodLengthDays, cycle.nextStartDate);
  // After travel westwards, the latest period can start on a date later than `today`.
  const elapsedDayCount = cycle.lengthDays ?? Math.max(1, countDaysBetween(startDate, today) + 1);

  const [firstPause] = findPausesBetween(pauses, startDate, cycle.nextStartDate);
  const unpausedDayCount = firstPause
    ? countDaysBetween(startDate, firstPause.startDate)
    : Infinity;
  const lengthDays = cycle.lengthDays ?? getPredictedPhaseLength(startDate, prediction, today);
  const isTooLong = Math.max(lengthDays ?? 0, elapsedDayCount) > MAX_USABLE_CYCLE_LENGTH_DAYS;
  const phases = buildPhaseSegments({
    elapsedDayCount,
    menstrualDayCount: clamp(unpausedDayCount, 0, bleeding.dayCount),
    lengthDays: firstPause || isTooLong ? null : lengthDays,
  });
  return { ...cycle, startDate, elapsedDayCount, bleeding, phases };
}

export function buildCycleHistory(records: CycleRecords): CycleHistory {
  const { periods, profile, today } = records;
  const pauses = listStartedPauses(records.pauses, today);
  const measuredCycles = measureCycles(periods, pauses);
  const prediction = isPredictedDateMisleading(measuredCycles)
    ? null
    : predictNextPeriod({
        periods,
        pauses,
        defaultCycleLengthDays: profile.cycleLengthDays,
        isCycleLengthVariable: profile.isCycleLengthVariable,
      });
  const cycles = measuredCycles.map((cycle) =>
    describeCycle(cycle, prediction, { ...records, pauses }),
  );
  return { cycles, prediction };
}

/** Returns every cycle, oldest first. The last one is open. */
export function listCycles(records: CycleRecords): Cycle[] {
  return buildCycleHistory(records).cycles;
}

/**
 * Looks `date` up in the result of `listCycles`, which can be reused for any number of dates.
 * Returns `null` before the first period and after today.
 */
export function getCycleDay(cycles: readonly Cycle[], date: CalendarDate): CycleDay | null {
  const cycle = cycles.findLast((candidate) => candidate.startDate <= date);
  if (!cycle) return null;
  const cycleDay = countDaysBetween(cycle.startDate, date) + 1;
  return cycleDay > cycle.elapsedDayCount ? null : describeCycleDay(cycle, cycleDay);
}

export function describeCycleDay(cycle: Cycle, cycleDay: number): CycleDay {
  return {
    cycleDay,
    phase: getPhaseOfDay(cycle.phases, cycleDay),
    isBleeding: cycleDay <= cycle.bleeding.dayCount,
  };
}
