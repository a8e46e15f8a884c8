import {
  isMetricHidden,
  isRunningTotal,
  listMetricValues,
  type DaySummary,
  type Metric,
} from '@pcos/core';
import { meanBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useSettings } from '../../../account/settings-context';
import { formatCount } from '../../../format/format-count';
import { useToday } from '../../../services/use-today';
import { EmptyCard, type Action } from '../../../ui/empty-state';
import { Overline } from '../../../ui/headers';
import { RadioChips } from '../../../ui/radio-chips';
import { ChartCard } from '../chart-card';
import { describeAverage, METRIC_LABELS } from '../metric-labels';
import { MIN_TREND_POINT_COUNT, TrendChart } from '../trend-chart';
import { useUnitFormatter } from '../pattern-text';

export interface MetricGroup {
  title: string;
  /** Each metric with the unit of its axis. */
  metrics: { metric: Metric; unit: string }[];
  illustration: number;
  emptyMessage: string;
  emptyAction: Action;
}

/** One chart for a group of metrics, with a chip for each that has data. */
export function MetricTrends(props: { group: MetricGroup; days: DaySummary[] }): ReactNode {
  const { group, days } = props;
  const today = useToday();
  const settings = useSettings();
  const formatter = useUnitFormatter();
  const [chosenMetric, setChosenMetric] = useState<Metric>();
  const trends = group.metrics
    .filter(({ metric }) => !isMetricHidden(metric, settings))
    .map(({ metric, unit }) => {
      const metricDays = isRunningTotal(metric) ? days.filter(({ date }) => date < today) : days;
      return { metric, unit, points: listMetricValues(metricDays, metric) };
    })
    .filter(({ points }) => points.length >= MIN_TREND_POINT_COUNT);
  const trend = trends.find(({ metric }) => metric === chosenMetric) ?? trends[0];

  if (trend === undefined) {
    const { illustration, title, emptyMessage, emptyAction } = group;
    return (
      <EmptyCard
        illustration={illustration}
        title={title}
        message={emptyMessage}
        action={emptyAction}
      />
    );
  }
  const mean = meanBy(trend.points, ({ value }) => value);
  const dayCountText = formatCount(trend.points.length, 'logged day');
  return (
    <>
      <Overline>{group.title}</Overline>
      {trends.length > 1 && (
        <RadioChips
          label={group.title}
          isScrolling
          options={trends.map(({ metric }) => ({
            value: metric,
            label: METRIC_LABELS[metric].name,
          }))}
          value={trend.metric}
          onChange={setChosenMetric}
        />
      )}
      <ChartCard
        title={METRIC_LABELS[trend.metric].name}
        subtitle={`${trend.unit}, with a smoothed line`}
        finding={`${describeAverage(trend.metric, mean, formatter)}, over ${dayCountText}.`}
      >
        <TrendChart metric={trend.metric} points={trend.points} />
      </ChartCard>
    </>
  );
}
