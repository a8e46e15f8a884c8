import type { Food } from './food';
import table from './generated/food-table.json';
import { decodeFood, findFoodIndex } from './table-format';

export function getFood(id: string): Food | undefined {
  const foodIndex = findFoodIndex(table, id);
  return foodIndex === undefined ? undefined : decodeFood(table, foodIndex);
}

/** Decodes the whole table, which is too slow for the phone. */
export function listFoods(): Food[] {
  return table.rows.map((_row, foodIndex) => decodeFood(table, foodIndex));
}
