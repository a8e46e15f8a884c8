import { createEntryTimeOnDate, createPhotoMeal, type CalendarDate } from '@pcos/core';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { toast } from 'sonner-native';
import { useAccount } from '../../../account/account-context';
import { useServices } from '../../../services/services-context';
import { createSave } from '../../../sync/record-write';
import { isDisconnected } from '../../../sync/sync-status';
import { navigateBack } from '../../../ui/navigate-back';

/** Resolves with the URI of a photo, or `null` when the user cancels. */
type PhotoSource = () => Promise<string | null>;

class UnreadablePhotoError extends Error {}

interface PhotoMealCapture {
  capturePhoto: (source: PhotoSource) => void;
  isCapturing: boolean;
  /** Why the last photo was not stored, in the user's words. */
  errorMessage: string | null;
}

function describeError(error: Error): string {
  return error instanceof UnreadablePhotoError
    ? "We couldn't read that photo. Try another, or add the foods yourself."
    : "Couldn't save that photo. Check that your phone has free space, or add the foods yourself.";
}

/** Stores a photo as an unconfirmed meal, then opens its review unless the phone is offline. */
export function usePhotoMeal(date: CalendarDate | undefined): PhotoMealCapture {
  const { clock, createId, compressPhoto } = useServices();
  const { photoFiles, writeRecords, syncStatus } = useAccount();

  async function storePhotoMeal(source: PhotoSource): Promise<string | null> {
    const photo = await source()
      .then((uri) => (uri === null ? null : compressPhoto(uri)))
      .catch((cause: unknown) => {
        throw new UnreadablePhotoError('The photo could not be read or compressed', { cause });
      });
    if (photo === null) return null;

    const meal = createPhotoMeal(createId(), createEntryTimeOnDate(clock.getTime(), date));
    await photoFiles.save(meal.id, photo);
    await writeRecords([createSave('meal', meal)], { photoMealId: meal.id });
    return meal.id;
  }

  function showMeal(mealId: string | null): void {
    if (mealId === null) return;
    if (isDisconnected(syncStatus.getState())) {
      toast.success("Meal saved. We'll analyse it when you're back online.");
      navigateBack();
    } else {
      router.replace(`/meal/${mealId}?isDraft=true`);
    }
  }

  const { mutate, isPending, error } = useMutation({ mutationFn: storePhotoMeal });
  return {
    // A callback of `mutate` does not run after the screen has closed.
    capturePhoto: (source) => mutate(source, { onSuccess: showMeal }),
    isCapturing: isPending,
    errorMessage: error && describeError(error),
  };
}
