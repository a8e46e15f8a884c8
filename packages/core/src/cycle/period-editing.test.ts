import { describe, expect, it } from 'vitest';
import { buildPeriod, buildPeriods, buildRecords } from './cycle-fixtures';
import {
  extendPeriod,
  findOverlappingPeriod,
  findPeriodToExtend,
  getBleedingPrompt,
} from './period-editing';

const CLOSED_PERIOD = buildPeriod('2026-10-13', { endDate: '2026-10-14' });
const OPEN_PERIOD = buildPeriod('2026-10-13');

describe('findOverlappingPeriod', () => {
  it.each([
    ['2026-10-14', null, CLOSED_PERIOD],
    ['2026-10-10', '2026-10-13', CLOSED_PERIOD],
    ['2026-10-10', '2026-10-20', CLOSED_PERIOD],
    ['2026-10-15', null, null],
    ['2026-10-12', null, null],
  ])('compares %s to %s with 13 to 14 October', (startDate, endDate, expected) => {
    expect(findOverlappingPeriod([CLOSED_PERIOD], { startDate, endDate })).toBe(expected);
  });

  it('accepts a start 50 days after a period that was never ended', () => {
    const draft = { startDate: '2026-12-02', endDate: null };

    expect(findOverlappingPeriod([OPEN_PERIOD], draft)).toBeNull();
  });

  it('does not compare an edited period with its stored copy', () => {
    const draft = { ...CLOSED_PERIOD, endDate: '2026-10-16' };

    expect(findOverlappingPeriod([CLOSED_PERIOD], draft)).toBeNull();
  });
});

describe('findPeriodToExtend', () => {
  it.each([
    ['2026-10-17', CLOSED_PERIOD],
    ['2026-10-18', null],
    ['2026-10-14', null],
    ['2026-10-11', null],
  ])('checks a start on %s against bleeding on 13 and 14 October', (startDate, expected) => {
    expect(findPeriodToExtend([CLOSED_PERIOD], { startDate, endDate: null }, 5)).toBe(expected);
  });

  it.each([
    ['2026-10-15', OPEN_PERIOD],
    ['2026-10-20', OPEN_PERIOD],
    ['2026-10-21', null],
  ])('checks a start on %s against an open period drawn to 17 October', (startDate, expected) => {
    expect(findPeriodToExtend([OPEN_PERIOD], { startDate, endDate: null }, 5)).toBe(expected);
  });
});

describe('extendPeriod', () => {
  it('takes the end of a finished draft', () => {
    const period = extendPeriod(CLOSED_PERIOD, { startDate: '2026-10-17', endDate: '2026-10-18' });

    expect(period).toEqual({ ...CLOSED_PERIOD, endDate: '2026-10-18' });
  });

  it('reopens the period for an open draft and records the bleeding', () => {
    const period = extendPeriod(CLOSED_PERIOD, { startDate: '2026-10-17', endDate: null });

    expect(period).toEqual({ ...CLOSED_PERIOD, endDate: null, lastBleedingDate: '2026-10-17' });
  });

  it('keeps a later confirmation of bleeding', () => {
    const confirmedPeriod = { ...OPEN_PERIOD, lastBleedingDate: '2026-10-20' };

    const period = extendPeriod(confirmedPeriod, { startDate: '2026-10-17', endDate: null });

    expect(period.lastBleedingDate).toBe('2026-10-20');
  });
});

describe('getBleedingPrompt', () => {
  it.each([
    ['2026-10-17', false],
    ['2026-10-18', true],
    ['2026-10-27', true],
    ['2026-10-28', false],
  ])('on %s, for a period drawn to 17 October, asks: %s', (today, expected) => {
    const prompt = getBleedingPrompt(buildRecords({ periods: [OPEN_PERIOD], today }));

    expect(prompt !== null).toBe(expected);
  });

  it('does not ask again on the day of a yes', () => {
    const periods = [{ ...OPEN_PERIOD, lastBleedingDate: '2026-10-19' }];

    expect(getBleedingPrompt(buildRecords({ periods, today: '2026-10-19' }))).toBeNull();
  });

  it('suggests the last confirmed date as the end', () => {
    const periods = [{ ...OPEN_PERIOD, lastBleedingDate: '2026-10-19' }];

    const prompt = getBleedingPrompt(buildRecords({ periods, today: '2026-10-20' }));

    expect(prompt?.suggestedEndDate).toBe('2026-10-19');
  });

  it.each([
    ['an ended period', [CLOSED_PERIOD]],
    ['an open period that another has followed', buildPeriods(['2026-10-13', '2026-10-19'])],
  ])('does not ask about %s', (_situation, periods) => {
    expect(getBleedingPrompt(buildRecords({ periods, today: '2026-10-20' }))).toBeNull();
  });
});
