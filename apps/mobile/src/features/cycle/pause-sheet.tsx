import { pauseReasonSchema, pauseSchema, type Pause } from '@pcos/core';
import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useDeleteRecord, useWriteRecords } from '../../account/use-write-records';
import { createSave } from '../../sync/record-write';
import { validateWithSchema } from '../../ui/form';
import { FormSheet } from '../../ui/form-sheet';
import { RadioChips } from '../../ui/radio-chips';
import { SaveButtons } from '../../ui/save-buttons';
import { Text } from '../../ui/text';
import { PAUSE_NAMES } from './cycle-labels';
import { DateRangeCard } from './date-range-card';

const REASON_OPTIONS = pauseReasonSchema.options.map((value) => ({
  value,
  label: PAUSE_NAMES[value],
}));

interface PauseSheetProps {
  pause: Pause;
  isStored: boolean;
  onClose: () => void;
}

export function PauseSheet({ pause, isStored, onClose }: PauseSheetProps): ReactNode {
  const writeRecords = useWriteRecords();
  const deleteRecord = useDeleteRecord();
  const form = useFormik({
    initialValues: pause,
    validate: (draft) => validateWithSchema(pauseSchema, draft),
    async onSubmit(draft) {
      if (await writeRecords([createSave('pause', draft)])) onClose();
    },
  });
  const changePause = (changes: Partial<Pause>): void =>
    void form.setValues({ ...form.values, ...changes });

  async function deletePause(): Promise<void> {
    if (await deleteRecord('pause', pause, 'Pause deleted')) onClose();
  }

  return (
    <FormSheet
      title={isStored ? 'Edit pause' : 'Pause predictions'}
      form={form}
      footer={
        <SaveButtons
          isSaveDisabled={!form.isValid}
          onSave={form.submitForm}
          onDelete={isStored ? deletePause : undefined}
        />
      }
      onClose={onClose}
    >
      <Text color="textMuted">
        During a pause there are no predictions or late notices, and the gap stays out of your
        averages. You can still log everything.
      </Text>
      <RadioChips
        label="Reason"
        options={REASON_OPTIONS}
        value={form.values.reason}
        onChange={(reason) => changePause({ reason })}
      />
      <DateRangeCard
        range={form.values}
        openEndLabel="Not yet"
        canEndToday={isStored && pause.endDate === null}
        error={form.errors.endDate}
        onChange={changePause}
      />
    </FormSheet>
  );
}
