import {
  createEntryTime,
  getMinuteOfDay,
  moveEntryTime,
  type CalendarDate,
  type EntryTime,
} from '@pcos/core';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useFormatter } from '../format/formatter';
import { useServices } from '../services/services-context';
import { useToday } from '../services/use-today';
import { Chip } from './chip';

const MINUTES_PER_HOUR = 60;

// A date-time string without an offset is read in the phone's zone, as the pickers expect.
function createLocalNoon(date: CalendarDate): Date {
  return new Date(`${date}T12:00:00`);
}

function getLaterDate(date: CalendarDate, otherDate: CalendarDate = date): CalendarDate {
  return otherDate > date ? otherDate : date;
}

interface DateChipProps {
  /** Names the date for the picker and screen readers: "Start date". */
  label: string;
  value: CalendarDate | null;
  /** Shown while `value` is `null`. */
  placeholder?: string;
  minimumDate?: CalendarDate;
  isSelected?: boolean;
  onChange: (date: CalendarDate) => unknown;
}

/** Picks a date up to today. */
export function DateChip(props: DateChipProps): ReactNode {
  const { label, value, placeholder = 'Choose a date', minimumDate, onChange } = props;
  const { DateTimePicker } = useServices();
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const text = value === null ? placeholder : formatRelativeDate(value, today);
  // After westward travel `value` or `minimumDate` can be later than today, and the native picker
  // throws unless minimum <= initial <= maximum.
  const initialDate = getLaterDate(value ?? today, minimumDate);
  const maximumDate = getLaterDate(today, initialDate);
  return (
    <>
      <Chip
        label={text}
        accessibilityLabel={`${label}: ${text}`}
        icon={Calendar}
        isSelected={props.isSelected}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode="date"
          title={label}
          value={createLocalNoon(initialDate)}
          minimumDate={minimumDate === undefined ? undefined : createLocalNoon(minimumDate)}
          maximumDate={createLocalNoon(maximumDate)}
          onCancel={() => setIsOpen(false)}
          onConfirm={(date) => {
            setIsOpen(false);
            onChange(createEntryTime(date.getTime()).localDate);
          }}
        />
      )}
    </>
  );
}

interface TimeChipProps {
  /** Names the time for the picker and screen readers. */
  label: string;
  minuteOfDay: number;
  onChange: (minuteOfDay: number) => unknown;
}

export function TimeChip({ label, minuteOfDay, onChange }: TimeChipProps): ReactNode {
  const { DateTimePicker } = useServices();
  const text = useFormatter().formatMinuteOfDay(minuteOfDay);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={text}
        accessibilityLabel={`${label}: ${text}`}
        icon={Clock}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode="time"
          title={label}
          value={new Date(2000, 0, 15, 0, minuteOfDay)}
          onCancel={() => setIsOpen(false)}
          onConfirm={(time) => {
            setIsOpen(false);
            onChange(time.getHours() * MINUTES_PER_HOUR + time.getMinutes());
          }}
        />
      )}
    </>
  );
}

interface EntryTimeChipsProps {
  value: EntryTime;
  onChange: (value: EntryTime) => unknown;
}

/** The date and time of a log or meal, as two chips for a wrapping row. Keeps the UTC offset. */
export function EntryTimeChips({ value, onChange }: EntryTimeChipsProps): ReactNode {
  return (
    <>
      <DateChip
        label="Date"
        value={value.localDate}
        onChange={(localDate) => onChange(moveEntryTime(value, { localDate }))}
      />
      <TimeChip
        label="Time"
        minuteOfDay={getMinuteOfDay(value)}
        onChange={(minuteOfDay) => onChange(moveEntryTime(value, { minuteOfDay }))}
      />
    </>
  );
}
