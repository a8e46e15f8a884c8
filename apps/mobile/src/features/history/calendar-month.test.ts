import { expect, it } from 'vitest';
import { addMonths, getMonthRange, listWeeks } from './calendar-month';

it.each([
  [1, 5],
  [0, 6],
  [6, 0],
])('with firstWeekday %d, puts Saturday 1 August 2026 in column %d', (firstWeekday, expected) => {
  expect(listWeeks('2026-08', firstWeekday)[0]?.indexOf('2026-08-01')).toBe(expected);
});

it.each([
  ['2027-02', 4],
  ['2026-06', 5],
  ['2026-08', 6],
])('lays out %s in %d weeks from Monday', (month, expected) => {
  expect(listWeeks(month, 1)).toHaveLength(expected);
});

it('ends February of a leap year on the 29th', () => {
  expect(getMonthRange('2028-02')).toEqual({ startDate: '2028-02-01', endDate: '2028-02-29' });
});

it('goes from January to December of the year before', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});
