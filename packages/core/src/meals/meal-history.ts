import { countBy, sortBy, uniqBy } from 'es-toolkit';
import type { Meal, MealItem } from './meal';

const MIN_FREQUENT_COUNT = 2;

/** Equal for two portions of the same food. Typed foods are identified by name. */
export function getFoodKey(item: Pick<MealItem, 'foodId' | 'name'>): string {
  return item.foodId ?? `name:${item.name.toLowerCase()}`;
}

function listConfirmedMeals(meals: readonly Meal[]): Meal[] {
  const confirmedMeals = meals.filter((meal) => meal.isConfirmed);
  return sortBy(confirmedMeals, [(meal) => -meal.loggedAt]);
}

/** Returns the latest confirmed meal of each combination of foods, latest first. */
export function listRecentMeals(meals: readonly Meal[]): Meal[] {
  return uniqBy(listConfirmedMeals(meals), (meal) =>
    JSON.stringify(meal.items.map(getFoodKey).sort()),
  );
}

/** Returns each confirmed food at its latest portion, latest first. */
export function listRecentItems(meals: readonly Meal[]): MealItem[] {
  const items = listConfirmedMeals(meals).flatMap((meal) => meal.items);
  return uniqBy(items, getFoodKey);
}

/** Returns the foods confirmed more than once, at their latest portions, most frequent first. */
export function listFrequentItems(meals: readonly Meal[]): MealItem[] {
  const items = listConfirmedMeals(meals).flatMap((meal) => meal.items);
  const counts = countBy(items, getFoodKey);
  const getCount = (item: MealItem): number => counts[getFoodKey(item)] ?? 0;
  return uniqBy(items, getFoodKey)
    .filter((item) => getCount(item) >= MIN_FREQUENT_COUNT)
    .sort((first, second) => getCount(second) - getCount(first));
}
