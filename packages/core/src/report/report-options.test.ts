import { expect, it } from 'vitest';
import { validateReportRange } from './report-options';

it.each([
  ['2026-06-10', false],
  ['2026-06-09', true],
  ['2025-06-16', true],
  ['2025-06-15', false],
])('accepts a range from %s to 15 June 2026: %s', (startDate, expected) => {
  expect(validateReportRange({ startDate, endDate: '2026-06-15' }) === undefined).toBe(expected);
});
