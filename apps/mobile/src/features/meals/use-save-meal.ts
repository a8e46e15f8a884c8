import { createEntryTime, createMeal, mealSchema, type Meal, type MealItem } from '@pcos/core';
import { toast } from 'sonner-native';
import { useWriteRecords } from '../../account/use-write-records';
import { useServices } from '../../services/services-context';
import { createDeletion, createSave } from '../../sync/record-write';
import { showUndoToast } from '../../ui/undo-toast';

/** Returns a function that resolves with whether it saved, and shows a toast when it did not. */
export function useSaveMeal(): (meal: Meal) => Promise<boolean> {
  const writeRecords = useWriteRecords();
  const { playHaptic } = useServices();
  return async (meal) => {
    if (!mealSchema.safeParse(meal).success) {
      toast.error("Couldn't save this meal. Check its foods and portions, then try again.");
      return false;
    }
    const isSaved = await writeRecords([createSave('meal', meal)]);
    if (isSaved) playHaptic();
    return isSaved;
  };
}

/** Returns a function that saves `items` as a meal eaten now, and shows a toast with Undo. */
export function useLogMealNow(): (items: MealItem[]) => Promise<boolean> {
  const saveMeal = useSaveMeal();
  const writeRecords = useWriteRecords();
  const { clock, createId } = useServices();
  return async (items) => {
    const meal = createMeal(createId(), createEntryTime(clock.getTime()), items);
    const isSaved = await saveMeal(meal);
    if (isSaved) {
      showUndoToast('Added to today', () => writeRecords([createDeletion('meal', meal.id)]));
    }
    return isSaved;
  };
}
