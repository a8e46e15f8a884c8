import {
  createEntryTimeOnDate,
  noteFormSchema,
  validateEntryTime,
  type CalendarDate,
  type EntryTime,
  type LogEntry,
} from '@pcos/core';
import { pick } from 'es-toolkit';
import { FormikProvider, useFormik } from 'formik';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { toast } from 'sonner-native';
import type { z } from 'zod';
import { useWriteRecords } from '../../account/use-write-records';
import { useFormatter } from '../../format/formatter';
import { useServices } from '../../services/services-context';
import { useToday } from '../../services/use-today';
import type { RecordWrite } from '../../sync/record-write';
import { validateWithSchema } from '../../ui/form';
import { SheetBody } from '../../ui/sheet';
import { EntryFooter, type EntryDetails } from './entry-footer';
import { useReadDayLogEntries } from './use-day-log-entries';

/** What the Log sheet passes to each of its forms. */
export interface LogFormProps<Entry extends LogEntry = LogEntry> {
  /** The entry to edit. */
  entry?: Entry;
  /** The date of a new entry. Defaults to today. */
  date?: CalendarDate;
  onSaved: () => void;
  onDelete?: () => unknown;
  onDirtyChange: (isDirty: boolean) => void;
}

export interface EntryContext<Fields> {
  fields: Fields;
  /** The other entries of the chosen date. */
  otherEntries: LogEntry[];
}

/** What every type of entry has. */
export type EntryBase = EntryTime & { id: string; note: string };

interface EntryFormProps<Fields, Output> extends LogFormProps {
  initialFields: Fields;
  createSchema: (context: EntryContext<Fields>) => z.ZodType<Output>;
  createWrites: (output: Output, base: EntryBase, context: EntryContext<Fields>) => RecordWrite[];
  /** The fields, bound through formik's context. */
  children: ReactNode;
}

/** Adds the time, the note, validation and saving to the fields of one type of entry. */
export function EntryForm<Fields extends object, Output>(
  props: EntryFormProps<Fields, Output>,
): ReactNode {
  type Values = Fields & EntryDetails;
  const { entry, createSchema, createWrites, onDirtyChange } = props;
  const { clock, createId, playHaptic } = useServices();
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  const readDayLogEntries = useReadDayLogEntries();
  const writeRecords = useWriteRecords();
  const [newTime] = useState(() => createEntryTimeOnDate(clock.getTime(), props.date));
  // Stays set after a save, because the sheet takes taps until it has closed.
  const isSaveStarted = useRef(false);

  async function readContext(fields: Values): Promise<EntryContext<Fields>> {
    const dayEntries = await readDayLogEntries(fields.time.localDate);
    return { fields, otherEntries: dayEntries.filter(({ id }) => id !== entry?.id) };
  }

  async function validateValues(values: Values): Promise<object> {
    const timeError = validateEntryTime(values.time, clock.getTime(), entry);
    return {
      ...validateWithSchema<object>(createSchema(await readContext(values)), values),
      ...validateWithSchema<object>(noteFormSchema, values),
      ...(timeError !== undefined && { time: timeError }),
    };
  }

  async function saveValues(values: Values): Promise<void> {
    const context = await readContext(values);
    if (isSaveStarted.current) return;
    const base = { ...values.time, id: entry?.id ?? createId(), note: values.note };
    const writes = createWrites(createSchema(context).parse(values), base, context);
    isSaveStarted.current = true;
    if (!(await writeRecords(writes))) {
      isSaveStarted.current = false;
      return;
    }
    playHaptic();
    if (base.localDate !== today) toast(`Saved: ${formatRelativeDate(base.localDate, today)}`);
    props.onSaved();
  }

  const form = useFormik<Values>({
    initialValues: {
      ...props.initialFields,
      time: entry ? pick(entry, ['loggedAt', 'localDate', 'utcOffsetMinutes']) : newTime,
      note: entry?.note ?? '',
    },
    enableReinitialize: true,
    validateOnMount: true,
    validate: validateValues,
    onSubmit: saveValues,
  });
  useEffect(() => onDirtyChange(form.dirty), [onDirtyChange, form.dirty]);

  return (
    <FormikProvider value={form}>
      <SheetBody footer={<EntryFooter onDelete={props.onDelete} />}>{props.children}</SheetBody>
    </FormikProvider>
  );
}
