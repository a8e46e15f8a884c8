import { expect, it } from 'vitest';
import { createOpenPeriod, type Period } from '../cycle/period';
import { planPeriods } from './plan-periods';

function createPeriod(startDate: string, endDate: string | null = null): Period {
  return { ...createOpenPeriod(crypto.randomUUID(), startDate), endDate };
}

it.each([
  ['added', createPeriod('2026-02-01', '2026-02-05')],
  ['duplicate', createPeriod('2026-03-10', '2026-03-14')],
  ['conflict', createPeriod('2026-03-12', '2026-03-16')],
  ['conflict', createPeriod('2026-03-08')],
])('plans %s beside a stored period that has ended', (outcome, imported) => {
  const stored = createPeriod('2026-03-10', '2026-03-14');

  expect(planPeriods([imported], [stored])).toEqual([{ outcome, period: imported }]);
});

it.each([
  ['2026-03-10', '2026-03-10'],
  ['2026-03-12', '2026-03-10'],
  ['2026-03-07', '2026-03-07'],
])('merges an open period from %s into one from %s, with its note', (storedDate, startDate) => {
  const stored = { ...createPeriod(storedDate), note: 'Cramps' };

  const plan = planPeriods([createPeriod('2026-03-10', '2026-03-14')], [stored]);

  expect(plan).toEqual([
    { outcome: 'merged', period: { ...stored, startDate, endDate: '2026-03-14' } },
  ]);
});

it('does not end a period before the last day on which the user confirmed bleeding', () => {
  const stored = { ...createPeriod('2026-03-10'), lastBleedingDate: '2026-03-20' };

  const [planned] = planPeriods([createPeriod('2026-03-10', '2026-03-14')], [stored]);

  expect(planned?.outcome).toBe('duplicate');
});

it('does not merge when the result would overlap another stored period', () => {
  const stored = [createPeriod('2026-03-10'), createPeriod('2026-03-13')];

  const [planned] = planPeriods([createPeriod('2026-03-10', '2026-03-14')], stored);

  expect(planned?.outcome).toBe('conflict');
});
