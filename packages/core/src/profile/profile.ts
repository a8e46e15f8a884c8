import { z } from 'zod';
import { instantSchema } from '../time/entry-time';

export const VARIABLE_CYCLE_LENGTH_DAYS = 35;
export const MIN_STATED_CYCLE_LENGTH_DAYS = 15;
export const MAX_STATED_CYCLE_LENGTH_DAYS = 180;
export const MAX_STATED_PERIOD_LENGTH_DAYS = 14;

export const goalSchema = z.enum(['cycle_regularity', 'energy', 'skin', 'fertility', 'weight']);
export type Goal = z.infer<typeof goalSchema>;

export const dietPreferenceSchema = z.enum([
  'vegetarian',
  'vegan',
  'pescatarian',
  'gluten_free',
  'dairy_free',
  'nut_free',
  'halal',
]);
export type DietPreference = z.infer<typeof dietPreferenceSchema>;

export const activityLevelSchema = z.enum(['low', 'light', 'moderate', 'high']);
export type ActivityLevel = z.infer<typeof activityLevelSchema>;

export const settingsSchema = z.object({
  weightUnit: z.enum(['kg', 'lb']),
  volumeUnit: z.enum(['ml', 'fl_oz']),
  appearance: z.enum(['system', 'light', 'dark']),
  hideCalories: z.boolean(),
  hideMealScore: z.boolean(),
  hideWeight: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;
export type WeightUnit = Settings['weightUnit'];
export type VolumeUnit = Settings['volumeUnit'];

export const DEFAULT_SETTINGS: Settings = {
  weightUnit: 'kg',
  volumeUnit: 'ml',
  appearance: 'system',
  hideCalories: false,
  hideMealScore: false,
  hideWeight: false,
};

/** Created when Onboarding finishes, so a user without one is not onboarded. `id` is the user's. */
export const profileSchema = settingsSchema.extend({
  id: z.uuid(),
  /** When the user agreed to the storage of health data. */
  consentedAt: instantSchema,
  goals: z.array(goalSchema).max(goalSchema.options.length),
  dietPreferences: z.array(dietPreferenceSchema).max(dietPreferenceSchema.options.length),
  activityLevel: activityLevelSchema,
  cycleLengthDays: z.int().min(MIN_STATED_CYCLE_LENGTH_DAYS).max(MAX_STATED_CYCLE_LENGTH_DAYS),
  /** True for the answer "It varies", with `cycleLengthDays` at VARIABLE_CYCLE_LENGTH_DAYS. */
  isCycleLengthVariable: z.boolean(),
  periodLengthDays: z.int().min(1).max(MAX_STATED_PERIOD_LENGTH_DAYS),
});
export type Profile = z.infer<typeof profileSchema>;
