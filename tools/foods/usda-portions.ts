import type { Food, Portion } from '@pcos/foods';
import { round, sortBy, uniqBy } from 'es-toolkit';
import pluralize from 'pluralize';
import householdUnits from './data/household-units.json';
import type { Sr28Food, Sr28Measure } from './sr28';

const TYPICAL_SERVING_CALORIES = 150;
const MAX_SERVING_CALORIES = 1000;
const MAX_SERVING_GRAMS = 600;
const FALLBACK_PORTION: Portion = { label: '100 g', grams: 100 };
const MEASURE_PATTERN = /^(\d*\.?\d+) (fl oz|[a-z]+)/;
const UNITS_BY_WORD = new Map(Object.entries(householdUnits));

/** Converts "2 tbsp, chopped" to "2 tablespoons", and a fraction to one whole unit. */
function convertMeasure({ description, grams }: Sr28Measure): Portion | null {
  const [, quantity, word = ''] = MEASURE_PATTERN.exec(description.toLowerCase()) ?? [];
  const unit = UNITS_BY_WORD.get(pluralize.singular(word));
  if (!unit) return null;

  const count = Number(quantity);
  if (Number.isInteger(count)) return { label: pluralize(unit, count, true), grams };
  return { label: `1 ${unit}`, grams: round(grams / count, 1) };
}

/** Returns the household measures of `food` that can be one serving, the most typical first. */
export function selectUsdaPortions(
  food: Pick<Sr28Food, 'calories' | 'measures'>,
): Food['portions'] {
  // At least 1, so that the larger measure of a food without calories comes first.
  const caloriesPerGram = Math.max(food.calories, 1) / 100;
  const servings = food.measures
    .flatMap((measure) => convertMeasure(measure) ?? [])
    .filter(
      ({ grams }) => grams <= MAX_SERVING_GRAMS && grams * caloriesPerGram <= MAX_SERVING_CALORIES,
    );
  const [typicalPortion = FALLBACK_PORTION, ...otherPortions] = sortBy(
    uniqBy(servings, ({ label }) => label),
    [({ grams }) => Math.abs(Math.log((grams * caloriesPerGram) / TYPICAL_SERVING_CALORIES))],
  );
  return [typicalPortion, ...otherPortions];
}
