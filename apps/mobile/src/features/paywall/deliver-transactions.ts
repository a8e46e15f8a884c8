import { noop } from 'es-toolkit';
import { refreshEntitlements } from '../../account/entitlements';
import type { Account } from '../../account/open-account';
import { hasErrorCode } from '../../api/api-error';
import { uploadTransaction } from '../../api/billing-api';
import type { StoreTransaction } from '../../services/billing';

export type DeliveryResult = 'stored' | 'other_account' | 'invalid';

async function sendTransaction(
  { httpClient }: Account,
  { signedTransaction }: StoreTransaction,
): Promise<DeliveryResult> {
  try {
    await uploadTransaction(httpClient, signedTransaction);
    return 'stored';
  } catch (error) {
    if (hasErrorCode(error, 'purchase_owned_by_other_account')) return 'other_account';
    if (hasErrorCode(error, 'invalid_transaction')) return 'invalid';
    throw error;
  }
}

/**
 * Uploads `transactions`, refreshes the entitlements, and only then finishes those that the server
 * has stored, for this account or for their owner. A rejection leaves all of them unfinished.
 */
export async function deliverTransactions(
  account: Account,
  transactions: StoreTransaction[],
): Promise<DeliveryResult[]> {
  const results = await Promise.all(
    transactions.map((transaction) => sendTransaction(account, transaction)),
  );
  await refreshEntitlements(account);
  const storedTransactions = transactions.filter((_, index) => results[index] !== 'invalid');
  // A transaction that fails to finish is listed again, and a second upload changes nothing.
  await Promise.all(storedTransactions.map(({ finish }) => finish().catch(noop)));
  return results;
}
