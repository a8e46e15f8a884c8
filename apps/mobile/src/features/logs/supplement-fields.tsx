import { timeOfDaySchema, type TimeOfDay } from '@pcos/core';
import { useField } from 'formik';
import type { ReactNode } from 'react';
import { CheckboxChips } from '../../ui/checkbox-chips';
import { FormTextField } from '../../ui/form';
import { Overline } from '../../ui/headers';
import { Text } from '../../ui/text';
import { TIME_OF_DAY_NAMES } from './log-labels';

export function NameAndDoseFields(): ReactNode {
  return (
    <>
      <FormTextField
        name="name"
        label="Supplement or medicine"
        placeholder="Its name"
        autoCorrect={false}
      />
      <FormTextField
        name="dose"
        label="Dose (optional)"
        placeholder="As on the label"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}

export function TimesOfDayField(): ReactNode {
  const [{ value: timesOfDay }, , { setValue }] = useField<TimeOfDay[]>('timesOfDay');
  const setTimesInDayOrder = (times: TimeOfDay[]): Promise<unknown> =>
    setValue(timeOfDaySchema.options.filter((time) => times.includes(time)));
  return (
    <>
      <Overline>When you take it</Overline>
      <CheckboxChips
        options={timeOfDaySchema.options}
        labels={TIME_OF_DAY_NAMES}
        selectedValues={timesOfDay}
        onChange={setTimesInDayOrder}
      />
      <Text variant="caption" color="textMuted">
        Choose none if you take it as needed.
      </Text>
    </>
  );
}
