import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from '../services/photo-files';

const EXTENSION = '.jpg';

// Paths are built on each launch, because iOS moves the app's container on an update.
export function openPhotoFiles(userId: string): PhotoFiles {
  const durableDirectory = new Directory(Paths.document, 'photos', userId);
  const cacheDirectory = new Directory(Paths.cache, 'photos', userId);
  const directories = [durableDirectory, cacheDirectory];

  function getFile(directory: Directory, mealId: string): File {
    directory.create({ intermediates: true, idempotent: true });
    return new File(directory, `${mealId}${EXTENSION}`);
  }

  function listCopies(mealId: string): File[] {
    return directories.map((directory) => getFile(directory, mealId)).filter((file) => file.exists);
  }

  return {
    save: (mealId, bytes) =>
      Promise.resolve().then(() => getFile(durableDirectory, mealId).write(bytes)),
    async markEvictable(mealId) {
      const file = getFile(durableDirectory, mealId);
      if (file.exists) await file.move(getFile(cacheDirectory, mealId), { overwrite: true });
    },
    read: async (mealId) => (await listCopies(mealId)[0]?.bytes()) ?? null,
    getUri: (mealId) => Promise.resolve(listCopies(mealId)[0]?.uri ?? null),
    listMealIds() {
      const files = directories.flatMap((directory) => (directory.exists ? directory.list() : []));
      return Promise.resolve([...new Set(files.map((file) => file.name.replace(EXTENSION, '')))]);
    },
    delete(mealId) {
      for (const file of listCopies(mealId)) file.delete();
      return Promise.resolve();
    },
  };
}
