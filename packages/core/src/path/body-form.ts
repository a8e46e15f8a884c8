import { z } from 'zod';
import { parseDecimal } from '../decimal-text';
import { createWeightTextSchema } from '../logs/log-forms';
import type { WeightUnit } from '../profile/profile';
import type { BodyMeasurements } from './weight-goal';

const CM_PER_INCH = 2.54;
const INCHES_PER_FOOT = 12;

/** The text of the fields. Height is in cm for `kg`, and in feet and inches for `lb`. */
export type BodyFormValues = Record<'age' | 'height' | 'heightInches' | 'weight', string>;

function createRangeSchema(min: number, max: number, message: string): z.ZodType<number, string> {
  return z
    .string()
    .transform(parseDecimal)
    .pipe(z.number(message).min(min, message).max(max, message));
}

/** Its messages are shown to the user. */
export function createBodyFormSchema(unit: WeightUnit): z.ZodType<BodyMeasurements> {
  const isMetric = unit === 'kg';
  return z
    .object({
      age: createRangeSchema(10, 100, 'Enter an age between 10 and 100'),
      height: isMetric
        ? createRangeSchema(100, 230, 'Enter a height between 100 and 230 cm')
        : createRangeSchema(4, 7, 'Enter 4 to 7 feet').refine(Number.isInteger, 'Enter whole feet'),
      heightInches: z
        .string()
        .transform((text) => text.trim() || '0')
        .pipe(createRangeSchema(0, 11.9, 'Enter 0 to 11 inches')),
      weight: createWeightTextSchema(unit),
    })
    .transform(({ age, height, heightInches, weight }) => ({
      ageYears: age,
      heightCm: isMetric ? height : (height * INCHES_PER_FOOT + heightInches) * CM_PER_INCH,
      weightKg: weight,
    }));
}
