import { scaleNutrients, type MealItem, type Nutrients } from '@pcos/core';

export interface Portion {
  /** A household measure such as "1 cup" or "1 slice". */
  label: string;
  grams: number;
}

export interface Food {
  /** Stored in users' meals, so it never changes. */
  id: string;
  name: string;
  kind: 'everyday' | 'dish' | 'usda';
  nutrientsPer100G: Nutrients;
  /** The first is the typical serving. */
  portions: [Portion, ...Portion[]];
}

export function createMealItem(food: Food, portionG = food.portions[0].grams): MealItem {
  const nutrients = scaleNutrients(food.nutrientsPer100G, portionG / 100);
  return { name: food.name, foodId: food.id, portionG, ...nutrients };
}
