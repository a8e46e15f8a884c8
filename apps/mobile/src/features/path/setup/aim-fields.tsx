import { GOAL_METRICS, MAX_PLAN_WEEK_COUNT, MIN_PLAN_WEEK_COUNT } from '@pcos/core';
import type { ReactNode } from 'react';
import { useToday } from '../../../services/use-today';
import { Card } from '../../../ui/card';
import { SegmentedControl } from '../../../ui/segmented-control';
import { Stepper } from '../../../ui/stepper';
import { Text } from '../../../ui/text';
import type { PreferenceFieldsProps } from '../../preferences';
import { GoalChart } from '../goal/goal-chart';
import { METRIC_TEXT } from '../goal/goal-text';
import type { Aim, SetupAnswers } from './setup-answers';

const PACE_OPTIONS = [
  { value: 'gentle', label: 'Gentle pace' },
  { value: 'steady', label: 'Steady pace' },
] as const;

export function AimFields(props: PreferenceFieldsProps<SetupAnswers> & { aim: Aim }): ReactNode {
  const { values, onChange, aim } = props;
  const { weekCount } = values;
  const startDate = useToday();
  return (
    <>
      <Stepper
        label="plan length"
        valueText={`${weekCount} weeks`}
        onDecrease={
          weekCount > MIN_PLAN_WEEK_COUNT ? () => onChange({ weekCount: weekCount - 1 }) : null
        }
        onIncrease={
          weekCount < MAX_PLAN_WEEK_COUNT ? () => onChange({ weekCount: weekCount + 1 }) : null
        }
      />
      {aim.goal === 'weight' && (
        <SegmentedControl
          label="Pace"
          options={PACE_OPTIONS}
          value={values.pace}
          onChange={(pace) => onChange({ pace })}
        />
      )}
      <Card gap="sm">
        <GoalChart aim={{ ...aim, startDate }} weekCount={weekCount} actualValues={[]} />
        <Text variant="caption" color="textMuted">
          {METRIC_TEXT[GOAL_METRICS[aim.goal]].caveat}
        </Text>
      </Card>
    </>
  );
}
