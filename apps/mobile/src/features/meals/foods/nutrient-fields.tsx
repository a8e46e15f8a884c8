import type { NutrientKey } from '@pcos/core';
import { chunk } from 'es-toolkit';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { Overline } from '../../../ui/headers';
import { Column, Row } from '../../../ui/layout';
import { TextField } from '../../../ui/text-field';
import { useHasLargeText } from '../../../ui/use-has-large-text';
import { NUTRIENT_LABELS } from '../describe-meal';
import { useVisibleNutrientKeys } from '../use-visible-nutrient-keys';
import { applyEstimatedCalories, applyNutrientText, type ItemFormValues } from './item-form-values';

const MACRONUTRIENT_KEYS: NutrientKey[] = ['carbsG', 'proteinG', 'fatG'];

export function NutrientFields(): ReactNode {
  const { values, errors, setValues } = useFormikContext<ItemFormValues>();
  const keys = useVisibleNutrientKeys();
  const columnCount = useHasLargeText() ? 1 : 2;

  function changeText(key: NutrientKey, text: string): void {
    const nextValues = applyNutrientText(values, key, text);
    const isEnergyEstimated = !keys.includes('calories') && MACRONUTRIENT_KEYS.includes(key);
    void setValues(isEnergyEstimated ? applyEstimatedCalories(nextValues) : nextValues);
  }

  return (
    <Column gap="sm">
      <Overline>In this portion</Overline>
      {chunk(keys, columnCount).map((rowKeys) => (
        <Row key={rowKeys.join()} gap="md" align="flex-start">
          {rowKeys.map((key) => (
            <Column key={key} isFlexible>
              <TextField
                label={NUTRIENT_LABELS[key]}
                suffix={key === 'calories' ? 'kcal' : 'g'}
                placeholder="Unknown"
                keyboardType="decimal-pad"
                selectTextOnFocus
                value={values[key]}
                onChangeText={(text) => changeText(key, text)}
                error={errors[key]}
              />
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}
