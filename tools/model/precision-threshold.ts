import { orderBy } from 'es-toolkit';

export interface ScoredPrediction {
  score: number;
  isCorrect: boolean;
}

/** Returns the lowest score from which at least `minPrecision` of the predictions are correct. */
export function findPrecisionThreshold(
  predictions: ScoredPrediction[],
  minPrecision: number,
): number {
  let threshold: number | undefined;
  let correctCount = 0;
  for (const [index, { score, isCorrect }] of orderBy(predictions, ['score'], ['desc']).entries()) {
    correctCount += Number(isCorrect);
    if (correctCount / (index + 1) >= minPrecision) threshold = score;
  }
  if (threshold === undefined) throw new Error(`No threshold reaches minPrecision ${minPrecision}`);
  return threshold;
}
