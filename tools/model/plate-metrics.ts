import type { DetectedItem } from '@pcos/core';
import { intersection, sumBy, uniq } from 'es-toolkit';
import { toPlateLabel, type LabelGroups } from './photo-data-set';

export interface PlateResult {
  labels: string[];
  items: Pick<DetectedItem, 'foodId'>[];
}

export interface PlateMetrics {
  precision: number;
  recall: number;
  f1: number;
}

/** Micro-averages over the plates' labels, with each dish label replaced by its group's. */
export function computePlateMetrics(
  results: PlateResult[],
  labelGroups: LabelGroups,
): PlateMetrics {
  const groupLabels = (labels: string[]): string[] =>
    uniq(labels.map((label) => toPlateLabel(label, labelGroups)));
  const plates = results.map(({ labels, items }) => ({
    expected: groupLabels(labels),
    predicted: groupLabels(items.flatMap(({ foodId }) => foodId ?? [])),
  }));
  const correctCount = sumBy(
    plates,
    ({ expected, predicted }) => intersection(expected, predicted).length,
  );
  const expectedCount = sumBy(plates, ({ expected }) => expected.length);
  const predictedCount = sumBy(plates, ({ predicted }) => predicted.length);
  return {
    precision: correctCount / predictedCount,
    recall: correctCount / expectedCount,
    f1: (2 * correctCount) / (expectedCount + predictedCount),
  };
}
