import type { PhotoBytes, PhotoFiles } from '@pcos/mobile/src/services/photo-files';
import { createStore, del, get, keys, set } from 'idb-keyval';

export function openBrowserPhotoFiles(userId: string): PhotoFiles {
  const store = createStore(`photos-${userId}`, 'photos');
  const readPhoto = async (mealId: string): Promise<PhotoBytes | null> =>
    (await get<PhotoBytes>(mealId, store)) ?? null;
  return {
    save: (mealId, bytes) => set(mealId, bytes, store),
    markEvictable: () => Promise.resolve(),
    read: readPhoto,
    async getUri(mealId) {
      const bytes = await readPhoto(mealId);
      return bytes && URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' }));
    },
    listMealIds: () => keys<string>(store),
    delete: (mealId) => del(mealId, store),
  };
}
