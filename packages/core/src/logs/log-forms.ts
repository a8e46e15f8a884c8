import { round } from 'es-toolkit';
import { z } from 'zod';
import { parseDecimal } from '../decimal-text';
import type { VolumeUnit, WeightUnit } from '../profile/profile';
import { nameSchema, noteSchema } from '../text-schema';
import {
  exceedsDailyWaterLimit,
  MAX_DAILY_WATER_ML,
  MAX_MOVEMENT_MINUTES,
  MAX_SEVERITY,
  MAX_WEIGHT_KG,
  MIN_WEIGHT_KG,
  type LogEntry,
} from './log-entry';
import { doseSchema, supplementSchema } from './supplement';
import {
  convertVolumeFromMl,
  convertVolumeToMl,
  convertWeightFromKg,
  convertWeightToKg,
  MAX_TYPED_FRACTION_DIGITS,
  WATER_STEPS,
} from './units';

// These schemas read the text of the Log sheet's fields. Their messages are shown to the user.

const DURATION_MESSAGE = `Enter whole minutes between 1 and ${MAX_MOVEMENT_MINUTES}`;
const WEIGHT_RANGE_MESSAGES: Record<WeightUnit, string> = {
  kg: `Enter a weight between ${MIN_WEIGHT_KG} and ${MAX_WEIGHT_KG} kg`,
  // The lower limit is rounded up, so that the figure in the message is itself accepted.
  lb: `Enter a weight between ${Math.ceil(convertWeightFromKg(MIN_WEIGHT_KG, 'lb'))} and ${Math.floor(convertWeightFromKg(MAX_WEIGHT_KG, 'lb'))} lb`,
};

function createDecimalSchema(invalidMessage: string): z.ZodType<number, string> {
  return z
    .string()
    .transform(parseDecimal)
    .pipe(z.number(invalidMessage))
    .refine(
      (value) => round(value, MAX_TYPED_FRACTION_DIGITS) === value,
      `Use up to ${MAX_TYPED_FRACTION_DIGITS} decimal places`,
    );
}

/** Reads a weight typed in `unit` as kilograms. */
export function createWeightTextSchema(unit: WeightUnit): z.ZodType<number, string> {
  const message = WEIGHT_RANGE_MESSAGES[unit];
  return createDecimalSchema(message)
    .transform((weight) => convertWeightToKg(weight, unit))
    .pipe(z.number().min(MIN_WEIGHT_KG, message).max(MAX_WEIGHT_KG, message));
}

export function getWaterLimitMessage(unit: VolumeUnit): string {
  const limit = Math.floor(convertVolumeFromMl(MAX_DAILY_WATER_ML, unit));
  const limitText = unit === 'ml' ? `${limit / 1000} litres` : `${limit} fl oz`;
  return `You can log up to ${limitText} of water a day`;
}

/** Reads a volume typed in `unit` as millilitres. `otherEntries` are those of the same date. */
export function createVolumeTextSchema(
  unit: VolumeUnit,
  otherEntries: readonly { volumeMl: number }[],
): z.ZodType<number, string> {
  return createDecimalSchema(`Enter a plain number, like ${4 * WATER_STEPS[unit]}`)
    .refine((volume) => volume > 0, 'Enter an amount above 0')
    .transform((volume) => convertVolumeToMl(volume, unit))
    .refine(
      (volumeMl) => !exceedsDailyWaterLimit(otherEntries, volumeMl),
      getWaterLimitMessage(unit),
    );
}

export const noteFormSchema = z.object({ note: noteSchema });

export const movementFormSchema = z.object({
  name: nameSchema,
  durationMinutes: z
    .string()
    .transform(parseDecimal)
    .pipe(
      z.int(DURATION_MESSAGE).min(1, DURATION_MESSAGE).max(MAX_MOVEMENT_MINUTES, DURATION_MESSAGE),
    ),
});

export const supplementFormSchema = z.object({
  name: nameSchema,
  dose: doseSchema,
  timesOfDay: supplementSchema.shape.timesOfDay,
});

const symptomFormSchema = z.object({
  symptoms: z.array(
    z.object({ symptomKey: z.string(), severity: z.int().min(1).max(MAX_SEVERITY) }),
  ),
  hasNoSymptoms: z.boolean(),
});
export type SymptomFormValues = z.infer<typeof symptomFormSchema>;

/** `otherEntries` are those of the same date. */
export function createSymptomFormSchema(
  otherEntries: readonly LogEntry[],
): z.ZodType<SymptomFormValues> {
  const hasOtherSymptoms = otherEntries.some((entry) => entry.type === 'symptom');
  return symptomFormSchema
    .refine((values) => values.hasNoSymptoms || values.symptoms.length > 0, {
      path: ['symptoms'],
      error: 'Choose a symptom',
    })
    .refine((values) => !(values.hasNoSymptoms && hasOtherSymptoms), {
      path: ['hasNoSymptoms'],
      error: 'This day already has a symptom. If that was a mistake, delete it in History first',
    });
}
