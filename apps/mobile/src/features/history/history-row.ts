import type { CalendarDate } from '@pcos/core';
import type { ReactNode } from 'react';
import type { LogTab } from '../logs';

export type RowKind = 'meal' | LogTab;

/** One line of a day. Each source of rows maps its records to these in `use-history-rows.ts`. */
export interface HistoryRow {
  key: string;
  kind: RowKind;
  date: CalendarDate;
  /** Orders a day, latest first. `null` is a row for the whole day, which comes first. */
  loggedAt: number | null;
  content: ReactNode;
}
