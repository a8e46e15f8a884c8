import { once } from 'es-toolkit';
import { toast } from 'sonner-native';
import type { Action } from './empty-state';

const DURATION_MS = 8000;

/** Runs `action` at most once, because a dismissed toast takes taps until its animation ends. */
export function showActionToast(message: string, action: Action): void {
  const toastId = toast(message, {
    duration: DURATION_MS,
    action: {
      label: action.label,
      onClick: once(() => {
        toast.dismiss(toastId);
        action.onPress();
      }),
    },
  });
}
