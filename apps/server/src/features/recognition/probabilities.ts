import { orderBy, sum } from 'es-toolkit';
import { NON_FOOD_LABEL } from './model-files';

/** A probability for each label of the model, in the manifest's order. */
export type Probabilities = ReadonlyMap<string, number>;

export interface Candidate {
  foodId: string;
  probability: number;
}

/** Returns probabilities in proportion to `getWeight`. */
export function createProbabilities(
  labels: readonly string[],
  getWeight: (label: string, index: number) => number,
): Probabilities {
  const weights = labels.map(getWeight);
  const totalWeight = sum(weights);
  return new Map(labels.map((label, index) => [label, (weights[index] ?? 0) / totalWeight]));
}

export function computeSoftmax(
  labels: readonly string[],
  logits: Float32Array,
  temperature = 1,
): Probabilities {
  const maxLogit = Math.max(...logits);
  return createProbabilities(labels, (_, index) =>
    Math.exp(((logits[index] ?? 0) - maxLogit) / temperature),
  );
}

export function computeLogOdds(probability: number): number {
  return Math.log(probability / (1 - probability));
}

export function getProbability(probabilities: Probabilities, label: string): number {
  return probabilities.get(label) ?? 0;
}

/** Returns every food, most probable first. */
export function rankFoods(probabilities: Probabilities): [Candidate, ...Candidate[]] {
  const candidates = [...probabilities]
    .filter(([label]) => label !== NON_FOOD_LABEL)
    .map(([foodId, probability]) => ({ foodId, probability }));
  const [best, ...others] = orderBy(candidates, ['probability'], ['desc']);
  if (!best) throw new Error('Invalid probabilities: expected at least one food label');
  return [best, ...others];
}

export function isNonFood(probabilities: Probabilities): boolean {
  return getProbability(probabilities, NON_FOOD_LABEL) > rankFoods(probabilities)[0].probability;
}
