import { expect, it } from 'vitest';
import { parseDecimal } from './decimal-text';

it.each([
  ['70.5', 70.5],
  ['70,5', 70.5],
  [' 70 ', 70],
  ['70,', 70],
  [',5', 0.5],
  ['0.125', 0.125],
])('reads "%s" as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

it.each(['', '.', '-5', '1e3', '0x10', 'Infinity', '70 kg', '1.2.3', '7 0'])(
  'returns null for "%s"',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);

it.each(['1,000', '1.000'])('returns null for the ambiguous "%s"', (text) => {
  expect(parseDecimal(text)).toBeNull();
});
