import {
  filterLogEntries,
  findNearestUncheckedTime,
  findSavedSupplement,
  supplementFormSchema,
  type LogEntryOf,
  type Supplement,
} from '@pcos/core';
import { router } from 'expo-router';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useServices } from '../../services/services-context';
import { createSave, type RecordWrite } from '../../sync/record-write';
import { TextButton } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { Overline } from '../../ui/headers';
import { Column, Row } from '../../ui/layout';
import { RadioChips } from '../../ui/radio-chips';
import { SwitchRow } from '../../ui/switch-row';
import { EntryForm, type EntryBase, type EntryContext, type LogFormProps } from './entry-form';
import { NameAndDoseFields, TimesOfDayField } from './supplement-fields';
import { useSavedSupplements } from './use-saved-supplements';

type SupplementFields = Omit<Supplement, 'id'> & { isAddedToList: boolean };

function SavedSupplementChips({ supplements }: { supplements: Supplement[] }): ReactNode {
  const { values, setValues } = useFormikContext<SupplementFields>();
  if (supplements.length === 0) return null;
  return (
    <Column>
      <Row justify="space-between">
        <Overline>Your list</Overline>
        <TextButton label="Edit list" onPress={() => router.replace('/supplements')} />
      </Row>
      <RadioChips
        label="Your list"
        options={supplements.map((supplement) => ({ value: supplement, label: supplement.name }))}
        value={findSavedSupplement(supplements, values) ?? null}
        onChange={({ name, dose }) => setValues({ ...values, name, dose })}
      />
    </Column>
  );
}

function AddToListFields({ supplements }: { supplements: Supplement[] }): ReactNode {
  const { values, setFieldValue } = useFormikContext<SupplementFields>();
  if (findSavedSupplement(supplements, values)) return null;
  return (
    <>
      <ListCard>
        <SwitchRow
          title="Add to my list"
          subtitle="Tick it off on Today with one tap"
          isOn={values.isAddedToList}
          onChange={(isOn) => setFieldValue('isAddedToList', isOn)}
        />
      </ListCard>
      {values.isAddedToList && <TimesOfDayField />}
    </>
  );
}

export function SupplementForm(props: LogFormProps<LogEntryOf<'supplement'>>): ReactNode {
  const { entry } = props;
  const { createId } = useServices();
  const supplements = useSavedSupplements();
  if (!supplements) return null;

  const createWrites = (
    output: Omit<Supplement, 'id'>,
    base: EntryBase,
    { fields, otherEntries }: EntryContext<SupplementFields>,
  ): RecordWrite[] => {
    const { name, dose } = output;
    const logged = { ...base, type: 'supplement', name, dose } as const;
    if (entry?.name === name && entry.localDate === base.localDate) {
      return [createSave('logEntry', { ...entry, ...logged })];
    }
    const saved = findSavedSupplement(supplements, output);
    const supplement = saved ?? (fields.isAddedToList ? { ...output, id: createId() } : null);
    if (!supplement) {
      return [createSave('logEntry', { ...logged, supplementId: null, timeOfDay: null })];
    }
    const dayEntries = filterLogEntries(otherEntries, 'supplement');
    const timeOfDay = findNearestUncheckedTime(dayEntries, supplement, base);
    return [
      ...(saved ? [] : [createSave('supplement', supplement)]),
      createSave('logEntry', {
        ...logged,
        name: supplement.name,
        supplementId: supplement.id,
        timeOfDay,
      }),
    ];
  };

  const initialFields: SupplementFields = {
    name: entry?.name ?? '',
    dose: entry?.dose ?? '',
    timesOfDay: [],
    isAddedToList: false,
  };
  return (
    <EntryForm
      {...props}
      initialFields={initialFields}
      createSchema={() => supplementFormSchema}
      createWrites={createWrites}
    >
      {!entry && <SavedSupplementChips supplements={supplements} />}
      <NameAndDoseFields />
      {!entry && <AddToListFields supplements={supplements} />}
    </EntryForm>
  );
}
