import { sortBy } from 'es-toolkit';
import type { Recipe } from '../content/recipe';
import type { Routine } from '../content/routine';
import type { PlanContext } from './generate-plan';
import type { PathPlan } from './plan';
import type { ScheduledWeek } from './schedule';
import type { ScheduledMeal } from './schedule-meals';
import { filterRecipesByMeal, listSuitableRecipes, listSuitableRoutines } from './suitability';

/** Returns the recipes that can replace `meal` without repeating a dinner, quickest first. */
export function listMealSwaps(
  meal: ScheduledMeal,
  week: ScheduledWeek,
  plan: PathPlan,
  { catalogue, profile }: PlanContext,
): Recipe[] {
  const dinners = week.days
    .flatMap((day) => day.meals)
    .filter((other) => other.mealType === 'dinner');
  const excludedIds = (meal.mealType === 'dinner' ? dinners : [meal]).map(
    ({ recipe }) => recipe?.id,
  );
  const recipes = listSuitableRecipes(catalogue.recipes, profile, plan.preferences);
  const candidates = filterRecipesByMeal(recipes, meal.mealType);
  return sortBy(
    candidates.filter((recipe) => !excludedIds.includes(recipe.id)),
    ['minutes'],
  );
}

/** Returns the routines that can replace the one with `routineId`. */
export function listWorkoutSwaps(
  routineId: string,
  plan: PathPlan,
  { catalogue }: PlanContext,
): Routine[] {
  const routines = listSuitableRoutines(catalogue.routines, plan.preferences);
  return sortBy(
    routines.filter((routine) => routine.id !== routineId),
    ['level', 'minutes'],
  );
}
