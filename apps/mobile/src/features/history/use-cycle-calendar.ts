import {
  addDays,
  findActivePause,
  getCycleDay,
  type CalendarDate,
  type DateRange,
} from '@pcos/core';
import { useMemo } from 'react';
import { useCycleOverview, type CycleOverview } from '../cycle';

interface CycleCalendar {
  bleedings: DateRange[];
  predictedWindow: DateRange | null;
  /** Returns `null` before the first period, and once a pause has interrupted the cycle. */
  getDayNumber: (date: CalendarDate) => number | null;
}

function createCycleCalendar({ records, cycles, status }: CycleOverview): CycleCalendar {
  function getDayNumber(date: CalendarDate): number | null {
    const dayNumber = getCycleDay(cycles, date)?.cycleDay;
    if (dayNumber === undefined || findActivePause(records.pauses, date)) return null;
    const cycleStartDate = addDays(date, 1 - dayNumber);
    const isAfterPause = records.pauses.some(
      ({ endDate }) => endDate !== null && cycleStartDate < endDate && endDate <= date,
    );
    return isAfterPause ? null : dayNumber;
  }

  return {
    bleedings: cycles.map((cycle) => cycle.bleeding),
    predictedWindow:
      'prediction' in status
        ? { startDate: status.prediction.windowStartDate, endDate: status.prediction.windowEndDate }
        : null,
    getDayNumber,
  };
}

/** Returns what History draws of the cycle, or `undefined` until SQLite answers. */
export function useCycleCalendar(): CycleCalendar | undefined {
  const overview = useCycleOverview();
  return useMemo(() => overview && createCycleCalendar(overview), [overview]);
}
