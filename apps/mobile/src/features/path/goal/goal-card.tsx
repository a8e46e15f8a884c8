import {
  filterObservedDays,
  getPlanDateRange,
  GOAL_METRICS,
  listActualValues,
  type DaySummary,
  type GoalMetric,
} from '@pcos/core';
import type { ReactNode } from 'react';
import { useToday } from '../../../services/use-today';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Text } from '../../../ui/text';
import { useCycleRecords } from '../../cycle';
import { openLogSheet } from '../../logs';
import type { ActivePath } from '../use-path';
import { GoalChart } from './goal-chart';
import { METRIC_TEXT } from './goal-text';
import { useGoalDays } from './use-goal-days';

export function isGoalVisible({ plan, context }: ActivePath): boolean {
  return plan.goal !== 'weight' || context.isWeightTopicAllowed;
}

/** Renders nothing when the metric has no log, or when today's check-in is done. */
function LogButton({ metric, days }: { metric: GoalMetric; days: DaySummary[] }): ReactNode {
  const today = useToday();
  const { logAction } = METRIC_TEXT[metric];
  const hasCheckedIn = filterObservedDays(days).some(({ date }) => date === today);
  if (logAction === null || (metric === 'symptom_score' && hasCheckedIn)) return null;
  return (
    <Button
      label={logAction.label}
      variant="tonal"
      isCompact
      onPress={() => openLogSheet({ tab: logAction.tab })}
    />
  );
}

export function GoalCard({ path: { plan, position } }: { path: ActivePath }): ReactNode {
  const days = useGoalDays(getPlanDateRange(plan));
  const cycleRecords = useCycleRecords();
  const actualValues = days && cycleRecords && listActualValues(plan, days, cycleRecords);
  const metric = GOAL_METRICS[plan.goal];
  const { caveat, emptyHint } = METRIC_TEXT[metric];
  const isAwaitingLogs = actualValues?.length === 0 && !position.isComplete;
  return (
    <Card gap="sm">
      <GoalChart aim={plan} weekCount={plan.weeks.length} actualValues={actualValues ?? []} />
      <Text variant="caption" color="textMuted">
        {isAwaitingLogs ? `${emptyHint} ${caveat}` : caveat}
      </Text>
      {isAwaitingLogs && days && <LogButton metric={metric} days={days} />}
    </Card>
  );
}
