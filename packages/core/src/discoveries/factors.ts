import { groupBy, median, minBy, sortBy } from 'es-toolkit';
import { KNOWN_PHASES, listMetricValues, type DaySummary, type Metric } from '../patterns';
import type { Factor } from './discovery';

const MAX_SUPPLEMENT_COUNT = 8;
/** The usual threshold applies when each side of it has this share of the user's days. */
const MIN_GROUP_SHARE = 0.25;

interface MetricRule {
  metric: Metric;
  usualThreshold: number;
  /** Any other threshold is a multiple of this, so that it reads as a round number. */
  step: number;
}

const METRIC_RULES: MetricRule[] = [
  { metric: 'sleepMinutes', usualThreshold: 420, step: 30 },
  { metric: 'steps', usualThreshold: 7000, step: 500 },
  { metric: 'movementMinutes', usualThreshold: 30, step: 5 },
  { metric: 'waterMl', usualThreshold: 1500, step: 250 },
  { metric: 'mealScore', usualThreshold: 65, step: 5 },
  { metric: 'fibreG', usualThreshold: 8, step: 1 },
  { metric: 'addedSugarG', usualThreshold: 5, step: 1 },
];

/** Reads no symptom, so choosing a threshold adds no comparison to correct for. */
function chooseThreshold(values: number[], { usualThreshold, step }: MetricRule): number {
  const getImbalance = (threshold: number): number =>
    Math.abs(values.filter((value) => value >= threshold).length / values.length - 0.5);
  if (getImbalance(usualThreshold) <= 0.5 - MIN_GROUP_SHARE) return usualThreshold;
  const belowMedian = Math.floor(median(values) / step) * step;
  return minBy([belowMedian, belowMedian + step], getImbalance);
}

function listMetricFactors(days: readonly DaySummary[]): Factor[] {
  return METRIC_RULES.flatMap((rule): Factor[] => {
    const values = listMetricValues(days, rule.metric).map(({ value }) => value);
    if (values.length === 0) return [];
    return [{ kind: 'metric', metric: rule.metric, threshold: chooseThreshold(values, rule) }];
  });
}

function listSupplementFactors(days: readonly DaySummary[]): Factor[] {
  const names = days.flatMap((day) => day.supplementNames);
  // The prefix keeps a name such as "constructor" from colliding with Object.prototype.
  const spellingGroups = Object.values(groupBy(names, (name) => `name:${name.toLowerCase()}`));
  return sortBy(spellingGroups, [(spellings) => -spellings.length])
    .slice(0, MAX_SUPPLEMENT_COUNT)
    .flatMap((spellings) => spellings.slice(-1))
    .map((name) => ({ kind: 'supplement', name }));
}

export function listFactors(days: readonly DaySummary[]): Factor[] {
  const phases = KNOWN_PHASES.filter((phase) => days.some((day) => day.phase === phase));
  return [
    ...listMetricFactors(days),
    ...listSupplementFactors(days),
    ...phases.map((phase): Factor => ({ kind: 'phase', phase })),
  ];
}

/** Returns whether `day` has the factor, or `null` when the day does not say. */
export function readFactor(day: DaySummary, factor: Factor): boolean | null {
  switch (factor.kind) {
    case 'metric': {
      const value = day.metrics[factor.metric];
      return value === undefined ? null : value >= factor.threshold;
    }
    case 'supplement':
      // Only a day on which some supplement was logged shows that this one was not taken.
      if (day.supplementNames.length === 0) return null;
      return day.supplementNames.some((name) => name.toLowerCase() === factor.name.toLowerCase());
    case 'phase':
      return day.phase === 'unknown' ? null : day.phase === factor.phase;
  }
}
