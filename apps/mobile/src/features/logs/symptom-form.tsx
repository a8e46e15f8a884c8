import {
  createSymptomFormSchema,
  filterLogEntries,
  rankSymptoms,
  type LogEntry,
  type LogEntryOf,
  type SymptomFormValues,
} from '@pcos/core';
import { differenceBy, pick } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useRecords } from '../../account/use-records';
import { useServices } from '../../services/services-context';
import { createDeletion, createSave, type RecordWrite } from '../../sync/record-write';
import { EntryForm, type EntryBase, type EntryContext, type LogFormProps } from './entry-form';
import { SymptomFields } from './symptom-fields';
import { useRecentLogEntries } from './use-recent-log-entries';

const RECENT_SYMPTOM_DAY_COUNT = 180;

export function SymptomForm(props: LogFormProps<LogEntryOf<'symptom' | 'no_symptoms'>>): ReactNode {
  const { entry } = props;
  const { createId } = useServices();
  const recentEntries = useRecentLogEntries('symptom', RECENT_SYMPTOM_DAY_COUNT);
  const customSymptoms = useRecords('customSymptom');
  if (!recentEntries || !customSymptoms) return null;
  const editedSymptom = entry?.type === 'symptom' ? entry : undefined;

  function createEntries(
    { symptoms, hasNoSymptoms }: SymptomFormValues,
    base: EntryBase,
  ): LogEntry[] {
    if (hasNoSymptoms) return [{ ...base, type: 'no_symptoms' }];
    return symptoms.map((symptom) => {
      const id = symptom.symptomKey === editedSymptom?.symptomKey ? base.id : createId();
      return { ...base, id, type: 'symptom', ...symptom };
    });
  }

  /** The saved entries replace the edited one and any "No symptoms" of their date. */
  function createWrites(
    values: SymptomFormValues,
    base: EntryBase,
    { otherEntries }: EntryContext<SymptomFormValues>,
  ): RecordWrite[] {
    const entries = createEntries(values, base);
    const checkIns = filterLogEntries(otherEntries, 'no_symptoms');
    const replacedEntries = differenceBy(
      entry ? [entry, ...checkIns] : checkIns,
      entries,
      ({ id }) => id,
    );
    return [
      ...entries.map((savedEntry) => createSave('logEntry', savedEntry)),
      ...replacedEntries.map(({ id }) => createDeletion('logEntry', id)),
    ];
  }

  return (
    <EntryForm
      {...props}
      initialFields={{
        symptoms: editedSymptom ? [pick(editedSymptom, ['symptomKey', 'severity'])] : [],
        hasNoSymptoms: entry?.type === 'no_symptoms',
      }}
      createSchema={({ otherEntries }) => createSymptomFormSchema(otherEntries)}
      createWrites={createWrites}
    >
      <SymptomFields
        usages={rankSymptoms(recentEntries)}
        customSymptoms={customSymptoms}
        editedKey={editedSymptom?.symptomKey}
      />
    </EntryForm>
  );
}
