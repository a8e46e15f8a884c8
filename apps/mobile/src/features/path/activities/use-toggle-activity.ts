import type { PathPlan, ScheduledActivity } from '@pcos/core';
import { toast } from 'sonner-native';
import { useToday } from '../../../services/use-today';
import { useLogMovement } from '../../logs';
import { useSaveTask } from '../use-save-task';

const OFFER_DURATION_MS = 8000;

/** Returns a function that ticks or unticks `activity`, and resolves with whether it saved. */
export function useToggleActivity(
  plan: PathPlan,
  { date, slot, item, isDone }: ScheduledActivity,
): () => Promise<boolean> {
  const today = useToday();
  const saveTask = useSaveTask(plan);
  const logMovement = useLogMovement();

  /** A tick logs nothing by itself, because the user or their watch may already have. */
  function offerMovementLog(): void {
    const toastId = toast('Add it to your movement?', {
      duration: OFFER_DURATION_MS,
      action: {
        label: `Log ${item.minutes} min`,
        onClick: () => {
          toast.dismiss(toastId);
          void logMovement({ name: item.title, durationMinutes: item.minutes });
        },
      },
    });
  }

  return async () => {
    const isSaved = await saveTask({ localDate: date, slot, contentId: item.id, isDone: !isDone });
    if (isSaved && !isDone && slot === 'workout' && date === today) offerMovementLog();
    return isSaved;
  };
}
