import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAccount } from '../../account/account-context';
import { refreshEntitlements } from '../../account/entitlements';
import { useSession } from '../../account/session-context';
import { useServices } from '../../services/services-context';
import { isDisconnected } from '../../sync/sync-status';
import { subscribeStatusToasts } from './status-toasts';

/** Syncs when the account opens, the app returns to the foreground or the network changes. */
export function useBackgroundSync(): void {
  const account = useAccount();
  const { subscribeToNetworkChanges } = useServices();
  const { endSession } = useSession();

  useEffect(() => subscribeStatusToasts(account), [account]);

  useEffect(() => {
    function refreshAccount(): void {
      account.requestSync();
      refreshEntitlements(account).catch(noop);
    }

    const unsubscribeFromStatus = account.syncStatus.subscribe((status, previousStatus) => {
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
