import { sumBy } from 'es-toolkit';
import { errorFunction } from 'simple-statistics';
import { BLOCK_DAY_COUNT, type DailySeries } from './daily-series';

/** The normal approximation needs this expected count in every cell of the two-by-two table. */
const MIN_EXPECTED_DAY_COUNT = 5;
const CONTINUITY_CORRECTION = 0.5;

export interface SeriesPair {
  factor: DailySeries;
  symptom: DailySeries;
  lagDays: number;
}

/** Counts the days on which both the factor and the symptom are known. */
interface ContingencyTable {
  dayCount: number;
  factorCount: number;
  symptomCount: number;
  jointCount: number;
}

function countDays(pair: SeriesPair, startIndex: number, endIndex: number): ContingencyTable {
  const table = { dayCount: 0, factorCount: 0, symptomCount: 0, jointCount: 0 };
  for (let index = startIndex; index < endIndex; index += 1) {
    const hasFactor = pair.factor.values[index - pair.lagDays] ?? null;
    const hasSymptom = pair.symptom.values[index] ?? null;
    if (hasFactor === null || hasSymptom === null) continue;
    table.dayCount += 1;
    if (hasFactor) table.factorCount += 1;
    if (hasSymptom) table.symptomCount += 1;
    if (hasFactor && hasSymptom) table.jointCount += 1;
  }
  return table;
}

function listBlockTables(pair: SeriesPair): ContingencyTable[] {
  const tables: ContingencyTable[] = [];
  for (let index = 0; index < pair.symptom.values.length; index += BLOCK_DAY_COUNT) {
    const table = countDays(pair, index, index + BLOCK_DAY_COUNT);
    if (table.dayCount > 1) tables.push(table);
  }
  return tables;
}

function hasEnoughDays(tables: readonly ContingencyTable[]): boolean {
  const dayCount = sumBy(tables, (table) => table.dayCount);
  const getSmallerGroupSize = (key: 'factorCount' | 'symptomCount'): number => {
    const count = sumBy(tables, (table) => table[key]);
    return Math.min(count, dayCount - count);
  };
  const minExpectedCount =
    (getSmallerGroupSize('factorCount') * getSmallerGroupSize('symptomCount')) / dayCount;
  return minExpectedCount >= MIN_EXPECTED_DAY_COUNT;
}

/** The variance of `jointCount` under independence, which is hypergeometric. */
function getJointCountVariance({ dayCount, factorCount, symptomCount }: ContingencyTable): number {
  const product = factorCount * (dayCount - factorCount) * symptomCount * (dayCount - symptomCount);
  return product / (dayCount * dayCount * (dayCount - 1));
}

/** Bartlett's formula: the number of days divided by the effective sample size. */
function getVarianceInflation({ factor, symptom }: SeriesPair): number {
  return factor.autocorrelations.reduce(
    (inflation, value, index) => inflation + 2 * value * (symptom.autocorrelations[index] ?? 0),
    1,
  );
}

/**
 * Returns the Mantel-Haenszel statistic over the blocks, corrected for autocorrelation. It is
 * positive when the symptom is more frequent with the factor, and `null` with too few days.
 */
export function computeZScore(pair: SeriesPair): number | null {
  const tables = listBlockTables(pair);
  const variance = sumBy(tables, getJointCountVariance) * getVarianceInflation(pair);
  if (variance === 0 || !hasEnoughDays(tables)) return null;
  const excess = sumBy(
    tables,
    (table) => table.jointCount - (table.factorCount * table.symptomCount) / table.dayCount,
  );
  const correctedExcess = Math.max(Math.abs(excess) - CONTINUITY_CORRECTION, 0);
  return (Math.sign(excess) * correctedExcess) / Math.sqrt(variance);
}

/** Returns the two-sided p-value of a standard normal statistic. */
export function computePValue(zScore: number): number {
  return 1 - errorFunction(Math.abs(zScore) / Math.SQRT2);
}
