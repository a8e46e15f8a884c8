import { addDays, isDateInRange, type CalendarDate, type DateRange } from '@pcos/core';
import { MARKERS, type HistoryRow, type Marker } from './history-row';

export type Band = 'period' | 'predicted';

export const MARK_NAMES: Record<Band | Marker, string> = {
  period: 'Period',
  predicted: 'Period may start',
  meal: 'Meal',
  symptom: 'Symptom',
  other: 'Other log',
};

export interface CalendarSource {
  today: CalendarDate;
  /** `null` when no day is locked. */
  earliestDate: CalendarDate | null;
  bleedings: DateRange[];
  predictedWindow: DateRange | null;
  rowsByDate: Partial<Record<CalendarDate, HistoryRow[]>>;
}

export interface CalendarDay {
  date: CalendarDate;
  state: 'locked' | 'past' | 'today' | 'future';
  band: Band | null;
  isBandStart: boolean;
  isBandEnd: boolean;
  markers: Marker[];
}

function getState(
  date: CalendarDate,
  { today, earliestDate }: CalendarSource,
): CalendarDay['state'] {
  if (earliestDate !== null && date < earliestDate) return 'locked';
  if (date === today) return 'today';
  return date < today ? 'past' : 'future';
}

function getBand(date: CalendarDate, source: CalendarSource): Band | null {
  const { today, bleedings, predictedWindow } = source;
  if (getState(date, source) === 'locked') return null;
  if (date <= today && bleedings.some((bleeding) => isDateInRange(date, bleeding))) return 'period';
  if (date < today || predictedWindow === null) return null;
  return isDateInRange(date, predictedWindow) ? 'predicted' : null;
}

function listMarkers(rows: HistoryRow[]): Marker[] {
  return MARKERS.filter((marker) => rows.some((row) => row.marker === marker));
}

/** A locked day has no band and no marker. */
export function describeCalendarDay(date: CalendarDate, source: CalendarSource): CalendarDay {
  const state = getState(date, source);
  const band = getBand(date, source);
  return {
    date,
    state,
    band,
    isBandStart: getBand(addDays(date, -1), source) !== band,
    isBandEnd: getBand(addDays(date, 1), source) !== band,
    markers: state === 'locked' ? [] : listMarkers(source.rowsByDate[date] ?? []),
  };
}
