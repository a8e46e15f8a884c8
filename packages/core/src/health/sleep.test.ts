import { describe, expect, it } from 'vitest';
import { sumSleepByWakeDate } from './sleep';

function buildInterval(start: string, end: string) {
  return { startTime: Date.parse(`2026-06-${start}`), endTime: Date.parse(`2026-06-${end}`) };
}

describe('sumSleepByWakeDate', () => {
  it('counts samples from 23:00 to 03:40 and from 23:00 to 06:05 as 425 minutes', () => {
    const intervals = [
      buildInterval('01T23:00', '02T03:40'),
      buildInterval('01T23:00', '02T06:05'),
    ];

    expect(sumSleepByWakeDate(intervals)).toEqual([{ date: '2026-06-02', value: 425 }]);
  });

  it('puts a stage that ends before midnight on the wake date, without the time awake', () => {
    const intervals = [
      buildInterval('01T22:00', '01T23:30'),
      buildInterval('02T00:00', '02T06:00'),
    ];

    expect(sumSleepByWakeDate(intervals)).toEqual([{ date: '2026-06-02', value: 450 }]);
  });

  it('puts an afternoon nap on its own date', () => {
    const intervals = [
      buildInterval('01T15:00', '01T15:30'),
      buildInterval('01T23:00', '02T06:00'),
    ];

    expect(sumSleepByWakeDate(intervals)).toEqual([
      { date: '2026-06-01', value: 30 },
      { date: '2026-06-02', value: 420 },
    ]);
  });
});
