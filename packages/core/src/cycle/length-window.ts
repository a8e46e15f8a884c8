import { range, sum } from 'es-toolkit';
import { MIN_USABLE_CYCLE_LENGTH_DAYS, type LengthRange } from './cycle-length';
import { fitLengthDensity, type LengthEvidence } from './length-model';

/** Above 0.8, so that the 80 % also holds for irregular users, whose coverage is the lowest. */
const WINDOW_PROBABILITY = 0.83;
/** Lengths are evaluated up to this multiple of the longest known length. */
const SUPPORT_RATIO = 3;
const MAX_SUPPORT_DAYS = 730;

/** Grows a range from `predictedLengthDays`, one day at a time, towards the likelier side. */
export function estimateLengthWindow(
  evidence: LengthEvidence,
  predictedLengthDays: number,
): LengthRange {
  const longestDays = Math.max(evidence.statedLengthDays, ...evidence.lengthsDays);
  const supportDays = Math.min(SUPPORT_RATIO * longestDays, MAX_SUPPORT_DAYS);
  const lowestDays = Math.min(MIN_USABLE_CYCLE_LENGTH_DAYS, predictedLengthDays);
  const highestDays = Math.max(supportDays, predictedLengthDays);
  const densities = range(lowestDays, highestDays + 1).map(fitLengthDensity(evidence));
  const getDensity = (lengthDays: number): number =>
    densities[lengthDays - lowestDays] ?? -Infinity;

  const targetMass = WINDOW_PROBABILITY * sum(densities);
  let minDays = predictedLengthDays;
  let maxDays = predictedLengthDays;
  let mass = getDensity(predictedLengthDays);
  while (mass < targetMass) {
    if (getDensity(minDays - 1) > getDensity(maxDays + 1)) {
      minDays -= 1;
      mass += getDensity(minDays);
    } else {
      maxDays += 1;
      mass += getDensity(maxDays);
    }
  }
  return { minDays, maxDays };
}
