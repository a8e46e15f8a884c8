import { getPlanDateRange, GOAL_METRICS, listActualValues } from '@pcos/core';
import type { ReactNode } from 'react';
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

export function GoalCard({ path: { plan, position } }: { path: ActivePath }): ReactNode {
  const days = useGoalDays(getPlanDateRange(plan));
  const cycleRecords = useCycleRecords();
  const actualValues = days && cycleRecords && listActualValues(plan, days, cycleRecords);
  const { caveat, emptyHint, logAction } = METRIC_TEXT[GOAL_METRICS[plan.goal]];
  const isAwaitingLogs = actualValues?.length === 0 && !position.isComplete;
  const today = cycleRecords?.today;
  const hasCheckedIn = days?.some(({ date, severities }) => date === today && severities !== null);
  const isLogDone = logAction?.tab === 'symptom' && hasCheckedIn;
  return (
    <Card gap="sm">
      <GoalChart aim={plan} weekCount={plan.weeks.length} actualValues={actualValues ?? []} />
      <Text variant="caption" color="textMuted">
        {isAwaitingLogs ? `${emptyHint} ${caveat}` : caveat}
      </Text>
      {isAwaitingLogs && logAction && !isLogDone && (
        <Button
          label={logAction.label}
          variant="tonal"
          isCompact
          onPress={() => openLogSheet({ tab: logAction.tab })}
        />
      )}
    </Card>
  );
}
