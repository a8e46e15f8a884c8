import type { ProductId } from '@pcos/core';

export interface BillingPeriod {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
}

export interface StoreProduct {
  id: ProductId;
  /** Formatted by the store, in the currency of the customer's storefront. */
  displayPrice: string;
  period: BillingPeriod;
  /** `null` unless the store would give this customer a free trial. */
  trialDayCount: number | null;
}

export interface StoreTransaction {
  id: string;
  signedTransaction: string;
  /** Tells the store that the purchase is delivered. Until then it is listed as unfinished. */
  finish: () => Promise<void>;
}

export interface PurchaseRequest {
  productId: ProductId;
  userId: string;
  trialOverride: string | null;
}

/** The transaction of a `pending` purchase arrives later, through `subscribeToTransactions`. */
export type PurchaseResult =
  { status: 'purchased'; transaction: StoreTransaction } | { status: 'cancelled' | 'pending' };

/** The App Store. Every asynchronous method rejects when the store cannot be reached. */
export interface Billing {
  getProducts: () => Promise<StoreProduct[]>;
  purchaseProduct: (request: PurchaseRequest) => Promise<PurchaseResult>;
  /** Resolves with the latest transaction of each purchase, or `null` when the user cancels. */
  restorePurchases: () => Promise<StoreTransaction[] | null>;
  listUnfinishedTransactions: () => Promise<StoreTransaction[]>;
  /** Returns a function that removes the listener. */
  subscribeToTransactions: (listener: (transaction: StoreTransaction) => void) => () => void;
  /** Identifies the store's customer; `null` when this phone cannot. */
  getAppTransactionId: () => Promise<string | null>;
}
