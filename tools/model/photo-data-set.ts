import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

export interface DishPhoto {
  file: string;
  label: string;
}

const JPEG_FILE_PATTERN = /^([^/\\]+)[/\\][^/\\]+\.jpe?g$/i;

/** Lists `<directory>/<label>/*.jpg` in a stable order. */
export async function listDishPhotos(directory: string): Promise<DishPhoto[]> {
  const paths = await readdir(directory, { recursive: true });
  const photos = paths.sort().flatMap((path) => {
    const label = JPEG_FILE_PATTERN.exec(path)?.[1];
    return label === undefined ? [] : [{ file: join(directory, path), label }];
  });
  if (photos.length === 0) {
    throw new Error(`Invalid dish directory "${directory}": expected <label>/*.jpg files`);
  }
  return photos;
}
