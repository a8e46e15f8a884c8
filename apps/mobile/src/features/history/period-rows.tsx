import { addDays, isDateInRange, type CalendarDate, type Cycle, type DateRange } from '@pcos/core';
import { range } from 'es-toolkit';
import { formatCount } from '../../format/format-count';
import { ListRow } from '../../ui/list-row';
import { Tile } from '../../ui/tile';
import { FLOW_NAMES } from '../cycle';
import { LOG_TABS, openLogSheet } from '../logs';
import type { HistoryRow } from './history-row';

function isBleedingToday({ lengthDays, elapsedDayCount, bleeding }: Cycle): boolean {
  return lengthDays === null && elapsedDayCount <= bleeding.dayCount;
}

function describePeriodDay(cycle: Cycle, date: CalendarDate, previousCycle?: Cycle): string {
  const { flow, endDate } = cycle.period;
  const details = flow === null ? [] : [`${FLOW_NAMES[flow]} flow`];
  if (date === cycle.startDate && previousCycle && previousCycle.unusableReason !== 'paused') {
    details.push(`${formatCount(previousCycle.elapsedDayCount, 'day')} since the last`);
  }
  if (endDate === null && !isBleedingToday(cycle)) details.push('End not logged');
  if (endDate === date) details.push('Last day');
  return details.join(' · ');
}

/** Returns a row for each bleeding day in `dateRange`, up to today. `cycles` are oldest first. */
export function listPeriodRows(cycles: readonly Cycle[], dateRange: DateRange): HistoryRow[] {
  return cycles.flatMap((cycle, cycleIndex) => {
    const { bleeding, period } = cycle;
    if (bleeding.endDate < dateRange.startDate || bleeding.startDate > dateRange.endDate) return [];
    return range(Math.min(bleeding.dayCount, cycle.elapsedDayCount))
      .map((dayIndex): HistoryRow => {
        const date = addDays(cycle.startDate, dayIndex);
        const content = (
          <ListRow
            leading={<Tile tone="menstrual" icon={LOG_TABS.period.icon} />}
            title={dayIndex === 0 ? 'Period started' : `Period, day ${dayIndex + 1}`}
            subtitle={describePeriodDay(cycle, date, cycles[cycleIndex - 1])}
            trailing={null}
            onPress={() => openLogSheet({ tab: 'period', recordId: period.id })}
          />
        );
        return {
          key: `${period.id}/${date}`,
          kind: 'period',
          marker: null,
          date,
          loggedAt: null,
          content,
        };
      })
      .filter((row) => isDateInRange(row.date, dateRange));
  });
}
