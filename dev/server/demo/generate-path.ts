import { randomUUID } from 'node:crypto';
import {
  addDays,
  createEntryTime,
  createPathTask,
  DEFAULT_PLAN_WEEK_COUNT,
  generatePlanWeeks,
  getTargetSymptomScore,
  schedulePlan,
  type PathPlan,
  type PathTask,
  type PlanInput,
} from '@pcos/core';
import { CONTENT_DIRECTORY, loadCatalogue } from '@pcos/server';
import type { DemoHistory } from './generate-history';
import { createRandom } from './random';

const MIN_ELAPSED_DAY_COUNT = 28;
const START_SCORE = 2;
const DONE_PROBABILITY = 0.8;
const RANDOM_SEED = 1;

export interface DemoPath {
  pathPlans: PathPlan[];
  pathTasks: PathTask[];
}

/** Generates an energy plan in its fifth week at `now`, with most past tasks ticked. */
export async function generatePath(history: DemoHistory, now: number): Promise<DemoPath> {
  const catalogue = await loadCatalogue(CONTENT_DIRECTORY);
  const today = createEntryTime(now).localDate;
  const input: PlanInput = {
    goal: 'energy',
    weekCount: DEFAULT_PLAN_WEEK_COUNT,
    preferences: {
      dailyMinutes: 25,
      equipment: ['resistance_band'],
      cookingMinutes: 30,
      avoidedFoods: ['mushrooms'],
    },
    profile: history.profile,
    isWeightTopicAllowed: true,
  };
  const weeks = generatePlanWeeks(input, catalogue);
  // Today is a day of week 5 that has every kind of task.
  const elapsedDayCount = weeks
    .flatMap((week) => week.days)
    .findIndex((day, index) => index >= MIN_ELAPSED_DAY_COUNT && day.lessonId && day.workoutId);
  const startDate = addDays(today, -elapsedDayCount);
  const plan: PathPlan = {
    id: randomUUID(),
    createdAt: Date.parse(startDate),
    startDate,
    goal: input.goal,
    startValue: START_SCORE,
    targetValue: getTargetSymptomScore(START_SCORE, input.weekCount),
    hasFoodConcern: false,
    isStopped: false,
    preferences: input.preferences,
    weeks,
  };

  const random = createRandom(RANDOM_SEED);
  const pathTasks = schedulePlan(plan, [], { ...input, catalogue })
    .flatMap((week) => week.days)
    .flatMap((day) => day.activities)
    .filter(({ date }) => date < today && random.drawBoolean(DONE_PROBABILITY))
    .map(({ date, slot, item }) =>
      createPathTask({ planId: plan.id, localDate: date, slot, contentId: item.id, isDone: true }),
    );
  return { pathPlans: [plan], pathTasks };
}
