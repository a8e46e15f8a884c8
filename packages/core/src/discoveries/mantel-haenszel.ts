import { sum, sumBy, zip } from 'es-toolkit';
import { errorFunction } from 'simple-statistics';
import { BLOCK_DAY_COUNT, type DailySeries } from './daily-series';

const MIN_DAY_COUNT = 28;
/** These two bound the expected count in the smallest cell of the two-by-two table. */
const MIN_EXPECTED_COUNT = 1;
const MIN_EXPECTED_COUNT_FOR_NORMAL_TAIL = 5;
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
  const { factor, symptom, lagDays } = pair;
  const table = { dayCount: 0, factorCount: 0, symptomCount: 0, jointCount: 0 };
  for (let index = startIndex; index < endIndex; index += 1) {
    const hasFactor = factor.values[index - lagDays] ?? null;
    const hasSymptom = symptom.values[index] ?? null;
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
  const dayCount = pair.symptom.values.length;
  for (let index = 0; index < dayCount; index += BLOCK_DAY_COUNT) {
    // A read outside an array is far slower than one inside it.
    const startIndex = Math.max(index, pair.lagDays);
    const table = countDays(pair, startIndex, Math.min(index + BLOCK_DAY_COUNT, dayCount));
    if (table.dayCount > 1) tables.push(table);
  }
  return tables;
}

function poolTables(tables: readonly ContingencyTable[]): ContingencyTable {
  return {
    dayCount: sumBy(tables, (table) => table.dayCount),
    factorCount: sumBy(tables, (table) => table.factorCount),
    symptomCount: sumBy(tables, (table) => table.symptomCount),
    jointCount: sumBy(tables, (table) => table.jointCount),
  };
}

/** Returns the four cells of the table that has the margins of `table` and this `jointCount`. */
function listCells(table: ContingencyTable, jointCount: number): number[] {
  const { dayCount, factorCount, symptomCount } = table;
  const neitherCount = dayCount - factorCount - symptomCount + jointCount;
  return [jointCount, factorCount - jointCount, symptomCount - jointCount, neitherCount];
}

/** The likelihood-ratio statistic, whose tail stays accurate for a rare symptom or factor. */
function computeGStatistic(observedCells: number[], expectedCells: number[]): number {
  const terms = zip(observedCells, expectedCells).map(([observed, expected]) =>
    observed > 0 ? observed * Math.log(observed / expected) : 0,
  );
  return Math.max(2 * sum(terms), 0);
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
  const pooled = poolTables(tables);
  const variance = sumBy(tables, getJointCountVariance);
  const expectedCount = sumBy(
    tables,
    (table) => (table.factorCount * table.symptomCount) / table.dayCount,
  );
  const expectedCells = listCells(pooled, expectedCount);
  const smallestCell = Math.min(...expectedCells);
  if (pooled.dayCount < MIN_DAY_COUNT || variance === 0 || smallestCell < MIN_EXPECTED_COUNT) {
    return null;
  }

  const sign = Math.sign(pooled.jointCount - expectedCount);
  const excess = Math.max(Math.abs(pooled.jointCount - expectedCount) - CONTINUITY_CORRECTION, 0);
  const chiSquared =
    smallestCell >= MIN_EXPECTED_COUNT_FOR_NORMAL_TAIL
      ? excess ** 2 / variance
      : computeGStatistic(listCells(pooled, expectedCount + sign * excess), expectedCells);
  return sign * Math.sqrt(chiSquared / getVarianceInflation(pair));
}

/** Returns the two-sided p-value of a standard normal statistic. */
export function computePValue(zScore: number): number {
  return 1 - errorFunction(Math.abs(zScore) / Math.SQRT2);
}
