import type { Food } from '@pcos/foods';
import { splitWords } from '@pcos/foods/tooling';
import { isSubset, uniq } from 'es-toolkit';
import type { SearchEntry } from './build-search-index';
import commonFoodIds from './data/common-foods.json';
import type { FoodDefinition } from './food-definitions';

/** Points added to a match's score, in which a query of exactly matched words is worth 100. */
const BOOSTS = { commonFood: 8, name: 3, genericUsdaFood: 9 };
/** "Rice (uncooked)" keeps its qualifier, because "rice" means the cooked food. */
const QUALIFIER_PATTERN = / \((?!uncooked).*\)/;
/** SR28 writes brands in capitals. */
const SPECIALISED_FOOD_PATTERN = /[A-Z]{4}|^Babyfood|^Infant formula|imported/;

/** Returns whether `alias` only omits words of `name`, as "egg" does of "Boiled egg". */
function isShortenedName(alias: string, name: string): boolean {
  return isSubset(splitWords(name), splitWords(alias));
}

/** Lists each definition under its name, its name without a qualifier, and its aliases. */
export function listCuratedEntries(
  definitions: FoodDefinition[],
  getFoodIndex: (id: string) => number,
): SearchEntry[] {
  const commonFoodIndexes = new Set(commonFoodIds.map(getFoodIndex));
  return definitions.flatMap(({ id, name, aliases }) => {
    const foodIndex = getFoodIndex(id);
    const boost = commonFoodIndexes.has(foodIndex) ? BOOSTS.commonFood : 0;
    const names = uniq([name, name.replace(QUALIFIER_PATTERN, '')]);
    return [
      ...names.map((text) => ({ text, foodIndex, boost: boost + BOOSTS.name })),
      ...aliases.map((text) => ({
        text,
        foodIndex,
        boost: isShortenedName(text, name) ? boost : 0,
      })),
    ];
  });
}

export function listUsdaEntries(
  foods: Food[],
  getFoodIndex: (id: string) => number,
): SearchEntry[] {
  return foods.map(({ id, name }) => ({
    text: name,
    foodIndex: getFoodIndex(id),
    boost: SPECIALISED_FOOD_PATTERN.test(name) ? 0 : BOOSTS.genericUsdaFood,
  }));
}
