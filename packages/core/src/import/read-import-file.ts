import { strFromU8 } from 'fflate';
import { sumBy } from 'es-toolkit';
import { DATA_FILE_NAME, getPhotoFileName, MAX_ARCHIVE_BYTES } from '../export/archive-format';
import { MAX_PHOTO_BYTES } from '../meals/meal-analysis';
import type {
  Archive,
  DateQuestion,
  ImportContent,
  ImportFile,
  ImportOptions,
  PhotoReader,
} from './import-content';
import { checkSize, ImportError } from './import-error';
import { parseText } from './parse-text';
import { isZipFile, listZipEntries, readZipEntry, type ZipEntry } from './zip-entries';

const MAX_TEXT_BYTES = 64_000_000;
const CLUE_FILE_NAME = 'measurements.json';
const TEXT_FILE_PATTERN = /^[^.].*\.(json|cluedata|csv)$/i;
const SPREADSHEET_ENTRY_PATTERN = /^(xl\/workbook\.xml|content\.xml|Index\/Document\.iwa)$/;

/** Directories are ignored, so that an export that was unzipped and zipped again still reads. */
function getFileName({ path }: ZipEntry): string {
  return path.split(/[/\\]/).at(-1) ?? path;
}

function getLargestByteCount({ byteCount, compressedByteCount }: ZipEntry): number {
  return Math.max(byteCount, compressedByteCount);
}

function findDataEntry(entries: ZipEntry[]): ZipEntry {
  if (entries.some((entry) => entry.isEncrypted)) {
    throw new ImportError(
      'This zip has a password. Open it in your Files app first, then choose the JSON file inside.',
    );
  }
  if (entries.some(({ path }) => SPREADSHEET_ENTRY_PATTERN.test(path))) {
    throw new ImportError('This is a spreadsheet in its own format. Save it as CSV and try again.');
  }
  const textEntries = entries.filter((entry) => TEXT_FILE_PATTERN.test(getFileName(entry)));
  const knownEntry = textEntries.find((entry) =>
    [DATA_FILE_NAME, CLUE_FILE_NAME].includes(getFileName(entry)),
  );
  const entry = knownEntry ?? (textEntries.length === 1 ? textEntries[0] : undefined);
  if (entry) return entry;
  throw new ImportError(
    `This zip has no ${DATA_FILE_NAME}. Open it in your Files app, then choose the file with your periods.`,
  );
}

function attachPhotos(archive: Archive, file: ImportFile, entries: ZipEntry[]): Archive {
  const entriesByName = new Map(entries.map((entry) => [getFileName(entry), entry]));
  const photoReadersByMealId = new Map<string, PhotoReader>();
  for (const { recordType, recordId } of archive.records) {
    const entry = recordType === 'meal' && entriesByName.get(getPhotoFileName(recordId));
    if (!entry) continue;
    if (getLargestByteCount(entry) > MAX_PHOTO_BYTES) {
      const maxMegabytes = Math.floor(MAX_PHOTO_BYTES / 1e6);
      throw new ImportError(`The photo ${entry.path} is larger than ${maxMegabytes} MB.`);
    }
    photoReadersByMealId.set(recordId, () => readZipEntry(file, entry));
  }
  return { ...archive, photoReadersByMealId };
}

/** Reads `file` without changing anything. Rejects with an `ImportError` that names the cause. */
export async function readImportFile(
  file: ImportFile,
  options: ImportOptions,
): Promise<ImportContent | DateQuestion> {
  if (!(await isZipFile(file))) {
    checkSize('This file', file.byteCount, MAX_TEXT_BYTES);
    return parseText(strFromU8(await file.readBytes(0, file.byteCount)), options);
  }

  const entries = await listZipEntries(file);
  checkSize('Once unzipped, this zip', sumBy(entries, getLargestByteCount), MAX_ARCHIVE_BYTES);
  const dataEntry = findDataEntry(entries);
  checkSize(getFileName(dataEntry), getLargestByteCount(dataEntry), MAX_TEXT_BYTES);
  const content = parseText(strFromU8(await readZipEntry(file, dataEntry)), options);
  return content.kind === 'archive' ? attachPhotos(content, file, entries) : content;
}
