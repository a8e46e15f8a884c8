import memo from '@lobehub/fluent-emoji-3d/assets/1f4dd.webp';
import {
  convertWeightFromKg,
  countDaysBetween,
  listMetricValues,
  type DatedValue,
  type DaySummary,
} from '@pcos/core';
import type { ReactNode } from 'react';
import { useToday } from '../../services/use-today';
import { EmptyCard } from '../../ui/empty-state';
import { openLogSheet } from '../logs';
import { ChartCard } from './chart-card';
import { MIN_TREND_POINT_COUNT, smoothTrend, TrendChart } from './trend-chart';
import { useUnitFormatter, type UnitFormatter } from './pattern-text';

const MIN_FINDING_POINT_COUNT = 4;
const MIN_FINDING_DAY_COUNT = 14;
/** Less than the usual change from one day to the next. */
const STEADY_CHANGE_KG = 0.5;

function describeTrend(points: DatedValue[], { weightUnit, formatNumber }: UnitFormatter): string {
  const trend = smoothTrend(points);
  const [first, last] = [trend[0], trend.at(-1)];
  const isLongEnough =
    first && last && countDaysBetween(first.date, last.date) >= MIN_FINDING_DAY_COUNT;
  if (!isLongEnough || points.length < MIN_FINDING_POINT_COUNT) {
    return `${points.length} weigh-ins so far. Weight moves from day to day, so a trend takes a few weeks.`;
  }
  const formatPoint = ({ value }: DatedValue): string =>
    `${formatNumber(convertWeightFromKg(value, weightUnit), 1)}\u00a0${weightUnit}`;
  return Math.abs(last.value - first.value) < STEADY_CHANGE_KG
    ? `Your trend is about where it started, near ${formatPoint(last)}.`
    : `Your trend went from about ${formatPoint(first)} to ${formatPoint(last)}.`;
}

export function WeightCard({ days }: { days: DaySummary[] }): ReactNode {
  const formatter = useUnitFormatter();
  const today = useToday();
  const points = listMetricValues(days, 'weightKg');
  if (points.length < MIN_TREND_POINT_COUNT) {
    const logAction = { label: 'Log weight', onPress: () => openLogSheet({ tab: 'weight' }) };
    return (
      <EmptyCard
        illustration={memo}
        title="Weight trend"
        message={
          points.length === 0
            ? 'If you want to follow your weight, two weigh-ins start a chart.'
            : 'One weigh-in so far. One on another day starts your chart.'
        }
        action={points[0]?.date === today ? undefined : logAction}
      />
    );
  }
  return (
    <ChartCard
      title="Weight trend"
      subtitle={`Weigh-ins in ${formatter.weightUnit}, with a smoothed line`}
      finding={describeTrend(points, formatter)}
    >
      <TrendChart metric="weightKg" points={points} />
    </ChartCard>
  );
}
