import { range, sumBy } from 'es-toolkit';
import type { MealType, Recipe } from '../content/recipe';
import { PLAN_WEEK_DAY_COUNT, type Menu } from './plan';
import { mealSlotSchema, type MealSlot } from './task';

const MIN_DAILY_CALORIES = 1500;

/** `menuIndexes` holds the position in the week's menu that each day takes. */
const MEAL_SLOTS: Record<MealSlot, { mealType: MealType; menuIndexes: readonly number[] }> = {
  breakfast: { mealType: 'breakfast', menuIndexes: [0, 1, 0, 1, 0, 1, 0] },
  morning_snack: { mealType: 'snack', menuIndexes: [0, 0, 2, 0, 0, 2, 0] },
  lunch: { mealType: 'lunch', menuIndexes: [0, 0, 0, 1, 1, 1, 1] },
  afternoon_snack: { mealType: 'snack', menuIndexes: [1, 2, 1, 1, 2, 1, 2] },
  dinner: { mealType: 'dinner', menuIndexes: [0, 1, 2, 3, 4, 5, 6] },
};

/** On these days, lunch is a second serving of the previous day's dinner, when it has one. */
const LEFTOVER_DAY_INDEXES = [1, 3, 5];

export interface ScheduledMeal {
  slot: MealSlot;
  mealType: MealType;
  /** `null` when no recipe suits, and the user chooses their own meal. */
  recipe: Recipe | null;
  /** How many servings are eaten. */
  servingCount: number;
  leftoverRole: 'makes_leftovers' | 'is_leftovers' | null;
}

interface MealSource {
  menu: Menu;
  /** Returns `null` for a recipe that is missing or does not suit. */
  findRecipe: (recipeId: string | null | undefined) => Recipe | null;
  findSwappedRecipe: (dayIndex: number, slot: MealSlot) => Recipe | null;
}

function getCalories({ recipe }: ScheduledMeal): number {
  return recipe?.nutrientsPerServing.calories ?? 0;
}

/** Adds servings of the afternoon snack until a fully planned day has MIN_DAILY_CALORIES. */
function ensureMinimumEnergy(meals: ScheduledMeal[]): ScheduledMeal[] {
  const missingCalories = MIN_DAILY_CALORIES - sumBy(meals, getCalories);
  if (missingCalories <= 0 || meals.some((meal) => meal.recipe === null)) return meals;
  return meals.map((meal) =>
    meal.slot === 'afternoon_snack'
      ? { ...meal, servingCount: 1 + Math.ceil(missingCalories / getCalories(meal)) }
      : meal,
  );
}

/** Returns the meals of each day of one week. */
export function scheduleMeals(source: MealSource): ScheduledMeal[][] {
  const { menu, findRecipe, findSwappedRecipe } = source;

  function getRecipe(dayIndex: number, slot: MealSlot): Recipe | null {
    const { mealType, menuIndexes } = MEAL_SLOTS[slot];
    const leftovers = slot === 'lunch' ? getLeftovers(dayIndex) : null;
    const plannedRecipe = leftovers ?? findRecipe(menu[mealType][menuIndexes[dayIndex] ?? 0]);
    return findSwappedRecipe(dayIndex, slot) ?? plannedRecipe;
  }

  function getLeftovers(dayIndex: number): Recipe | null {
    return LEFTOVER_DAY_INDEXES.includes(dayIndex) ? getRecipe(dayIndex - 1, 'dinner') : null;
  }

  function hasLeftoverLunch(dayIndex: number): boolean {
    const leftovers = getLeftovers(dayIndex);
    return leftovers !== null && leftovers === getRecipe(dayIndex, 'lunch');
  }

  function getLeftoverRole(dayIndex: number, slot: MealSlot): ScheduledMeal['leftoverRole'] {
    if (slot === 'lunch' && hasLeftoverLunch(dayIndex)) return 'is_leftovers';
    return slot === 'dinner' && hasLeftoverLunch(dayIndex + 1) ? 'makes_leftovers' : null;
  }

  return range(PLAN_WEEK_DAY_COUNT).map((dayIndex) => {
    const meals = mealSlotSchema.options.map((slot) => ({
      slot,
      mealType: MEAL_SLOTS[slot].mealType,
      recipe: getRecipe(dayIndex, slot),
      servingCount: 1,
      leftoverRole: getLeftoverRole(dayIndex, slot),
    }));
    return ensureMinimumEnergy(meals);
  });
}
