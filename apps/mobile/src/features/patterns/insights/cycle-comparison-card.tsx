import calendar from '@lobehub/fluent-emoji-3d/assets/1f5d3-fe0f.webp';
import {
  addDays,
  countSymptomDays,
  filterObservedDays,
  getMetricMean,
  getSymptomName,
  isDateInRange,
  isMetricHidden,
  listSymptomFrequencies,
  type Cycle,
  type DaySummary,
  type Metric,
} from '@pcos/core';
import type { ReactNode } from 'react';
import { useSettings } from '../../../account/settings-context';
import { formatCount } from '../../../format/format-count';
import { useToday } from '../../../services/use-today';
import { Divider } from '../../../ui/card';
import { EmptyCard } from '../../../ui/empty-state';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { REDUCED_FONT_SCALE } from '../../../ui/tokens';
import { ChartCard } from '../chart-card';
import { METRIC_LABELS } from '../metric-labels';
import { useDaySummaries } from '../use-day-summaries';
import { useWording } from '../wording';

const COMPARED_CYCLE_COUNT = 3;
const COMPARED_SYMPTOM_COUNT = 3;
const COMPARED_METRICS: Metric[] = ['sleepMinutes', 'steps', 'mealScore'];
const NO_VALUE = 'Not logged';

interface ComparisonRow {
  label: string;
  /** Returns `null` when the cycle has no such data. */
  getText: (cycle: Cycle, days: DaySummary[]) => string | null;
}

const CYCLE_ROWS: ComparisonRow[] = [
  {
    label: 'Length',
    getText: ({ lengthDays, elapsedDayCount }) =>
      lengthDays === null ? `Day ${elapsedDayCount}` : formatCount(lengthDays, 'day'),
  },
  {
    label: 'Bleeding',
    getText: ({ bleeding }) =>
      bleeding.isEndRecorded ? formatCount(bleeding.dayCount, 'day') : null,
  },
];

function createSymptomRow(symptomKey: string): ComparisonRow {
  return {
    label: `${getSymptomName(symptomKey)}, out of logged days`,
    getText: (_, days) => {
      const rate = countSymptomDays(filterObservedDays(days), symptomKey);
      return rate.observedDayCount > 0
        ? `${rate.symptomDayCount} of ${rate.observedDayCount}`
        : null;
    },
  };
}

function describeLengthChange(cycles: Cycle[]): string | undefined {
  const [earlier, later] = cycles.flatMap((cycle) => cycle.lengthDays ?? []).slice(-2);
  if (earlier === undefined || later === undefined) return undefined;
  if (earlier === later) return `Your last two full cycles both lasted ${later} days.`;
  const difference = formatCount(Math.abs(later - earlier), 'day');
  return `Your last full cycle was ${difference} ${later > earlier ? 'longer' : 'shorter'} than the one before.`;
}

function useComparisonRows(days: DaySummary[]): ComparisonRow[] {
  const settings = useSettings();
  const wording = useWording();
  const symptomRows = listSymptomFrequencies(filterObservedDays(days))
    .slice(0, COMPARED_SYMPTOM_COUNT)
    .map(({ symptomKey }) => createSymptomRow(symptomKey));
  const metricRows = COMPARED_METRICS.filter(
    (metric) => !isMetricHidden(metric, settings) && getMetricMean(days, metric) !== null,
  ).map((metric): ComparisonRow => {
    const { name, formatValue } = METRIC_LABELS[metric];
    return {
      label: `Average ${name.toLowerCase()}`,
      getText: (_, cycleDays) => {
        const mean = getMetricMean(cycleDays, metric);
        return mean === null ? null : formatValue(mean, wording);
      },
    };
  });
  return [...CYCLE_ROWS, ...symptomRows, ...metricRows];
}

/** The latest cycles side by side, oldest on the left. */
export function CycleComparisonCard(props: { cycles: Cycle[] }): ReactNode {
  const today = useToday();
  const { formatRelativeDate } = useWording();
  const cycles = props.cycles.slice(-COMPARED_CYCLE_COUNT);
  const { days } = useDaySummaries({ startDate: cycles[0]?.startDate ?? today, endDate: today });
  const rows = useComparisonRows(days ?? []);
  if (days === undefined) return null;
  if (cycles.length < 2) {
    const message = 'Once you have logged two periods, you can compare your cycles here.';
    return <EmptyCard illustration={calendar} title="Cycle to cycle" message={message} />;
  }

  const columns = cycles.map((cycle) => {
    const { startDate, elapsedDayCount, lengthDays } = cycle;
    const range = { startDate, endDate: addDays(startDate, elapsedDayCount - 1) };
    const title = lengthDays === null ? 'Current' : formatRelativeDate(startDate, today);
    return { cycle, title, days: days.filter((day) => isDateInRange(day.date, range)) };
  });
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
      {rows.map(({ label, getText }) => {
        const cells = columns.map(({ cycle, title, days }) => ({
          title,
          text: getText(cycle, days),
        }));
        const spokenCells = cells.map(({ title, text }) => `${title}: ${text ?? NO_VALUE}`);
        return (
          <Column
            key={label}
            gap="sm"
            accessible
            role="group"
            aria-label={[label, ...spokenCells].join('. ')}
          >
            <Divider />
            <Column gap="xxs">
              <Text variant="caption" color="textMuted">
                {label}
              </Text>
              <Row align="baseline">
                {cells.map(({ title, text }) => (
                  <Column key={title} isFlexible>
                    <Text
                      variant={text ? 'bodyStrong' : 'caption'}
                      maxFontSizeMultiplier={REDUCED_FONT_SCALE}
                    >
                      {text ?? NO_VALUE}
                    </Text>
                  </Column>
                ))}
              </Row>
            </Column>
          </Column>
        );
      })}
    </ChartCard>
  );
}
