import type { ReactNode } from 'react';
import { Dialog } from '../../../ui/dialog';

interface KeepDraftDialogProps {
  onKeep: () => unknown;
  onDiscard: () => unknown;
  onCancel: () => void;
}

export function KeepDraftDialog({ onKeep, onDiscard, onCancel }: KeepDraftDialogProps): ReactNode {
  return (
    <Dialog
      title="Keep this meal for later?"
      message="It will wait with your logs until you've checked it."
      confirmAction={{ label: 'Keep for later', onPress: onKeep }}
      secondaryAction={{ label: 'Discard', onPress: onDiscard }}
      cancelLabel="Keep editing"
      onCancel={onCancel}
    />
  );
}
