import { getFoodKey } from '@pcos/core';
import { createMealItem } from '@pcos/foods/without-data';
import { compact, uniqBy, zip } from 'es-toolkit';
import { createDraftItem, findSameFood, type DraftItem } from './draft-item';

const MAX_ALTERNATIVE_COUNT = 4;

/** Returns whether `draftItems` holds `detectedItem`, as it was detected or corrected. */
function isInMeal(detectedItem: DraftItem, draftItems: DraftItem[]): boolean {
  return (
    draftItems.some(({ key }) => key === detectedItem.key) ||
    findSameFood(draftItems, detectedItem.item) !== undefined
  );
}

/**
 * Returns the foods to tick: the detected ones, then each one's best alternative before any second
 * best. Returns none for a single detected food that the meal holds, which has its own question.
 */
export function listPlateOptions(detectedItems: DraftItem[], draftItems: DraftItem[]): DraftItem[] {
  const isSingleDish =
    detectedItems.length <= 1 && detectedItems.every((detected) => isInMeal(detected, draftItems));
  if (isSingleDish) return [];

  const foodsByRank = compact(zip(...detectedItems.map(({ candidates }) => candidates)).flat());
  const alternatives = foodsByRank.map((food) =>
    createDraftItem(food.id, createMealItem(food), food),
  );
  const options = uniqBy([...detectedItems, ...alternatives], ({ item }) => getFoodKey(item));
  return options.slice(0, detectedItems.length + MAX_ALTERNATIVE_COUNT);
}
