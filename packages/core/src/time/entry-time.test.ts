import { afterEach, describe, expect, it, vi } from 'vitest';
import {
  createEntryTime,
  createEntryTimeOnDate,
  getMinuteOfDay,
  hasConsistentLocalDate,
  moveEntryTime,
  validateEntryTime,
} from './entry-time';

const BERLIN_BREAKFAST = createEntryTime(Date.parse('2026-05-02T07:30:00+02:00'), 120);

afterEach(() => {
  vi.unstubAllEnvs();
});

it('dates 19:00 on 27 October in Los Angeles as 27 October', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');

  const entryTime = createEntryTime(Date.parse('2026-10-28T02:00:00Z'));

  expect(entryTime).toMatchObject({ localDate: '2026-10-27', utcOffsetMinutes: -420 });
});

it('keeps the clock time of an entry from Berlin in Los Angeles', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');

  expect(getMinuteOfDay(BERLIN_BREAKFAST)).toBe(450);
});

it('detects a localDate that contradicts the instant and offset', () => {
  expect(hasConsistentLocalDate({ ...BERLIN_BREAKFAST, localDate: '2026-05-01' })).toBe(false);
});

describe('moveEntryTime', () => {
  it.each([
    [{ localDate: '2026-04-20' }, '2026-04-20', '2026-04-20T07:30:00+02:00'],
    [{ minuteOfDay: 0 }, '2026-05-02', '2026-05-02T00:00:00+02:00'],
    [{ minuteOfDay: 1439 }, '2026-05-02', '2026-05-02T23:59:00+02:00'],
  ])('moves to %o in the same offset', (target, localDate, instant) => {
    expect(moveEntryTime(BERLIN_BREAKFAST, target)).toEqual({
      localDate,
      loggedAt: Date.parse(instant),
      utcOffsetMinutes: 120,
    });
  });
});

describe('createEntryTimeOnDate', () => {
  it.each([
    ['2026-04-20', '2026-04-20'],
    ['2026-06-16', '2026-06-15'],
    [undefined, '2026-06-15'],
  ])('dates an entry for %s as %s on 15 June', (localDate, expected) => {
    vi.stubEnv('TZ', 'UTC');

    const entryTime = createEntryTimeOnDate(Date.parse('2026-06-15T12:00:00Z'), localDate);

    expect(entryTime.localDate).toBe(expected);
  });
});

describe('validateEntryTime', () => {
  const { loggedAt } = BERLIN_BREAKFAST;

  it('accepts the current instant', () => {
    expect(validateEntryTime(BERLIN_BREAKFAST, loggedAt)).toBeUndefined();
  });

  it('rejects a later instant', () => {
    expect(validateEntryTime(BERLIN_BREAKFAST, loggedAt - 1)).toBe(
      "Choose a time that isn't in the future",
    );
  });

  it('accepts a future time that is already stored', () => {
    expect(validateEntryTime(BERLIN_BREAKFAST, loggedAt - 1, BERLIN_BREAKFAST)).toBeUndefined();
  });
});
