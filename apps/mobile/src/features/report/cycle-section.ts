import { countDaysBetween, isDateInRange, type Cycle, type Pause } from '@pcos/core';
import { compact } from 'es-toolkit';
import { formatCount } from '../../format/format-count';
import type { Formatter } from '../../format/formatter';
import { FLOW_NAMES, PAUSE_NAMES } from '../cycle';
import type { SectionContent, SectionContext } from './report-document';

function describeBleeding({ bleeding, period }: Cycle): string {
  if (bleeding.isEndRecorded) return formatCount(bleeding.dayCount, 'day');
  if (period.lastBleedingDate === null) return 'End not recorded';
  const dayCount = countDaysBetween(period.startDate, period.lastBleedingDate) + 1;
  return `At least ${formatCount(dayCount, 'day')}`;
}

function describeLength({ lengthDays, elapsedDayCount, unusableReason }: Cycle): string {
  const length =
    lengthDays === null ? `Open, day ${elapsedDayCount}` : formatCount(lengthDays, 'day');
  if (unusableReason === 'paused') return `${length}, with a pause`;
  return unusableReason === 'excluded' ? `${length}, marked as unusual` : length;
}

function describePause({ reason, startDate, endDate }: Pause, { formatDate }: Formatter): string {
  const start = formatDate(startDate, 'shortWithYear');
  const dates =
    endDate === null
      ? `since ${start}`
      : `from ${start} to ${formatDate(endDate, 'shortWithYear')}`;
  return `${PAUSE_NAMES[reason]} ${dates}.`;
}

function describeCycles({ summary, formatter: { formatDate } }: SectionContext): string[] {
  const { cycles, longestCycle, range } = summary;
  if (longestCycle === null) return ['No periods logged.'];
  const startCount = cycles.filter((cycle) => isDateInRange(cycle.startDate, range)).length;
  const lengthsDays = compact(cycles.map((cycle) => cycle.lengthDays));
  const [minDays, maxDays] = [Math.min(...lengthsDays), Math.max(...lengthsDays)];
  const openCycle = cycles.find((cycle) => cycle.lengthDays === null);
  const isLongestOpen = longestCycle === openCycle;
  return compact([
    `${startCount === 0 ? 'No period' : formatCount(startCount, 'period')} started in this time.`,
    minDays < maxDays && `Completed cycles ran from ${minDays} to ${maxDays} days.`,
    `Longest gap between starts: ${formatCount(longestCycle.elapsedDayCount, 'day')}${isLongestOpen ? ' so far' : ''}, from ${formatDate(longestCycle.startDate, 'shortWithYear')}.`,
    openCycle &&
      `The last period started on ${formatDate(openCycle.startDate, 'shortWithYear')}; today is cycle day ${openCycle.elapsedDayCount}.`,
  ]);
}

export function buildCycleSection(context: SectionContext): SectionContent {
  const { summary, formatter } = context;
  const pauses = summary.pauses.map((pause) => describePause(pause, formatter));
  return {
    highlight: [...describeCycles(context), ...pauses].join(' '),
    note: 'Every cycle that overlaps these dates, from the first day of one period to the first day of the next.',
    columns: ['Period started', 'Cycle length', 'Bleeding', 'Flow'],
    rows: summary.cycles.map((cycle) => [
      formatter.formatDate(cycle.startDate, 'shortWithYear'),
      describeLength(cycle),
      describeBleeding(cycle),
      cycle.period.flow ? FLOW_NAMES[cycle.period.flow] : 'Not recorded',
    ]),
  };
}
