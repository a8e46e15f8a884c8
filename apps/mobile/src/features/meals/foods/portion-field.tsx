import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useFormatter } from '../../../format/formatter';
import { useFoodCatalogue } from '../../../services/use-food-catalogue';
import { Chip } from '../../../ui/chip';
import { Column, Row } from '../../../ui/layout';
import { TextField } from '../../../ui/text-field';
import { getItemFood } from '../get-item-food';
import { applyPortionText, type ItemFormValues } from './item-form-values';

const MULTIPLES = [
  { label: 'Half', factor: 0.5 },
  { label: 'Double', factor: 2 },
];

export function PortionField(): ReactNode {
  const formatter = useFormatter();
  const { values, errors, setValues } = useFormikContext<ItemFormValues>();
  const { item } = values;
  const food = getItemFood(useFoodCatalogue(), item);

  function changeText(text: string): void {
    void setValues(applyPortionText(values, text, formatter));
  }

  function selectPortion(portionG: number): void {
    changeText(formatter.formatInputNumber(portionG, 1));
  }

  return (
    <Column gap="sm">
      <TextField
        label="Weight"
        suffix="g"
        keyboardType="decimal-pad"
        selectTextOnFocus
        value={values.portionG}
        onChangeText={changeText}
        error={errors.portionG}
      />
      {values.isScaledByPortion && (
        <Row isWrapping>
          {food?.portions.map(({ label, grams }) => (
            <Chip
              key={`${label} ${grams}`}
              label={label}
              role="radio"
              isSelected={grams === item.portionG}
              onPress={() => selectPortion(grams)}
            />
          ))}
          {MULTIPLES.map(({ label, factor }) => (
            <Chip key={label} label={label} onPress={() => selectPortion(item.portionG * factor)} />
          ))}
        </Row>
      )}
    </Column>
  );
}
