import { toast } from 'sonner-native';

const UNDO_DURATION_MS = 8000;

export function showUndoToast(message: string, undo: () => unknown): void {
  const toastId = toast(message, {
    duration: UNDO_DURATION_MS,
    action: {
      label: 'Undo',
      onClick: () => {
        toast.dismiss(toastId);
        undo();
      },
    },
  });
}
