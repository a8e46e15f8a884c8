import { expect, it } from 'vitest';
import { formatQuantity } from './format-quantity';

it.each([
  [133.3, 'g', '135 g'],
  [12.4, 'g', '12 g'],
  [0.3, 'ml', '1 ml'],
  [1.5, 'tbsp', '1½ tbsp'],
  [0.5, 'tbsp', '1½ tsp'],
  [0.1, 'tsp', 'A pinch'],
  [0.25, 'tsp', '¼ tsp'],
  [2, 'whole', '2'],
  [0.05, 'whole', '¼'],
  [1, 'tin', '1 tin'],
  [1.5, 'clove', '1½ cloves'],
] as const)('formats %s %s as "%s"', (quantity, unit, expectedText) => {
  expect(formatQuantity(quantity, unit)).toBe(expectedText);
});
