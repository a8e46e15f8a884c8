import { sumBy } from 'es-toolkit';
import { z } from 'zod';

export const MAX_ITEM_CALORIES = 50_000;
export const MAX_ITEM_GRAMS = 5000;

const gramsSchema = z.number().min(0).max(MAX_ITEM_GRAMS).nullable();

export const nutrientsSchema = z.object({
  calories: z.number().min(0).max(MAX_ITEM_CALORIES).nullable(),
  carbsG: gramsSchema,
  proteinG: gramsSchema,
  fatG: gramsSchema,
  fibreG: gramsSchema,
  addedSugarG: gramsSchema,
});

/** `null` is an unknown value, which is not the same as 0. */
export type Nutrients = z.infer<typeof nutrientsSchema>;
export type NutrientKey = keyof Nutrients;
export type NutrientAmounts = Record<NutrientKey, number>;

export const NUTRIENT_KEYS = nutrientsSchema.keyof().options;

export interface NutrientTotals {
  /** Sums of the known values. */
  amounts: NutrientAmounts;
  /** Nutrients that are unknown for at least one item; their amounts are lower bounds. */
  incompleteKeys: NutrientKey[];
}

export function mapNutrientKeys<Value>(
  getValue: (key: NutrientKey) => Value,
): Record<NutrientKey, Value> {
  return {
    calories: getValue('calories'),
    carbsG: getValue('carbsG'),
    proteinG: getValue('proteinG'),
    fatG: getValue('fatG'),
    fibreG: getValue('fibreG'),
    addedSugarG: getValue('addedSugarG'),
  };
}

export function scaleNutrients(nutrients: Nutrients, factor: number): Nutrients {
  return mapNutrientKeys((key) => {
    const amount = nutrients[key];
    return amount === null ? null : amount * factor;
  });
}

export function sumNutrients(items: readonly Nutrients[]): NutrientTotals {
  return {
    amounts: mapNutrientKeys((key) => sumBy(items, (item) => item[key] ?? 0)),
    incompleteKeys: NUTRIENT_KEYS.filter((key) => items.some((item) => item[key] === null)),
  };
}
