import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { getFood } from '@pcos/foods';
import { union } from 'es-toolkit';
import {
  MODEL_FILES,
  NON_FOOD_LABEL,
  readManifest,
  type Manifest,
} from '../../apps/server/src/features/recognition/model-files';
import { requireDirectoryOptions } from './directory-options';
import { trainDishHead } from './dish-head';
import { MODEL_DIRECTORY, startCachedInference } from './model-workspace';
import { listDishPhotos, readPlateDataSet } from './photo-data-set';
import { trainWindowHead } from './window-head';

const { dishDirectory, plateDirectory } = requireDirectoryOptions();
const dishPhotos = await listDishPhotos(dishDirectory);
const plates = await readPlateDataSet(plateDirectory);
const photoLabels = dishPhotos.map(({ label }) => label);
// Users' stored photo features are indexed by label, so new labels go after the existing ones.
const labels = union((await readManifest(MODEL_DIRECTORY)).labels, photoLabels);
const unknownLabels = labels.filter((label) => label !== NON_FOOD_LABEL && !getFood(label));
if (unknownLabels.length > 0) {
  throw new Error(`Invalid --dish-directory: no food has the ID ${unknownLabels.join(', ')}`);
}
if (!photoLabels.includes(NON_FOOD_LABEL)) {
  throw new Error(`Invalid --dish-directory: expected photos labelled ${NON_FOOD_LABEL}`);
}

const inference = await startCachedInference();
console.log('Training the dish head');
const dishHead = await trainDishHead(inference, { labels, dishPhotos, plates });
console.log('Training the window head');
const windowHead = await trainWindowHead(inference, { labels, dishPhotos, plates });
await inference.pool.close();

const manifest: Manifest = { labels, labelGroups: [...plates.labelGroups.values()] };
await writeFile(join(MODEL_DIRECTORY, MODEL_FILES.dishHead), dishHead);
await writeFile(join(MODEL_DIRECTORY, MODEL_FILES.windowHead), windowHead);
await writeFile(
  join(MODEL_DIRECTORY, MODEL_FILES.manifest),
  `${JSON.stringify(manifest, null, 2)}\n`,
);
console.log('Wrote the heads. Run calibrate-model.ts next.');
