import { mealTypeSchema, type MealType, type Recipe } from '../content/recipe';
import type { Routine } from '../content/routine';
import type { Profile } from '../profile/profile';
import { PLAN_WEEK_DAY_COUNT, type PlanPreferences } from './plan';

/** What a day keeps free of workouts: a lesson of 3 minutes and an action of 2. */
const RESERVED_DAILY_MINUTES = 5;

export type PlanProfile = Pick<Profile, 'goals' | 'dietPreferences' | 'activityLevel'>;

export interface MealShortage {
  mealType: MealType;
  recipeCount: number;
}

export function getMaxWorkoutMinutes(dailyMinutes: number): number {
  return dailyMinutes - RESERVED_DAILY_MINUTES;
}

/** Leaves out recipes of unknown energy, with which a day's minimum cannot be checked. */
export function listSuitableRecipes(
  recipes: readonly Recipe[],
  { dietPreferences }: Pick<Profile, 'dietPreferences'>,
  { cookingMinutes, avoidedFoods }: PlanPreferences,
): Recipe[] {
  return recipes.filter(
    (recipe) =>
      recipe.minutes <= cookingMinutes &&
      (recipe.nutrientsPerServing.calories ?? 0) > 0 &&
      dietPreferences.every((diet) => recipe.diets.includes(diet)) &&
      ![...recipe.allergens, ...recipe.foodGroups].some((food) => avoidedFoods.includes(food)),
  );
}

export function listSuitableRoutines(
  routines: readonly Routine[],
  { dailyMinutes, equipment }: PlanPreferences,
): Routine[] {
  return routines.filter(
    (routine) =>
      routine.minutes <= getMaxWorkoutMinutes(dailyMinutes) &&
      routine.equipment.every((item) => equipment.includes(item)),
  );
}

export function filterRecipesByMeal(recipes: readonly Recipe[], mealType: MealType): Recipe[] {
  return recipes.filter((recipe) => recipe.mealTypes.includes(mealType));
}

/** Returns the meal types that `suitableRecipes` cannot fill for a week with no dinner repeated. */
export function listMealShortages(suitableRecipes: readonly Recipe[]): MealShortage[] {
  return mealTypeSchema.options.flatMap((mealType) => {
    const recipeCount = filterRecipesByMeal(suitableRecipes, mealType).length;
    const requiredCount = mealType === 'dinner' ? PLAN_WEEK_DAY_COUNT : 1;
    return recipeCount < requiredCount ? { mealType, recipeCount } : [];
  });
}
