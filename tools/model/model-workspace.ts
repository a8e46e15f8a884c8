import { hash } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { mapAsync } from 'es-toolkit';
import {
  createBackbone,
  createHeadInputs,
  type Backbone,
} from '../../apps/server/src/features/recognition/head-inputs';
import {
  createInferencePool,
  type InferencePool,
} from '../../apps/server/src/features/recognition/inference-pool';
import { MODEL_FILES } from '../../apps/server/src/features/recognition/model-files';
import { decodePhoto, type Bitmap } from '../../apps/server/src/features/recognition/photo-views';
import type { Region } from '../../apps/server/src/features/recognition/regions';
import type { TensorValues } from '../../apps/server/src/features/recognition/tensor-values';
import { cacheBackbone } from './feature-map-cache';
import type { OnnxGraph } from './onnx-graph';

export const MODEL_DIRECTORY = fileURLToPath(new URL('../../apps/server/models', import.meta.url));
const CACHE_DIRECTORY = fileURLToPath(new URL('../../.cache/model', import.meta.url));

const PROGRESS_INTERVAL = 1000;

export interface CachedInference {
  pool: InferencePool;
  runBackbone: Backbone;
}

export async function startCachedInference(): Promise<CachedInference> {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const pool = createInferencePool(availableParallelism());
  const runBackbone = createBackbone(pool, join(MODEL_DIRECTORY, MODEL_FILES.backbone));
  return { pool, runBackbone: cacheBackbone(runBackbone, CACHE_DIRECTORY) };
}

/** Returns a function that runs `graph`, which has a head's inputs, on regions of a view. */
export async function loadGraph(
  { pool, runBackbone }: CachedInference,
  graph: OnnxGraph,
  outputNames: string[],
): Promise<(view: Bitmap, regions: Region[]) => Promise<TensorValues>> {
  const model = graph.encodeModel();
  // The pool keeps one session for each file name.
  const modelFile = join(CACHE_DIRECTORY, `${hash('sha256', model)}.onnx`);
  await writeFile(modelFile, model);
  return async (view, regions) => {
    const inputs = await createHeadInputs(view, await runBackbone(view), regions);
    return pool.runModel({ modelFile, inputs, outputNames });
  };
}

/** Decodes and maps `photos`, enough at a time to use every core. */
export function mapPhotos<Photo extends { file: string }, Result>(
  photos: Photo[],
  mapPhoto: (bitmap: Bitmap, photo: Photo) => Promise<Result>,
): Promise<Result[]> {
  return mapAsync(
    photos,
    async (photo, index) => {
      if (index % PROGRESS_INTERVAL === 0) console.log(`Photo ${index + 1} of ${photos.length}`);
      return mapPhoto(await decodePhoto(await readFile(photo.file)), photo);
    },
    { concurrency: 2 * availableParallelism() },
  );
}
