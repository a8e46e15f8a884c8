import { hasAccess, productIdSchema, TRIAL_PRODUCT_ID } from '@pcos/core';
import { useQuery } from '@tanstack/react-query';
import { noop, sortBy } from 'es-toolkit';
import { useAccount } from '../../account/account-context';
import { refreshEntitlements, useEntitlements } from '../../account/entitlements';
import type { Billing, StoreProduct } from '../../services/billing';

interface ProductsQuery {
  /** Empty while loading, and when the store cannot be reached. */
  products: StoreProduct[];
  isLoading: boolean;
  reloadProducts: () => unknown;
}

/** Returns what this account can buy. A trial needs both the store and the account to be eligible. */
export function useProducts(billing: Billing): ProductsQuery {
  const account = useAccount();
  const { entitlements, isTrialEligible } = useEntitlements();
  const query = useQuery({
    queryKey: ['storeProducts'],
    queryFn: () => {
      refreshEntitlements(account).catch(noop);
      return billing.getProducts();
    },
    // Prices and eligibility are read again each time the Paywall opens.
    gcTime: 0,
  });

  const canShare = hasAccess(entitlements, 'partner_sharing');
  const products = (query.data ?? [])
    .filter(({ id }) => id !== 'partner_pass' || !canShare)
    .map((product) =>
      isTrialEligible && product.id === TRIAL_PRODUCT_ID
        ? product
        : { ...product, trialDayCount: null },
    );
  return {
    products: sortBy(products, [({ id }) => productIdSchema.options.indexOf(id)]),
    isLoading: query.isFetching,
    reloadProducts: query.refetch,
  };
}
