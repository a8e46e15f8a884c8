import { productIdSchema, TRIAL_PRODUCT_ID } from '@pcos/core';
import type { StoreProduct } from '../../../apps/mobile/src/services/billing';

export const FAKE_TRIAL_DAY_COUNT = 14;

const FAKE_PRICES = {
  annual: { displayPrice: '£39.99', period: { unit: 'year', count: 1 } },
  weekly: { displayPrice: '£3.99', period: { unit: 'week', count: 1 } },
  partner_pass: { displayPrice: '£9.99', period: { unit: 'year', count: 1 } },
} as const;

export function listFakeProducts(isTrialEligible: boolean): StoreProduct[] {
  return productIdSchema.options.map((id) => ({
    id,
    ...FAKE_PRICES[id],
    trialDayCount: isTrialEligible && id === TRIAL_PRODUCT_ID ? FAKE_TRIAL_DAY_COUNT : null,
  }));
}
