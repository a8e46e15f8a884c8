import {
  getFoodKey,
  mealItemSchema,
  resizeMealItem,
  type DetectedItem,
  type MealItem,
} from '@pcos/core';
import { createMealItem, getFood, type Food } from '@pcos/foods';
import { compact, uniq } from 'es-toolkit';
import { getItemFood } from '../describe-meal';

/** A meal item under review, with the state that is not saved. */
export interface DraftItem {
  key: string;
  item: MealItem;
  /** The portion that the stepper's steps derive from. */
  servingG: number;
  /** What the analyser thought it could be, most probable first. Empty unless it was detected. */
  candidates: Food[];
  isConfident: boolean;
}

export function createDraftItem(key: string, item: MealItem): DraftItem {
  const servingG = getItemFood(item)?.portions[0].grams ?? item.portionG;
  return { key, item, servingG, candidates: [], isConfident: true };
}

export function createDetectedDraftItem(key: string, detectedItem: DetectedItem): DraftItem {
  const { foodId, alternativeFoodIds, isConfident } = detectedItem;
  const candidates = compact(uniq(compact([foodId, ...alternativeFoodIds])).map(getFood));
  return {
    ...createDraftItem(key, mealItemSchema.parse(detectedItem)),
    candidates,
    isConfident: isConfident || candidates.length === 0,
  };
}

/** Replaces the item, which also answers "Which is it?". The candidates stay one tap away. */
export function replaceItem(draftItem: DraftItem, item: MealItem): DraftItem {
  return { ...createDraftItem(draftItem.key, item), candidates: draftItem.candidates };
}

export function resizeDraftItem(draftItem: DraftItem, portionG: number): DraftItem {
  return { ...draftItem, item: resizeMealItem(draftItem.item, portionG) };
}

/** Switches to `food` at its typical serving, unless the user has chosen a weight. */
export function chooseCandidate(draftItem: DraftItem, food: Food): DraftItem {
  const { item, servingG } = draftItem;
  if (food.id === item.foodId) return { ...draftItem, isConfident: true };
  const chosenPortionG = item.portionG === servingG ? undefined : item.portionG;
  return replaceItem(draftItem, createMealItem(food, chosenPortionG));
}

/** Returns the detected items that `draftItems` holds neither as they were nor corrected. */
export function listUnusedItems(detectedItems: DraftItem[], draftItems: DraftItem[]): DraftItem[] {
  return detectedItems.filter((detected) =>
    draftItems.every(
      ({ key, item }) => key !== detected.key && getFoodKey(item) !== getFoodKey(detected.item),
    ),
  );
}
