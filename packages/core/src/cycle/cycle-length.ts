import { sortBy, uniqBy } from 'es-toolkit';
import { countDaysBetween, type CalendarDate } from '../time/calendar-date';
import { findPausesBetween, type PauseDates } from './pause';

export const MIN_USABLE_CYCLE_LENGTH_DAYS = 15;
export const MAX_USABLE_CYCLE_LENGTH_DAYS = 90;

/** Cycle lengths. Both ends are inclusive. */
export interface LengthRange {
  minDays: number;
  maxDays: number;
}

export interface PeriodStart {
  startDate: CalendarDate;
  isCycleExcluded?: boolean;
}

/** Why a cycle's length is left out of the predicted date. */
export type UnusableReason = 'excluded' | 'paused' | 'too_short' | 'too_long';

export interface MeasuredCycle<T extends PeriodStart = PeriodStart> {
  period: T;
  /** `null` for the open cycle. */
  nextStartDate: CalendarDate | null;
  /** `null` for the open cycle. */
  lengthDays: number | null;
  unusableReason: UnusableReason | null;
}

function getUnusableReason(
  { period, nextStartDate, lengthDays }: Omit<MeasuredCycle, 'unusableReason'>,
  pauses: readonly PauseDates[],
): UnusableReason | null {
  if (findPausesBetween(pauses, period.startDate, nextStartDate).length > 0) return 'paused';
  if (period.isCycleExcluded) return 'excluded';
  if (lengthDays === null) return null;
  if (lengthDays < MIN_USABLE_CYCLE_LENGTH_DAYS) return 'too_short';
  if (lengthDays > MAX_USABLE_CYCLE_LENGTH_DAYS) return 'too_long';
  return null;
}

/** Returns one cycle per distinct start date, oldest first. The last one is open. */
export function measureCycles<T extends PeriodStart>(
  periods: readonly T[],
  pauses: readonly PauseDates[],
): MeasuredCycle<T>[] {
  const distinctPeriods = uniqBy(periods, (period) => period.startDate);
  const sortedPeriods = sortBy(distinctPeriods, [(period) => period.startDate]);
  return sortedPeriods.map((period, index) => {
    const nextStartDate = sortedPeriods[index + 1]?.startDate ?? null;
    const lengthDays =
      nextStartDate === null ? null : countDaysBetween(period.startDate, nextStartDate);
    const cycle = { period, nextStartDate, lengthDays };
    return { ...cycle, unusableReason: getUnusableReason(cycle, pauses) };
  });
}

/** Returns the lengths that the predicted date may average. */
export function listUsableLengths(cycles: readonly MeasuredCycle[]): number[] {
  return cycles.flatMap((cycle) => (cycle.unusableReason ? [] : (cycle.lengthDays ?? [])));
}

/** Returns the lengths that describe the user: the usable ones and those over 90 days. */
export function listRepresentativeLengths(cycles: readonly MeasuredCycle[]): number[] {
  return cycles
    .filter((cycle) => cycle.unusableReason === null || cycle.unusableReason === 'too_long')
    .flatMap((cycle) => cycle.lengthDays ?? []);
}
