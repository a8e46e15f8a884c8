import { range, sumBy } from 'es-toolkit';

// A Bayesian model of one user's log cycle length: Normal(mean, spread), with both unknown. The
// spread is integrated over a grid and the mean in closed form. See docs/cycle.md.

const MAX_SAMPLE_COUNT = 18;
const WEIGHT_DECAY_PER_CYCLE = 0.92;
const MIN_SAMPLE_COUNT_FOR_OUTLIER = 5;
const MAX_OUTLIER_RATIO = 1.3;
const MIN_COMPONENT_WEIGHT = 1e-4;

/** From 0.025 to 0.76, evenly spaced in log spread. */
const SPREAD_GRID = range(14).map((index) => 0.025 * 1.3 ** index);

/** Log-normal priors on the spread. A steady user's median spread grows with the cycle length. */
const STEADY_SPREAD = { median: 0.07, atLengthDays: 29, maxMedian: 0.09, logDeviation: 0.35 };
const VARIABLE_SPREAD = { median: 0.33, logDeviation: 0.3 };

/** The distance of the user's mean from the stated length, which is sometimes far off. */
interface MeanPrior {
  weight: number;
  deviation: number;
}

const MISSTATED_MEAN: MeanPrior = { weight: 0.1, deviation: 0.4 };
const STATED_LENGTH_PRIOR = {
  variableShare: 0.15,
  meanPriors: [{ weight: 0.9, deviation: 0.09 }, MISSTATED_MEAN],
};
const VARIABLE_LENGTH_PRIOR = {
  variableShare: 0.9,
  meanPriors: [{ weight: 0.9, deviation: 0.15 }, MISSTATED_MEAN],
};

export interface LengthEvidence {
  /** Oldest first. */
  lengthsDays: readonly number[];
  statedLengthDays: number;
  isCycleLengthVariable: boolean;
}

/** Recency-weighted statistics of log(length / stated length). */
interface SampleSummary {
  count: number;
  mean: number;
  squaredErrorSum: number;
}

/** One normal distribution in the predictive mixture. */
interface Component {
  logWeight: number;
  mean: number;
  deviation: number;
}

/** Returns the normal density without its constant factor. */
function getNormalDensity(distance: number, deviation: number): number {
  return Math.exp(-0.5 * (distance / deviation) ** 2) / deviation;
}

/** Limits the longest length, so that one unlogged period cannot dominate a steady history. */
function winsorizeLongest(lengthsDays: number[]): number[] {
  if (lengthsDays.length < MIN_SAMPLE_COUNT_FOR_OUTLIER) return lengthsDays;
  const [, secondLongestDays = Infinity] = [...lengthsDays].sort((first, second) => second - first);
  const limitDays = secondLongestDays * MAX_OUTLIER_RATIO;
  return lengthsDays.map((lengthDays) => Math.min(lengthDays, limitDays));
}

function summarizeSamples({ lengthsDays, statedLengthDays }: LengthEvidence): SampleSummary {
  const recentLengths = winsorizeLongest(lengthsDays.slice(-MAX_SAMPLE_COUNT));
  const samples = recentLengths.map((lengthDays, index) => ({
    value: Math.log(lengthDays / statedLengthDays),
    weight: WEIGHT_DECAY_PER_CYCLE ** (recentLengths.length - 1 - index),
  }));
  const count = sumBy(samples, ({ weight }) => weight);
  const mean = count === 0 ? 0 : sumBy(samples, ({ value, weight }) => weight * value) / count;
  const squaredErrorSum = sumBy(samples, ({ value, weight }) => weight * (value - mean) ** 2);
  return { count, mean, squaredErrorSum };
}

function getSpreadPrior(spread: number, meanLengthDays: number, variableShare: number): number {
  const lengthRatio = meanLengthDays / STEADY_SPREAD.atLengthDays;
  const steadyMedian = Math.min(STEADY_SPREAD.median * lengthRatio ** 2, STEADY_SPREAD.maxMedian);
  const steadyDensity = getNormalDensity(
    Math.log(spread / steadyMedian),
    STEADY_SPREAD.logDeviation,
  );
  const variableDensity = getNormalDensity(
    Math.log(spread / VARIABLE_SPREAD.median),
    VARIABLE_SPREAD.logDeviation,
  );
  return (1 - variableShare) * steadyDensity + variableShare * variableDensity;
}

/** The conjugate normal update for a known `spread`, weighted by its marginal likelihood. */
function fitComponent(sample: SampleSummary, spread: number, meanPrior: MeanPrior): Component {
  const variance = spread ** 2;
  const priorVariance = meanPrior.deviation ** 2;
  const posteriorVariance = 1 / (1 / priorVariance + sample.count / variance);
  const logLikelihood =
    0.5 * Math.log(posteriorVariance / priorVariance) -
    sample.count * Math.log(spread) -
    (0.5 * sample.squaredErrorSum) / variance -
    (0.5 * sample.count * sample.mean ** 2) / (variance + sample.count * priorVariance);
  return {
    logWeight: Math.log(meanPrior.weight) + logLikelihood,
    mean: (posteriorVariance * sample.count * sample.mean) / variance,
    deviation: Math.sqrt(posteriorVariance + variance),
  };
}

/** Returns a function that is proportional to the probability of the next cycle's length. */
export function fitLengthDensity(evidence: LengthEvidence): (lengthDays: number) => number {
  const prior = evidence.isCycleLengthVariable ? VARIABLE_LENGTH_PRIOR : STATED_LENGTH_PRIOR;
  const sample = summarizeSamples(evidence);
  const meanLengthDays = evidence.statedLengthDays * Math.exp(sample.mean);
  const components = SPREAD_GRID.flatMap((spread) => {
    const logSpreadPrior = Math.log(getSpreadPrior(spread, meanLengthDays, prior.variableShare));
    return prior.meanPriors.map((meanPrior) => {
      const component = fitComponent(sample, spread, meanPrior);
      return { ...component, logWeight: component.logWeight + logSpreadPrior };
    });
  });

  const maxLogWeight = Math.max(...components.map(({ logWeight }) => logWeight));
  const mixture = components
    .map((component) => ({ ...component, weight: Math.exp(component.logWeight - maxLogWeight) }))
    .filter(({ weight }) => weight >= MIN_COMPONENT_WEIGHT);

  return (lengthDays) => {
    const value = Math.log(lengthDays / evidence.statedLengthDays);
    const logLengthDensity = sumBy(
      mixture,
      ({ weight, mean, deviation }) => weight * getNormalDensity(value - mean, deviation),
    );
    return logLengthDensity / lengthDays;
  };
}
