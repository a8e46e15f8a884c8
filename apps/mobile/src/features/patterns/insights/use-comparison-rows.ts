import {
  countSymptomDays,
  filterObservedDays,
  getMetricMean,
  getSymptomName,
  isMetricHidden,
  listSymptomFrequencies,
  type Cycle,
  type DaySummary,
  type Metric,
} from '@pcos/core';
import { useSettings } from '../../../account/settings-context';
import { formatCount } from '../../../format/format-count';
import { METRIC_LABELS } from '../metric-labels';
import { useUnitFormatter } from '../pattern-text';

const COMPARED_SYMPTOM_COUNT = 3;
const COMPARED_METRICS: Metric[] = ['sleepMinutes', 'steps', 'mealScore'];

interface ComparisonRow {
  label: string;
  /** Returns `null` when the cycle has no such data. */
  getText: (cycle: Cycle, days: DaySummary[]) => string | null;
}

const CYCLE_ROWS: ComparisonRow[] = [
  {
    label: 'Length',
    getText: ({ lengthDays, elapsedDayCount }) =>
      lengthDays === null ? `Day ${elapsedDayCount}` : formatCount(lengthDays, 'day'),
  },
  {
    label: 'Bleeding',
    getText: ({ bleeding }) =>
      bleeding.isEndRecorded ? formatCount(bleeding.dayCount, 'day') : null,
  },
];

function createSymptomRow(symptomKey: string): ComparisonRow {
  return {
    label: `${getSymptomName(symptomKey)}, out of logged days`,
    getText: (_, days) => {
      const rate = countSymptomDays(filterObservedDays(days), symptomKey);
      return rate.observedDayCount > 0
        ? `${rate.symptomDayCount} of ${rate.observedDayCount}`
        : null;
    },
  };
}

/** Returns the rows of the cycle comparison, with the most frequent symptoms of `days`. */
export function useComparisonRows(days: DaySummary[]): ComparisonRow[] {
  const settings = useSettings();
  const formatter = useUnitFormatter();
  const symptomRows = listSymptomFrequencies(filterObservedDays(days))
    .slice(0, COMPARED_SYMPTOM_COUNT)
    .map(({ symptomKey }) => createSymptomRow(symptomKey));
  const metricRows = COMPARED_METRICS.filter((metric) => !isMetricHidden(metric, settings)).map(
    (metric): ComparisonRow => {
      const { name, formatValue } = METRIC_LABELS[metric];
      return {
        label: `Average ${name.toLowerCase()}`,
        getText: (_, cycleDays) => {
          const mean = getMetricMean(cycleDays, metric);
          return mean === null ? null : formatValue(mean, formatter);
        },
      };
    },
  );
  return [...CYCLE_ROWS, ...symptomRows, ...metricRows];
}
