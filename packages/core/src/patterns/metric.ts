import { z } from 'zod';
import type { Settings } from '../profile/profile';

/** A number that describes one day. The score and the nutrients are means per logged meal. */
export const metricSchema = z.enum([
  'sleepMinutes',
  'steps',
  'movementMinutes',
  'activeCalories',
  'waterMl',
  'weightKg',
  'mealScore',
  'calories',
  'carbsG',
  'proteinG',
  'fatG',
  'fibreG',
  'addedSugarG',
]);
export type Metric = z.infer<typeof metricSchema>;

export type HiddenNumbers = Pick<Settings, 'hideCalories' | 'hideMealScore' | 'hideWeight'>;

const HIDING_SETTINGS: Partial<Record<Metric, keyof HiddenNumbers>> = {
  activeCalories: 'hideCalories',
  calories: 'hideCalories',
  mealScore: 'hideMealScore',
  weightKg: 'hideWeight',
};

export function isMetricHidden(metric: Metric, settings: HiddenNumbers): boolean {
  const setting = HIDING_SETTINGS[metric];
  return setting !== undefined && settings[setting];
}

/** Returns whether the metric grows through the day, so that an unfinished day reads as a low one. */
export function isRunningTotal(metric: Metric): boolean {
  return metric === 'steps' || metric === 'activeCalories' || metric === 'waterMl';
}
