import {
  getFoodKey,
  mealItemSchema,
  resizeMealItem,
  type DetectedItem,
  type MealItem,
} from '@pcos/core';
import { createMealItem, type Food, type FoodCatalogue } from '@pcos/foods/without-data';
import { compact, uniq } from 'es-toolkit';
import { getItemFood } from '../get-item-food';

/** A meal item under review, with the state that is not saved. */
export interface DraftItem {
  key: string;
  item: MealItem;
  /** `undefined` for typed nutrients and custom foods. */
  food: Food | undefined;
  /** The portion that the stepper's steps derive from. */
  servingG: number;
  /** What the analyser thought it could be, most probable first. Empty unless it was detected. */
  candidates: Food[];
  /** False while "Which is it?" is unanswered. */
  isConfident: boolean;
}

export function createDraftItem(key: string, item: MealItem, food: Food | undefined): DraftItem {
  const servingG = food?.portions[0].grams ?? item.portionG;
  return { key, item, food, servingG, candidates: [], isConfident: true };
}

export function createDetectedDraftItem(
  catalogue: FoodCatalogue,
  key: string,
  detectedItem: DetectedItem,
): DraftItem {
  const { foodId, alternativeFoodIds, isConfident } = detectedItem;
  const candidates = compact(uniq(compact([foodId, ...alternativeFoodIds])).map(catalogue.getFood));
  const item = mealItemSchema.parse(detectedItem);
  return {
    ...createDraftItem(key, item, getItemFood(catalogue, item)),
    candidates,
    isConfident: isConfident || candidates.length === 0,
  };
}

/** The foods of a plate are checked together, so only a single dish can be asked about. */
export function createDetectedDraftItems(
  catalogue: FoodCatalogue,
  detectedItems: DetectedItem[],
): DraftItem[] {
  const isPlate = detectedItems.length > 1;
  return detectedItems.map((item, index) =>
    createDetectedDraftItem(catalogue, `detected-${index}`, {
      ...item,
      isConfident: item.isConfident || isPlate,
    }),
  );
}

/** Replaces the item, which also answers "Which is it?". The candidates stay one tap away. */
export function replaceItem(
  draftItem: DraftItem,
  item: MealItem,
  food: Food | undefined,
): DraftItem {
  return { ...createDraftItem(draftItem.key, item, food), candidates: draftItem.candidates };
}

export function resizeDraftItem(draftItem: DraftItem, portionG: number): DraftItem {
  return { ...draftItem, item: resizeMealItem(draftItem.item, portionG) };
}

/** Switches to `food` at its typical serving, unless the user has chosen a weight. */
export function chooseCandidate(draftItem: DraftItem, food: Food): DraftItem {
  const { item, servingG } = draftItem;
  if (food.id === item.foodId) return { ...draftItem, isConfident: true };
  const chosenPortionG = item.portionG === servingG ? undefined : item.portionG;
  return replaceItem(draftItem, createMealItem(food, chosenPortionG), food);
}

export function findSameFood(draftItems: DraftItem[], item: MealItem): DraftItem | undefined {
  return draftItems.find((draftItem) => getFoodKey(draftItem.item) === getFoodKey(item));
}

/** Returns the candidates of `draftItem`, without those that another of `items` already is. */
export function listCandidates({ item, candidates }: DraftItem, items: MealItem[]): Food[] {
  return candidates.filter(
    (food) => food.id === item.foodId || items.every(({ foodId }) => foodId !== food.id),
  );
}

/**
 * Returns what a tap on the photo adds to `draftItems`. The user taps a food that was missed, so an
 * uncertain guess that the meal already holds gives way to the next candidate.
 */
export function chooseTappedItem(tapped: DraftItem, draftItems: DraftItem[]): DraftItem | null {
  if (findSameFood(draftItems, tapped.item) === undefined) return tapped;
  const nextFood = tapped.candidates.find(({ id }) =>
    draftItems.every(({ item }) => item.foodId !== id),
  );
  if (tapped.isConfident || nextFood === undefined) return null;
  return { ...chooseCandidate(tapped, nextFood), isConfident: false };
}
