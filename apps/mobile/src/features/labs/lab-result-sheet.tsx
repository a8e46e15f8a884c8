import { calendarDateSchema, labResultSchema, type LabResult } from '@pcos/core';
import { useLocalSearchParams } from 'expo-router';
import { FormikProvider, useFormik, useFormikContext } from 'formik';
import { useState, type ReactNode } from 'react';
import { useEditableRecord } from '../../account/use-records';
import { useDeleteRecord, useWriteRecords } from '../../account/use-write-records';
import { useServices } from '../../services/services-context';
import { useToday } from '../../services/use-today';
import { createSave } from '../../sync/record-write';
import { Button, TextButton } from '../../ui/button';
import { Chip, ChipScroller } from '../../ui/chip';
import { DateChip } from '../../ui/date-chips';
import { FormTextField, validateWithSchema } from '../../ui/form';
import { Column, Row } from '../../ui/layout';
import { navigateBack } from '../../ui/navigate-back';
import { SheetBody, SheetFrame } from '../../ui/sheet';
import { DiscardChangesDialog, useLeaveGuard } from '../../ui/use-leave-guard';
import commonTests from './common-tests.json';

function SuggestionChips({
  field,
  texts,
}: {
  field: 'testName' | 'unit';
  texts: string[];
}): ReactNode {
  const { values, setFieldValue } = useFormikContext<LabResult>();
  if (texts.length === 0) return null;
  return (
    <ChipScroller>
      {texts.map((text) => (
        <Chip
          key={text}
          role="radio"
          label={text}
          isSelected={values[field] === text}
          onPress={() => setFieldValue(field, text)}
        />
      ))}
    </ChipScroller>
  );
}

function LabResultFields(): ReactNode {
  const { values, setFieldValue } = useFormikContext<LabResult>();
  const units = commonTests.find((test) => test.name === values.testName)?.units ?? [];
  return (
    <>
      <FormTextField name="testName" label="Test" />
      <SuggestionChips field="testName" texts={commonTests.map((test) => test.name)} />
      <Row gap="md" align="flex-start">
        <Column isFlexible>
          <FormTextField name="value" label="Result" keyboardType="numbers-and-punctuation" />
        </Column>
        <Column isFlexible>
          <FormTextField name="unit" label="Unit" autoCapitalize="none" autoCorrect={false} />
        </Column>
      </Row>
      <SuggestionChips field="unit" texts={units} />
      <FormTextField
        name="referenceRange"
        label="The lab's range (optional)"
        placeholder="As printed on the report"
      />
      <FormTextField name="note" label="Note (optional)" />
      <Row>
        <DateChip
          label="Date of the test"
          value={values.localDate}
          onChange={(date) => setFieldValue('localDate', date)}
        />
      </Row>
    </>
  );
}

function LabResultForm({
  initialResult,
  isStored,
}: {
  initialResult: LabResult;
  isStored: boolean;
}): ReactNode {
  const writeRecords = useWriteRecords();
  const deleteRecord = useDeleteRecord();
  const form = useFormik({
    initialValues: initialResult,
    validate: (result) => validateWithSchema(labResultSchema, result),
    async onSubmit(result): Promise<void> {
      if (await writeRecords([createSave('labResult', result)])) guard.leaveScreen();
    },
  });
  const guard = useLeaveGuard(form.dirty);

  async function deleteResult(): Promise<void> {
    if (await deleteRecord('labResult', initialResult, 'Result deleted')) guard.leaveScreen();
  }

  return (
    <FormikProvider value={form}>
      <SheetFrame title={isStored ? 'Edit lab result' : 'Add a lab result'} onClose={navigateBack}>
        <SheetBody
          footer={<Button label="Save" isDisabled={form.isSubmitting} onPress={form.submitForm} />}
        >
          <LabResultFields />
          {isStored && <TextButton label="Delete result" color="error" onPress={deleteResult} />}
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
  const storedResult = useEditableRecord('labResult', recordId);
  const [emptyResult] = useState<LabResult>(() => {
    const localDate = calendarDateSchema.safeParse(date).data ?? today;
    const emptyFields = { testName: '', value: '', unit: '', referenceRange: '', note: '' };
    return { id: createId(), localDate: localDate < today ? localDate : today, ...emptyFields };
  });
  if (storedResult === undefined) return null;
  return (
    <LabResultForm initialResult={storedResult ?? emptyResult} isStored={storedResult !== null} />
  );
}
