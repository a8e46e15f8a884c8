import { sortBy } from 'es-toolkit';
import { countDaysBetween, type CalendarDate } from '../time/calendar-date';
import { getBleeding, getLastLoggedBleedingDate } from './bleeding';
import type { CycleRecords } from './cycle-records';
import type { Period } from './period';

const MAX_EXTENSION_GAP_DAYS = 3;
/** After this many unanswered days, a yes is more likely to be about a new period. */
const MAX_BLEEDING_PROMPT_DAYS = 10;

export type PeriodDates = Pick<Period, 'startDate' | 'endDate'>;

/** A period being entered. With an `id` it is an edit, and is not compared with its stored copy. */
export type PeriodDraft = PeriodDates & { id?: string };

export interface BleedingPrompt {
  period: Period;
  /** The last day drawn so far: the default `endDate` for the answer no. */
  suggestedEndDate: CalendarDate;
}

/** An open period occupies only its start date. */
export function doPeriodsOverlap(first: PeriodDates, second: PeriodDates): boolean {
  return (
    first.startDate <= (second.endDate ?? second.startDate) &&
    second.startDate <= (first.endDate ?? first.startDate)
  );
}

export function findOverlappingPeriod<T extends PeriodDates & { id: string }>(
  periods: readonly T[],
  draft: PeriodDraft,
): T | null {
  return (
    periods.find((period) => period.id !== draft.id && doPeriodsOverlap(period, draft)) ?? null
  );
}

export function findLatestPeriod(periods: readonly Period[]): Period | null {
  return sortBy(periods, ['startDate']).at(-1) ?? null;
}

/**
 * Returns the preceding period if `draft` starts within 3 days of its recorded or drawn end.
 * Returns `null` for a draft that overlaps a period, which cannot be saved at all.
 */
export function findPeriodToExtend(
  periods: readonly Period[],
  draft: PeriodDraft,
  periodLengthDays: number,
): Period | null {
  const previousPeriod = findLatestPeriod(
    periods.filter((period) => period.id !== draft.id && period.startDate < draft.startDate),
  );
  if (!previousPeriod || findOverlappingPeriod(periods, draft)) return null;
  const { endDate } = getBleeding(previousPeriod, periodLengthDays);
  const gapDays = countDaysBetween(endDate, draft.startDate);
  return gapDays <= MAX_EXTENSION_GAP_DAYS ? previousPeriod : null;
}

/** Returns `period` continued through `draft`, to be saved instead of `draft`. */
export function extendPeriod(period: Period, draft: PeriodDates): Period {
  if (draft.endDate !== null) return { ...period, endDate: draft.endDate, lastBleedingDate: null };
  const loggedDate = getLastLoggedBleedingDate(period);
  const lastBleedingDate = loggedDate > draft.startDate ? loggedDate : draft.startDate;
  return { ...period, endDate: null, lastBleedingDate };
}

/**
 * Returns the open period to ask "Still bleeding?" about, once today is past its drawn days.
 * The answer yes sets `lastBleedingDate` to today, and no sets `endDate`.
 */
export function getBleedingPrompt({
  periods,
  profile,
  today,
}: Omit<CycleRecords, 'pauses'>): BleedingPrompt | null {
  const period = findLatestPeriod(periods);
  if (!period || period.endDate !== null) return null;
  const { endDate } = getBleeding(period, profile.periodLengthDays);
  const unansweredDayCount = countDaysBetween(endDate, today);
  if (unansweredDayCount < 1 || unansweredDayCount > MAX_BLEEDING_PROMPT_DAYS) return null;
  return { period, suggestedEndDate: endDate };
}
