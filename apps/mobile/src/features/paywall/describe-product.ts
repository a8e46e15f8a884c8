import { addDays, type CalendarDate, type ProductId } from '@pcos/core';
import { formatCount } from '../../format/format-count';
import type { Formatter } from '../../format/formatter';
import type { StoreProduct } from '../../services/billing';

export const PRODUCT_TITLES: Record<ProductId, string> = {
  annual: 'Annual',
  weekly: 'Weekly',
  partner_pass: 'Partner Pass',
};

/** "a year", or "every 6 months". */
function describePeriod({ period: { unit, count } }: StoreProduct): string {
  return count === 1 ? `a ${unit}` : `every ${formatCount(count, unit)}`;
}

/** "£39.99 a year". */
export function describePrice(product: StoreProduct): string {
  return `${product.displayPrice} ${describePeriod(product)}`;
}

export function describeBilling(product: StoreProduct): string {
  const frequency = `${product.period.count === 1 ? 'once ' : ''}${describePeriod(product)}`;
  return `${product.id === 'partner_pass' ? 'Sharing only, billed' : 'Billed'} ${frequency}`;
}

export function describeRenewalTerms(
  product: StoreProduct,
  today: CalendarDate,
  { formatDate }: Formatter,
): string {
  const { id, trialDayCount } = product;
  const name = id === 'partner_pass' ? 'Partner Pass, for sharing only,' : 'Premium';
  const trial =
    trialDayCount === null
      ? ''
      : `free until ${formatDate(addDays(today, trialDayCount), 'long')}, then `;
  return `${name} is ${trial}${describePrice(product)}. Renews automatically until you cancel.`;
}
