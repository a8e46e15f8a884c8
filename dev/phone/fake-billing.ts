import { listFakeProducts } from '@pcos/dev-server/fake-store/products';
import {
  FAKE_CUSTOMERS_PATH,
  fakeCustomerSchema,
  fakeTransactionSchema,
  type FakeCustomer,
  type FakeTransaction,
} from '@pcos/dev-server/fake-store/protocol';
import { createHttpClient } from '@pcos/mobile/src/api/http-client';
import { portableServices } from '@pcos/mobile/src/native/portable-services';
import type {
  Billing,
  PurchaseRequest,
  PurchaseResult,
  StoreTransaction,
} from '@pcos/mobile/src/services/billing';
import { noop, once } from 'es-toolkit';
import { APPROVAL_DELAY_SECONDS, type PurchasePrompt } from './purchase-prompt';

const CUSTOMER_ID_KEY = 'fake-store-customer-id';

/** One customer per installation, like the Apple Account of a phone. */
const getCustomerId = once(async (): Promise<string> => {
  const { plainStorage, createId } = portableServices;
  const customerId = (await plainStorage.getItem(CUSTOMER_ID_KEY)) ?? createId();
  await plainStorage.setItem(CUSTOMER_ID_KEY, customerId);
  return customerId;
});

async function getCustomerPath(suffix = ''): Promise<string> {
  return `${FAKE_CUSTOMERS_PATH}/${await getCustomerId()}${suffix}`;
}

/** Buys from the fake store of the development server at `apiUrl`. */
export function createFakeBilling(apiUrl: string, showPurchasePrompt: PurchasePrompt): Billing {
  const client = createHttpClient({ apiUrl, fetch: portableServices.fetch });
  const listeners = new Set<(transaction: StoreTransaction) => void>();

  async function fetchCustomer(): Promise<FakeCustomer> {
    return client.fetchJson({ method: 'GET', path: await getCustomerPath() }, fakeCustomerSchema);
  }

  function toStoreTransaction({ id, signedTransaction }: FakeTransaction): StoreTransaction {
    async function finishTransaction(): Promise<void> {
      const path = await getCustomerPath(`/transactions/${id}/finish`);
      await client.sendRequest({ method: 'POST', path });
    }
    return { id, signedTransaction, finish: finishTransaction };
  }

  async function createTransaction(json: PurchaseRequest): Promise<StoreTransaction> {
    const path = await getCustomerPath('/transactions');
    const transaction = toStoreTransaction(
      await client.fetchJson({ method: 'POST', path, json }, fakeTransactionSchema),
    );
    for (const listener of listeners) listener(transaction);
    return transaction;
  }

  async function purchaseProduct(request: PurchaseRequest): Promise<PurchaseResult> {
    switch (await showPurchasePrompt()) {
      case 'subscribe':
        return { status: 'purchased', transaction: await createTransaction(request) };
      case 'ask_to_buy':
        setTimeout(
          () => void createTransaction(request).catch(noop),
          APPROVAL_DELAY_SECONDS * 1000,
        );
        return { status: 'pending' };
      case 'cancel':
        return { status: 'cancelled' };
      case 'fail':
        throw new Error(`Simulated store failure for product ${request.productId}`);
    }
  }

  return {
    purchaseProduct,
    getAppTransactionId: getCustomerId,
    getProducts: async () => listFakeProducts((await fetchCustomer()).isTrialEligible),
    restorePurchases: async () => (await fetchCustomer()).transactions.map(toStoreTransaction),
    async listUnfinishedTransactions() {
      const { transactions } = await fetchCustomer();
      return transactions.filter(({ isFinished }) => !isFinished).map(toStoreTransaction);
    },
    subscribeToTransactions(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
