import { expect, it } from 'vitest';
import { buildMeal, buildMealItem } from '../../../../test/factories';
import type { Meal } from './meal';
import { listFrequentItems, listRecentItems, listRecentMeals } from './meal-history';

function buildMealOf(localDate: string, names: string[], portionG = 100): Meal {
  return buildMeal({ localDate, items: names.map((name) => buildMealItem({ name, portionG })) });
}

it('lists the latest meal of each combination of foods', () => {
  const meals = [
    buildMealOf('2026-06-01', ['Dal', 'Rice']),
    buildMealOf('2026-06-03', ['rice', 'Dal']),
    buildMealOf('2026-06-02', ['Dal']),
  ];

  const dates = listRecentMeals(meals).map((meal) => meal.localDate);

  expect(dates).toEqual(['2026-06-03', '2026-06-02']);
});

it('leaves an unconfirmed meal out of the recent meals', () => {
  expect(listRecentMeals([buildMeal({ isConfirmed: false })])).toEqual([]);
});

it('lists a recent food once, at its latest portion', () => {
  const meals = [buildMealOf('2026-06-01', ['Dal'], 100), buildMealOf('2026-06-02', ['Dal'], 250)];

  expect(listRecentItems(meals)).toMatchObject([{ name: 'Dal', portionG: 250 }]);
});

it('ranks foods eaten more than once by frequency', () => {
  const meals = [
    buildMealOf('2026-06-03', ['Apple', 'Dal', 'Rice']),
    buildMealOf('2026-06-02', ['Dal', 'Rice']),
    buildMealOf('2026-06-01', ['Rice']),
  ];

  expect(listFrequentItems(meals).map((item) => item.name)).toEqual(['Rice', 'Dal']);
});
