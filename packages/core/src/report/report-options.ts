import { z } from 'zod';
import { createTextSchema } from '../text-schema';
import { countDaysBetween, type DateRange } from '../time/calendar-date';

const MIN_REPORT_DAYS = 7;
const MAX_REPORT_DAYS = 365;
/** Leaves room for the summary beside the questions on the first page. */
const MAX_QUESTIONS_LENGTH = 1000;

export const reportSectionSchema = z.enum([
  'cycles',
  'symptoms',
  'medicines',
  'labs',
  'weight',
  'meals',
]);
export type ReportSection = z.infer<typeof reportSectionSchema>;

export const reportOptionsSchema = z.object({
  sections: z.array(reportSectionSchema),
  /** One question a line. */
  questions: createTextSchema(MAX_QUESTIONS_LENGTH),
  paperSize: z.enum(['a4', 'letter']),
});
export type ReportOptions = z.infer<typeof reportOptionsSchema>;

/** Weight and meals are included only when the user ticks them. */
export const DEFAULT_REPORT_SECTIONS: ReportSection[] = ['cycles', 'symptoms', 'medicines', 'labs'];

export function countRangeDays({ startDate, endDate }: DateRange): number {
  return countDaysBetween(startDate, endDate) + 1;
}

/** Returns the message for the user when `range` is too short or too long, or `undefined`. */
export function validateReportRange(range: DateRange): string | undefined {
  const dayCount = countRangeDays(range);
  const isValid = dayCount >= MIN_REPORT_DAYS && dayCount <= MAX_REPORT_DAYS;
  return isValid ? undefined : `Choose between ${MIN_REPORT_DAYS} and ${MAX_REPORT_DAYS} days`;
}
