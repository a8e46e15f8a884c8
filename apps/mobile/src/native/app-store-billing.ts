import { productIdSchema } from '@pcos/core';
import { compact } from 'es-toolkit';
import * as iap from 'expo-iap';
import type {
  Billing,
  PurchaseRequest,
  PurchaseResult,
  StoreProduct,
  StoreTransaction,
} from '../services/billing';
import { mapErrorToStatus, mapProduct, selectLatestPurchases } from './billing-results';

let isConnected = false;

/** One connection stays open for the life of the app. A failed attempt is repeated on next use. */
async function openConnection(): Promise<void> {
  isConnected ||= await iap.initConnection();
}

function toTransactions(purchases: iap.Purchase[]): StoreTransaction[] {
  return purchases.flatMap((purchase) => {
    if (!purchase.purchaseToken || purchase.purchaseState === 'pending') return [];
    return {
      id: purchase.id,
      signedTransaction: purchase.purchaseToken,
      finish: () => iap.finishTransaction({ purchase, isConsumable: false }),
    };
  });
}

async function toProduct(product: iap.ProductOrSubscription): Promise<StoreProduct | null> {
  if (product.platform !== 'ios' || product.type !== 'subs') return null;
  const groupId = product.subscriptionGroupIdIOS;
  return mapProduct(product, groupId ? await iap.isEligibleForIntroOfferIOS(groupId) : false);
}

async function getProducts(): Promise<StoreProduct[]> {
  await openConnection();
  const products = await iap.fetchProducts({ skus: productIdSchema.options, type: 'subs' });
  return compact(await Promise.all((products ?? []).map(toProduct)));
}

// On iOS the promise carries the outcome. The update listener cannot be relied on for it, because
// it omits a transaction that it has already emitted.
async function purchaseProduct(request: PurchaseRequest): Promise<PurchaseResult> {
  const { productId, userId, trialOverride } = request;
  await openConnection();
  try {
    const result = await iap.requestPurchase({
      type: 'subs',
      request: {
        apple: { sku: productId, appAccountToken: userId, compactJWS: trialOverride ?? undefined },
      },
    });
    const [transaction] = toTransactions([result ?? []].flat());
    return transaction ? { status: 'purchased', transaction } : { status: 'pending' };
  } catch (error) {
    const status = mapErrorToStatus(error);
    if (!status) throw error;
    return { status };
  }
}

async function restorePurchases(): Promise<StoreTransaction[] | null> {
  await openConnection();
  try {
    await iap.restorePurchases();
  } catch (error) {
    if (mapErrorToStatus(error) === 'cancelled') return null;
    throw error;
  }
  // The active items alone would omit a subscription in its grace period.
  const history = await iap.getAvailablePurchases({ onlyIncludeActiveItemsIOS: false });
  return toTransactions(selectLatestPurchases(history));
}

/** iOS only. */
export const appStoreBilling: Billing = {
  getProducts,
  purchaseProduct,
  restorePurchases,
  async listUnfinishedTransactions() {
    await openConnection();
    return toTransactions(await iap.getPendingTransactionsIOS());
  },
  subscribeToTransactions(listener) {
    const subscription = iap.purchaseUpdatedListener((purchase) => {
      toTransactions([purchase]).forEach(listener);
    });
    return () => subscription.remove();
  },
  async getAppTransactionId() {
    await openConnection();
    // A missing identifier only leaves trial eligibility to the store, so it blocks no purchase.
    const appTransaction = await iap.getAppTransactionIOS().catch(() => null);
    return appTransaction?.appTransactionId ?? null;
  },
};
