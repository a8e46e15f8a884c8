import { z } from 'zod';
import { contentIdSchema } from '../content/content-item';
import { allergenSchema, foodGroupSchema } from '../content/ingredient';
import { planPhaseSchema } from '../content/path-content';
import { equipmentSchema } from '../content/routine';
import { goalSchema } from '../profile/profile';
import { calendarDateSchema } from '../time/calendar-date';
import { instantSchema } from '../time/entry-time';

export const MIN_PLAN_WEEK_COUNT = 8;
export const MAX_PLAN_WEEK_COUNT = 24;
export const DEFAULT_PLAN_WEEK_COUNT = 12;
export const PLAN_WEEK_DAY_COUNT = 7;

const MIN_DAILY_MINUTES = 15;
const MAX_MINUTES = 120;

export const avoidedFoodSchema = z.enum([...allergenSchema.options, ...foodGroupSchema.options]);
export type AvoidedFood = z.infer<typeof avoidedFoodSchema>;

/** The answers that can change while a plan runs. */
export const planPreferencesSchema = z.object({
  /** The limit for one day's lesson, workout and action together. */
  dailyMinutes: z.int().min(MIN_DAILY_MINUTES).max(MAX_MINUTES),
  equipment: z.array(equipmentSchema).max(equipmentSchema.options.length),
  /** The limit for one recipe. */
  cookingMinutes: z.int().positive().max(MAX_MINUTES),
  avoidedFoods: z.array(avoidedFoodSchema).max(avoidedFoodSchema.options.length),
});
export type PlanPreferences = z.infer<typeof planPreferencesSchema>;

const recipeIdsSchema = z.array(contentIdSchema.nullable()).max(PLAN_WEEK_DAY_COUNT);

/** The distinct recipes of one week. `null` is a position that no recipe suited. */
const menuSchema = z.object({
  breakfast: recipeIdsSchema,
  lunch: recipeIdsSchema,
  dinner: recipeIdsSchema,
  snack: recipeIdsSchema,
});
export type Menu = z.infer<typeof menuSchema>;

const planDaySchema = z.object({
  lessonId: contentIdSchema.nullable(),
  workoutId: contentIdSchema.nullable(),
  actionId: contentIdSchema.nullable(),
});
export type PlanDay = z.infer<typeof planDaySchema>;

const planWeekSchema = z.object({
  phase: planPhaseSchema,
  menu: menuSchema,
  days: z.array(planDaySchema).length(PLAN_WEEK_DAY_COUNT),
});
export type PlanWeek = z.infer<typeof planWeekSchema>;

/** The plan with the latest `createdAt` is the user's current one. */
export const pathPlanSchema = z.object({
  id: z.uuid(),
  createdAt: instantSchema,
  startDate: calendarDateSchema,
  goal: goalSchema,
  /** In the unit of the goal's metric: kg, days, or severity from 0 to 5. */
  startValue: z.number().min(0),
  targetValue: z.number().min(0),
  /** True after a yes to the question about a difficult relationship with food. */
  hasFoodConcern: z.boolean(),
  isStopped: z.boolean(),
  preferences: planPreferencesSchema,
  weeks: z.array(planWeekSchema).min(MIN_PLAN_WEEK_COUNT).max(MAX_PLAN_WEEK_COUNT),
});
export type PathPlan = z.infer<typeof pathPlanSchema>;
