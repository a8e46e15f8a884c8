import { expect, it } from 'vitest';
import { buildEntryTime, buildSupplement, buildSupplementEntry } from '../../../../test/factories';
import { findNearestUncheckedTime, findSavedSupplement } from './supplement-schedule';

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
