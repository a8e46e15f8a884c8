import {
  addDays,
  BASELINE_DAY_COUNT,
  convertWeightFromKg,
  DEFAULT_PLAN_WEEK_COUNT,
  listMetricValues,
  MAX_TYPED_FRACTION_DIGITS,
  type DaySummary,
  type PathPlan,
  type PlanPreferences,
} from '@pcos/core';
import type { ReactNode } from 'react';
import { useProfile } from '../../../account/profile-context';
import { useFormatter } from '../../../format/formatter';
import { useToday } from '../../../services/use-today';
import { useCycleRecords } from '../../cycle';
import { useGoalDays } from '../goal/use-goal-days';
import { PendingPlanScreen } from '../plan-gate';
import { usePath } from '../use-path';
import type { SetupAnswers } from './setup-answers';
import { SetupForm } from './setup-form';

const DEFAULT_PREFERENCES: PlanPreferences = {
  dailyMinutes: 25,
  equipment: [],
  cookingMinutes: 30,
  avoidedFoods: [],
};

function useInitialAnswers(
  latestPlan: PathPlan | null,
  recentDays: readonly DaySummary[],
): SetupAnswers {
  const { goals, weightUnit } = useProfile();
  const { formatInputNumber } = useFormatter();
  const weightKg = listMetricValues(recentDays, 'weightKg').at(-1)?.value;
  const weight = weightKg === undefined ? undefined : convertWeightFromKg(weightKg, weightUnit);
  return {
    ...(latestPlan?.preferences ?? DEFAULT_PREFERENCES),
    foodConcern: latestPlan?.hasFoodConcern ? 'yes' : null,
    goal: latestPlan?.goal ?? goals[0] ?? null,
    age: '',
    height: '',
    heightInches: '',
    weight: weight === undefined ? '' : formatInputNumber(weight, MAX_TYPED_FRACTION_DIGITS),
    symptomRating: null,
    weekCount: DEFAULT_PLAN_WEEK_COUNT,
    pace: 'gentle',
  };
}

export function SetupScreen(): ReactNode {
  const state = usePath();
  const today = useToday();
  const { weightUnit } = useProfile();
  const cycleRecords = useCycleRecords();
  const recentDays = useGoalDays({
    startDate: addDays(today, 1 - BASELINE_DAY_COUNT),
    endDate: today,
  });
  const latestPlan = state.status === 'ready' ? state.latestPlan : null;
  const initialAnswers = useInitialAnswers(latestPlan, recentDays ?? []);

  if (state.status !== 'ready' || !recentDays || !cycleRecords) {
    return <PendingPlanScreen state={state} />;
  }
  return (
    <SetupForm
      catalogue={state.catalogue}
      latestPlan={latestPlan}
      history={{ recentDays, cycleRecords, weightUnit }}
      isReplacingPlan={state.path?.position.isComplete === false}
      initialAnswers={initialAnswers}
    />
  );
}
