import type { Settings } from '@pcos/core';
import type { ReactNode } from 'react';
import { Card, ListCard } from '../../ui/card';
import { SegmentedControl } from '../../ui/segmented-control';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import type { PreferenceFieldsProps } from './preference-fields';

const WEIGHT_UNITS = [
  { value: 'kg', label: 'Kilograms' },
  { value: 'lb', label: 'Pounds' },
] as const;

const VOLUME_UNITS = [
  { value: 'ml', label: 'Millilitres' },
  { value: 'fl_oz', label: 'Fluid ounces' },
] as const;

const APPEARANCES = [
  { value: 'system', label: 'Auto' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

type DisplayFieldsProps = PreferenceFieldsProps<Settings>;

export function UnitFields({ values, onChange }: DisplayFieldsProps): ReactNode {
  return (
    <Card>
      <Text variant="bodyStrong">Units</Text>
      <SegmentedControl
        label="Weight unit"
        options={WEIGHT_UNITS}
        value={values.weightUnit}
        onChange={(weightUnit) => onChange({ weightUnit })}
      />
      <SegmentedControl
        label="Volume unit"
        options={VOLUME_UNITS}
        value={values.volumeUnit}
        onChange={(volumeUnit) => onChange({ volumeUnit })}
      />
    </Card>
  );
}

export function AppearanceField({ values, onChange }: DisplayFieldsProps): ReactNode {
  return (
    <Card>
      <Text variant="bodyStrong">Appearance</Text>
      <SegmentedControl
        label="Appearance"
        options={APPEARANCES}
        value={values.appearance}
        onChange={(appearance) => onChange({ appearance })}
      />
    </Card>
  );
}

export function HideNumbersFields({ values, onChange }: DisplayFieldsProps): ReactNode {
  return (
    <ListCard>
      <SwitchRow
        title="Hide calories"
        subtitle="Meals still show protein and fibre"
        isOn={values.hideCalories}
        onChange={(hideCalories) => onChange({ hideCalories })}
      />
      <SwitchRow
        title="Hide meal scores"
        subtitle="Log meals without a rating"
        isOn={values.hideMealScore}
        onChange={(hideMealScore) => onChange({ hideMealScore })}
      />
      <SwitchRow
        title="Hide weight"
        subtitle="No weight figures anywhere in the app"
        isOn={values.hideWeight}
        onChange={(hideWeight) => onChange({ hideWeight })}
      />
    </ListCard>
  );
}
