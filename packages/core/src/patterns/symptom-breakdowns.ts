import { maxBy, minBy } from 'es-toolkit';
import { cyclePhaseSchema, type CyclePhase } from '../cycle';
import { filterObservedDays, type DaySummary } from './day-summary';
import { countSymptomDays, getSymptomShare, type SymptomRate } from './observed-days';
import { getMetricMean } from './trend';

/** A group with fewer observed days is not compared with another. */
export const MIN_COMPARED_DAY_COUNT = 5;

const MIN_SYMPTOM_DAY_COUNT = 3;
const MIN_SHARE_DIFFERENCE = 0.15;

export interface PhaseRate extends SymptomRate {
  phase: CyclePhase;
}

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

/** Describes the rates and tests nothing: only a discovery claims more than the counts. */
export function comparePhaseRates(rates: readonly PhaseRate[]): PhaseComparison {
  const comparedRates = rates.filter((rate) => rate.observedDayCount >= MIN_COMPARED_DAY_COUNT);
  const highest = maxBy(comparedRates, getSymptomShare);
  const lowest = minBy(comparedRates, getSymptomShare);
  if (!highest || !lowest || comparedRates.length < 2) return { kind: 'too_few_days' };
  if (highest.symptomDayCount < MIN_SYMPTOM_DAY_COUNT) return { kind: 'too_few_days' };
  const difference = getSymptomShare(highest) - getSymptomShare(lowest);
  return difference < MIN_SHARE_DIFFERENCE
    ? { kind: 'similar' }
    : { kind: 'highest', rate: highest };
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
