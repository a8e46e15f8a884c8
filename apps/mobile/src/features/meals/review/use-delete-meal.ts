import type { Meal } from '@pcos/core';
import { toast } from 'sonner-native';
import { useAccount } from '../../../account/account-context';
import { useWriteRecords } from '../../../account/use-write-records';
import type { PhotoBytes } from '../../../services/photo-files';
import { createDeletion, createSave } from '../../../sync/record-write';
import { showUndoToast } from '../../../ui/undo-toast';

/** Returns a function that deletes a meal and offers Undo. */
export function useDeleteMeal(): (meal: Meal) => Promise<void> {
  const { photoFiles } = useAccount();
  const writeRecords = useWriteRecords();

  // The server removes the photo with its meal, so this phone's copy must be uploaded again.
  async function restoreMeal(meal: Meal, photo: PhotoBytes | null): Promise<void> {
    if (photo !== null) {
      await photoFiles.save(meal.id, photo).catch(() => toast.error("Couldn't restore the photo"));
    }
    // An unconfirmed meal is queued without its file too, so that it fails instead of pending.
    const hasPhoto = photo !== null || !meal.isConfirmed;
    const options = hasPhoto ? { photoMealId: meal.id } : {};
    await writeRecords([createSave('meal', { ...meal, hasPhoto })], options);
  }

  return async (meal) => {
    const photo = meal.hasPhoto ? await photoFiles.read(meal.id).catch(() => null) : null;
    if (await writeRecords([createDeletion('meal', meal.id)])) {
      showUndoToast('Meal deleted', () => restoreMeal(meal, photo));
    }
  };
}
