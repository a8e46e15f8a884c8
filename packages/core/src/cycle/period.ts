import { z } from 'zod';
import { noteSchema } from '../text-schema';
import { calendarDateSchema } from '../time/calendar-date';

export const flowSchema = z.enum(['light', 'medium', 'heavy']);
export type Flow = z.infer<typeof flowSchema>;

function hasOrderedDates(range: { startDate: string; endDate: string | null }): boolean {
  return range.endDate === null || range.startDate <= range.endDate;
}

const DATE_ORDER_ISSUE = { path: ['endDate'], error: "The end can't be before the start" };

export const periodSchema = z
  .object({
    id: z.uuid(),
    startDate: calendarDateSchema,
    /** `null` while the period is open. An open period occupies only `startDate` for overlaps. */
    endDate: calendarDateSchema.nullable(),
    /** The last date on which the user confirmed that an open period was continuing. */
    lastBleedingDate: calendarDateSchema.nullable(),
    flow: flowSchema.nullable(),
    /** Whether predictions ignore the cycle that starts with this period. */
    isCycleExcluded: z.boolean(),
    note: noteSchema,
  })
  .refine(hasOrderedDates, DATE_ORDER_ISSUE);
export type Period = z.infer<typeof periodSchema>;

export const pauseReasonSchema = z.enum(['pregnancy', 'breastfeeding', 'hormonal_contraception']);
export type PauseReason = z.infer<typeof pauseReasonSchema>;

/** A date range without predictions, phases or late notices. */
export const pauseSchema = z
  .object({
    id: z.uuid(),
    reason: pauseReasonSchema,
    startDate: calendarDateSchema,
    /** `null` while the pause continues. */
    endDate: calendarDateSchema.nullable(),
  })
  .refine(hasOrderedDates, DATE_ORDER_ISSUE);
export type Pause = z.infer<typeof pauseSchema>;

export function createOpenPeriod(id: string, startDate: string): Period {
  const unknownFields = { endDate: null, lastBleedingDate: null, flow: null };
  return { id, startDate, ...unknownFields, isCycleExcluded: false, note: '' };
}
