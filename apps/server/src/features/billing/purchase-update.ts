import {
  AutoRenewStatus,
  OfferDiscountType,
  OfferType,
  Type,
} from '@apple/app-store-server-library';
import { z } from 'zod';
import type { storeTransactions } from '../../database/schema';
import { findProductEntitlement, type RetiredProducts } from './product-catalogue';

type TransactionRow = typeof storeTransactions.$inferSelect;

export interface Renewal {
  willRenew: boolean;
  graceEndsAt: number | null;
  renewalSignedAt: number;
}

export type Transaction = Omit<TransactionRow, 'userId' | keyof Renewal>;

/** What one verified upload or notification says about a purchase. */
export interface PurchaseUpdate {
  transaction: Transaction;
  /** The user ID that the app passed to the store. Purchases of earlier versions have none. */
  appAccountToken?: string;
  renewal?: Renewal;
}

// Apple's types make every field optional. These schemas name the ones that a purchase needs.
const transactionPayloadSchema = z
  .object({
    environment: z.string(),
    transactionId: z.string(),
    originalTransactionId: z.string(),
    productId: z.string(),
    type: z.enum(Type),
    purchaseDate: z.number(),
    signedDate: z.number(),
    expiresDate: z.number().optional(),
    revocationDate: z.number().optional(),
    isUpgraded: z.boolean().default(false),
    offerType: z.enum(OfferType).optional().catch(undefined),
    offerDiscountType: z.enum(OfferDiscountType).optional().catch(undefined),
    appAccountToken: z.guid().toLowerCase().optional().catch(undefined),
  })
  .refine(({ type, expiresDate }) => type === Type.NON_CONSUMABLE || expiresDate !== undefined);

const renewalPayloadSchema = z.object({
  autoRenewStatus: z.enum(AutoRenewStatus),
  gracePeriodExpiresDate: z.number().optional(),
  signedDate: z.number(),
});

/** Returns `null` when `decodedPayload` is incomplete or its product gives no entitlement. */
export function parseTransaction(
  decodedPayload: unknown,
  retiredProducts: RetiredProducts,
): PurchaseUpdate | null {
  const payload = transactionPayloadSchema.safeParse(decodedPayload).data;
  if (!payload) return null;
  const entitlement = findProductEntitlement(payload.productId, retiredProducts);
  if (!entitlement) return null;

  const transaction: Transaction = {
    ...entitlement,
    environment: payload.environment,
    transactionId: payload.transactionId,
    originalTransactionId: payload.originalTransactionId,
    productId: payload.productId,
    purchasedAt: payload.purchaseDate,
    expiresAt: payload.expiresDate ?? null,
    revokedAt: payload.revocationDate ?? null,
    isTrial:
      payload.offerType === OfferType.INTRODUCTORY_OFFER &&
      payload.offerDiscountType === OfferDiscountType.FREE_TRIAL,
    isUpgraded: payload.isUpgraded,
    signedAt: payload.signedDate,
  };
  return { transaction, appAccountToken: payload.appAccountToken };
}

export function parseRenewalInfo(decodedPayload: unknown): Renewal | undefined {
  const payload = renewalPayloadSchema.safeParse(decodedPayload).data;
  if (!payload) return undefined;
  return {
    willRenew: payload.autoRenewStatus === AutoRenewStatus.ON,
    graceEndsAt: payload.gracePeriodExpiresDate ?? null,
    renewalSignedAt: payload.signedDate,
  };
}
