import {
  advanceTimer,
  getTimelineSeconds,
  seekTimer,
  startTimer,
  toggleTimerPause,
  type TimelineInterval,
} from '@pcos/core';
import { useEffect, useState } from 'react';
import { useServices } from '../../../services/services-context';

const TICK_INTERVAL_MS = 250;
const MS_PER_SECOND = 1000;
const MS_PER_MINUTE = 60_000;

export interface RoutineTimerControls {
  positionSeconds: number;
  durationSeconds: number;
  /** The interval at the position; `undefined` when the routine is finished. */
  interval: TimelineInterval | undefined;
  activeMinutes: number;
  isRunning: boolean;
  togglePause: () => void;
  seekTo: (positionSeconds: number) => void;
}

/** Starts at once, keeps the screen awake while it runs, and plays a haptic at each interval. */
export function useRoutineTimer(timeline: readonly TimelineInterval[]): RoutineTimerControls {
  const { clock, keepScreenAwake, playHaptic } = useServices();
  const durationSeconds = getTimelineSeconds(timeline);
  const [timer, setTimer] = useState(() =>
    startTimer(durationSeconds * MS_PER_SECOND, clock.getTime()),
  );
  const isRunning = timer.updatedAt !== null;
  const positionSeconds = timer.positionMs / MS_PER_SECOND;
  const interval = timeline.find(({ endSeconds }) => positionSeconds < endSeconds);

  useEffect(() => {
    if (!isRunning) return;
    const allowScreenSleep = keepScreenAwake();
    const intervalId = setInterval(() => {
      const now = clock.getTime();
      setTimer((current) => advanceTimer(current, now));
    }, TICK_INTERVAL_MS);
    return () => {
      clearInterval(intervalId);
      allowScreenSleep();
    };
  }, [isRunning, clock, keepScreenAwake]);

  useEffect(() => {
    if (interval) playHaptic();
  }, [interval, playHaptic]);

  return {
    positionSeconds,
    durationSeconds,
    interval,
    isRunning,
    activeMinutes: Math.round(timer.activeMs / MS_PER_MINUTE),
    togglePause: () => setTimer(toggleTimerPause(timer, clock.getTime())),
    seekTo: (seconds) => setTimer(seekTimer(timer, seconds * MS_PER_SECOND, clock.getTime())),
  };
}
