import { productIdSchema } from '@pcos/core';
import { orderBy, uniqBy } from 'es-toolkit';
import type { ProductSubscriptionIOS, PurchaseIOS, SubscriptionOffer } from 'expo-iap';
import { z } from 'zod';
import type { StoreProduct } from '../services/billing';

const DAYS_PER_UNIT: Partial<Record<string, number>> = { day: 1, week: 7 };

/** expo-iap's error codes that are outcomes of a purchase and not failures. */
const STATUS_BY_ERROR_CODE: Partial<Record<string, 'cancelled' | 'pending'>> = {
  'user-cancelled': 'cancelled',
  'deferred-payment': 'pending',
  pending: 'pending',
};

const codedErrorSchema = z.object({ code: z.string() });
const periodSchema = z.object({
  unit: z.enum(['day', 'week', 'month', 'year']),
  count: z.coerce.number().int().positive(),
});

export type ProductFields = Pick<
  ProductSubscriptionIOS,
  | 'id'
  | 'displayPrice'
  | 'subscriptionOffers'
  | 'subscriptionPeriodUnitIOS'
  | 'subscriptionPeriodNumberIOS'
>;

type PurchaseFields = Pick<
  PurchaseIOS,
  'id' | 'transactionDate' | 'originalTransactionIdentifierIOS'
>;

/** The store reports 14 days as either 14 days or 2 weeks. */
function findTrialDayCount(offers: SubscriptionOffer[]): number | null {
  const trial = offers.find(
    ({ type, paymentMode }) => type === 'introductory' && paymentMode === 'free-trial',
  );
  if (!trial?.period) return null;
  const daysPerUnit = DAYS_PER_UNIT[trial.period.unit];
  return daysPerUnit ? daysPerUnit * trial.period.value * (trial.periodCount ?? 1) : null;
}

/** A product lists its trial whatever `isTrialEligible` is. Returns `null` for an unsellable one. */
export function mapProduct(product: ProductFields, isTrialEligible: boolean): StoreProduct | null {
  const id = productIdSchema.safeParse(product.id).data;
  const period = periodSchema.safeParse({
    unit: product.subscriptionPeriodUnitIOS,
    count: product.subscriptionPeriodNumberIOS,
  }).data;
  if (!id || !period) return null;

  const isSevenDays = period.unit === 'day' && period.count === DAYS_PER_UNIT.week;
  return {
    id,
    displayPrice: product.displayPrice,
    period: isSevenDays ? { unit: 'week', count: 1 } : period,
    trialDayCount: isTrialEligible ? findTrialDayCount(product.subscriptionOffers ?? []) : null,
  };
}

/** Returns `undefined` when `error` is a failure. */
export function mapErrorToStatus(error: unknown): 'cancelled' | 'pending' | undefined {
  return STATUS_BY_ERROR_CODE[codedErrorSchema.safeParse(error).data?.code ?? ''];
}

/** Returns the latest billing period of each subscription, and every one-time purchase. */
export function selectLatestPurchases<Purchase extends PurchaseFields>(
  history: Purchase[],
): Purchase[] {
  return uniqBy(
    orderBy(history, ['transactionDate'], ['desc']),
    (purchase) => purchase.originalTransactionIdentifierIOS ?? purchase.id,
  );
}
