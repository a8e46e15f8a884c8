import { z } from 'zod';
import type { MealItem } from '../meals/meal';
import { nutrientsSchema, scaleNutrients } from '../meals/nutrients';
import { dietPreferenceSchema } from '../profile/profile';
import { contentIdSchema, contentTextSchema, teaserSchema } from './content-item';
import { allergenSchema, foodGroupSchema } from './ingredient';

export const mealTypeSchema = z.enum(['breakfast', 'lunch', 'dinner', 'snack']);
export type MealType = z.infer<typeof mealTypeSchema>;

export const recipeIngredientSchema = z.object({
  ingredientId: contentIdSchema,
  /** For all of the recipe's servings, in the ingredient's unit. */
  quantity: z.number().positive(),
  /** Such as "finely chopped". */
  preparation: contentTextSchema.nullable(),
});
export type RecipeIngredient = z.infer<typeof recipeIngredientSchema>;

const recipeBodySchema = z.object({
  ingredients: z.array(recipeIngredientSchema).min(1),
  steps: z.array(contentTextSchema).min(1),
  tip: contentTextSchema,
});
export type RecipeBody = z.infer<typeof recipeBodySchema>;

/** `minutes` is from start to table, without the chilling time of a recipe that is made ahead. */
export const recipeSchema = teaserSchema.extend({
  kind: z.literal('recipe'),
  isPremium: z.boolean(),
  mealTypes: z.array(mealTypeSchema).min(1),
  cuisine: contentTextSchema,
  servingCount: z.int().positive(),
  /** True when it must chill for hours, usually overnight. */
  isMadeAhead: z.boolean(),
  // The server computes the remaining teaser fields from the ingredients.
  ingredientIds: z.array(contentIdSchema),
  /** Every diet that the recipe suits. */
  diets: z.array(dietPreferenceSchema),
  allergens: z.array(allergenSchema),
  foodGroups: z.array(foodGroupSchema),
  /** The weight of one serving's ingredients before cooking. */
  servingG: z.number().positive(),
  nutrientsPerServing: nutrientsSchema,
  score: z.int(),
  /** `null` when locked. */
  body: recipeBodySchema.nullable(),
});
export type Recipe = z.infer<typeof recipeSchema>;

export function createRecipeMealItem(recipe: Recipe, servingCount = 1): MealItem {
  return {
    name: recipe.title,
    foodId: null,
    portionG: recipe.servingG * servingCount,
    ...scaleNutrients(recipe.nutrientsPerServing, servingCount),
  };
}
