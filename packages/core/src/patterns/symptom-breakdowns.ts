import { maxBy, rangeRight } from 'es-toolkit';
import { cyclePhaseSchema, type CyclePhase } from '../cycle';
import { addDays, isDateInRange, type DateRange } from '../time/calendar-date';
import { filterObservedDays, type DaySummary } from './day-summary';
import {
  countSymptomDays,
  getSymptomShare,
  sumSymptomRates,
  type SymptomRate,
} from './observed-days';
import { getMetricMean } from './trend';

/** A group with fewer observed days is not compared with another. */
export const MIN_COMPARED_DAY_COUNT = 5;

/** In cycle order. */
export const KNOWN_PHASES = cyclePhaseSchema.exclude(['unknown']).options;

const MIN_SYMPTOM_DAY_COUNT = 3;
const MIN_SHARE_DIFFERENCE = 0.15;
/** The one-sided 5 % point of the normal distribution. */
const MIN_Z_SCORE = 1.64;
const DAYS_PER_WEEK = 7;

export interface PhaseRate extends SymptomRate {
  phase: CyclePhase;
}

export type WeekRate = DateRange & SymptomRate;

export type PhaseComparison =
  { kind: 'too_few_days' } | { kind: 'similar' } | { kind: 'highest'; rate: PhaseRate };

export interface MealScoreGroup {
  /** The days that are observed and have a confirmed meal. */
  dayCount: number;
  /** `null` without a day. */
  meanScore: number | null;
}

/** Returns the rate of the symptom in each phase that has an observed day, in cycle order. */
export function listPhaseRates(days: readonly DaySummary[], symptomKey: string): PhaseRate[] {
  const observedDays = filterObservedDays(days);
  return cyclePhaseSchema.options.flatMap((phase) => {
    const phaseDays = observedDays.filter((day) => day.phase === phase);
    return phaseDays.length === 0 ? [] : { phase, ...countSymptomDays(phaseDays, symptomKey) };
  });
}

/** Returns the two-proportion z statistic of `rate` against `otherRates` together. */
function computeRateZScore(rate: SymptomRate, otherRates: readonly SymptomRate[]): number {
  const otherRate = sumSymptomRates(otherRates);
  const pooledShare = getSymptomShare(sumSymptomRates([rate, otherRate]));
  const variance =
    pooledShare * (1 - pooledShare) * (1 / rate.observedDayCount + 1 / otherRate.observedDayCount);
  return variance === 0
    ? 0
    : (getSymptomShare(rate) - getSymptomShare(otherRate)) / Math.sqrt(variance);
}

/**
 * Names a phase only when it is clearly above the others. Unlike a discovery, this allows for neither
 * autocorrelation nor repeated tests, so the result is only a description of the counts.
 */
export function comparePhaseRates(rates: readonly PhaseRate[]): PhaseComparison {
  const comparedRates = rates.filter((rate) => rate.observedDayCount >= MIN_COMPARED_DAY_COUNT);
  const highest = maxBy(comparedRates, getSymptomShare);
  if (!highest || comparedRates.length < 2) return { kind: 'too_few_days' };
  if (highest.symptomDayCount < MIN_SYMPTOM_DAY_COUNT) return { kind: 'too_few_days' };
  const otherRates = comparedRates.filter((rate) => rate !== highest);
  const difference = getSymptomShare(highest) - getSymptomShare(sumSymptomRates(otherRates));
  const isClear =
    difference >= MIN_SHARE_DIFFERENCE && computeRateZScore(highest, otherRates) >= MIN_Z_SCORE;
  return isClear && highest.phase !== 'unknown'
    ? { kind: 'highest', rate: highest }
    : { kind: 'similar' };
}

/** Returns the rate of each of the `weekCount` weeks up to the last observed day, oldest first. */
export function listWeekRates(
  days: readonly DaySummary[],
  symptomKey: string,
  weekCount: number,
): WeekRate[] {
  const observedDays = filterObservedDays(days);
  const lastDate = observedDays.at(-1)?.date;
  if (lastDate === undefined) return [];
  return rangeRight(weekCount).map((ageWeeks) => {
    const endDate = addDays(lastDate, -DAYS_PER_WEEK * ageWeeks);
    const week = { startDate: addDays(endDate, 1 - DAYS_PER_WEEK), endDate };
    const weekDays = observedDays.filter((day) => isDateInRange(day.date, week));
    return { ...week, ...countSymptomDays(weekDays, symptomKey) };
  });
}

/** Averages the days on which the symptom's severity is within `bounds`; 0 is a day without it. */
export function averageMealScore(
  days: readonly DaySummary[],
  symptomKey: string,
  bounds: { minSeverity: number; maxSeverity: number },
): MealScoreGroup {
  const groupDays = filterObservedDays(days).filter(({ severities, metrics }) => {
    const severity = severities.get(symptomKey) ?? 0;
    const isInGroup = bounds.minSeverity <= severity && severity <= bounds.maxSeverity;
    return isInGroup && metrics.mealScore !== undefined;
  });
  return { dayCount: groupDays.length, meanScore: getMetricMean(groupDays, 'mealScore') };
}
