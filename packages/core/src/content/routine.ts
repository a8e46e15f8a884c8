import { z } from 'zod';
import { contentTextSchema, teaserSchema } from './content-item';

export const routineCategorySchema = z.enum([
  'strength',
  'walking',
  'mobility',
  'low_energy',
  'period',
  'wind_down',
]);
export type RoutineCategory = z.infer<typeof routineCategorySchema>;

/** A chair, a wall and floor space are assumed. */
export const equipmentSchema = z.enum(['dumbbells', 'resistance_band']);
export type Equipment = z.infer<typeof equipmentSchema>;

/** 1 is gentle, 2 steady and 3 challenging. */
export const routineLevelSchema = z.literal([1, 2, 3]);
export type RoutineLevel = z.infer<typeof routineLevelSchema>;

export const routineStepSchema = z.object({
  name: contentTextSchema,
  seconds: z.int().positive(),
  instruction: contentTextSchema,
  easierOption: contentTextSchema,
});

export const routineBlockSchema = z.object({
  title: contentTextSchema,
  roundCount: z.int().positive(),
  /** The rest after each step, except the last step of the routine. */
  restSeconds: z.int().min(0),
  steps: z.array(routineStepSchema).min(1),
});
export type RoutineBlock = z.infer<typeof routineBlockSchema>;

/** `minutes` is the duration of the steps and rests, rounded up. */
export const routineSchema = teaserSchema.extend({
  kind: z.literal('routine'),
  isPremium: z.boolean(),
  category: routineCategorySchema,
  level: routineLevelSchema,
  /** All of these are required. */
  equipment: z.array(equipmentSchema),
  /** `null` when locked. */
  body: z.object({ blocks: z.array(routineBlockSchema).min(1) }).nullable(),
});
export type Routine = z.infer<typeof routineSchema>;
