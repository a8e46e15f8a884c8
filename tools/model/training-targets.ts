import { toDishLabels, type LabelGroups } from './photo-data-set';
import type { WeightedLabel } from './window-targets';

/** Returns a weight for each of `labels`. */
export function createTarget(labels: string[], weightedLabels: WeightedLabel[]): Float32Array {
  const target = new Float32Array(labels.length);
  for (const { label, weight } of weightedLabels) {
    const index = labels.indexOf(label);
    if (index === -1) throw new Error(`Invalid plate label "${label}": no dish photo has it`);
    target[index] = Math.max(target[index] ?? 0, weight);
  }
  return target;
}

/** Shares the weight of each plate label among the dish labels that it stands for. */
export function expandPlateLabels(
  plateLabels: WeightedLabel[],
  labelGroups: LabelGroups,
): WeightedLabel[] {
  return plateLabels.flatMap(({ label, weight }) => {
    const dishLabels = toDishLabels(label, labelGroups);
    return dishLabels.map((dishLabel) => ({
      label: dishLabel,
      weight: weight / dishLabels.length,
    }));
  });
}
