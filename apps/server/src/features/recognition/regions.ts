import type { PhotoPoint } from '@pcos/core';
import { range, sum } from 'es-toolkit';

/** A rectangle, as fractions of a view's width and height from the top left. */
export interface Region {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Size {
  width: number;
  height: number;
}

export const WHOLE_VIEW: Region = { left: 0, top: 0, right: 1, bottom: 1 };

const WINDOW_SIZE_PX = 96;
const WINDOW_STRIDE_PX = 64;
/** The standard deviation of a region's Gaussian pooling weights, over the region's size. */
const DEVIATION_SHARE = 0.3;
const MIN_DEVIATION = 0.03;
/** Smaller weights become 0, because denormal floats make matrix products very slow. */
const MIN_WEIGHT = 1e-6;

export function getCentre({ left, top, right, bottom }: Region): PhotoPoint {
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

export function createWindow(view: Size, { x, y }: PhotoPoint): Region {
  const halfWidth = WINDOW_SIZE_PX / view.width / 2;
  const halfHeight = WINDOW_SIZE_PX / view.height / 2;
  return { left: x - halfWidth, top: y - halfHeight, right: x + halfWidth, bottom: y + halfHeight };
}

function listAxisCentres(sizePx: number): number[] {
  const count = Math.floor(sizePx / WINDOW_STRIDE_PX);
  return range(count).map((index) => 0.5 + ((index - (count - 1) / 2) * WINDOW_STRIDE_PX) / sizePx);
}

/** Returns the centres of overlapping windows that cover `view`. */
export function listWindowCentres({ width, height }: Size): PhotoPoint[] {
  return listAxisCentres(height).flatMap((y) => listAxisCentres(width).map((x) => ({ x, y })));
}

function computeAxisWeights(
  cellCount: number,
  inset: number,
  start: number,
  end: number,
): number[] {
  const deviation = Math.max(MIN_DEVIATION, DEVIATION_SHARE * (end - start));
  const weights = range(cellCount).map((index) => {
    const position = (index + 0.5 + inset) / (cellCount + 2 * inset);
    return Math.exp(-(((position - (start + end) / 2) / deviation) ** 2) / 2);
  });
  const totalWeight = sum(weights);
  return weights.map((weight) => weight / totalWeight);
}

/**
 * Returns row-major weights that average the cells of `grid` around `region`.
 * `inset` is the distance from the view's edge to the grid's, in cells.
 */
export function computePoolingWeights(grid: Size, inset: number, region: Region): Float32Array {
  const columnWeights = computeAxisWeights(grid.width, inset, region.left, region.right);
  const weights = new Float32Array(grid.height * grid.width);
  let cellIndex = 0;
  for (const rowWeight of computeAxisWeights(grid.height, inset, region.top, region.bottom)) {
    for (const columnWeight of columnWeights) {
      const weight = rowWeight * columnWeight;
      weights[cellIndex++] = weight < MIN_WEIGHT ? 0 : weight;
    }
  }
  return weights;
}
