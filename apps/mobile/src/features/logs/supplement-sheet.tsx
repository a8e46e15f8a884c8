import { supplementFormSchema, type Supplement } from '@pcos/core';
import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useDeleteRecord, useWriteRecords } from '../../account/use-write-records';
import { createSave } from '../../sync/record-write';
import { validateWithSchema } from '../../ui/form';
import { FormSheet } from '../../ui/form-sheet';
import { SaveButtons } from '../../ui/save-buttons';
import { NameAndDoseFields, TimesOfDayField } from './supplement-fields';

interface SupplementSheetProps {
  supplement: Supplement;
  isNew: boolean;
  onClose: () => void;
}

/** Edits one item of the saved list. Entries that are already logged keep their name and dose. */
export function SupplementSheet({ supplement, isNew, onClose }: SupplementSheetProps): ReactNode {
  const writeRecords = useWriteRecords();
  const deleteRecord = useDeleteRecord();
  const form = useFormik({
    initialValues: supplement,
    validateOnMount: true,
    validate: (values) => validateWithSchema(supplementFormSchema, values),
    onSubmit: async (values) => {
      if (await writeRecords([createSave('supplement', values)])) onClose();
    },
  });

  async function deleteSupplement(): Promise<void> {
    onClose();
    await deleteRecord('supplement', supplement, `${supplement.name} removed from your list`);
  }

  return (
    <FormSheet
      title={isNew ? 'Add to your list' : 'Edit item'}
      form={form}
      footer={
        <SaveButtons
          isSaveDisabled={!form.isValid}
          onSave={form.submitForm}
          onDelete={isNew ? undefined : deleteSupplement}
        />
      }
      onClose={onClose}
    >
      <NameAndDoseFields />
      <TimesOfDayField />
    </FormSheet>
  );
}
