import calendar from '@lobehub/fluent-emoji-3d/assets/1f5d3-fe0f.webp';
import { addDays, isDateInRange, type Cycle } from '@pcos/core';
import type { ReactNode } from 'react';
import { formatCount } from '../../../format/format-count';
import { useFormatter } from '../../../format/formatter';
import { useToday } from '../../../services/use-today';
import { Divider } from '../../../ui/card';
import { EmptyCard } from '../../../ui/empty-state';
import { Column, Row } from '../../../ui/layout';
import { Skeleton } from '../../../ui/skeleton';
import { Text } from '../../../ui/text';
import { REDUCED_FONT_SCALE } from '../../../ui/tokens';
import { openLogSheet } from '../../logs';
import { ChartCard } from '../chart-card';
import { useDaySummaries } from '../use-day-summaries';
import { useComparisonRows } from './use-comparison-rows';

const COMPARED_CYCLE_COUNT = 3;
const SKELETON_HEIGHT = 480;

interface Cell {
  title: string;
  /** `null` when the cycle has no such data. */
  text: string | null;
}

/** Says nothing of a cycle that holds a pause, such as a pregnancy, or that the user excluded. */
function describeLengthChange(cycles: readonly Cycle[]): string | undefined {
  const [earlier, later] = cycles
    .filter(({ lengthDays }) => lengthDays !== null)
    .slice(-2)
    .map(({ lengthDays, unusableReason }) =>
      unusableReason === 'paused' || unusableReason === 'excluded' ? null : lengthDays,
    );
  if (!earlier || !later) return undefined;
  if (earlier === later) return `Your last two full cycles both lasted ${later} days.`;
  const difference = formatCount(Math.abs(later - earlier), 'day');
  return `Your last full cycle was ${difference} ${later > earlier ? 'longer' : 'shorter'} than the one before.`;
}

function TableRow({ label, cells }: { label: string; cells: Cell[] }): ReactNode {
  const spokenCells = cells.map(({ title, text }) => `${title}: ${text ?? 'Not logged'}`);
  return (
    <Column gap="sm" accessible role="group" aria-label={[label, ...spokenCells].join('. ')}>
      <Divider />
      <Column gap="xxs">
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Row align="baseline">
          {cells.map(({ text }, index) => (
            <Column key={index} isFlexible>
              <Text
                variant="bodyStrong"
                color={text === null ? 'textMuted' : 'text'}
                maxFontSizeMultiplier={REDUCED_FONT_SCALE}
              >
                {text ?? '–'}
              </Text>
            </Column>
          ))}
        </Row>
      </Column>
    </Column>
  );
}

/** The latest cycles side by side, oldest on the left. */
export function CycleComparisonCard(props: { cycles: readonly Cycle[] }): ReactNode {
  const today = useToday();
  const { formatDate } = useFormatter();
  const cycles = props.cycles.slice(-COMPARED_CYCLE_COUNT);
  const { days } = useDaySummaries({ startDate: cycles[0]?.startDate ?? today, endDate: today });
  const rows = useComparisonRows(days ?? []);
  if (cycles.length < 2) {
    return (
      <EmptyCard
        illustration={calendar}
        title="Cycle to cycle"
        message="Once you have logged two periods, you can compare your cycles here."
        action={{ label: 'Add a period', onPress: () => openLogSheet({ tab: 'period' }) }}
      />
    );
  }
  if (days === undefined) return <Skeleton height={SKELETON_HEIGHT} />;

  const columns = cycles.map((cycle) => {
    const { startDate, elapsedDayCount, lengthDays } = cycle;
    const range = { startDate, endDate: addDays(startDate, elapsedDayCount - 1) };
    const title = lengthDays === null ? 'Current' : formatDate(startDate, 'short');
    return { cycle, title, days: days.filter((day) => isDateInRange(day.date, range)) };
  });
  const filledRows = rows
    .map(({ label, getText }) => ({
      label,
      cells: columns.map(({ cycle, title, days }) => ({ title, text: getText(cycle, days) })),
    }))
    .filter(({ cells }) => cells.some(({ text }) => text !== null));
  return (
    <ChartCard title="Cycle to cycle" finding={describeLengthChange(cycles)}>
      <Row aria-hidden>
        {columns.map(({ cycle, title }) => (
          <Column key={cycle.startDate} isFlexible>
            <Text
              variant="captionStrong"
              color="primary"
              maxFontSizeMultiplier={REDUCED_FONT_SCALE}
            >
              {title}
            </Text>
          </Column>
        ))}
      </Row>
      {filledRows.map((row) => (
        <TableRow key={row.label} {...row} />
      ))}
    </ChartCard>
  );
}
