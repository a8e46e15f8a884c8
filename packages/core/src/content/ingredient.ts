import { z } from 'zod';
import { foodIdSchema } from '../meals/meal';
import { contentIdSchema, contentTextSchema } from './content-item';

/** The 14 allergens that UK food labels must declare. */
export const allergenSchema = z.enum([
  'celery',
  'crustaceans',
  'eggs',
  'fish',
  'gluten',
  'lupin',
  'milk',
  'molluscs',
  'mustard',
  'peanuts',
  'sesame',
  'soya',
  'sulphites',
  'tree_nuts',
]);
export type Allergen = z.infer<typeof allergenSchema>;

export const ALLERGEN_LABELS: Record<Allergen, string> = {
  celery: 'Celery',
  crustaceans: 'Crustaceans',
  eggs: 'Eggs',
  fish: 'Fish',
  gluten: 'Gluten',
  lupin: 'Lupin',
  milk: 'Milk',
  molluscs: 'Molluscs',
  mustard: 'Mustard',
  peanuts: 'Peanuts',
  sesame: 'Sesame',
  soya: 'Soya',
  sulphites: 'Sulphites',
  tree_nuts: 'Tree nuts',
};

/** Foods other than allergens that people avoid. One group spans several ingredients. */
export const foodGroupSchema = z.enum([
  'aubergine',
  'avocado',
  'chilli',
  'coconut',
  'coriander',
  'mushrooms',
  'olives',
  'onion_and_garlic',
  'peppers',
  'pork',
  'poultry',
  'pulses',
  'red_meat',
  'tomatoes',
]);
export type FoodGroup = z.infer<typeof foodGroupSchema>;

/** In the order of a shopping list. */
export const aisleSchema = z.enum([
  'fruit_and_vegetables',
  'meat_and_fish',
  'chilled',
  'bakery',
  'tins_and_jars',
  'grains_and_pulses',
  'nuts_and_dried_fruit',
  'oils_and_spices',
  'frozen',
]);
export type Aisle = z.infer<typeof aisleSchema>;

export const ingredientUnitSchema = z.enum([
  'g',
  'ml',
  'tsp',
  'tbsp',
  'whole',
  'clove',
  'slice',
  'tin',
]);
export type IngredientUnit = z.infer<typeof ingredientUnitSchema>;

export const ingredientSchema = z.object({
  id: contentIdSchema,
  name: contentTextSchema,
  /** The row of the nutrition table for the ingredient as it is measured, such as raw or dry. */
  foodId: foodIdSchema,
  /** `null` for tap water, which no shopping list shows. */
  aisle: aisleSchema.nullable(),
  /** Every recipe measures the ingredient in this unit, so its quantities can be summed. */
  unit: ingredientUnitSchema,
  /** The edible weight of one unit. */
  gramsPerUnit: z.number().positive(),
  /** Includes those that common brands contain. */
  allergens: z.array(allergenSchema),
  foodGroups: z.array(foodGroupSchema),
  /** What to check on the packet for the recipe's diet tags and allergens to hold. */
  labelAdvice: contentTextSchema.nullable(),
});
export type Ingredient = z.infer<typeof ingredientSchema>;
