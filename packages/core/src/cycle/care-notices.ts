import { countDaysBetween } from '../time/calendar-date';
import { getLastLoggedBleedingDate } from './bleeding';
import type { CycleRecords } from './cycle-records';
import { findActivePause, findPauseAwaitingPeriod } from './pause';
import { findLatestPeriod } from './period-editing';

const MIN_NO_PERIOD_DAYS = 90;
const MAX_USUAL_BLEEDING_DAYS = 7;
const LONG_BLEEDING_NOTICE_DAYS = 30;

export interface CareNotice {
  kind: 'no_period' | 'long_bleeding';
  /** Constant for one gap or one bleed, and free of dates, so that a dismissal can be stored. */
  key: string;
  /** Days since the last period started or pause ended, or days of logged bleeding. */
  dayCount: number;
}

type CareNoticeInput = Omit<CycleRecords, 'profile'>;

function getNoPeriodNotice({ periods, pauses, today }: CareNoticeInput): CareNotice | null {
  if (findActivePause(pauses, today)) return null;
  const period = findLatestPeriod(periods);
  const pause = findPauseAwaitingPeriod(pauses, period?.startDate, today);
  const gapOrigin = pause ?? period;
  if (!gapOrigin) return null;
  const dayCount = countDaysBetween(pause?.endDate ?? gapOrigin.startDate, today);
  if (dayCount < MIN_NO_PERIOD_DAYS) return null;
  return { kind: 'no_period', key: `no_period:${gapOrigin.id}`, dayCount };
}

function getLongBleedingNotice({ periods, today }: CareNoticeInput): CareNotice | null {
  const period = findLatestPeriod(periods);
  if (!period) return null;
  const lastBleedingDate = getLastLoggedBleedingDate(period);
  const dayCount = countDaysBetween(period.startDate, lastBleedingDate) + 1;
  const isRecent = countDaysBetween(lastBleedingDate, today) <= LONG_BLEEDING_NOTICE_DAYS;
  if (dayCount <= MAX_USUAL_BLEEDING_DAYS || !isRecent) return null;
  return { kind: 'long_bleeding', key: `long_bleeding:${period.id}`, dayCount };
}

/** Returns the notices that apply today, dismissed or not. */
export function listCareNotices(input: CareNoticeInput): CareNotice[] {
  return [getLongBleedingNotice(input), getNoPeriodNotice(input)].filter(
    (notice) => notice !== null,
  );
}
