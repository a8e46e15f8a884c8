import { useRef } from 'react';

/** Returns a function that runs `action` and ignores further calls until that run has settled. */
export function useExclusiveAction(action: () => Promise<unknown>): () => Promise<void> {
  const isRunning = useRef(false);
  return async () => {
    if (isRunning.current) return;
    isRunning.current = true;
    await action().finally(() => {
      isRunning.current = false;
    });
  };
}
