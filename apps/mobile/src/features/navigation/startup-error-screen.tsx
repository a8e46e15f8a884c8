import bandage from '@lobehub/fluent-emoji-3d/assets/1fa79.webp';
import { useState, type ReactNode } from 'react';
import { useSession } from '../../account/session-context';
import { TextButton } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';

/** Shown when the stored session or its database fails to open. */
export function StartupErrorScreen(): ReactNode {
  const { restoreSession, discardSession } = useSession();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <Screen footer={<TextButton label="Sign in again" onPress={() => setIsDialogOpen(true)} />}>
      <EmptyState
        illustration={bandage}
        title="Couldn't open your data"
        message="Check that your phone has free space, then try again."
        action={{ label: 'Retry', onPress: restoreSession }}
      />
      {isDialogOpen && (
        <Dialog
          title="Start again on this phone?"
          message="This phone's copy is removed, and your account is downloaded when you sign in. Anything that hadn't synced will be lost."
          confirmAction={{ label: 'Remove and sign in', onPress: discardSession }}
          isDestructive
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </Screen>
  );
}
