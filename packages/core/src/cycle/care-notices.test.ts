import { describe, expect, it } from 'vitest';
import { listCareNotices } from './care-notices';
import { buildPause, buildPeriod, buildRecords } from './cycle-fixtures';

describe('the no_period notice', () => {
  const periods = [buildPeriod('2026-01-01', { id: 'first' })];

  it.each([
    ['2026-03-31', []],
    ['2026-04-01', [{ kind: 'no_period', key: 'no_period:first', dayCount: 90 }]],
    ['2026-04-11', [{ kind: 'no_period', key: 'no_period:first', dayCount: 100 }]],
  ])('starts at 90 days and keeps its key (%s)', (today, expected) => {
    expect(listCareNotices(buildRecords({ periods, today }))).toEqual(expected);
  });

  it('is absent during a pause', () => {
    const pauses = [buildPause('2026-02-01', null)];

    expect(listCareNotices(buildRecords({ periods, pauses, today: '2026-08-01' }))).toEqual([]);
  });

  it.each([
    ['2026-12-29', []],
    ['2026-12-30', [90]],
  ])('counts from the end of a pause (%s)', (today, expectedDayCounts) => {
    const pauses = [buildPause('2026-02-01', '2026-10-01')];

    const notices = listCareNotices(buildRecords({ periods, pauses, today }));

    expect(notices.map((notice) => notice.dayCount)).toEqual(expectedDayCounts);
  });

  it('is absent when nothing was ever logged', () => {
    expect(listCareNotices(buildRecords({}))).toEqual([]);
  });
});

describe('the long_bleeding notice', () => {
  const notice = { kind: 'long_bleeding', key: 'long_bleeding:first', dayCount: 8 };

  it.each([
    ['7 recorded days', { endDate: '2026-01-07' }, []],
    ['8 recorded days', { endDate: '2026-01-08' }, [notice]],
    ['8 confirmed days of an open period', { lastBleedingDate: '2026-01-08' }, [notice]],
    ['a forgotten end', {}, []],
  ])('counts only logged bleeding: %s', (_situation, overrides, expected) => {
    const periods = [buildPeriod('2026-01-01', { id: 'first', ...overrides })];

    expect(listCareNotices(buildRecords({ periods, today: '2026-01-20' }))).toEqual(expected);
  });

  it('expires 30 days after the bleeding', () => {
    const periods = [buildPeriod('2026-01-01', { endDate: '2026-01-08' })];

    expect(listCareNotices(buildRecords({ periods, today: '2026-02-08' }))).toEqual([]);
  });
});
