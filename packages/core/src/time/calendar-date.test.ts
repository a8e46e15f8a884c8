import { afterEach, expect, it, vi } from 'vitest';
import { addDays, calendarDateSchema, countDaysBetween, isDateInRange } from './calendar-date';

afterEach(() => {
  vi.unstubAllEnvs();
});

it.each([
  ['2026-12-31', 1, '2027-01-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2026-03-01', -1, '2026-02-28'],
])('adds to %s %d days', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

it('counts whole days across the clock change in Berlin', () => {
  vi.stubEnv('TZ', 'Europe/Berlin');

  expect(countDaysBetween('2026-03-01', '2026-03-30')).toBe(29);
});

it('counts a negative number of days to an earlier date', () => {
  expect(countDaysBetween('2026-03-26', '2026-03-21')).toBe(-5);
});

it.each([
  ['2026-05-31', false],
  ['2026-06-01', true],
  ['2026-06-05', true],
  ['2026-06-06', false],
])('finds %s in 1 to 5 June: %s', (date, expected) => {
  expect(isDateInRange(date, { startDate: '2026-06-01', endDate: '2026-06-05' })).toBe(expected);
});

it.each(['2026-02-29', '2026-6-1', '1899-12-31', '2026-06-01T00:00'])('rejects %s', (text) => {
  expect(calendarDateSchema.safeParse(text).success).toBe(false);
});
