import { formatWeight, listMetricValues, type DaySummary, type Metric } from '@pcos/core';
import { compact, groupBy, mean } from 'es-toolkit';
import { formatCount } from '../../format/format-count';
import type { SectionContent, SectionContext } from './report-document';

function listValues(days: DaySummary[], metric: Metric): number[] {
  return listMetricValues(days, metric).map(({ value }) => value);
}

export function buildWeightSection({
  summary,
  formatter,
  settings,
}: SectionContext): SectionContent {
  const describeWeight = (weightKg: number): string =>
    formatWeight(weightKg, settings.weightUnit, formatter.formatNumber);
  const readings = listMetricValues(summary.days, 'weightKg');
  const readingsByMonth = groupBy(readings, ({ date }) => `${date.slice(0, 7)}-01`);
  const [firstReading = 'None logged in this time', ...laterReadings] = readings.map(
    ({ date, value }) =>
      `${describeWeight(value)} on ${formatter.formatDate(date, 'shortWithYear')}`,
  );
  return {
    highlight: `${[firstReading, ...laterReadings.slice(-1)].join(', and most recently ')}.`,
    note: 'The last reading of each day, typed in or imported.',
    columns: ['Month', 'Days', 'Lowest', 'Highest'],
    rows: Object.entries(readingsByMonth)
      .reverse()
      .map(([month, monthReadings]) => {
        const weightsKg = monthReadings.map(({ value }) => value);
        const extremes = [Math.min(...weightsKg), Math.max(...weightsKg)].map(describeWeight);
        return [formatter.formatDate(month, 'month'), String(weightsKg.length), ...extremes];
      }),
  };
}

export function buildMealSection({ summary, formatter, settings }: SectionContext): SectionContent {
  const measures = compact([
    !settings.hideCalories && ({ metric: 'calories', name: 'Energy', unit: 'kcal' } as const),
    { metric: 'carbsG', name: 'Carbohydrate', unit: 'g' } as const,
    { metric: 'proteinG', name: 'Protein', unit: 'g' } as const,
    { metric: 'fatG', name: 'Fat', unit: 'g' } as const,
    { metric: 'fibreG', name: 'Fibre', unit: 'g' } as const,
    { metric: 'addedSugarG', name: 'Added sugar', unit: 'g' } as const,
  ]);
  const mealDayCount = listValues(summary.days, 'mealScore').length;
  return {
    highlight: `${formatCount(summary.mealCount, 'meal')} logged on ${formatCount(mealDayCount, 'day')}.`,
    note: 'Estimates from photos and typical portions, for logged meals only. They are not a daily intake.',
    columns: ['Nutrient', 'Average per meal', 'Days with a value'],
    rows: measures.flatMap(({ metric, name, unit }) => {
      const values = listValues(summary.days, metric);
      if (values.length === 0) return [];
      return [[name, `${formatter.formatNumber(mean(values))} ${unit}`, String(values.length)]];
    }),
  };
}
