const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 60_000;

export interface RetryLoop {
  /** Runs the task now, or straight after the run in progress. */
  requestRun: () => void;
  /** Starts no further run, and resolves when the one in progress has ended. */
  stop: () => Promise<void>;
}

function getBackoffMs(failureCount: number): number {
  const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return backoffMs * (0.5 + Math.random() / 2);
}

/**
 * Runs `task` one call at a time. It resolves with the milliseconds until its next run, or `null`
 * to wait for a request. A rejection is retried with backoff, without limit.
 */
export function createRetryLoop(
  task: () => Promise<number | null>,
  onError: (error: unknown) => void,
): RetryLoop {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let currentRun: Promise<void> | null = null;
  let isRunRequested = false;
  let isStopped = false;
  let failureCount = 0;

  async function runTask(): Promise<number | null> {
    try {
      const delayMs = await task();
      failureCount = 0;
      return delayMs;
    } catch (error) {
      failureCount += 1;
      if (!isStopped) onError(error);
      return getBackoffMs(failureCount);
    }
  }

  function scheduleNextRun(delayMs: number | null): void {
    currentRun = null;
    if (isRunRequested || delayMs === 0) requestRun();
    else if (delayMs !== null && !isStopped) timeout = setTimeout(requestRun, delayMs);
  }

  function requestRun(): void {
    if (isStopped) return;
    clearTimeout(timeout);
    isRunRequested = currentRun !== null;
    currentRun ??= runTask().then(scheduleNextRun);
  }

  async function stopLoop(): Promise<void> {
    isStopped = true;
    clearTimeout(timeout);
    await currentRun;
  }

  return { requestRun, stop: stopLoop };
}
