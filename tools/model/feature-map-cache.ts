import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { constants, deflate, inflate } from 'node:zlib';
import {
  FEATURE_MAPS,
  GRIDS,
  type Backbone,
} from '../../apps/server/src/features/recognition/head-inputs';
import {
  getTensor,
  type TensorValues,
} from '../../apps/server/src/features/recognition/tensor-values';

/** An entry is the int32 height and width of each of `GRIDS`, then the bytes of each map. */
const HEADER_BYTES = GRIDS.length * 2 * Int32Array.BYTES_PER_ELEMENT;
const ZLIB_OPTIONS = { strategy: constants.Z_RLE, chunkSize: 1024 * 1024 };

function encodeFeatureMaps(maps: TensorValues): Buffer {
  const sizes = GRIDS.flatMap(({ mapName }) => getTensor(maps, mapName).dims.slice(1, 3));
  return Buffer.concat([
    Buffer.from(Int32Array.from(sizes).buffer),
    ...FEATURE_MAPS.map(({ name }) => new Uint8Array(getTensor(maps, name).data)),
  ]);
}

function decodeFeatureMaps(entry: Buffer): TensorValues {
  const sizes = new Int32Array(new Uint8Array(entry.subarray(0, HEADER_BYTES)).buffer);
  const maps: TensorValues = {};
  let offset = HEADER_BYTES;
  for (const { name, channelCount, grid } of FEATURE_MAPS) {
    const [height = 0, width = 0] = sizes.subarray(2 * GRIDS.indexOf(grid));
    const length = height * width * channelCount;
    const data = new Uint8Array(entry.subarray(offset, offset + length));
    maps[name] = { data, dims: [1, height, width, channelCount] };
    offset += length;
  }
  return maps;
}

/** Returns a backbone that runs once for each distinct view, across runs of the tools. */
export function cacheBackbone(runBackbone: Backbone, cacheDirectory: string): Backbone {
  return async (view) => {
    const hash = createHash('sha256').update(`${view.width}x${view.height}`).update(view.data);
    const file = join(cacheDirectory, hash.digest('hex'));
    if (existsSync(file)) {
      return decodeFeatureMaps(await promisify(inflate)(await readFile(file), ZLIB_OPTIONS));
    }

    const maps = await runBackbone(view);
    // An interrupted run must not leave a truncated entry.
    const temporaryFile = join(cacheDirectory, randomUUID());
    await writeFile(temporaryFile, await promisify(deflate)(encodeFeatureMaps(maps), ZLIB_OPTIONS));
    await rename(temporaryFile, file);
    return maps;
  };
}
