import { NON_FOOD_LABEL } from '../../apps/server/src/features/recognition/model-files';
import type { Region } from '../../apps/server/src/features/recognition/regions';
import type { PlatePhoto } from './photo-data-set';

const MIN_FOOD_OVERLAP = 0.5;
const MAX_BACKGROUND_OVERLAP = 0.1;

export interface WeightedLabel {
  label: string;
  weight: number;
}

function computeArea({ left, top, right, bottom }: Region): number {
  return Math.max(0, right - left) * Math.max(0, bottom - top);
}

/** Returns the share of the smaller region that lies in the other. */
function computeOverlap(first: Region, second: Region): number {
  const intersection = {
    left: Math.max(first.left, second.left),
    top: Math.max(first.top, second.top),
    right: Math.min(first.right, second.right),
    bottom: Math.min(first.bottom, second.bottom),
  };
  return computeArea(intersection) / Math.min(computeArea(first), computeArea(second));
}

/**
 * Returns the labels that `window` may show: none when it is on a box's edge. A smaller box weighs
 * more, since it usually lies on top of a larger one.
 */
export function listWindowLabels(window: Region, boxes: PlatePhoto['boxes']): WeightedLabel[] {
  if (boxes.every(({ region }) => computeOverlap(window, region) < MAX_BACKGROUND_OVERLAP)) {
    return [{ label: NON_FOOD_LABEL, weight: 1 }];
  }
  return boxes
    .filter(({ region }) => computeOverlap(window, region) > MIN_FOOD_OVERLAP)
    .map(({ label, region }) => ({ label, weight: 1 / computeArea(region) }));
}
