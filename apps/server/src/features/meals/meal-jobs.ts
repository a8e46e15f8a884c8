import { z } from 'zod';
import type { Job } from '../../jobs/job';
import type { MealReference } from './meal-photos';

const mealReferenceSchema = z.object({ userId: z.uuid(), mealId: z.uuid() });
const attemptSchema = mealReferenceSchema.extend({ attemptId: z.uuid() });

export type AnalysisAttempt = z.infer<typeof attemptSchema>;

export const ANALYSE_MEAL_JOB: Job<AnalysisAttempt> = {
  name: 'analyse_meal',
  payloadSchema: attemptSchema,
};

/** Fails an attempt that is still running after its timeout, as when its process has crashed. */
export const EXPIRE_ANALYSIS_JOB: Job<AnalysisAttempt> = {
  name: 'expire_analysis',
  payloadSchema: attemptSchema,
};

export const REMOVE_PHOTO_JOB: Job<MealReference> = {
  name: 'remove_photo',
  payloadSchema: mealReferenceSchema,
};
