import { describe, expect, it } from 'vitest';
import { createEntryTime } from '../time/entry-time';
import { buildPause, buildPeriods, buildPeriodsUpTo, buildRecords } from './cycle-fixtures';
import { getCycleStatus } from './cycle-status';

// Predicts 29 March, in a window from 26 March to 1 April.
const STEADY_PERIODS = buildPeriodsUpTo('2026-03-01', [26, 30, 28]);

describe('the cycle day', () => {
  it('is 1 for a period logged at 19:00 on 27 October in Los Angeles', () => {
    const { localDate } = createEntryTime(Date.parse('2026-10-28T02:00Z'), -420);

    const status = getCycleStatus(
      buildRecords({ periods: buildPeriods([localDate]), today: '2026-10-27' }),
    );

    expect(status).toMatchObject({ cycleDay: 1, period: { startDate: '2026-10-27' } });
  });

  it('is 30 on 30 March in Berlin, after the clock change', () => {
    const today = createEntryTime(Date.parse('2026-03-29T22:30Z'), 120).localDate;

    const status = getCycleStatus(buildRecords({ periods: STEADY_PERIODS, today }));

    expect(status).toMatchObject({ cycleDay: 30 });
  });

  it.each([
    ['on the day a period starts', '2026-03-01'],
    ['when travel moves today to before the start', '2026-02-28'],
  ])('is 1 %s', (_situation, today) => {
    const status = getCycleStatus(buildRecords({ periods: buildPeriods(['2026-03-01']), today }));

    expect(status).toMatchObject({ cycleDay: 1, phase: 'menstrual', isBleeding: true });
  });
});

describe('the state', () => {
  it('is no_data with no period', () => {
    expect(getCycleStatus(buildRecords({}))).toEqual({ kind: 'no_data' });
  });

  it('counts 5 days from 15:00 on the 21st to a period predicted for the 26th', () => {
    const today = createEntryTime(Date.parse('2026-03-21T15:00Z'), 0).localDate;

    const status = getCycleStatus(buildRecords({ periods: buildPeriods(['2026-02-26']), today }));

    expect(status).toMatchObject({ kind: 'expected', daysUntilStart: 5 });
  });

  it.each([
    ['2026-03-29', 'expected', 'luteal'],
    ['2026-03-30', 'due', 'luteal'],
    ['2026-04-01', 'due', 'luteal'],
    ['2026-04-02', 'longer_than_usual', 'unknown'],
  ])('on %s is %s, with the phase %s', (today, kind, phase) => {
    const status = getCycleStatus(buildRecords({ periods: STEADY_PERIODS, today }));

    expect(status).toMatchObject({ kind, phase });
  });

  it('gives the range of lengths after the window has passed', () => {
    const status = getCycleStatus(buildRecords({ periods: STEADY_PERIODS, today: '2026-04-20' }));

    expect(status).toMatchObject({ ownRange: { minDays: 26, maxDays: 30 } });
  });

  it.each([
    ['2026-03-30', 30, 'due'],
    ['2026-05-01', 62, 'insufficient_history'],
  ])('on %s, day %i of the first cycle, is %s', (today, cycleDay, kind) => {
    const status = getCycleStatus(buildRecords({ periods: buildPeriods(['2026-03-01']), today }));

    expect(status).toMatchObject({ kind, cycleDay });
  });

  it.each(['2026-03-10', '2026-05-10', '2026-08-10'])(
    'is own_range on %s after cycles of 104 and 108 days',
    (today) => {
      const periods = buildPeriodsUpTo('2026-03-01', [104, 108]);

      expect(getCycleStatus(buildRecords({ periods, today }))).toMatchObject({
        kind: 'own_range',
        ownRange: { minDays: 104, maxDays: 108 },
        phase: 'unknown',
      });
    },
  );

  it('gives a date again when only one of the last three cycles is over 90 days', () => {
    const periods = buildPeriodsUpTo('2026-03-01', [104, 108, 40, 42]);

    expect(getCycleStatus(buildRecords({ periods, today: '2026-03-10' })).kind).toBe('expected');
  });

  it('has an unknown phase while the window is wider than 21 days', () => {
    const profile = { cycleLengthDays: 35, isCycleLengthVariable: true, periodLengthDays: 5 };
    const periods = buildPeriods(['2026-03-01']);

    const status = getCycleStatus(buildRecords({ periods, profile, today: '2026-03-10' }));

    expect(status).toMatchObject({ kind: 'expected', phase: 'unknown' });
  });
});

describe('a pause', () => {
  it.each([
    ['2026-03-19', 'expected'],
    ['2026-03-20', 'paused'],
    ['2026-11-30', 'paused'],
    ['2026-12-01', 'awaiting_period'],
  ])('from 20 March to 1 December makes the state on %s %s', (today, expectedKind) => {
    const pauses = [buildPause('2026-03-20', '2026-12-01')];

    const status = getCycleStatus(buildRecords({ periods: STEADY_PERIODS, pauses, today }));

    expect(status.kind).toBe(expectedKind);
  });

  it('applies before any period is logged', () => {
    const pauses = [buildPause('2026-03-20', null)];

    expect(getCycleStatus(buildRecords({ pauses })).kind).toBe('paused');
  });

  it('has no effect when it is ended on its start date', () => {
    const pauses = [buildPause('2026-03-20', '2026-03-20')];
    const records = buildRecords({ periods: STEADY_PERIODS, pauses, today: '2026-03-20' });

    expect(getCycleStatus(records).kind).toBe('expected');
  });

  it('gives way to a prediction when a period starts on its end date', () => {
    const periods = [...STEADY_PERIODS, ...buildPeriods(['2026-12-01'])];
    const pauses = [buildPause('2026-03-20', '2026-12-01')];

    const status = getCycleStatus(buildRecords({ periods, pauses, today: '2026-12-01' }));

    expect(status).toMatchObject({ kind: 'expected', prediction: { startDate: '2026-12-29' } });
  });
});

describe('the ring', () => {
  it('has the elapsed phases and ends with the window', () => {
    const status = getCycleStatus(buildRecords({ periods: STEADY_PERIODS, today: '2026-03-13' }));

    expect(status).toHaveProperty('ring', {
      dayCount: 32,
      segments: [
        { phase: 'menstrual', startDay: 1, endDay: 5 },
        { phase: 'follicular', startDay: 6, endDay: 11 },
        { phase: 'ovulatory', startDay: 12, endDay: 13 },
      ],
      predictionWindow: { startDay: 26, endDay: 32 },
    });
  });

  it('keeps only the bleeding days once the window has passed', () => {
    const status = getCycleStatus(buildRecords({ periods: STEADY_PERIODS, today: '2026-04-27' }));

    expect(status).toHaveProperty('ring', {
      dayCount: 64,
      segments: [
        { phase: 'menstrual', startDay: 1, endDay: 5 },
        { phase: 'unknown', startDay: 6, endDay: 58 },
      ],
      predictionWindow: null,
    });
  });
});
