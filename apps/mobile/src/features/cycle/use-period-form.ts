import {
  extendPeriod,
  findOverlappingPeriod,
  findPeriodToExtend,
  MAX_NOTE_LENGTH,
  periodSchema,
  type CycleRecords,
  type Period,
} from '@pcos/core';
import { useFormik, type FormikErrors, type FormikProps } from 'formik';
import { useState } from 'react';
import { useWriteRecords } from '../../account/use-write-records';
import { useFormatter } from '../../format/formatter';
import { createDeletion, createSave, type RecordWrite } from '../../sync/record-write';
import { validateWithSchema } from '../../ui/form';

export interface ExtensionOffer {
  previousPeriod: Period;
  accept: () => Promise<void>;
  decline: () => Promise<void>;
  cancel: () => void;
}

interface PeriodFormState {
  form: FormikProps<Period>;
  /** Derived on each render, so that a rejected period shows its problem as it opens. */
  errors: FormikErrors<Period>;
  /** Set after Save when the period starts just after the previous one. */
  extensionOffer: ExtensionOffer | null;
}

function createPeriodSave(period: Period): RecordWrite {
  const { startDate, endDate, lastBleedingDate } = period;
  const isConfirmationCurrent = endDate === null && (lastBleedingDate ?? '') >= startDate;
  return createSave(
    'period',
    isConfirmationCurrent ? period : { ...period, lastBleedingDate: null },
  );
}

export function usePeriodForm(
  initialPeriod: Period,
  { periods, profile }: CycleRecords,
  onSaved: () => void,
): PeriodFormState {
  const writeRecords = useWriteRecords();
  const { formatDate } = useFormatter();
  const [previousPeriod, setPreviousPeriod] = useState<Period | null>(null);
  const storedPeriod = periods.find(({ id }) => id === initialPeriod.id);

  function validatePeriod(period: Period): FormikErrors<Period> {
    const overlapping = findOverlappingPeriod(periods, period);
    if (overlapping === null) return validateWithSchema(periodSchema, period);
    const date = formatDate(overlapping.startDate, 'longWithYear');
    return { startDate: `This overlaps the period that started on ${date}` };
  }

  async function saveWrites(writes: RecordWrite[]): Promise<void> {
    setPreviousPeriod(null);
    if (await writeRecords(writes)) onSaved();
  }

  const form = useFormik({
    initialValues: initialPeriod,
    validate: validatePeriod,
    async onSubmit(period) {
      const isStartNew = period.startDate !== storedPeriod?.startDate;
      const extendable =
        isStartNew && findPeriodToExtend(periods, period, profile.periodLengthDays);
      if (extendable) setPreviousPeriod(extendable);
      else await saveWrites([createPeriodSave(period)]);
    },
  });

  function mergeInto(period: Period): Promise<void> {
    const { id, flow, note } = form.values;
    const merged = {
      ...extendPeriod(period, form.values),
      flow: period.flow ?? flow,
      note: [period.note, note].filter(Boolean).join('\n').slice(0, MAX_NOTE_LENGTH),
    };
    // The deletion comes first, or the server would reject the merged period as an overlap.
    return saveWrites([createDeletion('period', id), createPeriodSave(merged)]);
  }

  const extensionOffer = previousPeriod && {
    previousPeriod,
    accept: () => mergeInto(previousPeriod),
    decline: () => saveWrites([createPeriodSave(form.values)]),
    cancel: () => setPreviousPeriod(null),
  };
  return { form, errors: validatePeriod(form.values), extensionOffer };
}
