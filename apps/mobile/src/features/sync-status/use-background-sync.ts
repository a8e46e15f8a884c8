import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { toast } from 'sonner-native';
import { useAccount } from '../../account/account-context';
import { refreshEntitlements } from '../../account/entitlements';
import { useSession } from '../../account/session-context';
import { useServices } from '../../services/services-context';
import { isDisconnected, type SyncStatus } from '../../sync/sync-status';
import { STATUS_MESSAGES } from './status-messages';

const TOAST_OPTIONS = { id: 'sync-status' };

function showStatusToast(status: SyncStatus, previousStatus: SyncStatus): void {
  const message = STATUS_MESSAGES[status];
  if (isDisconnected(status) && message) toast(message, TOAST_OPTIONS);
  else if (isDisconnected(previousStatus)) toast.success('Back online', TOAST_OPTIONS);
}

/** Syncs when the account opens, the app returns to the foreground or the network changes. */
export function useBackgroundSync(): void {
  const account = useAccount();
  const { subscribeToNetworkChanges } = useServices();
  const { endSession } = useSession();

  useEffect(() => {
    function refreshAccount(): void {
      account.requestSync();
      refreshEntitlements(account).catch(noop);
    }

    const unsubscribeFromStatus = account.syncStatus.subscribe((status, previousStatus) => {
      showStatusToast(status, previousStatus);
      if (status === 'account_deleted') void endSession();
      if (isDisconnected(previousStatus) && !isDisconnected(status)) refreshAccount();
    });
    const unsubscribeFromNetwork = subscribeToNetworkChanges(refreshAccount);
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') refreshAccount();
    });
    refreshAccount();

    return () => {
      unsubscribeFromStatus();
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [account, subscribeToNetworkChanges, endSession]);
}
