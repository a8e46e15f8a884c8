import satelliteAntenna from '@lobehub/fluent-emoji-3d/assets/1f4e1.webp';
import type { Entitlement, ProductId } from '@pcos/core';
import { useState, type ReactNode } from 'react';
import { useEntitlements } from '../../account/entitlements';
import type { Billing } from '../../services/billing';
import { Button, TextButton } from '../../ui/button';
import { EmptyCard } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { Skeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { SIZES, SPACING } from '../../ui/tokens';
import type { PaywallPlacement } from './open-paywall';
import { PaywallFrame } from './paywall-frame';
import { isPlacementUnlocked } from './placements';
import { ProductPicker } from './product-picker';
import { PurchaseButton } from './purchase-button';
import { PurchaseNotice } from './purchase-notice';
import { useCloseOnSuccess } from './use-close-on-success';
import { useProducts } from './use-products';
import { usePurchase } from './use-purchase';

const OPTION_HEIGHT = 66;

function describeExistingAccess(entitlements: Entitlement[]): string | null {
  const current = entitlements.filter(({ status }) => status !== 'expired');
  if (current.some(({ kind }) => kind === 'partner_pass')) {
    return 'Premium includes Partner Pass. If you subscribe, cancel your Partner Pass in Profile so that you only pay once.';
  }
  return current.length > 0 ? 'You keep everything that you already have.' : null;
}

function ProductSkeleton(): ReactNode {
  return (
    <Column gap="sm" accessible role="progressbar" aria-label="Loading prices">
      <Skeleton height={OPTION_HEIGHT} />
      <Skeleton height={OPTION_HEIGHT} />
    </Column>
  );
}

export function StoreOffer(props: { placement: PaywallPlacement; billing: Billing }): ReactNode {
  const { placement, billing } = props;
  const { entitlements } = useEntitlements();
  const { products, isLoading, reloadProducts } = useProducts(billing);
  const purchase = usePurchase(billing);
  const [selectedId, setSelectedId] = useState<ProductId>('annual');
  const product = products.find(({ id }) => id === selectedId) ?? products[0];
  const existingAccess = describeExistingAccess(entitlements);
  const isComplete =
    purchase.status === 'purchased' || isPlacementUnlocked(placement, entitlements);
  useCloseOnSuccess(isComplete);

  function renderFrame(content: ReactNode, action: ReactNode): ReactNode {
    const restoreButton = (
      <TextButton
        label="Restore"
        isDisabled={purchase.isBusy}
        onPress={purchase.startRestore}
        style={{ paddingHorizontal: SPACING.md }}
      />
    );
    const footer = (
      <>
        {!isComplete && <PurchaseNotice status={purchase.status} />}
        {action}
      </>
    );
    return (
      <PaywallFrame placement={placement} headerAction={restoreButton} footer={footer}>
        {content}
      </PaywallFrame>
    );
  }

  if (isLoading) return renderFrame(<ProductSkeleton />, <Skeleton height={SIZES.button} />);
  if (!product) {
    return renderFrame(
      <EmptyCard
        illustration={satelliteAntenna}
        title="Can't reach the App Store"
        message="Check your connection to see plans and prices."
      />,
      <Button label="Retry" onPress={reloadProducts} />,
    );
  }
  return renderFrame(
    <>
      <ProductPicker
        products={products}
        selectedId={product.id}
        onSelect={setSelectedId}
        isPartnerPassProminent={placement === 'partner_invite'}
      />
      {existingAccess !== null && !isComplete && (
        <Text variant="caption" color="textMuted" isCentered>
          {existingAccess}
        </Text>
      )}
    </>,
    <PurchaseButton product={product} purchase={purchase} />,
  );
}
