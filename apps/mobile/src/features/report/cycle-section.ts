import { countDaysBetween, isDateInRange, type Cycle, type Pause } from '@pcos/core';
import { compact, median } from 'es-toolkit';
import { formatCount } from '../../format/format-count';
import type { Formatter } from '../../format/formatter';
import { FLOW_NAMES, PAUSE_NAMES } from '../cycle';
import type { ReportFact, SectionContent, SectionContext } from './report-document';

const MIN_MEDIAN_CYCLE_COUNT = 3;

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

function formatDayRange(dayCounts: number[]): string {
  const [minCount, maxCount] = [Math.min(...dayCounts), Math.max(...dayCounts)];
  return minCount === maxCount ? formatCount(minCount, 'day') : `${minCount} to ${maxCount} days`;
}

function createLastPeriodFact(cycles: Cycle[], { formatDate }: Formatter): ReportFact | null {
  const openCycle = cycles.find(({ lengthDays }) => lengthDays === null);
  if (openCycle === undefined) return null;
  return {
    label: 'Last period',
    value: formatDate(openCycle.startDate, 'shortWithYear'),
    detail: `today is cycle day ${openCycle.elapsedDayCount}`,
  };
}

/** A gap that spans a pregnancy or another pause is not a cycle length. */
function createLengthFact(cycles: Cycle[], { formatNumber }: Formatter): ReportFact | null {
  const unpausedCycles = cycles.filter(({ unusableReason }) => unusableReason !== 'paused');
  const lengthsDays = compact(unpausedCycles.map(({ lengthDays }) => lengthDays));
  if (lengthsDays.length === 0) return null;
  const countText = formatCount(lengthsDays.length, 'cycle');
  const hasMedian = lengthsDays.length >= MIN_MEDIAN_CYCLE_COUNT;
  return {
    label: 'Cycle length',
    value: formatDayRange(lengthsDays),
    detail: hasMedian ? `${countText}, median ${formatNumber(median(lengthsDays), 1)}` : countText,
  };
}

function createGapFact(longestCycle: Cycle, { formatDate }: Formatter): ReportFact {
  const { elapsedDayCount, lengthDays, startDate, unusableReason } = longestCycle;
  const pauseText = unusableReason === 'paused' ? ', with a pause' : '';
  return {
    label: 'Longest gap',
    value: `${formatCount(elapsedDayCount, 'day')}${lengthDays === null ? ' so far' : ''}`,
    detail: `from ${formatDate(startDate, 'shortWithYear')}${pauseText}`,
  };
}

function createBleedingFact(cycles: Cycle[]): ReportFact | null {
  const dayCounts = cycles.flatMap(({ bleeding }) =>
    bleeding.isEndRecorded ? bleeding.dayCount : [],
  );
  if (dayCounts.length === 0) return null;
  const heavyCount = cycles.filter(({ period }) => period.flow === 'heavy').length;
  return {
    label: 'Bleeding',
    value: formatDayRange(dayCounts),
    detail: heavyCount > 0 ? `heavy in ${formatCount(heavyCount, 'period')}` : undefined,
  };
}

function createPauseFact(pause: Pause, { formatDate }: Formatter): ReportFact {
  const startText = formatDate(pause.startDate, 'shortWithYear');
  return {
    label: 'Pause',
    value: PAUSE_NAMES[pause.reason],
    detail:
      pause.endDate === null
        ? `since ${startText}`
        : `${startText} to ${formatDate(pause.endDate, 'shortWithYear')}`,
  };
}

export function buildCycleSection({ summary, formatter }: SectionContext): SectionContent {
  const { cycles, longestCycle, pauses, range } = summary;
  const startCount = cycles.filter(({ startDate }) => isDateInRange(startDate, range)).length;
  return {
    overview: {
      finding:
        startCount === 0
          ? 'No period start logged in this time.'
          : `${formatCount(startCount, 'period')} started in this time.`,
      facts: compact([
        createLastPeriodFact(cycles, formatter),
        createLengthFact(cycles, formatter),
        longestCycle && createGapFact(longestCycle, formatter),
        createBleedingFact(cycles),
        ...pauses.map((pause) => createPauseFact(pause, formatter)),
      ]),
    },
    table: {
      note: 'Every cycle that overlaps these dates, from the first day of one period to the first day of the next.',
      columns: ['Period started', 'Bleeding', 'Flow', 'Cycle length'],
      rows: cycles.map((cycle) => ({
        cells: [
          formatter.formatDate(cycle.startDate, 'shortWithYear'),
          describeBleeding(cycle),
          cycle.period.flow ? FLOW_NAMES[cycle.period.flow] : 'Not recorded',
          describeLength(cycle),
        ],
        barFraction:
          longestCycle && cycles.length > 1
            ? cycle.elapsedDayCount / longestCycle.elapsedDayCount
            : undefined,
      })),
    },
  };
}
