import { sum } from 'es-toolkit';

export function computeSoftmax(logits: Iterable<number>): number[] {
  const values = [...logits];
  const maxLogit = Math.max(...values);
  const weights = values.map((logit) => Math.exp(logit - maxLogit));
  const totalWeight = sum(weights);
  return weights.map((weight) => weight / totalWeight);
}
