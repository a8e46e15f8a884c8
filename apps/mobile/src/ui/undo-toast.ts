import { showActionToast } from './action-toast';

export function showUndoToast(message: string, undo: () => unknown): void {
  showActionToast(message, { label: 'Undo', onPress: undo });
}
