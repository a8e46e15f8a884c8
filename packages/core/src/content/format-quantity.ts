import type { IngredientUnit } from './ingredient';

const QUARTER_SYMBOLS = ['', '¼', '½', '¾'];
/** A weight or volume from this quantity up is rounded to a multiple of METRIC_STEP. */
const MIN_STEPPED_QUANTITY = 50;
const METRIC_STEP = 5;
const TEASPOONS_PER_TABLESPOON = 3;
const MAX_PINCH_TEASPOONS = 0.125;

function roundToQuarterCount(quantity: number): number {
  return Math.max(1, Math.round(quantity * 4));
}

function formatFraction(quantity: number): string {
  const quarterCount = roundToQuarterCount(quantity);
  const wholeCount = Math.floor(quarterCount / 4);
  return `${wholeCount === 0 ? '' : wholeCount}${QUARTER_SYMBOLS[quarterCount % 4] ?? ''}`;
}

function roundMetricQuantity(quantity: number): number {
  const step = quantity >= MIN_STEPPED_QUANTITY ? METRIC_STEP : 1;
  return Math.max(1, Math.round(quantity / step) * step);
}

/** Returns `quantity` as a cook measures it: "125 g", "1½ tbsp", "2 tins" or, for `whole`, "2". */
export function formatQuantity(quantity: number, unit: IngredientUnit): string {
  switch (unit) {
    case 'g':
    case 'ml':
      return `${roundMetricQuantity(quantity)} ${unit}`;
    case 'tsp':
      return quantity <= MAX_PINCH_TEASPOONS ? 'A pinch' : `${formatFraction(quantity)} tsp`;
    case 'tbsp':
      return quantity < 1
        ? formatQuantity(quantity * TEASPOONS_PER_TABLESPOON, 'tsp')
        : `${formatFraction(quantity)} tbsp`;
    case 'whole':
      return formatFraction(quantity);
    case 'clove':
    case 'slice':
    case 'tin':
      return `${formatFraction(quantity)} ${unit}${roundToQuarterCount(quantity) > 4 ? 's' : ''}`;
  }
}
