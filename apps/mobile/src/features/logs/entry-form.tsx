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
import { useDayLogEntries, useReadDayLogEntries } from './use-day-log-entries';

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

  function createContext(values: Values, entries: LogEntry[]): EntryContext<Fields> {
    const otherEntries = entries.filter(
      ({ id, localDate }) => id !== entry?.id && localDate === values.time.localDate,
    );
    return { fields: values, otherEntries };
  }

  function validateValues(values: Values, entries: LogEntry[]): object {
    const timeError = validateEntryTime(values.time, clock.getTime(), entry);
    return {
      ...validateWithSchema<object>(createSchema(createContext(values, entries)), values),
      ...validateWithSchema<object>(noteFormSchema, values),
      ...(timeError !== undefined && { time: timeError }),
    };
  }

  async function saveValues(values: Values): Promise<void> {
    const storedEntries = await readDayLogEntries(values.time.localDate);
    // The form shows such an error once the cached entries have been read again.
    const hasErrors = Object.keys(validateValues(values, storedEntries)).length > 0;
    if (isSaveStarted.current || hasErrors) return;
    const context = createContext(values, storedEntries);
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
    validateOnChange: false,
    // Cached entries let Save follow the typing while SQLite is busy. A save reads them again.
    validate: (values): object => validateValues(values, cachedEntries ?? []),
    onSubmit: saveValues,
  });
  const cachedEntries = useDayLogEntries(form.values.time.localDate);
  const { validateForm } = form;
  // One effect validates for both inputs, so that older values never supply the latest errors.
  useEffect(() => void validateForm(form.values), [validateForm, form.values, cachedEntries]);
  useEffect(() => onDirtyChange(form.dirty), [onDirtyChange, form.dirty]);

  return (
    <FormikProvider value={form}>
      <SheetBody footer={<EntryFooter onDelete={props.onDelete} />}>{props.children}</SheetBody>
    </FormikProvider>
  );
}
