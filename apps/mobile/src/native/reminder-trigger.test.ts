import { expect, it } from 'vitest';
import { getReminderDate, getReminderTime } from './reminder-trigger';

it('splits the minute of the day into an hour and a minute', () => {
  expect(getReminderTime({ kind: 'check_in', minuteOfDay: 1230, date: null })).toEqual({
    hour: 20,
    minute: 30,
  });
});

it('sets a dated reminder at its local clock time', () => {
  const date = getReminderDate({ kind: 'cycle', minuteOfDay: 540, date: '2026-03-29' });

  expect(date).toEqual(new Date(2026, 2, 29, 9, 0));
});
