import type { ReactNode } from 'react';
import { useFormatter } from '../../format/formatter';
import type { StoreProduct } from '../../services/billing';
import { useToday } from '../../services/use-today';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { describePrice, describeRenewalTerms } from './describe-product';
import type { PurchaseStatus } from './purchase-flow';
import type { Purchase } from './use-purchase';

const PROGRESS_LABELS: Partial<Record<PurchaseStatus, string>> = {
  purchasing: 'Waiting for the App Store',
  restoring: 'Looking for your purchases',
  verifying: 'Confirming your purchase',
};

/** The main action, with the terms that pressing it accepts. */
export function PurchaseButton(props: { product: StoreProduct; purchase: Purchase }): ReactNode {
  const { product, purchase } = props;
  const terms = describeRenewalTerms(product, useToday(), useFormatter());
  return (
    <>
      <Button
        label={PROGRESS_LABELS[purchase.status] ?? `Continue with ${describePrice(product)}`}
        isLoading={purchase.isBusy}
        isDisabled={purchase.status === 'unverified'}
        onPress={() => purchase.startPurchase(product.id)}
      />
      <Text variant="caption" color="textMuted" isCentered>
        {terms}
      </Text>
    </>
  );
}
