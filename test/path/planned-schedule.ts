import {
  generatePlanWeeks,
  schedulePlan,
  type PlanInput,
  type Recipe,
  type ScheduledWeek,
} from '@pcos/core';
import { CONTENT_DIRECTORY, loadCatalogue } from '@pcos/server';
import { buildPathPlan } from '../path-factories';

/** The content that the server ships. */
export const catalogue = await loadCatalogue(CONTENT_DIRECTORY);

/** Generates a plan from `input`, and returns it as the user sees it. */
export function generateSchedule(input: PlanInput): ScheduledWeek[] {
  const { goal, preferences } = input;
  const plan = buildPathPlan({ goal, preferences, weeks: generatePlanWeeks(input, catalogue) });
  return schedulePlan(plan, [], { ...input, catalogue });
}

export function listRecipes(weeks: readonly ScheduledWeek[], slot?: string): Recipe[] {
  return weeks
    .flatMap((week) => week.days)
    .flatMap((day) => day.meals)
    .filter((meal) => slot === undefined || meal.slot === slot)
    .flatMap((meal) => meal.recipe ?? []);
}
