import { productIdSchema, type Entitlement, type ProductId } from '@pcos/core';

export type ProductEntitlement = Pick<Entitlement, 'kind' | 'source'>;

/** Products that are no longer sold, and that their buyers can still restore. */
export interface RetiredProducts {
  legacyProductIds: string[];
  lifetimeProductIds: string[];
}

const CURRENT_PRODUCT_KINDS: Record<ProductId, Entitlement['kind']> = {
  annual: 'premium',
  weekly: 'premium',
  partner_pass: 'partner_pass',
};

export function findProductEntitlement(
  productId: string,
  { legacyProductIds, lifetimeProductIds }: RetiredProducts,
): ProductEntitlement | null {
  const currentId = productIdSchema.safeParse(productId).data;
  if (currentId) return { kind: CURRENT_PRODUCT_KINDS[currentId], source: 'subscription' };
  if (lifetimeProductIds.includes(productId)) return { kind: 'lifetime', source: 'lifetime' };
  if (legacyProductIds.includes(productId)) return { kind: 'premium', source: 'legacy' };
  return null;
}
