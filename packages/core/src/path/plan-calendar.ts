import { clamp, maxBy } from 'es-toolkit';
import {
  addDays,
  countDaysBetween,
  type CalendarDate,
  type DateRange,
} from '../time/calendar-date';
import { PLAN_WEEK_DAY_COUNT, type PathPlan } from './plan';

export interface PlanPosition {
  weekIndex: number;
  /** From 0 to 6. A plan's weeks start on the weekday of its `startDate`. */
  dayIndex: number;
  isComplete: boolean;
}

export function findLatestPlan(plans: readonly PathPlan[]): PathPlan | null {
  return maxBy(plans, (plan) => plan.createdAt) ?? null;
}

export function getPlanDate(
  { startDate }: Pick<PathPlan, 'startDate'>,
  weekIndex: number,
  dayIndex = 0,
): CalendarDate {
  return addDays(startDate, weekIndex * PLAN_WEEK_DAY_COUNT + dayIndex);
}

export function getPlanDateRange(plan: PathPlan): DateRange {
  return { startDate: plan.startDate, endDate: getPlanDate(plan, plan.weeks.length, -1) };
}

/** A date before the plan, as after westward travel, is its first day; one after it, its last. */
export function getPlanPosition(plan: PathPlan, date: CalendarDate): PlanPosition {
  const dayCount = plan.weeks.length * PLAN_WEEK_DAY_COUNT;
  const elapsedDayCount = countDaysBetween(plan.startDate, date);
  const planDayIndex = clamp(elapsedDayCount, 0, dayCount - 1);
  return {
    weekIndex: Math.floor(planDayIndex / PLAN_WEEK_DAY_COUNT),
    dayIndex: planDayIndex % PLAN_WEEK_DAY_COUNT,
    isComplete: elapsedDayCount >= dayCount,
  };
}
