import { formatWeight, type NutrientKey } from '@pcos/core';
import { groupBy } from 'es-toolkit';
import { formatCount } from '../../format/format-count';
import type { SectionContent, SectionContext } from './report-document';

const NUTRIENT_NAMES: Record<NutrientKey, string> = {
  calories: 'Energy',
  carbsG: 'Carbohydrate',
  proteinG: 'Protein',
  fatG: 'Fat',
  fibreG: 'Fibre',
  addedSugarG: 'Added sugar',
};

export function buildWeightSection(context: SectionContext): SectionContent {
  const { weights } = context.summary;
  const { formatDate, formatNumber } = context.formatter;
  const formatReading = (weightKg: number): string =>
    formatWeight(weightKg, context.settings.weightUnit, formatNumber);
  const describeReading = ({ date, value }: (typeof weights)[number]): string =>
    `${formatReading(value)} on ${formatDate(date, 'shortWithYear')}`;
  const [firstText = 'None logged in this time', ...laterTexts] = weights.map(describeReading);
  const weightsByMonth = groupBy(weights, ({ date }) => `${date.slice(0, 7)}-01`);
  return {
    overview: {
      finding: `${[firstText, ...laterTexts.slice(-1)].join(', and most recently ')}.`,
      facts: [],
    },
    table: {
      note: 'The last reading of each day, typed in or imported.',
      columns: ['Month', 'Days with a reading', 'Lowest', 'Highest'],
      rows: Object.entries(weightsByMonth)
        .reverse()
        .map(([month, readings]) => {
          const weightsKg = readings.map(({ value }) => value);
          const extremes = [Math.min(...weightsKg), Math.max(...weightsKg)].map(formatReading);
          return { cells: [formatDate(month, 'month'), String(readings.length), ...extremes] };
        }),
    },
  };
}

export function buildMealSection({ summary, formatter, settings }: SectionContext): SectionContent {
  const { mealCount, mealDayCount, nutrientMeans } = summary;
  const visibleMeans = nutrientMeans.filter(
    ({ key }) => key !== 'calories' || !settings.hideCalories,
  );
  return {
    overview: {
      finding:
        mealCount === 0
          ? 'None logged in this time.'
          : `${formatCount(mealCount, 'meal')} logged on ${formatCount(mealDayCount, 'day')}.`,
      facts: [],
    },
    table: {
      note: 'Estimates from photos and typical portions, for logged meals only. They are not a daily intake.',
      columns: ['Nutrient', 'Average per meal', 'Meals with a value'],
      rows: visibleMeans.map(({ key, meanAmount, mealCount: knownCount }) => ({
        cells: [
          NUTRIENT_NAMES[key],
          `${formatter.formatNumber(meanAmount)} ${key === 'calories' ? 'kcal' : 'g'}`,
          `${knownCount} of ${mealCount}`,
        ],
      })),
    },
  };
}
