import type { Period } from '../cycle/period';
import type { UnparsedPayload } from '../sync/protocol';
import type { WritableRecordType } from '../sync/record-types';
import type { CalendarDate } from '../time/calendar-date';

/** A file with random access, so that an archive is never in memory as a whole. */
export interface ImportFile {
  byteCount: number;
  /** Resolves with fewer than `length` bytes only at the end of the file. */
  readBytes: (offset: number, length: number) => Promise<Uint8Array<ArrayBuffer>>;
}

export type DateOrder = 'day_first' | 'month_first' | 'year_first';

export interface ImportOptions {
  today: CalendarDate;
  /** The user's answer to a `DateQuestion`. */
  dateOrder?: DateOrder;
}

export type ImportedPeriod = Omit<Period, 'id'>;

export interface SkippedRow {
  /** Where the user finds it, such as "Row 4". */
  location: string;
  /** In the user's words. */
  reason: string;
}

export interface PeriodHistory {
  kind: 'periods';
  source: 'clue' | 'flo' | 'drip' | 'csv' | 'health_store';
  /** In date order, without overlaps. */
  periods: ImportedPeriod[];
  skippedRows: SkippedRow[];
}

export interface ImportedRecord {
  recordType: WritableRecordType;
  recordId: string;
  payload: UnparsedPayload;
}

export type PhotoReader = () => Promise<Uint8Array<ArrayBuffer>>;

/** An export of this app. */
export interface Archive {
  kind: 'archive';
  exportedAt: number;
  records: ImportedRecord[];
  photoReadersByMealId: Map<string, PhotoReader>;
}

/** The file's dates have more than one valid reading. */
export interface DateQuestion {
  kind: 'date_question';
  /** A date as the file spells it. */
  text: string;
  choices: { dateOrder: DateOrder; date: CalendarDate }[];
}

export type ImportContent = PeriodHistory | Archive;
