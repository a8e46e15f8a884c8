import { pauseReasonSchema, pauseSchema, type Pause } from '@pcos/core';
import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useDeleteRecord, useWriteRecords } from '../../account/use-write-records';
import { createSave } from '../../sync/record-write';
import { Button, TextButton } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { validateWithSchema } from '../../ui/form';
import { Row } from '../../ui/layout';
import { Sheet, SheetBody } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { PAUSE_NAMES } from './cycle-labels';
import { DateRangeCard } from './date-range-card';

interface PauseSheetProps {
  pause: Pause;
  isStored: boolean;
  onClose: () => void;
}

export function PauseSheet({ pause, isStored, onClose }: PauseSheetProps): ReactNode {
  const writeRecords = useWriteRecords();
  const deleteRecord = useDeleteRecord();
  const { values, errors, isValid, setValues, submitForm } = useFormik({
    initialValues: pause,
    validate: (draft) => validateWithSchema(pauseSchema, draft),
    async onSubmit(draft) {
      if (await writeRecords([createSave('pause', draft)])) onClose();
    },
  });

  async function deletePause(): Promise<void> {
    if (await deleteRecord('pause', pause, 'Pause deleted')) onClose();
  }

  return (
    <Sheet title={isStored ? 'Edit pause' : 'Pause predictions'} onClose={onClose}>
      <SheetBody footer={<Button label="Save" isDisabled={!isValid} onPress={submitForm} />}>
        <Text color="textMuted">
          During a pause there are no predictions or late notices, and the gap stays out of your
          averages. You can still log everything.
        </Text>
        <Row isWrapping role="radiogroup" aria-label="Reason">
          {pauseReasonSchema.options.map((reason) => (
            <Chip
              key={reason}
              role="radio"
              label={PAUSE_NAMES[reason]}
              isSelected={values.reason === reason}
              onPress={() => setValues({ ...values, reason })}
            />
          ))}
        </Row>
        <DateRangeCard
          range={values}
          openEndLabel="Not yet"
          error={errors.endDate}
          onChange={(changes) => setValues({ ...values, ...changes })}
        />
        {isStored && <TextButton label="Delete pause" color="error" onPress={deletePause} />}
      </SheetBody>
    </Sheet>
  );
}
