import { describe, expect, it } from 'vitest';
import {
  buildPause,
  buildPeriod,
  buildPeriods,
  buildPeriodsUpTo,
  buildRecords,
} from './cycle-fixtures';
import { getCycleDay, listCycles } from './cycle-history';

describe('listCycles', () => {
  it('lists cycles oldest first, with the last one open', () => {
    const periods = buildPeriods(['2026-01-31', '2026-01-01']);

    expect(listCycles(buildRecords({ periods, today: '2026-02-09' }))).toMatchObject([
      { startDate: '2026-01-01', lengthDays: 30, elapsedDayCount: 30 },
      { startDate: '2026-01-31', lengthDays: null, elapsedDayCount: 10 },
    ]);
  });

  it.each([
    [14, 'too_short'],
    [15, null],
    [90, null],
    [117, 'too_long'],
  ])('keeps a cycle of %i days, with unusableReason %s', (lengthDays, unusableReason) => {
    const [cycle] = listCycles(
      buildRecords({ periods: buildPeriodsUpTo('2026-06-01', [lengthDays]) }),
    );

    expect(cycle).toMatchObject({ lengthDays, unusableReason });
  });

  it('marks an excluded cycle', () => {
    const periods = [
      buildPeriod('2026-01-01', { isCycleExcluded: true }),
      buildPeriod('2026-02-01'),
    ];

    expect(listCycles(buildRecords({ periods }))[0]?.unusableReason).toBe('excluded');
  });

  it('marks only the cycles that a pause overlaps', () => {
    const periods = buildPeriods(['2026-01-01', '2026-02-01', '2026-03-01', '2026-04-01']);
    const pauses = [buildPause('2026-02-01', '2026-03-01')];

    const cycles = listCycles(buildRecords({ periods, pauses }));

    expect(cycles.map((cycle) => cycle.unusableReason)).toEqual([null, 'paused', null, null]);
  });

  it.each([
    ['a recorded end', { endDate: '2026-01-03' }, 3, true],
    ['a forgotten end', {}, 5, false],
    ['bleeding confirmed on day 9', { lastBleedingDate: '2026-01-09' }, 9, false],
  ])('draws %s before a start 50 days later', (_situation, overrides, dayCount, isEndRecorded) => {
    const periods = [buildPeriod('2026-01-01', overrides), buildPeriod('2026-02-20')];

    const [cycle] = listCycles(buildRecords({ periods }));

    expect(cycle?.bleeding).toMatchObject({ dayCount, isEndRecorded });
  });

  it('stops drawing an open period before the next start', () => {
    const periods = buildPeriods(['2026-01-01', '2026-01-04']);

    expect(listCycles(buildRecords({ periods }))[0]?.bleeding.endDate).toBe('2026-01-03');
  });

  it('counts phases back from the next start', () => {
    const [cycle] = listCycles(buildRecords({ periods: buildPeriodsUpTo('2026-06-01', [45]) }));

    expect(cycle?.phases).toEqual([
      { phase: 'menstrual', startDay: 1, endDay: 5 },
      { phase: 'follicular', startDay: 6, endDay: 28 },
      { phase: 'ovulatory', startDay: 29, endDay: 32 },
      { phase: 'luteal', startDay: 33, endDay: 45 },
    ]);
  });

  it.each([
    [20, ['menstrual', 'ovulatory', 'luteal']],
    [91, ['menstrual', 'unknown']],
  ])('gives a cycle of %i days the phases %j', (lengthDays, expectedPhases) => {
    const [cycle] = listCycles(
      buildRecords({ periods: buildPeriodsUpTo('2026-06-01', [lengthDays]) }),
    );

    expect(cycle?.phases.map((segment) => segment.phase)).toEqual(expectedPhases);
  });
});

describe('getCycleDay', () => {
  it.each([
    ['2025-12-31', null],
    ['2026-01-05', { cycleDay: 5, phase: 'menstrual', isBleeding: true }],
    ['2026-01-30', { cycleDay: 30, phase: 'luteal', isBleeding: false }],
    ['2026-01-31', { cycleDay: 1, phase: 'menstrual', isBleeding: true }],
    ['2026-02-09', { cycleDay: 10, phase: 'follicular', isBleeding: false }],
    ['2026-02-10', null],
  ])('describes %s when today is 9 February', (date, expected) => {
    const periods = buildPeriods(['2026-01-01', '2026-01-31']);
    const cycles = listCycles(buildRecords({ periods, today: '2026-02-09' }));

    expect(getCycleDay(cycles, date)).toEqual(expected);
  });

  it('gives bleeding during a pause no phase', () => {
    const periods = buildPeriods(['2026-02-01', '2026-03-01']);
    const cycles = listCycles(buildRecords({ periods, pauses: [buildPause('2026-01-01', null)] }));

    expect(getCycleDay(cycles, '2026-02-02')).toMatchObject({ phase: 'unknown', isBleeding: true });
  });
});
