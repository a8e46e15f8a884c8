import { sumNutrients, type MealItem, type NutrientKey, type Nutrients } from '@pcos/core';
import type { Formatter } from '../../format/formatter';

/** Smaller amounts keep one decimal place. */
const MIN_WHOLE_GRAMS = 10;

export const NUTRIENT_LABELS: Record<NutrientKey, string> = {
  calories: 'Calories',
  carbsG: 'Carbs',
  proteinG: 'Protein',
  fatG: 'Fat',
  fibreG: 'Fibre',
  addedSugarG: 'Added sugar',
};

export interface TotalDescription {
  amountText: string;
  isLowerBound: boolean;
}

export function formatGrams(grams: number, { formatNumber }: Formatter): string {
  return `${formatNumber(grams, grams < MIN_WHOLE_GRAMS ? 1 : 0)} g`;
}

/** Returns `null` when an item's value is unknown and the known values add up to 0. */
export function describeTotal(
  items: readonly Nutrients[],
  key: NutrientKey,
  formatter: Formatter,
): TotalDescription | null {
  const { amounts, incompleteKeys } = sumNutrients(items);
  const amount = amounts[key];
  const isLowerBound = incompleteKeys.includes(key);
  if (isLowerBound && amount === 0) return null;
  return {
    amountText:
      key === 'calories' ? formatter.formatNumber(amount) : formatGrams(amount, formatter),
    isLowerBound,
  };
}

/** Returns phrases such as "22 g protein" and "at least 9 g fibre", omitting an unknown total. */
export function describeProteinAndFibre(
  items: readonly Nutrients[],
  formatter: Formatter,
): string[] {
  return (['proteinG', 'fibreG'] as const).flatMap((key) => {
    const total = describeTotal(items, key, formatter);
    if (total === null) return [];
    const prefix = total.isLowerBound ? 'at least ' : '';
    return `${prefix}${total.amountText} ${NUTRIENT_LABELS[key].toLowerCase()}`;
  });
}

const MAX_TITLE_NAME_COUNT = 3;

export function formatMealTitle(items: readonly MealItem[]): string {
  const names = items.slice(0, MAX_TITLE_NAME_COUNT).map((item) => item.name);
  const omittedCount = items.length - names.length;
  return omittedCount > 0 ? `${names.join(', ')} and ${omittedCount} more` : names.join(', ');
}
