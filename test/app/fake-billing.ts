import type { Billing, StoreTransaction } from '@pcos/mobile/src/services/billing';
import { listFakeProducts } from '../../dev/server/fake-store/products';

export interface FakeBilling extends Billing {
  /** Reports a new unfinished transaction, as an approval or a renewal does. */
  addTransaction: (signedTransaction: string) => StoreTransaction;
}

/** Sells fixed products. A purchase's `signedTransaction` is `trial:<productId>` or `paid:<productId>`. */
export function createFakeBilling(overrides: Partial<Billing> = {}): FakeBilling {
  const history: StoreTransaction[] = [];
  const finishedIds = new Set<string>();
  const listeners = new Set<(transaction: StoreTransaction) => void>();

  function addTransaction(signedTransaction: string): StoreTransaction {
    const id = crypto.randomUUID();
    const finish = (): Promise<void> => Promise.resolve(void finishedIds.add(id));
    const transaction = { id, signedTransaction, finish };
    history.push(transaction);
    for (const listener of listeners) listener(transaction);
    return transaction;
  }

  return {
    addTransaction,
    getProducts: () => Promise.resolve(listFakeProducts(true)),
    purchaseProduct({ productId, trialOverride }) {
      const isTrial = productId === 'annual' && trialOverride === null;
      const transaction = addTransaction(`${isTrial ? 'trial' : 'paid'}:${productId}`);
      return Promise.resolve({ status: 'purchased', transaction });
    },
    restorePurchases: () => Promise.resolve([...history]),
    listUnfinishedTransactions: () =>
      Promise.resolve(history.filter(({ id }) => !finishedIds.has(id))),
    subscribeToTransactions(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getAppTransactionId: () => Promise.resolve('fake-customer'),
    ...overrides,
  };
}
