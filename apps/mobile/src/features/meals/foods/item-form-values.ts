import {
  estimateCalories,
  getMaxPortionG,
  getNutrientLimit,
  mapNutrientKeys,
  MAX_ITEM_GRAMS,
  nameSchema,
  NUTRIENT_KEYS,
  parseDecimal,
  resizeMealItem,
  type MealItem,
  type NutrientKey,
} from '@pcos/core';
import type { FormikErrors } from 'formik';
import type { Formatter } from '../../../format/formatter';

const MIN_PORTION_G = 0.1;
const DEFAULT_PORTION_G = 100;

export interface ItemFormValues extends Record<NutrientKey | 'name' | 'portionG', string> {
  /** The last valid value of each numeric field, unrounded, so that resizing loses no precision. */
  item: MealItem;
  /** False while the user copies a label, where the weight must not change the typed nutrients. */
  isScaledByPortion: boolean;
  isSavedAsCustomFood: boolean;
}

export function createBlankItem(name: string): MealItem {
  return { name, foodId: null, portionG: DEFAULT_PORTION_G, ...mapNutrientKeys(() => null) };
}

function formatNutrients(item: MealItem, formatter: Formatter): Record<NutrientKey, string> {
  return mapNutrientKeys((key) => {
    const amount = item[key];
    return amount === null ? '' : formatter.formatInputNumber(amount, key === 'calories' ? 0 : 1);
  });
}

export function createFormValues(
  item: MealItem,
  isScaledByPortion: boolean,
  formatter: Formatter,
): ItemFormValues {
  return {
    item,
    isScaledByPortion,
    isSavedAsCustomFood: false,
    name: item.name,
    portionG: formatter.formatInputNumber(item.portionG, 1),
    ...formatNutrients(item, formatter),
  };
}

function getPortionLimitG({ item, isScaledByPortion }: ItemFormValues): number {
  return isScaledByPortion ? getMaxPortionG(item) : MAX_ITEM_GRAMS;
}

function parseInRange(text: string, minimum: number, maximum: number): number | null {
  const value = parseDecimal(text);
  return value !== null && value >= minimum && value <= maximum ? value : null;
}

export function applyPortionText(
  values: ItemFormValues,
  text: string,
  formatter: Formatter,
): ItemFormValues {
  const portionG = parseInRange(text, MIN_PORTION_G, getPortionLimitG(values));
  const nextValues = { ...values, portionG: text };
  if (portionG === null) return nextValues;
  if (!values.isScaledByPortion) return { ...nextValues, item: { ...values.item, portionG } };
  const item = resizeMealItem(values.item, portionG);
  return { ...nextValues, item, ...formatNutrients(item, formatter) };
}

/** An empty `text` is an unknown value. */
export function applyNutrientText(
  values: ItemFormValues,
  key: NutrientKey,
  text: string,
): ItemFormValues {
  const item = { ...values.item, [key]: parseInRange(text, 0, getNutrientLimit(key)) };
  return { ...values, item, [key]: text };
}

/** For a form without a calorie field, so that the carb share follows edited macronutrients. */
export function applyEstimatedCalories(values: ItemFormValues): ItemFormValues {
  return { ...values, item: { ...values.item, calories: estimateCalories(values.item) } };
}

export function validateFormValues(values: ItemFormValues): FormikErrors<ItemFormValues> {
  const errors: FormikErrors<ItemFormValues> = {};
  const nameIssue = nameSchema.safeParse(values.name).error?.issues[0];
  if (nameIssue) errors.name = nameIssue.message;

  const portionLimitG = getPortionLimitG(values);
  if (parseInRange(values.portionG, MIN_PORTION_G, portionLimitG) === null) {
    errors.portionG = `Enter a weight from ${MIN_PORTION_G} to ${Math.floor(portionLimitG)} g`;
  }
  for (const key of NUTRIENT_KEYS) {
    const limit = getNutrientLimit(key);
    const isValid = values[key].trim() === '' || parseInRange(values[key], 0, limit) !== null;
    if (!isValid) errors[key] = `Enter a number from 0 to ${limit}`;
  }
  return errors;
}

/** A renamed food loses its `foodId`, so that recognition does not learn the wrong food. */
export function getFormItem({ item, name }: ItemFormValues): MealItem {
  const trimmedName = name.trim();
  return { ...item, name: trimmedName, foodId: trimmedName === item.name ? item.foodId : null };
}
