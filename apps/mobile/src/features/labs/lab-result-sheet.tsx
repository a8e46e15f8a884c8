import { calendarDateSchema, labResultSchema, type CalendarDate, type LabResult } from '@pcos/core';
import { useLocalSearchParams } from 'expo-router';
import { FormikProvider, useFormik } from 'formik';
import Check from 'lucide-react-native/icons/check';
import { useRef, useState, type ReactNode } from 'react';
import { useEditableRecord } from '../../account/use-records';
import { useDeleteRecord, useWriteRecords } from '../../account/use-write-records';
import { useServices } from '../../services/services-context';
import { useToday } from '../../services/use-today';
import { createSave } from '../../sync/record-write';
import { Banner } from '../../ui/banner';
import { TextButton } from '../../ui/button';
import { validateWithSchema } from '../../ui/form';
import { navigateBack } from '../../ui/navigate-back';
import { SaveButtons } from '../../ui/save-buttons';
import { SheetBody, SheetFrame } from '../../ui/sheet';
import { DiscardChangesDialog, useLeaveGuard } from '../../ui/use-leave-guard';
import { LockedEntryNotice, useHistoryLock } from '../logs';
import { LabResultFields } from './lab-result-fields';

const EDIT_TITLE = 'Edit lab result';

function createEmptyResult(id: string, localDate: CalendarDate): LabResult {
  return { id, localDate, testName: '', value: '', unit: '', referenceRange: '', note: '' };
}

interface LabResultFormProps {
  initialResult: LabResult;
  isStored: boolean;
}

function LabResultForm({ initialResult, isStored }: LabResultFormProps): ReactNode {
  const { createId, playHaptic } = useServices();
  const writeRecords = useWriteRecords();
  const deleteRecord = useDeleteRecord();
  const [lastSavedName, setLastSavedName] = useState<string | null>(null);
  const shouldAddAnother = useRef(false);
  const form = useFormik({
    initialValues: initialResult,
    validate: (result) => validateWithSchema(labResultSchema, result),
    async onSubmit(result, { resetForm }): Promise<void> {
      if (!(await writeRecords([createSave('labResult', result)]))) return;
      playHaptic();
      if (shouldAddAnother.current) {
        setLastSavedName(result.testName);
        resetForm({ values: createEmptyResult(createId(), result.localDate) });
      } else {
        guard.leaveScreen();
      }
    },
  });
  const guard = useLeaveGuard(form.dirty);

  function submitResult({ isAddingAnother }: { isAddingAnother: boolean }): Promise<void> {
    shouldAddAnother.current = isAddingAnother;
    return form.submitForm();
  }

  async function deleteResult(): Promise<void> {
    if (await deleteRecord('labResult', initialResult, 'Result deleted')) guard.leaveScreen();
  }

  const footer = (
    <SaveButtons
      isSaveDisabled={form.isSubmitting}
      onSave={() => submitResult({ isAddingAnother: false })}
      onDelete={isStored ? deleteResult : undefined}
    />
  );
  return (
    <FormikProvider value={form}>
      <SheetFrame
        title={isStored ? EDIT_TITLE : 'Add a lab result'}
        closeLabel={lastSavedName === null ? 'Cancel' : 'Close'}
        onClose={navigateBack}
      >
        <SheetBody key={form.values.id} footer={footer}>
          {lastSavedName !== null && (
            <Banner icon={Check} tone="primary" message={`${lastSavedName} saved`} />
          )}
          <LabResultFields />
          {!isStored && (
            <TextButton
              label="Save and add another"
              isDisabled={form.isSubmitting}
              onPress={() => submitResult({ isAddingAnother: true })}
            />
          )}
        </SheetBody>
        <DiscardChangesDialog request={guard.request} />
      </SheetFrame>
    </FormikProvider>
  );
}

export function LabResultSheet(): ReactNode {
  const { recordId, date } = useLocalSearchParams<{ recordId?: string; date?: string }>();
  const { createId } = useServices();
  const today = useToday();
  const { isRecordLocked } = useHistoryLock();
  const storedResult = useEditableRecord('labResult', recordId);
  const [emptyResult] = useState(() => {
    const localDate = calendarDateSchema.safeParse(date).data ?? today;
    return createEmptyResult(createId(), localDate < today ? localDate : today);
  });
  if (storedResult === undefined) return null;
  if (storedResult !== null && isRecordLocked(storedResult)) {
    return (
      <SheetFrame title={EDIT_TITLE} onClose={navigateBack}>
        <LockedEntryNotice />
      </SheetFrame>
    );
  }
  return (
    <LabResultForm initialResult={storedResult ?? emptyResult} isStored={storedResult !== null} />
  );
}
