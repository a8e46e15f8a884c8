import { MAX_NAME_LENGTH } from '@pcos/core';
import type { Food } from '@pcos/foods';
import { estimateAddedSugarG } from './added-sugar';
import type { Sr28Food } from './sr28';
import { selectUsdaPortions } from './usda-portions';

/** Cuts `description` at a word boundary, so that it is a valid meal item name. */
function shortenName(description: string): string {
  if (description.length <= MAX_NAME_LENGTH) return description;
  return description.slice(0, MAX_NAME_LENGTH).replace(/,?\s+\S*$/, '…');
}

export function convertSr28Food(food: Sr28Food): Food {
  const { calories, carbsG, proteinG, fatG } = food;
  // SR28 counts fibre as carbohydrate, so a food without carbohydrate has none.
  const fibreG = food.fibreG ?? (carbsG === 0 ? 0 : null);
  const addedSugarG = estimateAddedSugarG(food);
  return {
    id: `usda_${food.ndbNumber}`,
    name: shortenName(food.description),
    kind: 'usda',
    nutrientsPer100G: { calories, carbsG, proteinG, fatG, fibreG, addedSugarG },
    portions: selectUsdaPortions(food),
  };
}
