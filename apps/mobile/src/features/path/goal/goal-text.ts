import { MIN_CURRENT_WEEK_DAY_COUNT, type Goal, type GoalMetric } from '@pcos/core';
import type { LogTab } from '../../logs';

export const GOAL_HEADINGS: Record<Goal, { title: string; measure: string }> = {
  cycle_regularity: { title: 'Steadier cycles', measure: 'Average of recent cycle lengths' },
  fertility: { title: 'Knowing your cycle', measure: 'Average of recent cycle lengths' },
  energy: { title: 'More energy', measure: 'Daily tiredness, out of 5' },
  skin: { title: 'Calmer skin', measure: 'Daily severity, out of 5' },
  weight: { title: 'Gentle weight change', measure: 'From the weights you log' },
};

interface MetricText {
  caveat: string;
  actualLabel: string;
  /** Shown until the plan has a measured value. */
  emptyHint: string;
  logAction: { label: string; tab: LogTab } | null;
}

export const METRIC_TEXT: Record<GoalMetric, MetricText> = {
  weight: {
    caveat:
      'Milestones are aims, not forecasts. Healthy habits help even if your weight stays the same.',
    actualLabel: 'Logged',
    emptyHint: 'Your own line appears when you log a weight.',
    logAction: { label: 'Log a weight', tab: 'weight' },
  },
  cycle_regularity: {
    caveat: 'Milestones are aims, not forecasts. No plan can promise a cycle length.',
    actualLabel: 'Your average',
    emptyHint: 'Your own line appears each time a cycle ends.',
    logAction: null,
  },
  symptom_score: {
    caveat: 'Milestones are aims, not forecasts.',
    actualLabel: 'Weekly average',
    emptyHint: `Your own line starts after ${MIN_CURRENT_WEEK_DAY_COUNT} days of logging how you feel.`,
    logAction: { label: 'Log how you feel', tab: 'symptom' },
  },
};
