import { formatTotalVolume, formatWeight, type Metric } from '@pcos/core';
import { round } from 'es-toolkit';
import { formatDuration } from '../../format/format-duration';
import type { Tone } from '../../ui/tokens';
import type { UnitFormatter } from './pattern-text';

export const MINUTES_PER_HOUR = 60;

interface MetricLabels {
  name: string;
  tone: Tone;
  formatValue: (value: number, formatter: UnitFormatter) => string;
  /** Follows a formatted value: "7 h" and "of sleep a night". */
  suffix: string;
}

const formatWhole: MetricLabels['formatValue'] = (value, { formatNumber }) => formatNumber(value);
const formatEnergy: MetricLabels['formatValue'] = (value, { formatNumber }) =>
  `${formatNumber(value)} kcal`;

function createNutrientLabels(name: string): MetricLabels {
  return {
    name,
    tone: 'meal',
    formatValue: (value, { formatNumber }) => `${formatNumber(value, value < 10 ? 1 : 0)} g`,
    suffix: `of ${name.toLowerCase()} per meal`,
  };
}

export const METRIC_LABELS: Record<Metric, MetricLabels> = {
  sleepMinutes: {
    name: 'Sleep',
    tone: 'water',
    formatValue: formatDuration,
    suffix: 'of sleep a night',
  },
  steps: { name: 'Steps', tone: 'primary', formatValue: formatWhole, suffix: 'steps a day' },
  movementMinutes: {
    name: 'Movement',
    tone: 'primary',
    formatValue: formatDuration,
    suffix: 'of movement per active day',
  },
  activeCalories: {
    name: 'Active energy',
    tone: 'primary',
    formatValue: formatEnergy,
    suffix: 'of active energy a day',
  },
  waterMl: {
    name: 'Water',
    tone: 'water',
    formatValue: (value, formatter) =>
      formatTotalVolume(round(value / 10) * 10, formatter.volumeUnit, formatter.formatNumber),
    suffix: 'of water a day',
  },
  weightKg: {
    name: 'Weight',
    tone: 'primary',
    formatValue: (value, formatter) =>
      formatWeight(value, formatter.weightUnit, formatter.formatNumber),
    suffix: 'in weight',
  },
  mealScore: {
    name: 'Meal score',
    tone: 'meal',
    formatValue: formatWhole,
    suffix: 'in meal score',
  },
  calories: { name: 'Calories', tone: 'meal', formatValue: formatEnergy, suffix: 'per meal' },
  carbsG: createNutrientLabels('Carbs'),
  proteinG: createNutrientLabels('Protein'),
  fatG: createNutrientLabels('Fat'),
  fibreG: createNutrientLabels('Fibre'),
  addedSugarG: createNutrientLabels('Added sugar'),
};

/** Returns a sentence without its full stop, such as "You averaged 7 h of sleep a night". */
export function describeAverage(metric: Metric, mean: number, formatter: UnitFormatter): string {
  const { formatValue, suffix } = METRIC_LABELS[metric];
  const valueText = formatValue(mean, formatter);
  return metric === 'mealScore'
    ? `Your average meal score was ${valueText}`
    : `You averaged ${valueText} ${suffix}`;
}
