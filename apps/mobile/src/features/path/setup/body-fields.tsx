import {
  createBodyFormSchema,
  getTargetWeightKg,
  MIN_WEIGHT_GOAL_AGE_YEARS,
  type BodyFormValues,
} from '@pcos/core';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { useProfile } from '../../../account/profile-context';
import { Banner } from '../../../ui/banner';
import { validateWithSchema } from '../../../ui/form';
import { Column, Row } from '../../../ui/layout';
import { TextField } from '../../../ui/text-field';
import type { PreferenceFieldsProps } from '../../preferences';
import type { SetupAnswers } from './setup-answers';

const UNDER_AGE_MESSAGE =
  "Path doesn't plan weight change under 18. Go back to choose another goal, with the same meals and workouts.";
const LOW_WEIGHT_MESSAGE =
  "Path doesn't plan weight loss at this weight for your height. Go back to choose another goal, with the same meals and workouts.";

export function BodyFields({ values, onChange }: PreferenceFieldsProps<SetupAnswers>): ReactNode {
  const { weightUnit } = useProfile();
  const [focusedName, setFocusedName] = useState<keyof BodyFormValues | null>(null);
  const schema = createBodyFormSchema(weightUnit);
  const errors = validateWithSchema<BodyFormValues>(schema, values);
  const body = schema.safeParse(values).data;
  const isRefused = body && getTargetWeightKg(body, values.weekCount, values.pace) === null;

  function createField(name: keyof BodyFormValues, label: string, suffix: string): ReactNode {
    // The first digits of a valid number are usually out of range themselves.
    const isErrorVisible = values[name] !== '' && (name !== focusedName || values[name].length > 2);
    return (
      <TextField
        label={label}
        suffix={suffix}
        keyboardType={name === 'age' ? 'number-pad' : 'decimal-pad'}
        value={values[name]}
        error={isErrorVisible ? errors[name] : undefined}
        onChangeText={(text) => onChange({ [name]: text })}
        onFocus={() => setFocusedName(name)}
        onBlur={() => setFocusedName(null)}
      />
    );
  }

  return (
    <>
      {createField('age', 'Age', 'years')}
      {weightUnit === 'kg' ? (
        createField('height', 'Height', 'cm')
      ) : (
        <Row gap="md" align="flex-start">
          <Column isFlexible>{createField('height', 'Height, feet', 'ft')}</Column>
          <Column isFlexible>{createField('heightInches', 'Inches', 'in')}</Column>
        </Row>
      )}
      {createField('weight', 'Current weight', weightUnit)}
      {isRefused && (
        <Banner
          icon={Info}
          tone="water"
          message={
            body.ageYears < MIN_WEIGHT_GOAL_AGE_YEARS ? UNDER_AGE_MESSAGE : LOW_WEIGHT_MESSAGE
          }
        />
      )}
    </>
  );
}
