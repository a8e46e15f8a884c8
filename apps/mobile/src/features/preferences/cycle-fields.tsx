import {
  MAX_STATED_CYCLE_LENGTH_DAYS,
  MAX_STATED_PERIOD_LENGTH_DAYS,
  MIN_STATED_CYCLE_LENGTH_DAYS,
  VARIABLE_CYCLE_LENGTH_DAYS,
  type CycleProfile,
} from '@pcos/core';
import type { ReactNode } from 'react';
import { formatCount } from '../../format/format-count';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { SegmentedControl } from '../../ui/segmented-control';
import { Stepper } from '../../ui/stepper';
import { Text } from '../../ui/text';
import type { PreferenceFieldsProps } from './preference-fields';

const VARIABILITY_OPTIONS = [
  { value: true, label: 'It varies' },
  { value: false, label: 'Fairly steady' },
];

interface DayStepperProps {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  onChange: (value: number) => unknown;
}

function DayStepper({ label, value, minimum, maximum, onChange }: DayStepperProps): ReactNode {
  return (
    <Stepper
      label={label}
      valueText={formatCount(value, 'day')}
      onDecrease={value > minimum ? () => onChange(value - 1) : null}
      onIncrease={value < maximum ? () => onChange(value + 1) : null}
    />
  );
}

export function CycleFields({ values, onChange }: PreferenceFieldsProps<CycleProfile>): ReactNode {
  function changeVariability(isCycleLengthVariable: boolean): void {
    const cycleLengthDays = isCycleLengthVariable
      ? VARIABLE_CYCLE_LENGTH_DAYS
      : values.cycleLengthDays;
    onChange({ isCycleLengthVariable, cycleLengthDays });
  }

  return (
    <>
      <Card>
        <Column>
          <Text variant="bodyStrong">How long is your cycle?</Text>
          <Text variant="caption" color="textMuted">
            From the first day of one period to the first day of the next
          </Text>
        </Column>
        <SegmentedControl
          label="Cycle length"
          options={VARIABILITY_OPTIONS}
          value={values.isCycleLengthVariable}
          onChange={changeVariability}
        />
        {!values.isCycleLengthVariable && (
          <DayStepper
            label="cycle length"
            value={values.cycleLengthDays}
            minimum={MIN_STATED_CYCLE_LENGTH_DAYS}
            maximum={MAX_STATED_CYCLE_LENGTH_DAYS}
            onChange={(cycleLengthDays) => onChange({ cycleLengthDays })}
          />
        )}
      </Card>
      <Card>
        <Text variant="bodyStrong">How long do you usually bleed?</Text>
        <DayStepper
          label="period length"
          value={values.periodLengthDays}
          minimum={1}
          maximum={MAX_STATED_PERIOD_LENGTH_DAYS}
          onChange={(periodLengthDays) => onChange({ periodLengthDays })}
        />
      </Card>
    </>
  );
}
