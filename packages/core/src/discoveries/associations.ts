import { chunk, partition, sortBy, uniqBy } from 'es-toolkit';
import {
  filterObservedDays,
  getSymptomShare,
  listSymptomFrequencies,
  type DaySummary,
  type SymptomRate,
} from '../patterns';
import { addDays, countDaysBetween, type CalendarDate } from '../time/calendar-date';
import { computePValue, computeZScore, type SeriesPair } from './mantel-haenszel';
import { createDailySeries, type DailySeries } from './daily-series';
import type { Association, Contrast, Factor } from './discovery';
import { listFactors, readFactor } from './factors';

/** Keeps the share of misled users under 5 % although the autocorrelations are estimates. */
const FAMILY_ERROR_RATE = 0.03;
/** Years of data can prove a difference that is too small to matter. */
const MIN_SHARE_DIFFERENCE = 0.1;
const MAX_SYMPTOM_COUNT = 30;

interface Comparison {
  factor: Factor;
  symptomKey: string;
  pair: SeriesPair;
  zScore: number;
}

interface PairedDay {
  dayIndex: number;
  hasFactor: boolean;
  hasSymptom: boolean;
}

/** Returns every comparison that has enough days to be tested. */
function listComparisons(days: readonly DaySummary[], firstDate: CalendarDate): Comparison[] {
  const daysByIndex = new Map(days.map((day) => [countDaysBetween(firstDate, day.date), day]));
  const dayCount = Math.max(...daysByIndex.keys()) + 1;
  const calendar = Array.from({ length: dayCount }, (_, index) => daysByIndex.get(index));
  const createSeries = (readDay: (day: DaySummary) => boolean | null): DailySeries =>
    createDailySeries(calendar.map((day) => (day ? readDay(day) : null)));

  const symptoms = listSymptomFrequencies(filterObservedDays(days))
    .slice(0, MAX_SYMPTOM_COUNT)
    .map(({ symptomKey }) => ({
      symptomKey,
      series: createSeries((day) => day.severities?.has(symptomKey) ?? null),
    }));
  return listFactors(days).flatMap((factor) => {
    const factorSeries = createSeries((day) => readFactor(day, factor));
    const lagsDays = factor.kind === 'phase' ? [0] : [0, 1];
    return symptoms.flatMap(({ symptomKey, series }) =>
      lagsDays.flatMap((lagDays) => {
        const pair = { factor: factorSeries, symptom: series, lagDays };
        const zScore = computeZScore(pair);
        return zScore === null ? [] : { factor, symptomKey, pair, zScore };
      }),
    );
  });
}

function listPairedDays({ factor, symptom, lagDays }: SeriesPair): PairedDay[] {
  return symptom.values
    .map((hasSymptom, dayIndex) => {
      const hasFactor = factor.values[dayIndex - lagDays] ?? null;
      return hasFactor === null || hasSymptom === null ? null : { dayIndex, hasFactor, hasSymptom };
    })
    .filter((day) => day !== null);
}

function countRate(days: readonly PairedDay[]): SymptomRate {
  const symptomDayCount = days.filter((day) => day.hasSymptom).length;
  return { symptomDayCount, observedDayCount: days.length };
}

function countContrast(days: readonly PairedDay[], firstDate: CalendarDate): Contrast {
  const [factorDays, otherDays] = partition(days, (day) => day.hasFactor);
  return {
    startDate: addDays(firstDate, days[0]?.dayIndex ?? 0),
    endDate: addDays(firstDate, days.at(-1)?.dayIndex ?? 0),
    withFactor: countRate(factorDays),
    withoutFactor: countRate(otherDays),
  };
}

/** Returns how much more often the symptom occurred with the factor, from -1 to 1. */
export function getShareDifference({ withFactor, withoutFactor }: Contrast): number {
  return getSymptomShare(withFactor) - getSymptomShare(withoutFactor);
}

/** Comparisons that differ only in lag or phase share a key, and the strongest is kept. */
function getAssociationKey(association: Pick<Association, 'factor' | 'symptomKey'>): string {
  const { factor, symptomKey } = association;
  return JSON.stringify([symptomKey, factor.kind === 'phase' ? factor.kind : factor]);
}

/** Returns the associations that pass a Bonferroni correction, best first. */
export function findAssociations(days: readonly DaySummary[]): Association[] {
  const firstDate = days[0]?.date;
  if (firstDate === undefined) return [];
  const comparisons = listComparisons(days, firstDate);
  const comparisonCount = comparisons.length;
  const significantComparisons = comparisons
    .filter(({ zScore }) => computePValue(zScore) < FAMILY_ERROR_RATE / comparisonCount)
    // "Less often in one phase" only mirrors "more often" in another.
    .filter(({ factor, zScore }) => factor.kind !== 'phase' || zScore > 0);
  // A habit ranks above a phase, because the user can act on it and is less likely to know it.
  const rankedComparisons = sortBy(significantComparisons, [
    ({ factor }) => Number(factor.kind === 'phase'),
    ({ zScore }) => -Math.abs(zScore),
  ]);

  return uniqBy(rankedComparisons, getAssociationKey).flatMap((comparison): Association[] => {
    const { factor, symptomKey, pair, zScore } = comparison;
    const pairedDays = listPairedDays(pair);
    const contrast = countContrast(pairedDays, firstDate);
    // The card shows the plain counts, so they must agree with the test in direction.
    if (Math.sign(zScore) * getShareDifference(contrast) < MIN_SHARE_DIFFERENCE) return [];
    const halves = chunk(pairedDays, Math.ceil(pairedDays.length / 2)).map((half) =>
      countContrast(half, firstDate),
    );
    const subject = { factor, symptomKey, lagDays: pair.lagDays };
    return [{ kind: 'association', ...subject, ...contrast, halves, comparisonCount }];
  });
}
