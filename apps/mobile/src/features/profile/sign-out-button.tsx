import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../account/account-context';
import { useSession } from '../../account/session-context';
import { formatCount } from '../../format/format-count';
import { countUnsyncedRecords } from '../../sync/outbox';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';

export function SignOutButton(): ReactNode {
  const { database } = useAccount();
  const { endSession } = useSession();
  const [unsyncedCount, setUnsyncedCount] = useState(0);

  async function requestSignOut(): Promise<void> {
    const count = await database.read(countUnsyncedRecords);
    if (count === 0) await endSession();
    else setUnsyncedCount(count);
  }

  return (
    <>
      <Button label="Sign out" variant="outlined" icon={LogOut} onPress={requestSignOut} />
      {unsyncedCount > 0 && (
        <Dialog
          title={`${formatCount(unsyncedCount, "entry hasn't", "entries haven't")} synced yet`}
          message="Signing out removes your data from this phone, and anything that hasn't reached your account will be lost. Connect to the internet first to keep it."
          confirmAction={{ label: 'Sign out anyway', onPress: endSession }}
          isDestructive
          cancelLabel="Stay signed in"
          onCancel={() => setUnsyncedCount(0)}
        />
      )}
    </>
  );
}
