import { join } from 'node:path';
import type { DetectedItem } from '@pcos/core';
import { createMealItem, getFood } from '@pcos/foods';
import { orderBy } from 'es-toolkit';
import { createInferencePool } from './inference-pool';
import type { MealAnalyser } from './meal-analyser';
import { FEATURE_MAP_NAMES, MODEL_FILES, NON_FOOD_LABEL, readModelSettings } from './model-files';
import {
  createDishView,
  createRegionView,
  decodePhoto,
  toPixelTensor,
  type Bitmap,
} from './photo-views';
import { computeSoftmax } from './probabilities';
import { getFloats } from './tensor-values';

const THREAD_COUNT = 2;
const ALTERNATIVE_COUNT = 4;
const CONFIDENCE_THRESHOLD = 0.7;

export async function createMealAnalyser(options: {
  modelDirectory: string;
}): Promise<MealAnalyser> {
  const { modelDirectory } = options;
  const { labels } = await readModelSettings(modelDirectory);
  const pool = createInferencePool(THREAD_COUNT);

  async function identifyFood(view: Bitmap, signal: AbortSignal): Promise<DetectedItem | null> {
    signal.throwIfAborted();
    const featureMaps = await pool.runModel({
      modelFile: join(modelDirectory, MODEL_FILES.backbone),
      inputs: { pixels: toPixelTensor(view) },
      outputNames: FEATURE_MAP_NAMES,
    });
    const outputs = await pool.runModel({
      modelFile: join(modelDirectory, MODEL_FILES.dishHead),
      inputs: featureMaps,
      outputNames: ['logits'],
    });
    signal.throwIfAborted();
    const probabilities = computeSoftmax(getFloats(outputs, 'logits'));
    const candidates = labels.map((label, index) => ({
      label,
      probability: probabilities[index] ?? 0,
    }));
    const [best, ...others] = orderBy(candidates, ['probability'], ['desc']);
    if (!best || best.label === NON_FOOD_LABEL) return null;
    const food = getFood(best.label);
    if (!food) throw new Error(`Model label "${best.label}" is not a food ID`);
    return {
      ...createMealItem(food),
      alternativeFoodIds: others
        .map(({ label }) => label)
        .filter((label) => label !== NON_FOOD_LABEL)
        .slice(0, ALTERNATIVE_COUNT),
      isConfident: best.probability >= CONFIDENCE_THRESHOLD,
    };
  }

  return {
    analysePhoto: async ({ photo, signal }) => {
      const item = await identifyFood(await createDishView(await decodePhoto(photo)), signal);
      return { items: item ? [item] : [], features: new Uint8Array(), similarMealId: null };
    },
    identifyRegion: async ({ photo, signal }, point) =>
      identifyFood(await createRegionView(await decodePhoto(photo), point, 0.4), signal),
    close: pool.close,
  };
}
