import { join } from 'node:path';
import type { FoodData } from '@pcos/foods';
import { encodeFoodTable } from '@pcos/foods/tooling';
import { sortBy } from 'es-toolkit';
import { buildSearchIndex } from './build-search-index';
import { readFoodDefinitions } from './food-definitions';
import { resolveFoods } from './resolve-foods';
import { listCuratedEntries, listUsdaEntries } from './search-entries';
import { readSr28Foods } from './sr28';
import { convertSr28Food } from './usda-foods';

export const OUTPUT_PATH = join(
  import.meta.dirname,
  '../../packages/foods/src/generated/food_data.json',
);

export function buildFoodData(): FoodData {
  const definitions = readFoodDefinitions();
  const usdaFoods = readSr28Foods().map(convertSr28Food);
  const foods = sortBy([...resolveFoods(definitions, usdaFoods), ...usdaFoods], ['id']);
  const foodIndexesById = new Map(foods.map(({ id }, foodIndex) => [id, foodIndex]));

  function getFoodIndex(id: string): number {
    const foodIndex = foodIndexesById.get(id);
    if (foodIndex === undefined) throw new Error(`Unknown food id "${id}"`);
    return foodIndex;
  }

  return {
    table: encodeFoodTable(foods),
    curatedIndex: buildSearchIndex(listCuratedEntries(definitions, getFoodIndex)),
    usdaIndex: buildSearchIndex(listUsdaEntries(usdaFoods, getFoodIndex)),
  };
}
