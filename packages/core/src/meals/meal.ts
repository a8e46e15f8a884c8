import { z } from 'zod';
import { createTextSchema, nameSchema, noteSchema } from '../text-schema';
import { entryTimeSchema, hasConsistentLocalDate, type EntryTime } from '../time/entry-time';
import { MAX_ITEM_GRAMS, nutrientsSchema, scaleNutrients } from './nutrients';

export const MAX_MEAL_ITEM_COUNT = 40;

export const foodIdSchema = createTextSchema(80).min(1);

/** Nutrients are for the whole portion, and unrounded so that resizing is reversible. */
export const mealItemSchema = nutrientsSchema.extend({
  name: nameSchema,
  /** A food of the nutrition table or a custom food; `null` for typed nutrients. */
  foodId: foodIdSchema.nullable(),
  portionG: z.number().positive().max(MAX_ITEM_GRAMS),
});
export type MealItem = z.infer<typeof mealItemSchema>;

export const mealSchema = entryTimeSchema
  .extend({
    id: z.uuid(),
    hasPhoto: z.boolean(),
    /** False for a photo until the user saves its review. Patterns ignore unconfirmed meals. */
    isConfirmed: z.boolean(),
    /** What the user entered or confirmed. Analysis never writes here. */
    items: z.array(mealItemSchema).max(MAX_MEAL_ITEM_COUNT),
    note: noteSchema,
  })
  .refine(hasConsistentLocalDate, { path: ['localDate'] })
  .refine((meal) => !meal.isConfirmed || meal.items.length > 0, { path: ['items'] });
export type Meal = z.infer<typeof mealSchema>;

/** A food that the user defined. Nutrients are for one portion of `portionG`. */
export const customFoodSchema = mealItemSchema.omit({ foodId: true }).extend({ id: z.uuid() });
export type CustomFood = z.infer<typeof customFoodSchema>;

export function resizeMealItem(item: MealItem, portionG: number): MealItem {
  return { ...item, ...scaleNutrients(item, portionG / item.portionG), portionG };
}

/** Returns a confirmed meal without a photo. */
export function createMeal(id: string, entryTime: EntryTime, items: MealItem[]): Meal {
  return { ...entryTime, id, hasPhoto: false, isConfirmed: true, items, note: '' };
}

/** Returns a photographed meal that awaits its analysis and the user's review. */
export function createPhotoMeal(id: string, entryTime: EntryTime): Meal {
  return { ...createMeal(id, entryTime, []), hasPhoto: true, isConfirmed: false };
}
