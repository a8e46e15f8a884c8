import { createHash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { getFood } from '@pcos/foods';
import { uniq } from 'es-toolkit';
import {
  MODEL_FILES,
  NON_FOOD_LABEL,
  type Manifest,
} from '../../apps/server/src/features/recognition/model-files';
import { requireDirectoryOptions } from './directory-options';
import { trainDishHead, trainWindowHead } from './head-models';
import { MODEL_DIRECTORY } from './model-workspace';
import { listDishPhotos, readPlateDataSet } from './photo-data-set';
import { collectSamples } from './training-samples';

const { dishDirectory, plateDirectory } = requireDirectoryOptions();
const dishPhotos = await listDishPhotos(dishDirectory);
const plateDataSet = await readPlateDataSet(plateDirectory);
const labels = uniq(dishPhotos.map(({ label }) => label));
const unknownLabels = labels.filter((label) => label !== NON_FOOD_LABEL && !getFood(label));
if (unknownLabels.length > 0) {
  throw new Error(`Invalid --dish-directory: no food has the ID ${unknownLabels.join(', ')}`);
}
if (!labels.includes(NON_FOOD_LABEL)) {
  throw new Error(`Invalid --dish-directory: expected photos labelled ${NON_FOOD_LABEL}`);
}

const trainingSet = await collectSamples(labels, dishPhotos, plateDataSet);
console.log('Training the dish head');
const dishHead = await trainDishHead(trainingSet);
console.log('Training the window head');
const windowHead = await trainWindowHead(trainingSet);

const manifest: Manifest = {
  modelId: createHash('sha256').update(dishHead).digest().readUInt32BE(),
  labels,
  labelGroups: [...plateDataSet.labelGroups.values()],
};
await writeFile(join(MODEL_DIRECTORY, MODEL_FILES.dishHead), dishHead);
await writeFile(join(MODEL_DIRECTORY, MODEL_FILES.windowHead), windowHead);
await writeFile(
  join(MODEL_DIRECTORY, MODEL_FILES.manifest),
  `${JSON.stringify(manifest, null, 2)}\n`,
);
console.log('Wrote the heads. Run calibrate-model.ts next.');
