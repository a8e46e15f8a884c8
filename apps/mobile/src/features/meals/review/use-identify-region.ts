import type { DetectedItem, PhotoPoint } from '@pcos/core';
import { useMutation } from '@tanstack/react-query';
import { useAccount } from '../../../account/account-context';
import { identifyRegion } from '../../../api/meal-api';
import { useServices } from '../../../services/services-context';
import { useFoodCatalogue } from '../../../services/use-food-catalogue';
import { showActionToast } from '../../../ui/action-toast';
import { showUndoToast } from '../../../ui/undo-toast';
import { chooseTappedItem, createDetectedDraftItem } from './draft-item';
import type { MealDraft } from './use-meal-draft';

interface RegionIdentifier {
  isIdentifying: boolean;
  identifyPoint: (point: PhotoPoint) => void;
}

/** Adds the food at a point of the meal's photo to `draft`, and reports the outcome in a toast. */
export function useIdentifyRegion(draft: MealDraft, onSearch: () => void): RegionIdentifier {
  const { httpClient } = useAccount();
  const { createId, playHaptic } = useServices();
  const catalogue = useFoodCatalogue();

  function offerSearch(message: string): void {
    showActionToast(message, { label: 'Search', onPress: onSearch });
  }

  function addDetectedItem(item: DetectedItem | null): void {
    if (item === null) {
      offerSearch("We couldn't spot a food there");
      return;
    }
    const tapped = createDetectedDraftItem(catalogue, createId(), item);
    const chosen = chooseTappedItem(tapped, draft.draftItems);
    if (chosen === null) {
      offerSearch(`${item.name} is already in this meal`);
      return;
    }
    const key = draft.addDraftItem(chosen);
    playHaptic();
    showUndoToast(`Added ${chosen.item.name}`, () => draft.removeItem(key));
  }

  const { mutate, isPending } = useMutation({
    mutationFn: (point: PhotoPoint) => identifyRegion(httpClient, draft.editedMeal.id, point),
    onSuccess: addDetectedItem,
    onError: () => offerSearch("Can't look at your photo right now"),
  });
  return {
    isIdentifying: isPending,
    identifyPoint(point) {
      if (!isPending) mutate(point);
    },
  };
}
