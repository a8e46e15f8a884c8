import { TRIAL_PRODUCT_ID, type ProductId } from '@pcos/core';
import type { Account } from '../../account/open-account';
import { authorizePurchase } from '../../api/billing-api';
import type { Billing, StoreTransaction } from '../../services/billing';
import { deliverTransactions } from './deliver-transactions';

export type PurchaseOutcome =
  | 'purchased'
  | 'restored'
  | 'cancelled'
  | 'pending'
  | 'nothing_to_restore'
  | 'other_account'
  | 'invalid'
  | 'unverified'
  | 'server_unreachable'
  | 'store_failed';

export type PurchaseStatus = 'idle' | 'purchasing' | 'restoring' | 'verifying' | PurchaseOutcome;

interface FlowContext {
  account: Account;
  billing: Billing;
  onVerifying: () => void;
}

async function verifyPurchase(
  { account, onVerifying }: FlowContext,
  transaction: StoreTransaction,
): Promise<PurchaseOutcome> {
  onVerifying();
  const [result] = await deliverTransactions(account, [transaction]).catch(() => []);
  return result === 'stored' ? 'purchased' : (result ?? 'unverified');
}

/** Rejects when the store fails. Asks the server first, so that nobody pays while it is down. */
export async function buyProduct(
  context: FlowContext,
  productId: ProductId,
): Promise<PurchaseOutcome> {
  const { billing, account } = context;
  const appTransactionId =
    productId === TRIAL_PRODUCT_ID ? await billing.getAppTransactionId() : null;
  const authorization = await authorizePurchase(account.httpClient, {
    productId,
    appTransactionId,
  }).catch(() => null);
  if (authorization === null) return 'server_unreachable';

  const { userId } = account.session;
  const result = await billing.purchaseProduct({ productId, userId, ...authorization });
  if (result.status !== 'purchased') return result.status;
  return verifyPurchase(context, result.transaction);
}

/** Rejects when the store fails. */
export async function restorePurchases(context: FlowContext): Promise<PurchaseOutcome> {
  const transactions = await context.billing.restorePurchases();
  if (transactions === null) return 'cancelled';
  if (transactions.length === 0) return 'nothing_to_restore';

  const results = await deliverTransactions(context.account, transactions).catch(() => null);
  if (results === null) return 'server_unreachable';
  if (results.includes('other_account')) return 'other_account';
  return results.includes('stored') ? 'restored' : 'invalid';
}
