import type { Meal } from '@pcos/core';
import { MealRow } from '../meals';
import type { HistoryRow } from './history-row';

export function listMealRows(meals: Meal[]): HistoryRow[] {
  return meals.map((meal) => ({
    key: meal.id,
    kind: 'meal',
    marker: 'meal',
    date: meal.localDate,
    loggedAt: meal.loggedAt,
    content: <MealRow meal={meal} />,
  }));
}
