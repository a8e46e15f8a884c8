import type { MealItem } from '@pcos/core';
import type { Food, FoodCatalogue } from '@pcos/foods/without-data';

/** Returns the table's food of `item`; `undefined` for typed nutrients and custom foods. */
export function getItemFood(catalogue: FoodCatalogue, item: MealItem): Food | undefined {
  return item.foodId === null ? undefined : catalogue.getFood(item.foodId);
}
