import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays } from '../time/calendar-date';
import { buildPause, buildPeriodsUpTo } from './cycle-fixtures';
import { listCycles } from './cycle-history';
import type { CycleRecords } from './cycle-records';
import { getCycleStatus } from './cycle-status';
import { predictNextPeriod } from './prediction';

const LAST_START_DATE = '2026-03-01';
const RUN_OPTIONS = { seed: 1, numRuns: 500 };

const lengthArbitrary = fc.oneof(
  { arbitrary: fc.integer({ min: 20, max: 60 }), weight: 6 },
  { arbitrary: fc.integer({ min: 1, max: 130 }), weight: 3 },
  { arbitrary: fc.integer({ min: 1, max: 3000 }), weight: 1 },
);

const pauseArbitrary = fc
  .tuple(fc.integer({ min: -600, max: 100 }), fc.option(fc.nat(300)))
  .map(([offsetDays, durationDays]) => {
    const startDate = addDays(LAST_START_DATE, offsetDays);
    return buildPause(startDate, durationDays === null ? null : addDays(startDate, durationDays));
  });

const recordsArbitrary: fc.Arbitrary<CycleRecords> = fc.record({
  periods: fc
    .array(lengthArbitrary, { maxLength: 24, size: 'max' })
    .map((lengthsDays) => buildPeriodsUpTo(LAST_START_DATE, lengthsDays)),
  pauses: fc.array(pauseArbitrary, { maxLength: 2 }),
  profile: fc.record({
    cycleLengthDays: fc.integer({ min: 15, max: 180 }),
    isCycleLengthVariable: fc.boolean(),
    periodLengthDays: fc.integer({ min: 1, max: 14 }),
  }),
  today: fc.integer({ min: -1, max: 200 }).map((dayCount) => addDays(LAST_START_DATE, dayCount)),
});

function assertForAllRecords(check: (records: CycleRecords) => void): void {
  fc.assert(fc.property(recordsArbitrary, check), RUN_OPTIONS);
}

describe('for any records', () => {
  it('the window follows the last start and contains the date', () => {
    assertForAllRecords(({ periods, profile }) => {
      const prediction = predictNextPeriod({
        periods,
        defaultCycleLengthDays: profile.cycleLengthDays,
        isCycleLengthVariable: profile.isCycleLengthVariable,
      });

      const { windowStartDate, startDate, windowEndDate } = prediction ?? {};
      const dates = [addDays(LAST_START_DATE, 15), windowStartDate, startDate, windowEndDate];
      expect(prediction).not.toBeNull();
      expect(dates).toEqual([...dates].sort());
    });
  });

  it('the order of the periods does not change the status', () => {
    assertForAllRecords((records) => {
      const reversedRecords = { ...records, periods: [...records.periods].reverse() };

      expect(getCycleStatus(reversedRecords)).toEqual(getCycleStatus(records));
    });
  });

  it('the phases of a cycle cover exactly its elapsed days', () => {
    assertForAllRecords((records) => {
      for (const { phases, elapsedDayCount } of listCycles(records)) {
        expect(sumBy(phases, ({ startDay, endDay }) => endDay - startDay + 1)).toBe(
          elapsedDayCount,
        );
      }
    });
  });

  it('today lies on the ring', () => {
    assertForAllRecords((records) => {
      const status = getCycleStatus({ ...records, pauses: [] });

      if (!('ring' in status)) throw new Error(`Unexpected status.kind "${status.kind}"`);
      expect(status.ring.dayCount).toBeGreaterThanOrEqual(status.cycleDay);
    });
  });
});
