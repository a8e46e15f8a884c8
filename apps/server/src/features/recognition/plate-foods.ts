import { clamp, maxBy, orderBy, sumBy } from 'es-toolkit';
import { NON_FOOD_LABEL, type Manifest } from './model-files';
import {
  computeLogOdds,
  computeSoftmax,
  getProbability,
  type Probabilities,
} from './probabilities';

/** The weight of the whole photo's log-probability beside the best window's log-odds. */
const DISH_EVIDENCE_WEIGHT = 0.25;
const MIN_PROBABILITY = 1e-4;

export interface PlateFood {
  foodId: string;
  /** `foodId` and its variants. */
  group: string[];
  /** Higher when the food is more likely to be on the plate. */
  presence: number;
  /** The window that shows the food best. */
  window: Probabilities;
}

/** Returns the label groups, and a group of one for every other food. */
function listFoodGroups({ labels, labelGroups }: Manifest): string[][] {
  const excludedLabels = new Set([NON_FOOD_LABEL, ...labelGroups.flat()]);
  const ungroupedLabels = labels.filter((label) => !excludedLabels.has(label));
  return [...labelGroups, ...ungroupedLabels.map((label) => [label])];
}

function sumGroup(probabilities: Probabilities, group: string[]): number {
  const probability = sumBy(group, (label) => getProbability(probabilities, label));
  return clamp(probability, MIN_PROBABILITY, 1 - MIN_PROBABILITY);
}

/** Scores one food of each group, highest presence first. */
export function scorePlateFoods(
  manifest: Manifest,
  dish: Probabilities,
  windowLogits: Float32Array[],
): PlateFood[] {
  const windows = windowLogits.map((logits) => computeSoftmax(manifest.labels, logits));
  const foods = listFoodGroups(manifest).flatMap((group) => {
    const window = maxBy(windows, (candidate) => sumGroup(candidate, group));
    const foodId = window && maxBy(group, (label) => getProbability(window, label));
    if (!window || !foodId) return [];
    const presence =
      computeLogOdds(sumGroup(window, group)) +
      DISH_EVIDENCE_WEIGHT * Math.log(sumGroup(dish, group));
    return [{ foodId, group, presence, window }];
  });
  return orderBy(foods, ['presence'], ['desc']);
}
