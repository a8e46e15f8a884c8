import { sum, sumBy } from 'es-toolkit';

export interface LengthEvidence {
  /** Oldest first. */
  lengthsDays: readonly number[];
  statedLengthDays: number;
  isCycleLengthVariable: boolean;
}

export function estimateLengthWindow(
  evidence: LengthEvidence,
  predictedLengthDays: number,
): { minDays: number; maxDays: number } {
  const logs = evidence.lengthsDays.slice(-12).map((lengthDays) => Math.log(lengthDays));
  const center = (sum(logs) + 0.5 * Math.log(evidence.statedLengthDays)) / (logs.length + 0.5);
  const priorSpread = evidence.isCycleLengthVariable ? 0.33 : 0.08;
  const squares = sumBy(logs, (value) => (value - center) ** 2) + 3 * priorSpread ** 2;
  const margin = 1.5 * Math.sqrt(squares / (logs.length + 2));
  return {
    minDays: Math.min(predictedLengthDays, Math.round(Math.exp(center - margin))),
    maxDays: Math.max(predictedLengthDays, Math.round(Math.exp(center + margin))),
  };
}
