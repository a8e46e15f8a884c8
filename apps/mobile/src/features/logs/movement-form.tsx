import { movementFormSchema, type LogEntryOf } from '@pcos/core';
import { uniqBy } from 'es-toolkit';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { createSave } from '../../sync/record-write';
import { FormTextField } from '../../ui/form';
import { SuggestionChips } from '../../ui/suggestion-chips';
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

interface MovementFieldValues {
  name: string;
  durationMinutes: string;
}

/** `recentEntries` are latest first. */
function MovementFields({ recentEntries }: { recentEntries: LogEntryOf<'movement'>[] }): ReactNode {
  const { values, setValues } = useFormikContext<MovementFieldValues>();
  const names = [...recentEntries.map(({ name }) => name), ...DEFAULT_NAMES];
  const suggestedNames = uniqBy(names, (name) => name.toLowerCase()).slice(0, SUGGESTION_COUNT);

  /** Fills empty minutes with those of the activity's latest entry. */
  function selectActivity(name: string): Promise<unknown> {
    const lastMinutes = recentEntries.find((entry) => entry.name === name)?.durationMinutes;
    const durationMinutes = values.durationMinutes || String(lastMinutes ?? '');
    return setValues({ ...values, name, durationMinutes });
  }

  return (
    <>
      <FormTextField name="name" label="Activity" placeholder="Choose one or type your own" />
      <SuggestionChips
        name="name"
        label="Suggested activities"
        suggestions={suggestedNames}
        onChange={selectActivity}
      />
      <FormTextField name="durationMinutes" label="Minutes" suffix="min" inputMode="numeric" />
      <SuggestionChips
        name="durationMinutes"
        label="Suggested durations"
        suggestions={SUGGESTED_MINUTES}
        suffix=" min"
      />
    </>
  );
}

export function MovementForm(props: LogFormProps<LogEntryOf<'movement'>>): ReactNode {
  const { entry } = props;
  const recentEntries = useRecentLogEntries('movement', RECENT_MOVEMENT_DAY_COUNT);
  if (!recentEntries) return null;
  const initialFields: MovementFieldValues = {
    name: entry?.name ?? '',
    durationMinutes: entry ? String(entry.durationMinutes) : '',
  };
  return (
    <EntryForm
      {...props}
      initialFields={initialFields}
      createSchema={() => movementFormSchema}
      createWrites={(movement, base) => [
        createSave('logEntry', { ...base, type: 'movement', ...movement }),
      ]}
    >
      <MovementFields recentEntries={recentEntries} />
    </EntryForm>
  );
}
