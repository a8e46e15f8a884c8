import { minBy } from 'es-toolkit';
import pluralize from 'pluralize';
import type { Food, Portion } from './food';

/** The largest relative difference between a weight and the measure that describes it. */
const MAX_RELATIVE_ERROR = 0.15;
const MAX_COUNT = 20;
/** Larger counts are rounded to whole numbers. */
const MAX_FRACTIONAL_COUNT = 4;
const COST_PER_DOUBLING = 0.03;
const LABEL_PATTERN = /^(\d+|half an?) (.+)$/;
const WEIGHT_UNIT = 'g';

interface Measure {
  count: number;
  /** Singular, such as "slice" or "small glass". */
  unit: string;
  relativeError: number;
}

function roundCount(count: number): number {
  return count < MAX_FRACTIONAL_COUNT ? Math.round(count * 2) / 2 : Math.round(count);
}

function measureWeight(portion: Portion, portionG: number): Measure | null {
  const [, quantity, unit] = LABEL_PATTERN.exec(portion.label) ?? [];
  if (quantity === undefined || unit === undefined || unit === WEIGHT_UNIT) return null;

  const labelCount = quantity.startsWith('half') ? 0.5 : Number(quantity);
  const exactCount = (portionG / portion.grams) * labelCount;
  const count = roundCount(exactCount);
  const relativeError = Math.abs(count - exactCount) / exactCount;
  const isClose = relativeError <= MAX_RELATIVE_ERROR && count > 0 && count <= MAX_COUNT;
  if (!isClose) return null;
  return { count, unit: labelCount > 1 ? pluralize.singular(unit) : unit, relativeError };
}

/** Prefers an accurate measure with a count near 1: "1 tablespoon", not "3 teaspoons". */
function computeCost({ count, relativeError }: Measure): number {
  return relativeError + COST_PER_DOUBLING * Math.abs(Math.log2(count));
}

function formatMeasure({ count, unit }: Measure): string {
  if (count === 0.5) return `half ${/^[aeiou]/.test(unit) ? 'an' : 'a'} ${unit}`;
  const quantity = Number.isInteger(count) ? String(count) : `${Math.floor(count)}½`;
  return `${quantity} ${count === 1 ? unit : pluralize.plural(unit)}`;
}

/** Returns `portionG` of `food` in a household measure, or `null` when none fits. */
export function describePortion(food: Food, portionG: number): string | null {
  const listedPortion = food.portions.find(({ grams }) => grams === portionG);
  const portions = listedPortion ? [listedPortion] : food.portions;
  const measures = portions.flatMap((portion) => measureWeight(portion, portionG) ?? []);
  const measure = minBy(measures, computeCost);
  return measure ? `About ${formatMeasure(measure)}` : null;
}
