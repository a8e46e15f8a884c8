import type { PhotoBytes, PhotoFiles } from '@pcos/mobile/src/services/photo-files';

export function createMemoryPhotoFiles(): PhotoFiles {
  const photosByMealId = new Map<string, PhotoBytes>();
  return {
    save(mealId, bytes) {
      photosByMealId.set(mealId, bytes);
      return Promise.resolve();
    },
    markEvictable: () => Promise.resolve(),
    read: (mealId) => Promise.resolve(photosByMealId.get(mealId) ?? null),
    getUri: (mealId) => Promise.resolve(photosByMealId.has(mealId) ? `memory://${mealId}` : null),
    listMealIds: () => Promise.resolve([...photosByMealId.keys()]),
    delete(mealId) {
      photosByMealId.delete(mealId);
      return Promise.resolve();
    },
  };
}
