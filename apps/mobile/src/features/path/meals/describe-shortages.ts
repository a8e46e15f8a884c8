import type { MealShortage } from '@pcos/core';
import { partition } from 'es-toolkit';
import { formatCount } from '../../../format/format-count';

function describeMissingMeals(shortages: readonly MealShortage[]): string[] {
  if (shortages.length === 0) return [];
  const mealList = shortages.map(({ mealType }) => mealType).join(', ');
  return [`No ${mealList.replace(/, (\w+)$/, ' or $1')} recipe fits.`];
}

function describeFewRecipes({ mealType, recipeCount }: MealShortage): string {
  return `Only ${formatCount(recipeCount, `${mealType} fits`, `${mealType}s fit`)}.`;
}

export function describeShortages(shortages: readonly MealShortage[]): string {
  const [missingMeals, scarceMeals] = partition(shortages, ({ recipeCount }) => recipeCount === 0);
  return [
    "We can't fill a whole week.",
    ...describeMissingMeals(missingMeals),
    ...scarceMeals.map(describeFewRecipes),
  ].join(' ');
}
