import type { Formatter } from '../../format/formatter';

const PLURALS = { entry: 'entries', period: 'periods', photo: 'photos' };

/** Returns "1 entry" or "8,638 entries". Unlike `formatCount`, it groups the digits. */
export function formatGroupedCount(
  count: number,
  noun: keyof typeof PLURALS,
  { formatNumber }: Formatter,
): string {
  return `${formatNumber(count)} ${count === 1 ? noun : PLURALS[noun]}`;
}
