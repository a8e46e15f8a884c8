import { z } from 'zod';
import { createTextSchema, MAX_NAME_LENGTH } from '../text-schema';
import { entryTimeSchema, hasConsistentLocalDate } from '../time/entry-time';

const MAX_SAMPLE_VALUE = 1_000_000;

export const healthSampleKindSchema = z.enum([
  'steps',
  'sleep_minutes',
  'active_energy',
  'weight',
  'workout',
]);
export type HealthSampleKind = z.infer<typeof healthSampleKindSchema>;

/** A read-only value from the phone's health store. Sleep belongs to its wake date. */
export const healthSampleSchema = entryTimeSchema
  .extend({
    /** Derived from `externalId`, so that importing again replaces the sample. */
    id: z.uuid(),
    /** `<kind>:<date>` for a daily total, and the store's identifier for a weight or workout. */
    externalId: createTextSchema(MAX_NAME_LENGTH).min(1),
    kind: healthSampleKindSchema,
    /** Steps, minutes asleep, kcal, kg, or the minutes of a workout. */
    value: z.number().min(0).max(MAX_SAMPLE_VALUE),
    /** The activity of a workout; empty for the other kinds. */
    name: createTextSchema(MAX_NAME_LENGTH),
    source: z.enum(['apple_health', 'health_connect']),
  })
  .refine(hasConsistentLocalDate, { path: ['localDate'] });
export type HealthSample = z.infer<typeof healthSampleSchema>;
