import { sortBy } from 'es-toolkit';
import type { CalendarDate } from '../time/calendar-date';
import type { Pause } from './period';

/** Tracking resumes on `endDate`, so a pause that is ended today no longer covers today. */
export type PauseDates = Pick<Pause, 'startDate' | 'endDate'>;

/**
 * Returns the pauses that cover a day from `startDate` to the day before `nextStartDate`, earliest
 * first. A `nextStartDate` of `null` leaves the range unbounded.
 */
export function findPausesBetween<T extends PauseDates>(
  pauses: readonly T[],
  startDate: CalendarDate,
  nextStartDate: CalendarDate | null,
): T[] {
  const overlappingPauses = pauses.filter(
    (pause) =>
      pause.startDate !== pause.endDate &&
      (nextStartDate === null || pause.startDate < nextStartDate) &&
      (pause.endDate === null || pause.endDate > startDate),
  );
  return sortBy(overlappingPauses, ['startDate']);
}

export function listStartedPauses(pauses: readonly Pause[], today: CalendarDate): Pause[] {
  return pauses.filter((pause) => pause.startDate <= today);
}

/** Returns the pause that covers `date`; of several, the one that started last. */
export function findActivePause(pauses: readonly Pause[], date: CalendarDate): Pause | null {
  return findPausesBetween(listStartedPauses(pauses, date), date, null).at(-1) ?? null;
}

export type EndedPause = Pause & { endDate: CalendarDate };

/** Returns the pause that ended last, up to `today`, unless a period has started since. */
export function findPauseAwaitingPeriod(
  pauses: readonly Pause[],
  latestPeriodStartDate: CalendarDate | undefined,
  today: CalendarDate,
): EndedPause | null {
  const endedPauses = pauses.filter(
    (pause): pause is EndedPause => pause.endDate !== null && pause.endDate <= today,
  );
  const candidates = findPausesBetween(endedPauses, latestPeriodStartDate ?? '', null);
  return sortBy(candidates, ['endDate']).at(-1) ?? null;
}
