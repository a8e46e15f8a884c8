import type { MealShortage } from '@pcos/core';
import { formatCount } from '../../../format/format-count';

function describeShortage({ mealType, recipeCount }: MealShortage): string {
  if (recipeCount === 0) return `No ${mealType} recipe fits.`;
  return `Only ${formatCount(recipeCount, `${mealType} fits`, `${mealType}s fit`)}.`;
}

export function describeShortages(shortages: readonly MealShortage[]): string {
  return ["We can't fill a whole week.", ...shortages.map(describeShortage)].join(' ');
}
