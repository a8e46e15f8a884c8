import { z } from 'zod';
import { createTextSchema, nameSchema, noteSchema } from '../text-schema';
import { calendarDateSchema } from '../time/calendar-date';

const MAX_FIELD_LENGTH = 60;

/** Stored as the laboratory printed it, such as "<0.5", and never interpreted. */
export const labResultSchema = z.object({
  id: z.uuid(),
  localDate: calendarDateSchema,
  testName: nameSchema,
  value: createTextSchema(MAX_FIELD_LENGTH).min(1, 'Enter the result'),
  unit: createTextSchema(MAX_FIELD_LENGTH),
  referenceRange: createTextSchema(MAX_FIELD_LENGTH),
  note: noteSchema,
});
export type LabResult = z.infer<typeof labResultSchema>;
