import { afterEach, expect, it, vi } from 'vitest';
import { buildEntryTime, buildSupplement, buildSupplementEntry } from '../../../../test/factories';
import {
  createDoseTime,
  findNearestUncheckedTime,
  findSavedSupplement,
} from './supplement-schedule';

afterEach(() => {
  vi.unstubAllEnvs();
});

it.each([
  ['2026-06-15', 'morning', '2026-06-15T12:30:00Z'],
  ['2026-06-14', 'morning', '2026-06-14T08:00:00Z'],
  ['2026-06-14', null, '2026-06-14T12:30:00Z'],
] as const)('at 12:30 on 15 June, times a dose for %s, %s at %s', (date, timeOfDay, expected) => {
  vi.stubEnv('TZ', 'UTC');

  const { loggedAt } = createDoseTime(Date.parse('2026-06-15T12:30:00Z'), date, timeOfDay);

  expect(loggedAt).toBe(Date.parse(expected));
});

it.each([
  [[], 'evening'],
  [['evening'], 'morning'],
  [['morning', 'evening'], null],
] as const)('assigns a dose at 20:00 after %j to %s', (checkedTimes, expected) => {
  const supplement = buildSupplement({ timesOfDay: ['morning', 'evening'] });
  const dayEntries = checkedTimes.map((timeOfDay) =>
    buildSupplementEntry({ supplementId: supplement.id, timeOfDay }),
  );
  const entryTime = buildEntryTime({ loggedAt: Date.parse('2026-06-15T20:00:00Z') });

  expect(findNearestUncheckedTime(dayEntries, supplement, entryTime)).toBe(expected);
});

it('finds the saved item with the same name in any case and the same dose', () => {
  const supplements = ['500 mg', '1 g'].map((dose) => buildSupplement({ name: 'Metformin', dose }));

  expect(findSavedSupplement(supplements, { name: ' metformin', dose: '1 g' })?.dose).toBe('1 g');
});
