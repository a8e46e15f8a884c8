import { computeColourHistograms } from './colour-histograms';
import type { ModelRunner } from './inference-pool';
import { CHANNEL_COUNT, type Bitmap } from './photo-views';
import { computePoolingWeights, type Region } from './regions';
import { getTensor, stackRows, type TensorValues } from './tensor-values';

/** The backbone's maps lie on two grids, which its unpadded strides inset from the view's edge. */
export const FINE_GRID = { weightsName: 'fine_weights', mapName: 'mixed_6e', inset: 0.85 };
export const COARSE_GRID = { weightsName: 'coarse_weights', mapName: 'mixed_7c', inset: 0.67 };
export const GRIDS = [FINE_GRID, COARSE_GRID];

/** The backbone outputs that the heads read. */
export const FEATURE_MAPS = [
  { name: 'mixed_6c', channelCount: 768, grid: FINE_GRID },
  { name: 'mixed_6e', channelCount: 768, grid: FINE_GRID },
  { name: 'mixed_7a', channelCount: 1280, grid: COARSE_GRID },
  { name: 'mixed_7b', channelCount: 2048, grid: COARSE_GRID },
  { name: 'mixed_7c', channelCount: 2048, grid: COARSE_GRID },
];
export const COLOUR_INPUT_NAME = 'colour_histograms';

/** Resolves with the `FEATURE_MAPS` of a view, as NHWC uint8. */
export type Backbone = (view: Bitmap) => Promise<TensorValues>;

export function createBackbone(runner: ModelRunner, modelFile: string): Backbone {
  return ({ data, width, height }) =>
    runner.runModel({
      modelFile,
      inputs: { pixels: { data, dims: [1, height, width, CHANNEL_COUNT] } },
      outputNames: FEATURE_MAPS.map(({ name }) => name),
    });
}

/** Returns the inputs for which a head outputs one row for each of `regions`. */
export async function createHeadInputs(
  view: Bitmap,
  featureMaps: TensorValues,
  regions: Region[],
): Promise<TensorValues> {
  const histograms = await computeColourHistograms(view, regions);
  const inputs: TensorValues = { ...featureMaps, [COLOUR_INPUT_NAME]: stackRows(histograms) };
  for (const { weightsName, mapName, inset } of GRIDS) {
    const [, height = 0, width = 0] = getTensor(featureMaps, mapName).dims;
    inputs[weightsName] = stackRows(
      regions.map((region) => computePoolingWeights({ width, height }, inset, region)),
    );
  }
  return inputs;
}
