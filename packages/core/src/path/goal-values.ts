import { groupBy, mean, meanBy, round } from 'es-toolkit';
import { listRepresentativeLengths, measureCycles } from '../cycle/cycle-length';
import type { CycleRecords } from '../cycle/cycle-records';
import type { DaySummary } from '../patterns/day-summary';
import { listMetricValues, type DatedValue } from '../patterns/trend';
import type { Goal } from '../profile/profile';
import { isDateInRange, type CalendarDate } from '../time/calendar-date';
import { GOAL_METRICS } from './goal-aim';
import type { PathPlan } from './plan';
import { getPlanDateRange, getPlanPosition } from './plan-calendar';

/** How many days before a plan its start value is read from. */
export const BASELINE_DAY_COUNT = 28;

const MIN_BASELINE_OBSERVED_DAY_COUNT = 5;
const RECENT_CYCLE_COUNT = 3;

export const GOAL_SYMPTOM_KEYS: Partial<Record<Goal, readonly string[]>> = {
  energy: ['fatigue', 'brain_fog', 'poor_sleep'],
  skin: ['acne', 'oily_skin', 'dark_patches'],
};

/** Returns the highest severity among the goal's symptoms for each observed day. */
function listSymptomScores(days: readonly DaySummary[], goal: Goal): DatedValue[] {
  const symptomKeys = GOAL_SYMPTOM_KEYS[goal] ?? [];
  return days.flatMap(({ date, severities }) => {
    if (severities === null) return [];
    return { date, value: Math.max(0, ...symptomKeys.map((key) => severities.get(key) ?? 0)) };
  });
}

/** Returns the mean score of `days`, or `null` when too few of them are observed. */
export function getBaselineSymptomScore(days: readonly DaySummary[], goal: Goal): number | null {
  const scores = listSymptomScores(days, goal).map(({ value }) => value);
  return scores.length < MIN_BASELINE_OBSERVED_DAY_COUNT ? null : round(mean(scores), 1);
}

/** Returns the mean of the latest cycles that had ended by `date`; `null` when none had. */
export function getRecentCycleLengthDays(
  { periods, pauses }: Pick<CycleRecords, 'periods' | 'pauses'>,
  date: CalendarDate,
): number | null {
  const startedPeriods = periods.filter((period) => period.startDate <= date);
  const lengths = listRepresentativeLengths(measureCycles(startedPeriods, pauses));
  return lengths.length === 0 ? null : Math.round(mean(lengths.slice(-RECENT_CYCLE_COUNT)));
}

/** Dates each plan week's mean with its last observed day. */
function averageByPlanWeek(plan: PathPlan, scores: DatedValue[]): DatedValue[] {
  const scoresByWeek = groupBy(scores, ({ date }) => getPlanPosition(plan, date).weekIndex);
  return Object.values(scoresByWeek).map((weekScores) => ({
    date: weekScores.at(-1)?.date ?? plan.startDate,
    value: meanBy(weekScores, ({ value }) => value),
  }));
}

/** Returns the measured values of the goal's metric during `plan`, oldest first. */
export function listActualValues(
  plan: PathPlan,
  days: readonly DaySummary[],
  cycleRecords: Pick<CycleRecords, 'periods' | 'pauses'>,
): DatedValue[] {
  const dateRange = getPlanDateRange(plan);
  const planDays = days.filter((day) => isDateInRange(day.date, dateRange));
  switch (GOAL_METRICS[plan.goal]) {
    case 'weight':
      return listMetricValues(planDays, 'weightKg');
    case 'symptom_score':
      return averageByPlanWeek(plan, listSymptomScores(planDays, plan.goal));
    case 'cycle_regularity':
      return cycleRecords.periods
        .map((period) => period.startDate)
        .filter((date) => isDateInRange(date, dateRange))
        .sort()
        .flatMap((date) => {
          const value = getRecentCycleLengthDays(cycleRecords, date);
          return value === null ? [] : { date, value };
        });
  }
}
