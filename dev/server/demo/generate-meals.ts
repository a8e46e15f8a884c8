import type { Meal, MealItem } from '@pcos/core';
import { createMealItem, getFood, type Food } from '@pcos/foods';
import { memoize } from 'es-toolkit';
import { createEntry, type DemoDay } from './demo-day';
import menu from './demo-menu.json';
import type { Random } from './random';

const PORTION_FACTORS = [0.75, 1, 1, 1, 1.25];

const getMenuFood = memoize((foodId: string): Food => {
  const food = getFood(foodId);
  if (!food) throw new Error(`Unknown foodId "${foodId}" in demo-menu.json`);
  return food;
});

function drawMealItem(foodId: string, random: Random): MealItem {
  const food = getMenuFood(foodId);
  const portionG = Math.round(food.portions[0].grams * random.drawElement(PORTION_FACTORS));
  return createMealItem(food, portionG);
}

export function generateMeals(day: DemoDay): Meal[] {
  const { random, isToday } = day;
  const mealtimes = isToday
    ? menu.slice(0, 1)
    : menu.filter(({ probability }) => random.drawBoolean(probability));
  return mealtimes.map(({ hour, meals }) => ({
    ...createEntry(day, hour),
    hasPhoto: false,
    isConfirmed: true,
    items: random.drawElement(meals).map((foodId) => drawMealItem(foodId, random)),
  }));
}
