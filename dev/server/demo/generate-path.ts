import { randomUUID } from 'node:crypto';
import {
  addDays,
  BASELINE_DAY_COUNT,
  createEntryTime,
  createPathTask,
  DEFAULT_PLAN_WEEK_COUNT,
  generatePlanWeeks,
  getBaselineSymptomScore,
  getTargetSymptomScore,
  isDateInRange,
  schedulePlan,
  summariseDays,
  type PathPlan,
  type PathTask,
  type PlanInput,
} from '@pcos/core';
import { CONTENT_DIRECTORY, loadCatalogue } from '@pcos/server';
import type { DemoHistory } from './generate-history';
import { createRandom } from './random';

/** The first day of week 5, which has a workout. */
const ELAPSED_DAY_COUNT = 28;
const DONE_PROBABILITY = 0.8;
const RANDOM_SEED = 1;

export interface DemoPath {
  pathPlans: PathPlan[];
  pathTasks: PathTask[];
}

/** Generates an energy plan that started four weeks before `now`, with most past tasks ticked. */
export async function generatePath(history: DemoHistory, now: number): Promise<DemoPath> {
  const catalogue = await loadCatalogue(CONTENT_DIRECTORY);
  const today = createEntryTime(now).localDate;
  const startDate = addDays(today, -ELAPSED_DAY_COUNT);
  const baselineRange = {
    startDate: addDays(startDate, 1 - BASELINE_DAY_COUNT),
    endDate: startDate,
  };
  const logEntries = history.logEntries.filter((entry) =>
    isDateInRange(entry.localDate, baselineRange),
  );
  const baselineDays = summariseDays({ logEntries, meals: [], healthSamples: [] }, []);
  const startValue = getBaselineSymptomScore(baselineDays, 'energy') ?? 0;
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
  const plan: PathPlan = {
    id: randomUUID(),
    createdAt: Date.parse(startDate),
    startDate,
    goal: input.goal,
    startValue,
    targetValue: getTargetSymptomScore(startValue, input.weekCount),
    hasFoodConcern: false,
    isStopped: false,
    preferences: input.preferences,
    weeks: generatePlanWeeks(input, catalogue),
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
