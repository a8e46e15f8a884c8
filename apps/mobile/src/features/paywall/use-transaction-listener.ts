import { noop, uniqBy } from 'es-toolkit';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAccount } from '../../account/account-context';
import type { Account } from '../../account/open-account';
import type { Billing, StoreTransaction } from '../../services/billing';
import { useServices } from '../../services/services-context';
import { createRetryLoop } from '../../sync/retry-loop';
import { deliverTransactions } from './deliver-transactions';

/** Removes from `received` what it has delivered. */
async function deliverOutstanding(
  account: Account,
  billing: Billing,
  received: Set<StoreTransaction>,
): Promise<null> {
  const unfinished = await billing.listUnfinishedTransactions();
  const transactions = [...unfinished, ...received];
  if (transactions.length === 0) return null;
  await deliverTransactions(
    account,
    uniqBy(transactions, ({ signedTransaction }) => signedTransaction),
  );
  for (const transaction of transactions) received.delete(transaction);
  return null;
}

/**
 * Delivers renewals, approved purchases and unfinished transactions when the account opens, the
 * store reports one, the app returns to the foreground or the network changes.
 */
export function useTransactionListener(): void {
  const account = useAccount();
  const { billing, subscribeToNetworkChanges } = useServices();

  useEffect(() => {
    if (billing === null) return undefined;
    const received = new Set<StoreTransaction>();
    const loop = createRetryLoop(() => deliverOutstanding(account, billing, received), noop);
    const unsubscribeFromStore = billing.subscribeToTransactions((transaction) => {
      received.add(transaction);
      loop.requestRun();
    });
    const unsubscribeFromNetwork = subscribeToNetworkChanges(loop.requestRun);
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') loop.requestRun();
    });
    loop.requestRun();

    return () => {
      unsubscribeFromStore();
      unsubscribeFromNetwork();
      appStateSubscription.remove();
      void loop.stop();
    };
  }, [account, billing, subscribeToNetworkChanges]);
}
