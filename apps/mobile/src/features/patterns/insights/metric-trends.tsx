import { isMetricHidden, listMetricValues, type DaySummary, type Metric } from '@pcos/core';
import { meanBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useSettings } from '../../../account/settings-context';
import { formatCount } from '../../../format/format-count';
import { useToday } from '../../../services/use-today';
import { Chip, ChipScroller } from '../../../ui/chip';
import { EmptyCard } from '../../../ui/empty-state';
import { Overline } from '../../../ui/headers';
import { ChartCard } from '../chart-card';
import { describeAverage, METRIC_LABELS } from '../metric-labels';
import { MIN_TREND_POINT_COUNT, TrendChart } from '../trend-chart';
import { useWording } from '../wording';

/** These grow through the day, so today's total would read as a low day. */
const RUNNING_TOTALS: Metric[] = ['steps', 'activeCalories'];

export interface MetricGroup {
  title: string;
  /** Each metric with the unit of its axis. */
  metrics: { metric: Metric; unit: string }[];
  illustration: number;
  emptyMessage: string;
}

/** One chart for a group of metrics, with a chip for each that has data. */
export function MetricTrends(props: { group: MetricGroup; days: DaySummary[] }): ReactNode {
  const { group, days } = props;
  const today = useToday();
  const settings = useSettings();
  const wording = useWording();
  const [chosenMetric, setChosenMetric] = useState<Metric>();
  const trends = group.metrics
    .filter(({ metric }) => !isMetricHidden(metric, settings))
    .map(({ metric, unit }) => {
      const isRunningTotal = RUNNING_TOTALS.includes(metric);
      const points = listMetricValues(days, metric);
      return { metric, unit, points: points.filter(({ date }) => !isRunningTotal || date < today) };
    })
    .filter(({ points }) => points.length >= MIN_TREND_POINT_COUNT);
  const trend = trends.find(({ metric }) => metric === chosenMetric) ?? trends[0];

  if (trend === undefined) {
    const { illustration, title, emptyMessage } = group;
    return <EmptyCard illustration={illustration} title={title} message={emptyMessage} />;
  }
  const mean = meanBy(trend.points, ({ value }) => value);
  const dayCountText = formatCount(trend.points.length, 'logged day');
  return (
    <>
      <Overline>{group.title}</Overline>
      {trends.length > 1 && (
        <ChipScroller>
          {trends.map(({ metric }) => (
            <Chip
              key={metric}
              role="radio"
              label={METRIC_LABELS[metric].name}
              isSelected={metric === trend.metric}
              onPress={() => setChosenMetric(metric)}
            />
          ))}
        </ChipScroller>
      )}
      <ChartCard
        title={METRIC_LABELS[trend.metric].name}
        subtitle={`${trend.unit}, with a smoothed line`}
        finding={`${describeAverage(trend.metric, mean, wording)}, over ${dayCountText}.`}
      >
        <TrendChart metric={trend.metric} points={trend.points} />
      </ChartCard>
    </>
  );
}
