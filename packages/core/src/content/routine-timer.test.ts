import { expect, it } from 'vitest';
import { advanceTimer, seekTimer, startTimer, toggleTimerPause } from './routine-timer';

it('covers the whole time since the previous update', () => {
  const timer = advanceTimer(startTimer(60_000, 1000), 46_000);

  expect(timer).toMatchObject({ positionMs: 45_000, activeMs: 45_000 });
});

it('stops at its duration', () => {
  const timer = advanceTimer(startTimer(60_000, 0), 500_000);

  expect(timer).toMatchObject({ positionMs: 60_000, activeMs: 60_000, updatedAt: null });
});

it('leaves out the time spent paused', () => {
  const pausedTimer = toggleTimerPause(startTimer(60_000, 0), 10_000);

  const timer = advanceTimer(toggleTimerPause(pausedTimer, 40_000), 45_000);

  expect(timer).toMatchObject({ positionMs: 15_000, activeMs: 15_000 });
});

it('does not count skipped time as active', () => {
  const timer = seekTimer(startTimer(60_000, 0), 50_000, 5000);

  expect(timer).toMatchObject({ positionMs: 50_000, activeMs: 5000 });
});

it('keeps its position when the clock is set back', () => {
  const timer = advanceTimer(advanceTimer(startTimer(60_000, 0), 20_000), 3000);

  expect(timer.positionMs).toBe(20_000);
});
