import type { CalendarDate, ReportSummary, Settings } from '@pcos/core';
import type { Formatter } from '../../format/formatter';

/** The report as plain text, which the preview and the PDF each lay out. */
export interface ReportDocument {
  title: string;
  subtitle: string;
  /** One line per section, so that the first page works alone. */
  highlights: { title: string; text: string }[];
  questions: string[];
  tables: ReportTable[];
  footnote: string;
}

export interface ReportTable {
  title: string;
  note: string;
  columns: string[];
  rows: string[][];
}

export interface SectionContext {
  summary: ReportSummary;
  formatter: Formatter;
  settings: Settings;
  today: CalendarDate;
}

/** A table with no rows is left out. */
export interface SectionContent extends Omit<ReportTable, 'title'> {
  highlight: string;
}

const MAX_HIGHLIGHT_ITEM_COUNT = 6;

/** Joins the first few of `items`, and counts the rest. */
export function joinLeadingItems(items: string[]): string {
  const remainingCount = items.length - MAX_HIGHLIGHT_ITEM_COUNT;
  const text = items.slice(0, MAX_HIGHLIGHT_ITEM_COUNT).join('; ');
  return remainingCount > 0 ? `${text}; and ${remainingCount} more below.` : `${text}.`;
}
