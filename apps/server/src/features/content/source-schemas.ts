import {
  contentIdSchema,
  contentTextSchema,
  dailyActionSchema,
  dietPreferenceSchema,
  ingredientSchema,
  ingredientUnitSchema,
  lessonBodySchema,
  lessonSchema,
  phaseTemplateSchema,
  recipeIngredientSchema,
  recipeSchema,
  routineBlockSchema,
  routineSchema,
} from '@pcos/core';
import { z } from 'zod';

// The formats of the files in `content/`. They are strict, so that a misspelt field is an error
// and a computed field cannot be typed.

const TEASER_FIELDS = { id: true, title: true, summary: true, illustration: true } as const;
const UNIT_PATTERN = ingredientUnitSchema.options.join('|');
const INGREDIENT_LINE_PATTERN = new RegExp(`^([\\d.]+) (?:(${UNIT_PATTERN}) )?(\\w+)(?:, (.+))?$`);

export const ingredientSourceSchema = ingredientSchema
  .extend({
    origin: z.enum(['plant', 'animal_product', 'seafood', 'meat']),
    foodGroups: ingredientSchema.shape.foodGroups.default([]),
    labelAdvice: ingredientSchema.shape.labelAdvice.default(null),
    /** Diets that it breaks for a reason that `origin` and `allergens` do not show. */
    excludedDiets: z.array(dietPreferenceSchema).default([]),
  })
  .strict();
export type IngredientSource = z.infer<typeof ingredientSourceSchema>;

/** Parses "2 tbsp olive_oil" or "1 onion, finely chopped". */
const ingredientLineSchema = z
  .string()
  .regex(INGREDIENT_LINE_PATTERN, 'Expected "<quantity> [unit] <ingredient ID>[, <preparation>]"')
  .transform((line): unknown => {
    const [, quantity, unit = 'whole', ingredientId, preparation = null] =
      INGREDIENT_LINE_PATTERN.exec(line) ?? [];
    return { quantity: Number(quantity), unit, ingredientId, preparation };
  })
  .pipe(recipeIngredientSchema.extend({ unit: ingredientUnitSchema }));

export const recipeSourceSchema = recipeSchema
  .pick({
    ...TEASER_FIELDS,
    minutes: true,
    isPremium: true,
    mealTypes: true,
    cuisine: true,
    servingCount: true,
  })
  .extend({
    isMadeAhead: z.boolean().default(false),
    ingredients: z.array(ingredientLineSchema).min(1),
    steps: z.array(contentTextSchema).min(1),
    tip: contentTextSchema,
  })
  .strict();
export type RecipeSource = z.infer<typeof recipeSourceSchema>;

const blockSourceSchema = routineBlockSchema
  .extend({
    roundCount: routineBlockSchema.shape.roundCount.default(1),
    restSeconds: routineBlockSchema.shape.restSeconds.default(0),
  })
  .strict();

export const routineSourceSchema = routineSchema
  .pick({ ...TEASER_FIELDS, isPremium: true, category: true, level: true, equipment: true })
  .extend({ blocks: z.array(blockSourceSchema).min(1) })
  .strict();
export type RoutineSource = z.infer<typeof routineSourceSchema>;

export const citationSchema = lessonBodySchema.shape.sources.element
  .extend({ id: contentIdSchema })
  .strict();
export type Citation = z.infer<typeof citationSchema>;

export const lessonSourceSchema = lessonSchema
  .pick({ ...TEASER_FIELDS, goals: true, phase: true })
  .extend({ ...lessonBodySchema.shape, sources: z.array(contentIdSchema).min(1) })
  .strict();
export type LessonSource = z.infer<typeof lessonSourceSchema>;

export const actionSourceSchema = dailyActionSchema
  .omit({ kind: true, mentionsWeight: true })
  .strict();
export type ActionSource = z.infer<typeof actionSourceSchema>;

export const phaseSourceSchema = phaseTemplateSchema.omit({ kind: true }).strict();
