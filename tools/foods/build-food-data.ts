import { join } from 'node:path';
import { encodeFoodTable, type FoodTable, type SearchIndex } from '@pcos/foods/tooling';
import { sortBy } from 'es-toolkit';
import { buildSearchIndex } from './build-search-index';
import { readFoodDefinitions } from './food-definitions';
import { resolveFoods } from './resolve-foods';
import { listCuratedEntries, listUsdaEntries } from './search-entries';
import { readSr28Foods } from './sr28';
import { convertSr28Food } from './usda-foods';

export const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../packages/foods/src/generated');

/** Returns the content of each generated file of `@pcos/foods`, by file name. */
export function buildFoodData(): Record<string, FoodTable | SearchIndex> {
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
    'food-table.json': encodeFoodTable(foods),
    'curated-index.json': buildSearchIndex(listCuratedEntries(definitions, getFoodIndex)),
    'usda-index.json': buildSearchIndex(listUsdaEntries(usdaFoods, getFoodIndex)),
  };
}
