import { z } from 'zod';
import { createTextSchema, nameSchema } from '../text-schema';

export const timeOfDaySchema = z.enum(['morning', 'midday', 'evening', 'bedtime']);
export type TimeOfDay = z.infer<typeof timeOfDaySchema>;

const MAX_DOSE_LENGTH = 60;

/** Free text such as "500 mg"; empty when the user gave none. */
export const doseSchema = createTextSchema(MAX_DOSE_LENGTH);

/** An item of the user's saved list of supplements and medicines. */
export const supplementSchema = z.object({
  id: z.uuid(),
  name: nameSchema,
  dose: doseSchema,
  /** Empty for one that is taken as needed. */
  timesOfDay: z.array(timeOfDaySchema).max(timeOfDaySchema.options.length),
});
export type Supplement = z.infer<typeof supplementSchema>;
