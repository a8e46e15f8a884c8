import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { constants, deflate, inflate } from 'node:zlib';
import type { InferencePool } from '../../apps/server/src/features/recognition/inference-pool';
import {
  FEATURE_MAP_CHANNELS,
  FEATURE_MAP_NAMES,
} from '../../apps/server/src/features/recognition/model-files';
import { toPixelTensor, type Bitmap } from '../../apps/server/src/features/recognition/photo-views';
import type { TensorValues } from '../../apps/server/src/features/recognition/tensor-values';

export type FeatureMapLoader = (view: Bitmap) => Promise<TensorValues>;

/** An entry starts with the height and width of the mixed_6 maps, then of the mixed_7 maps. */
const HEADER_LENGTH = 4;

function encodeFeatureMaps(maps: TensorValues): Buffer {
  const sizes = [maps.mixed_6e, maps.mixed_7c].flatMap((map) => map?.dims.slice(1, 3) ?? []);
  const parts = [
    Int32Array.from(sizes),
    ...FEATURE_MAP_NAMES.flatMap((name) => maps[name]?.data ?? []),
  ];
  return Buffer.concat(
    parts.map((part) => Buffer.from(part.buffer, part.byteOffset, part.byteLength)),
  );
}

function decodeFeatureMaps(entry: Buffer): TensorValues {
  const maps: TensorValues = {};
  let offset = HEADER_LENGTH * Int32Array.BYTES_PER_ELEMENT;
  const header = [...new Int32Array(new Uint8Array(entry.subarray(0, offset)).buffer)];
  for (const [name, channelCount] of Object.entries(FEATURE_MAP_CHANNELS)) {
    const [height = 0, width = 0] = name.startsWith('mixed_6') ? header : header.slice(2);
    const length = height * width * channelCount;
    const data = new Uint8Array(entry.subarray(offset, offset + length));
    maps[name] = { data, dims: [1, height, width, channelCount] };
    offset += length;
  }
  return maps;
}

/** Returns a loader that runs the backbone once for each distinct view, across runs. */
export async function createFeatureMapLoader(
  pool: InferencePool,
  backboneFile: string,
  cacheDirectory: string,
): Promise<FeatureMapLoader> {
  await mkdir(cacheDirectory, { recursive: true });
  return async (view) => {
    const hash = createHash('sha256').update(`${view.width}x${view.height}`).update(view.data);
    const file = join(cacheDirectory, hash.digest('hex'));
    if (existsSync(file)) return decodeFeatureMaps(await promisify(inflate)(await readFile(file)));

    const maps = await pool.runModel({
      modelFile: backboneFile,
      inputs: { pixels: toPixelTensor(view) },
      outputNames: FEATURE_MAP_NAMES,
    });
    const entry = await promisify(deflate)(encodeFeatureMaps(maps), { strategy: constants.Z_RLE });
    // An interrupted run must not leave a truncated entry.
    const temporaryFile = join(cacheDirectory, randomUUID());
    await writeFile(temporaryFile, entry);
    await rename(temporaryFile, file);
    return maps;
  };
}
