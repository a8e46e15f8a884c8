import {
  addDays,
  countDaysBetween,
  type CalendarDate,
  type DateRange,
} from '../time/calendar-date';
import type { Period } from './period';

/** The days drawn for a period. Without a recorded end they are an estimate and may pass today. */
export interface Bleeding extends DateRange {
  dayCount: number;
  isEndRecorded: boolean;
}

/** Returns the last date on which the user logged or confirmed bleeding. */
export function getLastLoggedBleedingDate(period: Period): CalendarDate {
  return period.endDate ?? period.lastBleedingDate ?? period.startDate;
}

export function getBleeding(
  period: Period,
  periodLengthDays: number,
  nextStartDate: CalendarDate | null = null,
): Bleeding {
  const { startDate } = period;
  const isEndRecorded = period.endDate !== null;
  const loggedDayCount = countDaysBetween(startDate, getLastLoggedBleedingDate(period)) + 1;
  const drawnDayCount = isEndRecorded ? loggedDayCount : Math.max(loggedDayCount, periodLengthDays);
  const maxDayCount =
    nextStartDate === null ? Infinity : countDaysBetween(startDate, nextStartDate);
  const dayCount = Math.min(drawnDayCount, maxDayCount);
  return { startDate, endDate: addDays(startDate, dayCount - 1), dayCount, isEndRecorded };
}
