import { useState, type ReactNode } from 'react';
import { TextButton } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { useDeleteFollow } from './use-follows';

// The owner's pass may only have lapsed, and its renewal restores just the follows that remain.
const ENDED_FOLLOW_TEXT = {
  label: 'Remove from list',
  confirmLabel: 'Remove',
  title: 'Remove this from your list?',
  message: "If their sharing is only on hold, you'd need a new invite to see it again.",
};

function createActiveFollowText(ownerName: string): typeof ENDED_FOLLOW_TEXT {
  return {
    label: 'Stop following',
    confirmLabel: 'Yes, stop following',
    title: 'Stop following?',
    message: `${ownerName} will see that your access has ended. To follow again, you'd need a new invite.`,
  };
}

interface LeaveButtonProps {
  followId: string;
  /** `null` when access has ended. */
  ownerName: string | null;
}

export function LeaveButton({ followId, ownerName }: LeaveButtonProps): ReactNode {
  const text = ownerName === null ? ENDED_FOLLOW_TEXT : createActiveFollowText(ownerName);
  const deleteFollow = useDeleteFollow(followId);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    deleteFollow.mutate();
  }

  return (
    <>
      <TextButton
        label={text.label}
        color="menstrual"
        isDisabled={deleteFollow.isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={text.title}
          message={text.message}
          confirmAction={{ label: text.confirmLabel, onPress: confirmDeletion }}
          isDestructive
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
