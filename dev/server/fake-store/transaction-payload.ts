import {
  Environment,
  OfferDiscountType,
  OfferType,
  Type,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import type { ProductId } from '@pcos/core';
import { FAKE_TRIAL_DAY_COUNT } from './products';

export const DAY_MS = 24 * 60 * 60 * 1000;
export const FAKE_APP = { bundleId: 'com.example.pcostracker', appAppleId: 1234 };

const PERIOD_DAY_COUNTS: Record<ProductId, number> = { annual: 365, weekly: 7, partner_pass: 365 };

interface SubscriptionStart {
  productId: ProductId;
  userId: string;
  purchasedAt: number;
  isTrial?: boolean;
}

/** Returns the first transaction of a new sandbox subscription. */
export function buildTransactionPayload(
  start: SubscriptionStart,
): JWSTransactionDecodedPayload & { transactionId: string } {
  const { productId, userId, purchasedAt, isTrial = false } = start;
  const transactionId = crypto.randomUUID();
  const dayCount = isTrial ? FAKE_TRIAL_DAY_COUNT : PERIOD_DAY_COUNTS[productId];
  return {
    bundleId: FAKE_APP.bundleId,
    environment: Environment.SANDBOX,
    type: Type.AUTO_RENEWABLE_SUBSCRIPTION,
    transactionId,
    originalTransactionId: transactionId,
    productId,
    appAccountToken: userId,
    purchaseDate: purchasedAt,
    signedDate: purchasedAt,
    expiresDate: purchasedAt + dayCount * DAY_MS,
    ...(isTrial && {
      offerType: OfferType.INTRODUCTORY_OFFER,
      offerDiscountType: OfferDiscountType.FREE_TRIAL,
    }),
  };
}
