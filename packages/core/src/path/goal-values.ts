import { groupBy, mean, meanBy, round } from 'es-toolkit';
import { listRepresentativeLengths, measureCycles } from '../cycle/cycle-length';
import type { CycleRecords } from '../cycle/cycle-records';
import type { DaySummary } from '../patterns/day-summary';
import { listMetricValues, type DatedValue } from '../patterns/trend';
import type { Goal } from '../profile/profile';
import { isDateInRange, type CalendarDate } from '../time/calendar-date';
import { GOAL_METRICS } from './goal-aim';
import type { PathPlan } from './plan';
import { getPlanDate, getPlanDateRange, getPlanPosition } from './plan-calendar';

/** How many days before a plan its start value is read from. */
export const BASELINE_DAY_COUNT = 28;

/** The observed days that the current week needs before its mean is shown. */
export const MIN_CURRENT_WEEK_DAY_COUNT = 3;

const MIN_BASELINE_OBSERVED_DAY_COUNT = 5;
/** A lower mean suggests that the user does not log these symptoms, and leaves no aim to draw. */
const MIN_BASELINE_SCORE = 0.5;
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

/** Returns the mean score of `days`, or `null` when they cannot give a start value. */
export function getBaselineSymptomScore(days: readonly DaySummary[], goal: Goal): number | null {
  const scores = listSymptomScores(days, goal).map(({ value }) => value);
  if (scores.length < MIN_BASELINE_OBSERVED_DAY_COUNT) return null;
  return mean(scores) < MIN_BASELINE_SCORE ? null : round(mean(scores), 1);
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

/**
 * Dates a finished week's mean with the week's last day, which spaces the points evenly. The current
 * week is left out until it has enough days for one of them not to decide its mean.
 */
function averageByPlanWeek(
  plan: PathPlan,
  scores: DatedValue[],
  today: CalendarDate,
): DatedValue[] {
  const scoresByWeek = groupBy(scores, ({ date }) => getPlanPosition(plan, date).weekIndex);
  return Object.entries(scoresByWeek).flatMap(([weekIndex, weekScores]) => {
    const endDate = getPlanDate(plan, Number(weekIndex) + 1, -1);
    const value = meanBy(weekScores, (score) => score.value);
    if (endDate < today) return { date: endDate, value };
    return weekScores.length < MIN_CURRENT_WEEK_DAY_COUNT ? [] : { date: today, value };
  });
}

/** Returns the measured values of the goal's metric during `plan`, oldest first. */
export function listActualValues(
  plan: PathPlan,
  days: readonly DaySummary[],
  cycleRecords: Pick<CycleRecords, 'periods' | 'pauses' | 'today'>,
): DatedValue[] {
  const dateRange = getPlanDateRange(plan);
  const planDays = days.filter((day) => isDateInRange(day.date, dateRange));
  switch (GOAL_METRICS[plan.goal]) {
    case 'weight':
      return listMetricValues(planDays, 'weightKg');
    case 'symptom_score':
      return averageByPlanWeek(plan, listSymptomScores(planDays, plan.goal), cycleRecords.today);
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
