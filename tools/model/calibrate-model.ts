import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { quantile } from 'd3-array';
import { mapValues, maxBy, range, round, sumBy } from 'es-toolkit';
import { createClassifier } from '../../apps/server/src/features/recognition/classifier';
import { selectItems } from '../../apps/server/src/features/recognition/detected-items';
import {
  MODEL_FILES,
  NON_FOOD_LABEL,
  readManifest,
  type Calibration,
} from '../../apps/server/src/features/recognition/model-files';
import { scorePlateFoods } from '../../apps/server/src/features/recognition/plate-foods';
import {
  computeSoftmax,
  getProbability,
  rankFoods,
} from '../../apps/server/src/features/recognition/probabilities';
import { requireDirectoryOptions } from './directory-options';
import { mapPhotos, MODEL_DIRECTORY, startCachedInference } from './model-workspace';
import { listDishPhotos, readPlateDataSet, toPlateLabel } from './photo-data-set';
import { computePlateMetrics } from './plate-metrics';
import { findPrecisionThreshold } from './precision-threshold';

/** Above the 0.9 that Meal Review relies on, since users' photos are harder than these. */
const CONFIDENT_PRECISION = 0.94;
/** The share of single-food photos that may be searched for further foods. */
const SEARCHED_DISH_SHARE = 0.12;
/** The plate F1 that may be lost to list fewer wrong foods, each of which the user must remove. */
const F1_TOLERANCE = 0.005;
const TEMPERATURES = range(10, 41).map((step) => step / 20);
const LISTED_PRESENCES = range(-8, 3).map((step) => step / 4);

const { dishDirectory, plateDirectory } = requireDirectoryOptions();
const manifest = await readManifest(MODEL_DIRECTORY);
const { labels } = manifest;
const dishPhotos = (await listDishPhotos(dishDirectory)).filter(
  ({ label }) => label !== NON_FOOD_LABEL,
);
const { photos: platePhotos, labelGroups } = await readPlateDataSet(plateDirectory);

const { pool, runBackbone } = await startCachedInference();
const classifier = createClassifier(pool, runBackbone, MODEL_DIRECTORY);
const dishes = await mapPhotos(dishPhotos, async (bitmap, { label }) => ({
  label,
  ...(await classifier.classifyDish(bitmap)),
}));
const plateOutputs = await mapPhotos(platePhotos, async (bitmap, photo) => ({
  labels: photo.labels,
  windowLogits: await classifier.classifyWindows(bitmap),
  ...(await classifier.classifyDish(bitmap)),
}));
await pool.close();

function computeLogLikelihood(temperature: number): number {
  return sumBy(dishes, ({ logits, label }) =>
    Math.log(getProbability(computeSoftmax(labels, logits, temperature), label)),
  );
}

const temperature = maxBy(TEMPERATURES, computeLogLikelihood) ?? 1;
const plateScore = quantile(dishes, 1 - SEARCHED_DISH_SHARE, (dish) => dish.plateScore) ?? 0;
const dishPredictions = dishes.map(({ logits, label }) => {
  const [{ foodId, probability }] = rankFoods(computeSoftmax(labels, logits, temperature));
  return { score: probability, isCorrect: foodId === label };
});
const plates = plateOutputs.map((output) => {
  const dish = computeSoftmax(labels, output.logits, temperature);
  const foods =
    output.plateScore >= plateScore ? scorePlateFoods(manifest, dish, output.windowLogits) : [];
  return { labels: output.labels, dish, foods };
});
const platePredictions = plates.flatMap((plate) =>
  plate.foods.map(({ foodId, presence }) => ({
    score: presence,
    isCorrect: plate.labels.includes(toPlateLabel(foodId, labelGroups)),
  })),
);
const thresholds = {
  temperature,
  plateScore,
  confidentProbability: findPrecisionThreshold(dishPredictions, CONFIDENT_PRECISION),
  confidentPresence: findPrecisionThreshold(platePredictions, CONFIDENT_PRECISION),
};

function computePlateF1(listedPresence: number): number {
  const results = plates.map((plate) => ({
    labels: plate.labels,
    items: selectItems(plate.dish, plate.foods, { ...thresholds, listedPresence }),
  }));
  return computePlateMetrics(results, labelGroups).f1;
}

const minF1 = Math.max(...LISTED_PRESENCES.map(computePlateF1)) - F1_TOLERANCE;
const listedPresence = Math.max(
  ...LISTED_PRESENCES.filter((presence) => computePlateF1(presence) >= minF1),
);
const calibration: Calibration = mapValues({ ...thresholds, listedPresence }, (value) =>
  round(value, 3),
);
await writeFile(
  join(MODEL_DIRECTORY, MODEL_FILES.calibration),
  `${JSON.stringify(calibration, null, 2)}\n`,
);
console.table(calibration);
