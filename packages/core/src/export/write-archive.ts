import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { mealSchema, type Meal } from '../meals/meal';
import {
  ARCHIVE_FORMAT,
  ARCHIVE_VERSION,
  DATA_FILE_NAME,
  getPhotoFileName,
  MAX_ARCHIVE_BYTES,
  MAX_ARCHIVE_ENTRY_COUNT,
  type ArchiveData,
} from './archive-format';
import { formatCsv } from './format-csv';

const DEFLATE_CHUNK_BYTES = 256 * 1024;

export class ArchiveLimitError extends Error {}

export interface ArchiveOutput {
  /** Resolves with `null` for a photo that is unavailable. */
  readPhoto: (mealId: string) => Promise<Uint8Array | null>;
  writeChunk: (chunk: Uint8Array<ArrayBuffer>) => void;
  /** Awaited between steps, so that the caller can render or cancel. `fraction` is from 0 to 1. */
  reportProgress: (fraction: number) => Promise<void>;
}

export interface ArchiveSummary {
  recordCount: number;
  photoCount: number;
  missingPhotoCount: number;
}

interface TextFile {
  path: string;
  createText: () => string;
}

function listTextFiles(data: ArchiveData, meals: Meal[]): TextFile[] {
  const mealItem = meals.flatMap(({ id, localDate, items }) =>
    items.map((item) => ({ mealId: id, localDate, ...item })),
  );
  const tables = Object.entries({ ...data.records, mealItem, ...data.serverData });
  const json = { format: ARCHIVE_FORMAT, version: ARCHIVE_VERSION, ...data };
  return [
    { path: DATA_FILE_NAME, createText: () => JSON.stringify(json) },
    ...tables
      .filter(([, rows]) => rows.length > 0)
      .map(([name, rows]) => ({ path: `csv/${name}.csv`, createText: () => formatCsv(rows) })),
  ];
}

function createZip(writeChunk: ArchiveOutput['writeChunk']): Zip {
  let byteCount = 0;
  return new Zip((error, chunk) => {
    if (error) throw error;
    byteCount += chunk.length;
    if (byteCount > MAX_ARCHIVE_BYTES) {
      throw new ArchiveLimitError(`The archive exceeds ${MAX_ARCHIVE_BYTES} bytes`);
    }
    writeChunk(new Uint8Array(chunk));
  });
}

/** Streams the export as a zip, with one photo in memory at a time. */
export async function writeArchive(
  data: ArchiveData,
  { readPhoto, writeChunk, reportProgress }: ArchiveOutput,
): Promise<ArchiveSummary> {
  const meals = mealSchema.array().parse(data.records.meal ?? []);
  const textFiles = listTextFiles(data, meals);
  const photoMeals = meals.filter((meal) => meal.hasPhoto);
  const entryCount = textFiles.length + photoMeals.length;
  if (entryCount > MAX_ARCHIVE_ENTRY_COUNT) {
    throw new ArchiveLimitError(`${entryCount} entries exceed ${MAX_ARCHIVE_ENTRY_COUNT}`);
  }

  const zip = createZip(writeChunk);
  for (const [index, { path, createText }] of textFiles.entries()) {
    const entry = new ZipDeflate(path, { level: 1 });
    zip.add(entry);
    const bytes = strToU8(createText());
    for (let offset = 0; offset < bytes.length; offset += DEFLATE_CHUNK_BYTES) {
      const endOffset = offset + DEFLATE_CHUNK_BYTES;
      entry.push(bytes.slice(offset, endOffset), endOffset >= bytes.length);
      await reportProgress((index + offset / bytes.length) / entryCount);
    }
  }

  let photoCount = 0;
  for (const [index, meal] of photoMeals.entries()) {
    const photo = await readPhoto(meal.id);
    if (photo !== null) {
      const entry = new ZipPassThrough(`photos/${getPhotoFileName(meal.id)}`);
      zip.add(entry);
      entry.push(photo, true);
      photoCount += 1;
    }
    await reportProgress((textFiles.length + index + 1) / entryCount);
  }
  zip.end();

  const recordCount = Object.values(data.records).flat().length;
  return { recordCount, photoCount, missingPhotoCount: photoMeals.length - photoCount };
}
