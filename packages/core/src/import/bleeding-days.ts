import type { Flow } from '../cycle/period';
import type { CalendarDate } from '../time/calendar-date';
import { createDateParser } from './date-text';
import type { PeriodHistory } from './import-content';
import { ImportError } from './import-error';
import { createPeriodHistory } from './period-history';

/** Groups the bleeding days of the phone's health store into periods. */
export function groupBleedingDays(
  days: readonly { date: CalendarDate; flow: Flow | null }[],
  today: CalendarDate,
): PeriodHistory {
  if (days.length === 0) {
    // iOS reports a refused permission as an empty result.
    throw new ImportError(
      'No periods were found. In the Health app, tap your picture, then Apps, and let this app read Menstruation.',
    );
  }
  const rows = days.map(({ date, flow }) => ({ location: date, startText: date, flow }));
  const parseDate = createDateParser('year_first', today);
  return createPeriodHistory({ source: 'health_store', rows }, parseDate, today);
}
