import {
  createPathTask,
  createShoppingTick,
  DEFAULT_PLAN_WEEK_COUNT,
  generatePlanWeeks,
  type Catalogue,
  type PathPlan,
  type PathTask,
  type PlanInput,
  type PlanPreferences,
  type PlanWeek,
  type ShoppingTick,
} from '@pcos/core';
import { buildProfile, DEFAULT_TIME } from './factories';

const DEFAULT_PLAN_ID = '6f1d2c3a-8b4e-4f5a-9c6d-7e8f9a0b1c2d';
const DEFAULT_START_DATE = '2026-06-15';

const EMPTY_WEEK: PlanWeek = {
  phase: 'foundation',
  menu: { breakfast: [], lunch: [], dinner: [], snack: [] },
  days: Array.from({ length: 7 }, () => ({ lessonId: null, workoutId: null, actionId: null })),
};

export function buildPlanPreferences(overrides: Partial<PlanPreferences> = {}): PlanPreferences {
  return { dailyMinutes: 25, equipment: [], cookingMinutes: 30, avoidedFoods: [], ...overrides };
}

export function buildPlanInput(overrides: Partial<PlanInput> = {}): PlanInput {
  return {
    goal: 'energy',
    weekCount: DEFAULT_PLAN_WEEK_COUNT,
    preferences: buildPlanPreferences(),
    profile: buildProfile(),
    isWeightTopicAllowed: true,
    ...overrides,
  };
}

/** Builds a 12-week energy plan without content. */
export function buildPathPlan(overrides: Partial<PathPlan> = {}): PathPlan {
  return {
    id: DEFAULT_PLAN_ID,
    createdAt: DEFAULT_TIME,
    startDate: DEFAULT_START_DATE,
    goal: 'energy',
    startValue: 4,
    targetValue: 2.8,
    hasFoodConcern: false,
    isStopped: false,
    preferences: buildPlanPreferences(),
    weeks: Array.from({ length: DEFAULT_PLAN_WEEK_COUNT }, () => EMPTY_WEEK),
    ...overrides,
  };
}

/** Builds a 12-week plan with content from `catalogue`, for the profile of `buildProfile`. */
export function buildGeneratedPlan(
  catalogue: Catalogue,
  overrides: Partial<PathPlan> = {},
): PathPlan {
  const plan = buildPathPlan(overrides);
  const input = buildPlanInput({ goal: plan.goal, preferences: plan.preferences });
  return { ...plan, weeks: generatePlanWeeks(input, catalogue) };
}

export function buildPathTask(overrides: Partial<PathTask> = {}): PathTask {
  const task = createPathTask({
    planId: DEFAULT_PLAN_ID,
    localDate: DEFAULT_START_DATE,
    slot: 'lesson',
    contentId: 'what_pcos_is',
    isDone: true,
    ...overrides,
  });
  return { ...task, ...overrides };
}

export function buildShoppingTick(overrides: Partial<ShoppingTick> = {}): ShoppingTick {
  const tick = createShoppingTick({
    planId: DEFAULT_PLAN_ID,
    localDate: DEFAULT_START_DATE,
    ingredientId: 'lemon',
    quantity: 2,
    ...overrides,
  });
  return { ...tick, ...overrides };
}
