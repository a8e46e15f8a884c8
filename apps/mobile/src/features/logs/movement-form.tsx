import { movementFormSchema, type LogEntryOf } from '@pcos/core';
import { uniqBy } from 'es-toolkit';
import { useField } from 'formik';
import type { ReactNode } from 'react';
import { createSave } from '../../sync/record-write';
import { Chip } from '../../ui/chip';
import { FormTextField } from '../../ui/form';
import { Row } from '../../ui/layout';
import { EntryForm, type LogFormProps } from './entry-form';
import { useRecentLogEntries } from './use-recent-log-entries';

const RECENT_MOVEMENT_DAY_COUNT = 90;
const SUGGESTION_COUNT = 8;
const DEFAULT_NAMES = [
  'Walking',
  'Yoga',
  'Strength training',
  'Running',
  'Cycling',
  'Swimming',
  'Pilates',
  'Dancing',
];
const SUGGESTED_MINUTES = ['15', '30', '45', '60'];

interface SuggestionChipsProps {
  /** The text field that a chip fills. */
  name: string;
  values: string[];
  suffix?: string;
}

function SuggestionChips({ name, values, suffix = '' }: SuggestionChipsProps): ReactNode {
  const [field, , { setValue }] = useField<string>(name);
  return (
    <Row isWrapping>
      {values.map((value) => (
        <Chip
          key={value}
          role="radio"
          label={`${value}${suffix}`}
          isSelected={value === field.value}
          onPress={() => setValue(value)}
        />
      ))}
    </Row>
  );
}

export function MovementForm(props: LogFormProps<LogEntryOf<'movement'>>): ReactNode {
  const { entry } = props;
  const recentEntries = useRecentLogEntries('movement', RECENT_MOVEMENT_DAY_COUNT);
  if (!recentEntries) return null;
  const names = [...recentEntries.map(({ name }) => name), ...DEFAULT_NAMES];
  const suggestedNames = uniqBy(names, (name) => name.toLowerCase()).slice(0, SUGGESTION_COUNT);
  return (
    <EntryForm
      {...props}
      initialFields={{
        name: entry?.name ?? '',
        durationMinutes: entry ? String(entry.durationMinutes) : '',
      }}
      createSchema={() => movementFormSchema}
      createWrites={(movement, base) => [
        createSave('logEntry', { ...base, type: 'movement', ...movement }),
      ]}
    >
      <FormTextField name="name" label="Activity" placeholder="Choose one or type your own" />
      <SuggestionChips name="name" values={suggestedNames} />
      <FormTextField name="durationMinutes" label="Minutes" suffix="min" inputMode="numeric" />
      <SuggestionChips name="durationMinutes" values={SUGGESTED_MINUTES} suffix=" min" />
    </EntryForm>
  );
}
