import { mkdir, readFile, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import { ApiError } from '../../http/api-error';

const OWNER_ONLY_DIRECTORY_MODE = 0o700;
const OWNER_ONLY_FILE_MODE = 0o600;

export interface PhotoStore {
  /** Creates or replaces the photo atomically. */
  writePhoto: (photoPath: string, photo: Buffer) => Promise<void>;
  /** Resolves with `null` when there is no such photo. */
  readPhoto: (photoPath: string) => Promise<Buffer | null>;
  /** Succeeds also when there is no such photo. */
  removePhoto: (photoPath: string) => Promise<void>;
  /** Removes every photo of the user, whether or not a row refers to it. */
  removeUserPhotos: (userId: string) => Promise<void>;
}

function throwUnavailable(cause: unknown): never {
  throw new ApiError('service_unavailable', 'The photo store is unavailable', { cause });
}

function isMissingFileError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ENOENT';
}

async function writePrivateFile(filePath: string, content: Buffer): Promise<void> {
  await mkdir(dirname(filePath), { recursive: true, mode: OWNER_ONLY_DIRECTORY_MODE });
  await writeFileAtomic(filePath, content, { mode: OWNER_ONLY_FILE_MODE });
}

export function createDirectoryPhotoStore(directory: string): PhotoStore {
  return {
    writePhoto: (photoPath, photo) =>
      writePrivateFile(join(directory, photoPath), photo).catch(throwUnavailable),
    readPhoto: (photoPath) =>
      readFile(join(directory, photoPath)).catch((error: unknown) =>
        isMissingFileError(error) ? null : throwUnavailable(error),
      ),
    removePhoto: (photoPath) =>
      rm(join(directory, photoPath), { force: true }).catch(throwUnavailable),
    removeUserPhotos: (userId) =>
      rm(join(directory, userId), { force: true, recursive: true }).catch(throwUnavailable),
  };
}
