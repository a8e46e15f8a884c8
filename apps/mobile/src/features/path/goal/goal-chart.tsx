import { GOAL_METRICS, listMilestones, type DatedValue, type PlanAim } from '@pcos/core';
import type { ReactNode } from 'react';
import { useFormatter } from '../../../format/formatter';
import { Badge } from '../../../ui/badge';
import { Chart } from '../../../ui/chart/chart';
import type { TimePoint, TimeSeries } from '../../../ui/chart/chart-data';
import { SplitRow } from '../../../ui/split-row';
import { Text } from '../../../ui/text';
import { GoalLegend } from './goal-legend';
import { useGoalScale } from './goal-scale';
import { GOAL_HEADINGS, METRIC_TEXT } from './goal-text';

const CHART_HEIGHT = 150;

interface GoalChartProps {
  aim: PlanAim;
  weekCount: number;
  actualValues: DatedValue[];
}

/** The goal's heading above its milestones and measured values. */
export function GoalChart({ aim, weekCount, actualValues }: GoalChartProps): ReactNode {
  const { formatDate } = useFormatter();
  const { convertValue, formatValue } = useGoalScale(aim.goal);
  const metric = GOAL_METRICS[aim.goal];
  const { title, measure } = GOAL_HEADINGS[aim.goal];

  function createPoint({ date, value }: DatedValue, label: string): Required<TimePoint> {
    const tooltip = { title: formatDate(date, 'long'), text: `${label} ${formatValue(value)}` };
    return { date, value: convertValue(value), tooltip };
  }

  const milestones = listMilestones(aim, weekCount).map((milestone, index) =>
    createPoint(milestone, index === 0 ? 'Start' : 'Planned'),
  );
  const actuals = actualValues.map((value) => createPoint(value, METRIC_TEXT[metric].actualLabel));
  const lineStart = { date: aim.startDate, value: convertValue(aim.startValue) };
  const hasValueOnStartDate = actuals[0]?.date === aim.startDate;
  const series: TimeSeries[] = [
    {
      style: 'line',
      color: 'primary',
      points: hasValueOnStartDate ? actuals : [lineStart, ...actuals],
    },
    { style: 'dots', color: 'primary', points: actuals },
    { style: 'milestones', color: 'primary', points: milestones },
  ];
  const sentences = [...milestones, ...actuals.slice(-1)].map(
    ({ tooltip }) => `${tooltip.title}: ${tooltip.text}`,
  );
  const range = { startDate: aim.startDate, endDate: milestones.at(-1)?.date ?? aim.startDate };

  return (
    <>
      <SplitRow trailing={<Badge label={`Aim ${formatValue(aim.targetValue)}`} />}>
        <Text variant="bodyStrong" role="heading">
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {measure}
        </Text>
      </SplitRow>
      <Chart
        data={{
          kind: 'time',
          range,
          series,
          minValueInterval: metric === 'symptom_score' ? 0.5 : 1,
        }}
        description={[`${title}. ${measure}`, ...sentences].join('. ')}
        height={CHART_HEIGHT}
      />
      {actuals.length > 0 && <GoalLegend actualLabel={METRIC_TEXT[metric].actualLabel} />}
    </>
  );
}
