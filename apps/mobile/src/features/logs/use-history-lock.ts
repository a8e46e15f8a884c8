import type { CalendarDate } from '@pcos/core';
import { useEarliestVisibleDate } from '../../account/entitlements';
import { useRejections } from '../../account/use-records';

interface HistoryLock {
  isDateLocked: (date: CalendarDate) => boolean;
  /** A record with a rejected edit is never locked, so that the edit can be corrected. */
  isRecordLocked: (record: { id: string; localDate: CalendarDate }) => boolean;
}

export function useHistoryLock(): HistoryLock {
  const earliestDate = useEarliestVisibleDate();
  const rejections = useRejections() ?? [];
  const isDateLocked = (date: CalendarDate): boolean =>
    earliestDate !== null && date < earliestDate;
  return {
    isDateLocked,
    isRecordLocked: ({ id, localDate }) =>
      isDateLocked(localDate) && !rejections.some(({ recordId }) => recordId === id),
  };
}
