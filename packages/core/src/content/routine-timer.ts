import { clamp } from 'es-toolkit';

/** Times are derived from the clock, so a late tick or a suspended app loses nothing. */
export interface RoutineTimer {
  durationMs: number;
  positionMs: number;
  /** The time spent running, which leaves out pauses and skipped steps. */
  activeMs: number;
  /** The instant at which `positionMs` was current; `null` while paused or finished. */
  updatedAt: number | null;
}

export function startTimer(durationMs: number, now: number): RoutineTimer {
  return { durationMs, positionMs: 0, activeMs: 0, updatedAt: now };
}

export function isTimerFinished({ positionMs, durationMs }: RoutineTimer): boolean {
  return positionMs >= durationMs;
}

function stopIfFinished(timer: RoutineTimer): RoutineTimer {
  return isTimerFinished(timer) ? { ...timer, updatedAt: null } : timer;
}

export function advanceTimer(timer: RoutineTimer, now: number): RoutineTimer {
  const { durationMs, positionMs, activeMs, updatedAt } = timer;
  if (updatedAt === null) return timer;
  const elapsedMs = clamp(now - updatedAt, 0, durationMs - positionMs);
  return stopIfFinished({
    durationMs,
    positionMs: positionMs + elapsedMs,
    activeMs: activeMs + elapsedMs,
    updatedAt: now,
  });
}

export function toggleTimerPause(timer: RoutineTimer, now: number): RoutineTimer {
  const updatedAt = timer.updatedAt === null ? now : null;
  return stopIfFinished({ ...advanceTimer(timer, now), updatedAt });
}

export function seekTimer(timer: RoutineTimer, positionMs: number, now: number): RoutineTimer {
  return stopIfFinished({ ...advanceTimer(timer, now), positionMs });
}
