import type { Meal } from '@pcos/core';
import { useRecords } from '../../account/use-records';

/** About two months of meals, so that the query does not grow with the user's history. */
const LATEST_MEAL_COUNT = 200;

export function useLatestMeals(): Meal[] | undefined {
  return useRecords('meal', { limit: LATEST_MEAL_COUNT });
}
