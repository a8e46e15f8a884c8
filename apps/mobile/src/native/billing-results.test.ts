import type { SubscriptionOffer } from 'expo-iap';
import { describe, expect, it } from 'vitest';
import {
  mapErrorToStatus,
  mapProduct,
  selectLatestPurchases,
  type ProductFields,
} from './billing-results';

function buildProduct(offer: Partial<SubscriptionOffer> = {}): ProductFields {
  const trial: SubscriptionOffer = {
    id: '',
    type: 'introductory',
    paymentMode: 'free-trial',
    period: { unit: 'week', value: 2 },
    periodCount: 1,
    price: 0,
    displayPrice: '0,00 €',
  };
  return {
    id: 'annual',
    displayPrice: '44,99 €',
    subscriptionPeriodUnitIOS: 'year',
    subscriptionPeriodNumberIOS: '1',
    subscriptionOffers: [{ ...trial, ...offer }],
  };
}

describe('mapProduct', () => {
  it("keeps the store's price and period", () => {
    expect(mapProduct(buildProduct(), true)).toMatchObject({
      displayPrice: '44,99 €',
      period: { unit: 'year', count: 1 },
    });
  });

  it.each<[Partial<SubscriptionOffer>, number | null]>([
    [{ period: { unit: 'week', value: 2 } }, 14],
    [{ period: { unit: 'day', value: 14 } }, 14],
    [{ paymentMode: 'pay-up-front' }, null],
    [{ type: 'promotional' }, null],
  ])('maps the offer %j to %s trial days', (offer, expected) => {
    expect(mapProduct(buildProduct(offer), true)?.trialDayCount).toBe(expected);
  });

  it('omits the listed trial for an ineligible customer', () => {
    expect(mapProduct(buildProduct(), false)?.trialDayCount).toBeNull();
  });

  it('maps a period of 7 days to 1 week', () => {
    const period = { subscriptionPeriodUnitIOS: 'day', subscriptionPeriodNumberIOS: '7' } as const;

    expect(mapProduct({ ...buildProduct(), ...period }, true)?.period).toEqual({
      unit: 'week',
      count: 1,
    });
  });

  it('omits a product without a period', () => {
    expect(mapProduct({ ...buildProduct(), subscriptionPeriodUnitIOS: 'empty' }, true)).toBeNull();
  });
});

it.each([
  { code: 'user-cancelled', expected: 'cancelled' },
  { code: 'deferred-payment', expected: 'pending' },
  { code: 'network-error', expected: undefined },
])('maps the error code $code to $expected', ({ code, expected }) => {
  expect(mapErrorToStatus(Object.assign(new Error(code), { code }))).toBe(expected);
});

it('selects the latest period of each purchase', () => {
  const history = [
    { id: 'first', transactionDate: 1, originalTransactionIdentifierIOS: null },
    { id: 'renewal', transactionDate: 3, originalTransactionIdentifierIOS: 'first' },
    { id: 'lifetime', transactionDate: 2, originalTransactionIdentifierIOS: null },
  ];

  expect(selectLatestPurchases(history).map(({ id }) => id)).toEqual(['renewal', 'lifetime']);
});
