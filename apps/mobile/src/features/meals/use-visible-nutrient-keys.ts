import { NUTRIENT_KEYS, type NutrientKey } from '@pcos/core';
import { useSettings } from '../../account/settings-context';

export function useVisibleNutrientKeys(): NutrientKey[] {
  const { hideCalories } = useSettings();
  return NUTRIENT_KEYS.filter((key) => !(hideCalories && key === 'calories'));
}
