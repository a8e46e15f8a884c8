import { z } from 'zod';
import { foodIdSchema, mealItemSchema, type Meal } from './meal';

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MEAL_ANALYSIS_TIMEOUT_MS = 30_000;

/** A food recognised in a photo, at its typical portion. */
export const detectedItemSchema = mealItemSchema.extend({
  /** Other foods that it could be, most probable first. */
  alternativeFoodIds: z.array(foodIdSchema),
  /** False when Meal Review should ask which food it is. */
  isConfident: z.boolean(),
});
export type DetectedItem = z.infer<typeof detectedItemSchema>;

export const analysisFailureReasonSchema = z.enum([
  'no_food',
  'unreadable_photo',
  'photo_too_large',
  'timeout',
  'analyser_error',
]);
export type AnalysisFailureReason = z.infer<typeof analysisFailureReasonSchema>;

/** Written only by the server. Its `id` is the meal's. */
export const mealAnalysisSchema = z.object({
  id: z.uuid(),
  status: z.enum(['analysing', 'ready', 'failed']),
  failureReason: analysisFailureReasonSchema.nullable(),
  items: z.array(detectedItemSchema),
  /** An earlier confirmed meal of the same user whose photo is close to this one. */
  similarMealId: z.uuid().nullable(),
});
export type MealAnalysis = z.infer<typeof mealAnalysisSchema>;

export type MealStatus = 'pending' | MealAnalysis['status'];

export function getMealStatus(meal: Meal, analysis: MealAnalysis | null): MealStatus {
  if (meal.isConfirmed) return 'ready';
  return analysis?.status ?? 'pending';
}

/** A position in the upright photo, as fractions of its width and height from the top left. */
export const photoPointSchema = z.object({
  x: z.number().min(0).max(1),
  y: z.number().min(0).max(1),
});
export type PhotoPoint = z.infer<typeof photoPointSchema>;

export const regionResponseSchema = z.object({ item: detectedItemSchema.nullable() });
