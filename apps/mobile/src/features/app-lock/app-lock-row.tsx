import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactNode } from 'react';
import { toast } from 'sonner-native';
import { useAccount } from '../../account/account-context';
import { saveLocalValue, useLocalValue } from '../../account/use-local-value';
import { useServices } from '../../services/services-context';
import { SwitchRow } from '../../ui/switch-row';
import { Tile } from '../../ui/tile';
import { IS_LOCK_ENABLED } from './lock-setting';

export function AppLockRow(): ReactNode {
  const account = useAccount();
  const { deviceLock } = useServices();
  const isEnabled = useLocalValue(IS_LOCK_ENABLED) ?? false;

  async function changeLock(shouldEnable: boolean): Promise<void> {
    const isAvailable = await deviceLock.isAvailable();
    if (shouldEnable && !isAvailable) {
      toast.error("Set a passcode in your phone's settings first");
    } else if (!isAvailable || (await deviceLock.authenticateUser())) {
      await saveLocalValue(account, IS_LOCK_ENABLED, shouldEnable);
    }
  }

  return (
    <SwitchRow
      leading={<Tile tone="luteal" icon={ScanFace} />}
      title="App lock"
      subtitle="Ask for your face, fingerprint or passcode"
      isOn={isEnabled}
      onChange={(shouldEnable) =>
        changeLock(shouldEnable).catch(() => toast.error("Couldn't change the lock. Try again."))
      }
    />
  );
}
