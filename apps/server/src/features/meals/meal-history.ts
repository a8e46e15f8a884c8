import { and, desc, eq, ne } from 'drizzle-orm';
import type { Executor } from '../../database/database';
import { mealPhotos, meals } from '../../database/schema';
import type { MealHistory } from '../recognition';
import type { MealReference } from './meal-photos';

const MAX_HISTORY_MEAL_COUNT = 500;

/** Reads the user's most recent confirmed meals, other than `mealId` itself. */
export async function readMealHistory(
  executor: Executor,
  { userId, mealId }: MealReference,
): Promise<MealHistory> {
  const rows = await executor
    .select({ id: meals.id, items: meals.items, features: mealPhotos.features })
    .from(meals)
    .leftJoin(mealPhotos, and(eq(mealPhotos.userId, meals.userId), eq(mealPhotos.mealId, meals.id)))
    .where(and(eq(meals.userId, userId), eq(meals.isConfirmed, true), ne(meals.id, mealId)))
    .orderBy(desc(meals.loggedAt))
    .limit(MAX_HISTORY_MEAL_COUNT);
  return {
    confirmedPhotos: rows.flatMap(({ id, features }) => (features ? { mealId: id, features } : [])),
    foodIdsByMealId: new Map(
      rows.map(({ id, items }) => [id, items.flatMap((item) => item.foodId ?? [])]),
    ),
  };
}
