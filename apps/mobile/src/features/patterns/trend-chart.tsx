import {
  averageByWeek,
  convertWeightToKg,
  countDaysBetween,
  smoothValues,
  type DatedValue,
  type Metric,
} from '@pcos/core';
import type { ReactNode } from 'react';
import { Chart } from '../../ui/chart/chart';
import type { TimePoint, TimeSeries } from '../../ui/chart/chart-data';
import { METRIC_LABELS, MINUTES_PER_HOUR } from './metric-labels';
import { formatDateRange, useUnitFormatter, type UnitFormatter } from './pattern-text';

export const MIN_TREND_POINT_COUNT = 2;

const MAX_DAILY_POINT_COUNT = 400;
const MIN_DECAY_DAYS = 4;
/** A longer range is smoothed more, so that the line has similar detail at any range. */
const DECAY_SHARE_OF_RANGE = 1 / 16;
const MAX_BRIDGED_GAP_DAYS = 60;
/** Keeps a change of a few hundred grams from filling the chart. */
const MIN_WEIGHT_INTERVAL = 2;

interface TrendChartProps {
  metric: Metric;
  /** Oldest first, and at least MIN_TREND_POINT_COUNT. */
  points: DatedValue[];
}

export function smoothTrend(points: DatedValue[]): DatedValue[] {
  const [first, last] = [points[0], points.at(-1)];
  const dayCount = first && last ? countDaysBetween(first.date, last.date) : 0;
  const meanGapDays = dayCount / points.length;
  const decayDays = Math.max(MIN_DECAY_DAYS, dayCount * DECAY_SHARE_OF_RANGE, 2 * meanGapDays);
  return smoothValues(points, Math.min(decayDays, MAX_BRIDGED_GAP_DAYS));
}

function convertToAxisUnit(metric: Metric, value: number, { weightUnit }: UnitFormatter): number {
  if (metric === 'weightKg') return value / convertWeightToKg(1, weightUnit);
  return metric === 'sleepMinutes' ? value / MINUTES_PER_HOUR : value;
}

/** A line across months without a log would show values that nobody measured. */
function breakAtGaps(points: DatedValue[]): TimePoint[] {
  return points.flatMap((point, index) => {
    const previous = points[index - 1];
    const hasGap = previous && countDaysBetween(previous.date, point.date) > MAX_BRIDGED_GAP_DAYS;
    return hasGap ? [{ date: point.date, value: null }, point] : point;
  });
}

/** Each day as a dot, or each week in a long range, under a smoothed line. */
export function TrendChart({ metric, points }: TrendChartProps): ReactNode {
  const formatter = useUnitFormatter();
  const { name, tone, formatValue } = METRIC_LABELS[metric];
  const isWeekly = points.length > MAX_DAILY_POINT_COUNT;
  const dots = isWeekly ? averageByWeek(points) : points;
  const [first, last] = [dots[0], dots.at(-1)];
  if (!first || !last) return null;

  const convertPoint = ({ date, value }: DatedValue): DatedValue => ({
    date,
    value: convertToAxisUnit(metric, value, formatter),
  });
  const range = { startDate: first.date, endDate: last.date };
  const dateStyle = first.date.slice(0, 4) === last.date.slice(0, 4) ? 'long' : 'shortWithYear';
  const dotPoints = dots.map((dot) => ({
    ...convertPoint(dot),
    tooltip: {
      title: `${isWeekly ? 'Week from ' : ''}${formatter.formatDate(dot.date, dateStyle)}`,
      text: formatValue(dot.value, formatter),
    },
  }));
  const series: TimeSeries[] = [
    { style: 'dots', color: tone, points: dotPoints },
    { style: 'line', color: tone, points: breakAtGaps(smoothTrend(dots).map(convertPoint)) },
  ];
  const minValueInterval = metric === 'weightKg' ? MIN_WEIGHT_INTERVAL : 1;
  const values = points.map(({ value }) => value);
  const description = [
    `${name}, ${formatDateRange(range, formatter)}`,
    `Lowest ${formatValue(Math.min(...values), formatter)}`,
    `Highest ${formatValue(Math.max(...values), formatter)}`,
  ].join('. ');
  return (
    <Chart data={{ kind: 'time', range, series, minValueInterval }} description={description} />
  );
}
