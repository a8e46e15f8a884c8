import { delay } from 'es-toolkit';

/** Receives a fraction from 0 to 1. Rejects when the task must stop. */
export type ProgressReporter = (fraction: number) => Promise<void>;

/** Returns a reporter that lets the screen render at each new percentage, until `signal` aborts. */
export function createProgressReporter(
  setProgress: (fraction: number) => void,
  signal: AbortSignal,
): ProgressReporter {
  let lastPercentage = -1;
  return async (fraction) => {
    const percentage = Math.floor(fraction * 100);
    if (percentage === lastPercentage && !signal.aborted) return;
    lastPercentage = percentage;
    setProgress(fraction);
    await delay(0, { signal });
  };
}
