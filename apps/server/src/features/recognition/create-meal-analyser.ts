import { join } from 'node:path';
import type { DetectedItem, PhotoPoint } from '@pcos/core';
import { createClassifier, type Classifier } from './classifier';
import { createTappedItem, selectItems } from './detected-items';
import { createBackbone } from './head-inputs';
import { applyHistoryPrior } from './history-prior';
import { bindAbortSignal, createInferencePool } from './inference-pool';
import type { AnalysisRequest, MealAnalyser, PhotoAnalysis } from './meal-analyser';
import {
  MODEL_FILES,
  NON_FOOD_LABEL,
  readCalibration,
  readManifest,
  type Calibration,
  type Manifest,
} from './model-files';
import { encodeFeatures, findSimilarMealId } from './photo-features';
import { decodePhoto } from './photo-views';
import { scorePlateFoods } from './plate-foods';
import { computeSoftmax, getProbability, isNonFood } from './probabilities';

/** A photo's views run in parallel, and the server is sized for two cores. */
const THREAD_COUNT = 2;
/** High, because a tap is itself evidence of food. */
const EMPTY_REGION_PROBABILITY = 0.7;

interface Model {
  classifier: Classifier;
  manifest: Manifest;
  calibration: Calibration;
}

async function analysePhoto(
  { classifier, manifest, calibration }: Model,
  { photo, history }: AnalysisRequest,
): Promise<PhotoAnalysis> {
  const bitmap = await decodePhoto(photo);
  const { logits, plateScore, embedding } = await classifier.classifyDish(bitmap);
  const probabilities = computeSoftmax(manifest.labels, logits, calibration.temperature);
  const features = encodeFeatures(embedding, probabilities);
  if (isNonFood(probabilities)) return { items: [], features, similarMealId: null };

  const dish = applyHistoryPrior(probabilities, history);
  const isPlate = plateScore >= calibration.plateScore;
  const plateFoods = isPlate
    ? scorePlateFoods(manifest, dish, await classifier.classifyWindows(bitmap))
    : [];
  return {
    items: selectItems(dish, plateFoods, calibration),
    features,
    similarMealId: findSimilarMealId(features, history.confirmedPhotos),
  };
}

async function identifyRegion(
  { classifier, manifest, calibration }: Model,
  { photo, history }: AnalysisRequest,
  point: PhotoPoint,
): Promise<DetectedItem | null> {
  const logits = await classifier.classifyPoint(await decodePhoto(photo), point);
  const probabilities = computeSoftmax(manifest.labels, logits);
  if (getProbability(probabilities, NON_FOOD_LABEL) >= EMPTY_REGION_PROBABILITY) return null;
  return createTappedItem(applyHistoryPrior(probabilities, history), calibration);
}

export async function createMealAnalyser(options: {
  modelDirectory: string;
}): Promise<MealAnalyser> {
  const { modelDirectory } = options;
  const manifest = await readManifest(modelDirectory);
  const calibration = await readCalibration(modelDirectory);
  const pool = createInferencePool(THREAD_COUNT);

  function bindModel({ signal }: AnalysisRequest): Model {
    const runner = bindAbortSignal(pool, signal);
    const runBackbone = createBackbone(runner, join(modelDirectory, MODEL_FILES.backbone));
    return {
      classifier: createClassifier(runner, runBackbone, modelDirectory),
      manifest,
      calibration,
    };
  }

  return {
    analysePhoto: (request) => analysePhoto(bindModel(request), request),
    identifyRegion: (request, point) => identifyRegion(bindModel(request), request, point),
    close: pool.close,
  };
}
