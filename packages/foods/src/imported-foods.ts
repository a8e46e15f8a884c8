import type { Food } from './food';
import { createFoodCatalogue } from './food-catalogue';
import data from './generated/food_data.json';
import { decodeFood } from './table-format';

export const foodCatalogue = createFoodCatalogue(data);
export const { getFood, searchFoods } = foodCatalogue;

/** Decodes the whole table, which is too slow for the phone. */
export function listFoods(): Food[] {
  return data.table.rows.map((_row, foodIndex) => decodeFood(data.table, foodIndex));
}
