import { dietPreferenceSchema, type DietPreference } from '@pcos/core';
import type { IngredientSource } from './source-schemas';

const DIET_RULES: Record<DietPreference, (ingredient: IngredientSource) => boolean> = {
  vegan: ({ origin }) => origin === 'plant',
  vegetarian: ({ origin }) => origin === 'plant' || origin === 'animal_product',
  pescatarian: ({ origin }) => origin !== 'meat',
  gluten_free: ({ allergens }) => !allergens.includes('gluten'),
  dairy_free: ({ allergens }) => !allergens.includes('milk'),
  nut_free: ({ allergens }) => !allergens.includes('tree_nuts') && !allergens.includes('peanuts'),
  halal: ({ foodGroups }) => !foodGroups.includes('pork'),
};

/** Returns the diets that every one of `ingredients` suits. */
export function listSuitedDiets(ingredients: readonly IngredientSource[]): DietPreference[] {
  return dietPreferenceSchema.options.filter((diet) =>
    ingredients.every(
      (ingredient) => DIET_RULES[diet](ingredient) && !ingredient.excludedDiets.includes(diet),
    ),
  );
}
