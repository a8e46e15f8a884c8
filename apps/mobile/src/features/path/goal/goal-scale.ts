import { convertWeightFromKg, GOAL_METRICS, type Goal } from '@pcos/core';
import { identity } from 'es-toolkit';
import { useProfile } from '../../../account/profile-context';
import { useFormatter } from '../../../format/formatter';

interface GoalScale {
  /** Converts a stored value to the unit that the user sees. */
  convertValue: (value: number) => number;
  /** Writes a stored value with its unit. */
  formatValue: (value: number) => string;
}

export function useGoalScale(goal: Goal): GoalScale {
  const { weightUnit } = useProfile();
  const { formatNumber } = useFormatter();
  switch (GOAL_METRICS[goal]) {
    case 'weight': {
      const convertValue = (weightKg: number): number => convertWeightFromKg(weightKg, weightUnit);
      const formatValue = (weightKg: number): string =>
        `${formatNumber(convertValue(weightKg), 1)} ${weightUnit}`;
      return { convertValue, formatValue };
    }
    case 'cycle_regularity':
      return { convertValue: identity, formatValue: (days) => `${formatNumber(days)} days` };
    case 'symptom_score':
      return { convertValue: identity, formatValue: (score) => formatNumber(score, 1) };
  }
}
