import type { CalendarDate, ReportSummary, Settings } from '@pcos/core';
import type { Formatter } from '../../format/formatter';

/** The report as plain text, which the preview and the PDF each lay out. */
export interface ReportDocument {
  title: string;
  subtitle: string;
  /** The date range, for the foot of every page. */
  rangeText: string;
  /** One per section, so that the first page works alone. */
  overviews: ({ title: string } & SectionOverview)[];
  questions: string[];
  tables: ({ title: string } & SectionTable)[];
  disclaimer: string;
}

export interface ReportFact {
  label?: string;
  value: string;
  /** Qualifies `value`, as a date or a reference range does. */
  detail?: string;
}

interface SectionOverview {
  finding: string;
  facts: ReportFact[];
}

interface SectionTable {
  note: string;
  columns: string[];
  rows: TableRow[];
}

interface TableRow {
  cells: string[];
  /** The length of a bar after the cells, from 0 to 1. */
  barFraction?: number;
}

export interface SectionContext {
  summary: ReportSummary;
  formatter: Formatter;
  settings: Settings;
  today: CalendarDate;
}

export interface SectionContent {
  overview: SectionOverview;
  /** Left out of the document when it has no rows. */
  table: SectionTable;
}
