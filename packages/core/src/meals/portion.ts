import type { MealItem } from './meal';
import { MAX_ITEM_CALORIES, MAX_ITEM_GRAMS, NUTRIENT_KEYS, type NutrientKey } from './nutrients';

/** Smaller servings, such as a teaspoon, step by a whole serving instead of a half. */
const MIN_HALVED_SERVING_G = 20;
const STEP_TOLERANCE = 1e-6;

export function getNutrientLimit(key: NutrientKey): number {
  return key === 'calories' ? MAX_ITEM_CALORIES : MAX_ITEM_GRAMS;
}

/** Returns the largest portion of `item` whose weight and nutrients are within their limits. */
export function getMaxPortionG(item: MealItem): number {
  const limitsG = NUTRIENT_KEYS.map((key) => {
    const amount = item[key];
    return amount ? (getNutrientLimit(key) / amount) * item.portionG : Infinity;
  });
  return Math.min(MAX_ITEM_GRAMS, ...limitsG);
}

export interface AdjacentPortions {
  /** `null` at a limit. */
  smallerG: number | null;
  largerG: number | null;
}

/** Returns the nearest multiples of half of `servingG` below and above the portion of `item`. */
export function getAdjacentPortions(item: MealItem, servingG: number): AdjacentPortions {
  const stepG = servingG < MIN_HALVED_SERVING_G ? servingG : servingG / 2;
  const stepCount = item.portionG / stepG;
  const smallerG = (Math.ceil(stepCount - STEP_TOLERANCE) - 1) * stepG;
  const largerG = (Math.floor(stepCount + STEP_TOLERANCE) + 1) * stepG;
  return {
    smallerG: smallerG > 0 ? smallerG : null,
    largerG: largerG <= getMaxPortionG(item) ? largerG : null,
  };
}
