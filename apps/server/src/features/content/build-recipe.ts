import {
  mapNutrientKeys,
  scoreMealItems,
  sumNutrients,
  type MealItem,
  type Recipe,
} from '@pcos/core';
import { createMealItem, getFood } from '@pcos/foods';
import { omit, round, sumBy, uniq } from 'es-toolkit';
import { listSuitedDiets } from './diet-rules';
import type { IngredientSource, RecipeSource } from './source-schemas';

interface ResolvedLine {
  ingredient: IngredientSource;
  /** The ingredient's share of one serving. */
  item: MealItem;
}

function resolveLine(
  recipe: RecipeSource,
  { ingredientId, quantity, unit }: RecipeSource['ingredients'][number],
  ingredients: readonly IngredientSource[],
): ResolvedLine {
  const context = `Invalid ingredient "${ingredientId}" in recipe "${recipe.id}"`;
  const ingredient = ingredients.find(({ id }) => id === ingredientId);
  if (!ingredient) throw new Error(`${context}: it is not in ingredients.yaml`);
  if (ingredient.unit !== unit) {
    throw new Error(`${context}: expected unit "${ingredient.unit}", received "${unit}"`);
  }
  const food = getFood(ingredient.foodId);
  if (!food) throw new Error(`${context}: unknown foodId "${ingredient.foodId}"`);
  const portionG = (quantity * ingredient.gramsPerUnit) / recipe.servingCount;
  return { ingredient, item: createMealItem(food, portionG) };
}

/** Computes a recipe's nutrition, score, diets and allergens from its ingredients. */
export function buildRecipe(
  source: RecipeSource,
  allIngredients: readonly IngredientSource[],
): Recipe {
  const { ingredients: lines, steps, tip, ...teaser } = source;
  const resolvedLines = lines.map((line) => resolveLine(source, line, allIngredients));
  const ingredients = uniq(resolvedLines.map(({ ingredient }) => ingredient));
  const items = resolvedLines.map(({ item }) => item);
  const { amounts, incompleteKeys } = sumNutrients(items);
  const nutrientsPerServing = mapNutrientKeys((key) =>
    incompleteKeys.includes(key) ? null : round(amounts[key], 1),
  );
  return {
    ...teaser,
    kind: 'recipe',
    ingredientIds: ingredients.map(({ id }) => id),
    diets: listSuitedDiets(ingredients),
    allergens: uniq(ingredients.flatMap(({ allergens }) => allergens)).toSorted(),
    foodGroups: uniq(ingredients.flatMap(({ foodGroups }) => foodGroups)).toSorted(),
    servingG: Math.round(sumBy(items, ({ portionG }) => portionG)),
    nutrientsPerServing,
    // From the rounded values, so that a logged serving gets the same score.
    score: scoreMealItems([nutrientsPerServing]).score,
    body: { ingredients: lines.map((line) => omit(line, ['unit'])), steps, tip },
  };
}
