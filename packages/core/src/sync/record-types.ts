import { z } from 'zod';
import { favouriteSchema } from '../content/favourite';
import { pauseSchema, periodSchema } from '../cycle/period';
import { healthSampleSchema } from '../health/health-sample';
import { labResultSchema } from '../labs/lab-result';
import { logEntrySchema } from '../logs/log-entry';
import { supplementSchema } from '../logs/supplement';
import { customSymptomSchema } from '../logs/symptom';
import { customFoodSchema, mealSchema } from '../meals/meal';
import { mealAnalysisSchema } from '../meals/meal-analysis';
import { pathPlanSchema } from '../path/plan';
import { pathTaskSchema, shoppingTickSchema } from '../path/task';
import { profileSchema } from '../profile/profile';

const schemasByType = {
  profile: profileSchema,
  meal: mealSchema,
  mealAnalysis: mealAnalysisSchema,
  customFood: customFoodSchema,
  logEntry: logEntrySchema,
  customSymptom: customSymptomSchema,
  supplement: supplementSchema,
  period: periodSchema,
  pause: pauseSchema,
  healthSample: healthSampleSchema,
  labResult: labResultSchema,
  favourite: favouriteSchema,
  pathPlan: pathPlanSchema,
  pathTask: pathTaskSchema,
  shoppingTick: shoppingTickSchema,
};

export const recordTypeSchema = z.object(schemasByType).keyof();
export type RecordType = z.infer<typeof recordTypeSchema>;

/** The types that a phone may write. */
export const writableRecordTypeSchema = recordTypeSchema.exclude(['mealAnalysis']);
export type WritableRecordType = z.infer<typeof writableRecordTypeSchema>;

export type RecordPayloads = { [Type in RecordType]: z.infer<(typeof schemasByType)[Type]> };

export const RECORD_SCHEMAS: { [Type in RecordType]: z.ZodType<RecordPayloads[Type]> } =
  schemasByType;
