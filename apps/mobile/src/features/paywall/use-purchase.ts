import type { ProductId } from '@pcos/core';
import { useState } from 'react';
import { useAccount } from '../../account/account-context';
import type { Billing } from '../../services/billing';
import {
  buyProduct,
  restorePurchases,
  type PurchaseOutcome,
  type PurchaseStatus,
} from './purchase-flow';

export interface Purchase {
  status: PurchaseStatus;
  isBusy: boolean;
  startPurchase: (productId: ProductId) => Promise<void>;
  startRestore: () => Promise<void>;
}

export function usePurchase(billing: Billing): Purchase {
  const [status, setStatus] = useState<PurchaseStatus>('idle');
  const context = { account: useAccount(), billing, onVerifying: () => setStatus('verifying') };

  async function runFlow(
    initialStatus: PurchaseStatus,
    flow: () => Promise<PurchaseOutcome>,
  ): Promise<void> {
    setStatus(initialStatus);
    setStatus(await flow().catch(() => 'store_failed' as const));
  }

  return {
    status,
    isBusy: status === 'purchasing' || status === 'restoring' || status === 'verifying',
    startPurchase: (productId) => runFlow('purchasing', () => buyProduct(context, productId)),
    startRestore: () => runFlow('restoring', () => restorePurchases(context)),
  };
}
