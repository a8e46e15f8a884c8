import type { Food } from './food';
import type { FoodData } from './food-data';
import { searchFoodData } from './search-food-data';
import { decodeFood, findFoodIndex } from './table-format';

export interface FoodCatalogue {
  getFood: (id: string) => Food | undefined;
  /** Returns up to `limit` foods that match `query`, best first. `query` may be partly typed. */
  searchFoods: (query: string, limit?: number) => Food[];
}

export function createFoodCatalogue(data: FoodData): FoodCatalogue {
  return {
    getFood(id) {
      const foodIndex = findFoodIndex(data.table, id);
      return foodIndex === undefined ? undefined : decodeFood(data.table, foodIndex);
    },
    searchFoods: (query, limit) => searchFoodData(data, query, limit),
  };
}
