import { chunk, mean, sum } from 'es-toolkit';

/** Days are compared only within a block of this length, so a slow drift is not an association. */
export const BLOCK_DAY_COUNT = 30;

const MAX_AUTOCORRELATION_LAG_DAYS = 14;

/** One value for each consecutive calendar day. `null` is a missing day. */
export type DailyValues = readonly (boolean | null)[];

export interface DailySeries {
  values: DailyValues;
  /** At lags of 1, 2, ... days, up to the first that is not positive. */
  autocorrelations: number[];
}

/** Returns each value's difference from the mean of its block. */
function listResiduals(values: DailyValues): (number | null)[] {
  return chunk(values, BLOCK_DAY_COUNT).flatMap((block) => {
    const blockMean = mean(block.filter((value) => value !== null).map(Number));
    return block.map((value) => (value === null ? null : Number(value) - blockMean));
  });
}

/** Returns NaN when no two known days are `lagDays` apart. */
function getAutocovariance(residuals: readonly (number | null)[], lagDays: number): number {
  const products: number[] = [];
  for (let index = lagDays; index < residuals.length; index += 1) {
    const earlier = residuals[index - lagDays] ?? null;
    const later = residuals[index] ?? null;
    if (earlier !== null && later !== null) products.push(earlier * later);
  }
  return sum(products) / products.length;
}

export function createDailySeries(values: DailyValues): DailySeries {
  const residuals = listResiduals(values);
  const variance = getAutocovariance(residuals, 0);
  const autocorrelations: number[] = [];
  for (let lagDays = 1; lagDays <= MAX_AUTOCORRELATION_LAG_DAYS; lagDays += 1) {
    const autocorrelation = getAutocovariance(residuals, lagDays) / variance;
    if (Number.isNaN(autocorrelation) || autocorrelation <= 0) break;
    autocorrelations.push(Math.min(autocorrelation, 1));
  }
  return { values, autocorrelations };
}
