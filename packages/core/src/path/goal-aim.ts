import { clamp, range, round } from 'es-toolkit';
import type { DatedValue } from '../patterns/trend';
import type { Goal } from '../profile/profile';
import type { PathPlan } from './plan';
import { getPlanDate } from './plan-calendar';

const MILESTONE_COUNT = 4;

/** The range that the 2023 international PCOS guideline calls regular. */
const MIN_REGULAR_CYCLE_DAYS = 21;
const MAX_REGULAR_CYCLE_DAYS = 35;

// These rates are product choices, not clinical predictions.
const WEEKLY_CYCLE_CHANGE_SHARE = 0.01;
const WEEKLY_SYMPTOM_CHANGE_SHARE = 0.025;
const MAX_SYMPTOM_CHANGE_SHARE = 0.4;

export type GoalMetric = 'weight' | 'cycle_regularity' | 'symptom_score';

export type PlanAim = Pick<PathPlan, 'goal' | 'startDate' | 'startValue' | 'targetValue'>;

export const GOAL_METRICS: Record<Goal, GoalMetric> = {
  weight: 'weight',
  cycle_regularity: 'cycle_regularity',
  fertility: 'cycle_regularity',
  energy: 'symptom_score',
  skin: 'symptom_score',
};

/** Moves toward the regular range. A length inside that range is its own target. */
export function getTargetCycleLengthDays(startLengthDays: number, weekCount: number): number {
  const regularDays = clamp(startLengthDays, MIN_REGULAR_CYCLE_DAYS, MAX_REGULAR_CYCLE_DAYS);
  const maxChangeDays = startLengthDays * WEEKLY_CYCLE_CHANGE_SHARE * weekCount;
  const changeDays = clamp(regularDays - startLengthDays, -maxChangeDays, maxChangeDays);
  return Math.round(startLengthDays + changeDays);
}

export function getTargetSymptomScore(startScore: number, weekCount: number): number {
  const changeShare = Math.min(WEEKLY_SYMPTOM_CHANGE_SHARE * weekCount, MAX_SYMPTOM_CHANGE_SHARE);
  return round(startScore * (1 - changeShare), 1);
}

/** Returns the start value, then the planned value after each quarter of the plan, in whole weeks. */
export function listMilestones(aim: PlanAim, weekCount: number): DatedValue[] {
  const { startValue, targetValue } = aim;
  return range(MILESTONE_COUNT + 1).map((index) => {
    const elapsedWeekCount = Math.round((weekCount * index) / MILESTONE_COUNT);
    return {
      date: getPlanDate(aim, elapsedWeekCount),
      value: startValue + ((targetValue - startValue) * elapsedWeekCount) / weekCount,
    };
  });
}
