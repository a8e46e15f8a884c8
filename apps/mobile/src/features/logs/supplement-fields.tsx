import { timeOfDaySchema, type TimeOfDay } from '@pcos/core';
import { useField } from 'formik';
import type { ReactNode } from 'react';
import { Chip } from '../../ui/chip';
import { FormTextField } from '../../ui/form';
import { Overline } from '../../ui/headers';
import { Row } from '../../ui/layout';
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
  const toggleTime = (toggledTime: TimeOfDay): Promise<unknown> =>
    setValue(
      timeOfDaySchema.options.filter(
        (time) => timesOfDay.includes(time) !== (time === toggledTime),
      ),
    );
  return (
    <>
      <Overline>When you take it</Overline>
      <Row isWrapping>
        {timeOfDaySchema.options.map((time) => (
          <Chip
            key={time}
            role="checkbox"
            label={TIME_OF_DAY_NAMES[time]}
            isSelected={timesOfDay.includes(time)}
            onPress={() => toggleTime(time)}
          />
        ))}
      </Row>
      <Text variant="caption" color="textMuted">
        Choose none if you take it as needed.
      </Text>
    </>
  );
}
