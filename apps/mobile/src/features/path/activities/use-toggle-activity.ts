import type { PathPlan, ScheduledActivity } from '@pcos/core';
import { useToday } from '../../../services/use-today';
import { showActionToast } from '../../../ui/action-toast';
import { useLogMovement } from '../../logs';
import { useSaveTask } from '../use-save-task';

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
    showActionToast('Add it to your movement?', {
      label: `Log ${item.minutes} min`,
      onPress: () => logMovement({ name: item.title, durationMinutes: item.minutes }),
    });
  }

  return async () => {
    const isSaved = await saveTask({ localDate: date, slot, contentId: item.id, isDone: !isDone });
    if (isSaved && !isDone && slot === 'workout' && date === today) offerMovementLog();
    return isSaved;
  };
}
