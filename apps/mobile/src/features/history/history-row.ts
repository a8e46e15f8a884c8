import type { CalendarDate } from '@pcos/core';
import type { ReactNode } from 'react';
import type { LogTab } from '../logs';

export const MARKERS = ['meal', 'symptom', 'other'] as const;
export type Marker = (typeof MARKERS)[number];

export type RowKind = 'meal' | 'lab' | LogTab;

/** One line of a day. Each source of rows maps its records to these in `use-history-rows.ts`. */
export interface HistoryRow {
  key: string;
  kind: RowKind;
  /** What the row puts under its date in the calendar. */
  marker: Marker | null;
  date: CalendarDate;
  /** Orders a day, latest first. `null` is a row for the whole day, which comes first. */
  loggedAt: number | null;
  content: ReactNode;
}
