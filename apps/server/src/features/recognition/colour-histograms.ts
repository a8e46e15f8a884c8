import { clamp, range } from 'es-toolkit';
import { CHANNEL_COUNT, resizeBitmap, type Bitmap } from './photo-views';
import { computePoolingWeights, type Region } from './regions';

const CELL_SIZE_PX = 10;
/** Added to a colour's brightness, so that noise in dark cells is not read as a strong hue. */
const BRIGHTNESS_OFFSET = 30;

const RED_GREEN_AXIS = { min: -0.15, max: 0.55, binCount: 12 };
const GREEN_BLUE_AXIS = { min: -0.15, max: 0.5, binCount: 12 };
const BRIGHTNESS_AXIS = { min: BRIGHTNESS_OFFSET, max: BRIGHTNESS_OFFSET + 3 * 255, binCount: 4 };

export const COLOUR_BIN_COUNT =
  RED_GREEN_AXIS.binCount * GREEN_BLUE_AXIS.binCount * BRIGHTNESS_AXIS.binCount;

function findAxisBin(value: number, { min, max, binCount }: typeof RED_GREEN_AXIS): number {
  return clamp(Math.floor(((value - min) / (max - min)) * binCount), 0, binCount - 1);
}

function findColourBin(red = 0, green = 0, blue = 0): number {
  const brightness = red + green + blue + BRIGHTNESS_OFFSET;
  const hueBin =
    findAxisBin((red - green) / brightness, RED_GREEN_AXIS) * GREEN_BLUE_AXIS.binCount +
    findAxisBin((green - blue) / brightness, GREEN_BLUE_AXIS);
  return hueBin * BRIGHTNESS_AXIS.binCount + findAxisBin(brightness, BRIGHTNESS_AXIS);
}

/** Returns a histogram for each region. The backbone's deep layers keep little about colour. */
export async function computeColourHistograms(
  view: Bitmap,
  regions: Region[],
): Promise<Float32Array[]> {
  const grid = await resizeBitmap(
    view,
    Math.round(view.width / CELL_SIZE_PX),
    Math.round(view.height / CELL_SIZE_PX),
  );
  const cellBins = range(0, grid.data.length, CHANNEL_COUNT).map((offset) =>
    findColourBin(grid.data[offset], grid.data[offset + 1], grid.data[offset + 2]),
  );
  return regions.map((region) => {
    const weights = computePoolingWeights(grid, 0, region);
    const histogram = new Float32Array(COLOUR_BIN_COUNT);
    cellBins.forEach((bin, cellIndex) => {
      histogram[bin] = (histogram[bin] ?? 0) + (weights[cellIndex] ?? 0);
    });
    return histogram;
  });
}
