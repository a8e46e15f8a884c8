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

// These two run for every factor and symptom of every day, so they loop without temporary arrays.

/** Returns each value's difference from the mean of its block, and NaN for a missing day. */
function listResiduals(values: DailyValues): Float64Array {
  const residuals = new Float64Array(values.length);
  for (let startIndex = 0; startIndex < values.length; startIndex += BLOCK_DAY_COUNT) {
    const endIndex = Math.min(startIndex + BLOCK_DAY_COUNT, values.length);
    let knownCount = 0;
    let presentCount = 0;
    for (let index = startIndex; index < endIndex; index += 1) {
      if (values[index] !== null) knownCount += 1;
      if (values[index] === true) presentCount += 1;
    }
    const blockMean = presentCount / knownCount;
    for (let index = startIndex; index < endIndex; index += 1) {
      residuals[index] = values[index] === null ? NaN : (values[index] ? 1 : 0) - blockMean;
    }
  }
  return residuals;
}

/** Returns NaN when no two known days are `lagDays` apart. */
function getAutocovariance(residuals: Float64Array, lagDays: number): number {
  let productSum = 0;
  let pairCount = 0;
  for (let index = lagDays; index < residuals.length; index += 1) {
    const product = (residuals[index - lagDays] ?? NaN) * (residuals[index] ?? NaN);
    if (Number.isNaN(product)) continue;
    productSum += product;
    pairCount += 1;
  }
  return productSum / pairCount;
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
