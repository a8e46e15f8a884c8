import { addDays, type CalendarDate } from '../time/calendar-date';
import type { CycleRecords } from './cycle-records';
import type { Pause, Period } from './period';

export function buildPeriod(startDate: CalendarDate, overrides: Partial<Period> = {}): Period {
  return {
    id: `period-${startDate}`,
    startDate,
    endDate: null,
    lastBleedingDate: null,
    flow: null,
    isCycleExcluded: false,
    note: '',
    ...overrides,
  };
}

export function buildPeriods(startDates: CalendarDate[]): Period[] {
  return startDates.map((startDate) => buildPeriod(startDate));
}

/** Returns periods with the given cycle lengths, oldest first, the last on `lastStartDate`. */
export function buildPeriodsUpTo(lastStartDate: CalendarDate, lengthsDays: number[]): Period[] {
  const startDates = [lastStartDate];
  let startDate = lastStartDate;
  for (const lengthDays of [...lengthsDays].reverse()) {
    startDate = addDays(startDate, -lengthDays);
    startDates.unshift(startDate);
  }
  return buildPeriods(startDates);
}

export function buildPause(startDate: CalendarDate, endDate: CalendarDate | null): Pause {
  return { id: `pause-${startDate}`, reason: 'pregnancy', startDate, endDate };
}

export function buildRecords(overrides: Partial<CycleRecords>): CycleRecords {
  return {
    periods: [],
    pauses: [],
    profile: { cycleLengthDays: 28, isCycleLengthVariable: false, periodLengthDays: 5 },
    today: '2026-12-31',
    ...overrides,
  };
}
