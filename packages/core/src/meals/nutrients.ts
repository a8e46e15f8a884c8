import { sumBy } from 'es-toolkit';
import { z } from 'zod';

export const MAX_ITEM_CALORIES = 50_000;
export const MAX_ITEM_GRAMS = 5000;
export const CALORIES_PER_GRAM = { carbs: 4, protein: 4, fat: 9 } as const;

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

/** Returns the energy of the macronutrients by the Atwater factors; `null` if one is unknown. */
export function estimateCalories({ carbsG, proteinG, fatG }: Nutrients): number | null {
  if (carbsG === null || proteinG === null || fatG === null) return null;
  const { carbs, protein, fat } = CALORIES_PER_GRAM;
  return Math.min(carbs * carbsG + protein * proteinG + fat * fatG, MAX_ITEM_CALORIES);
}
