import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../services/services-context';
import { createProgressReporter, type ProgressReporter } from './task-progress';

type LongTask<Input, Result> = UseMutationResult<Result, Error, Input> & {
  progress: number;
  startTask: (input: Input) => void;
  cancelTask: () => void;
};

/** Runs `runTask` with the screen kept awake. Cancelling or unmounting stops it at its next report. */
export function useLongTask<Input, Result>(
  runTask: (input: Input, reportProgress: ProgressReporter) => Promise<Result>,
): LongTask<Input, Result> {
  const { keepScreenAwake } = useServices();
  const [progress, setProgress] = useState(0);
  const abortController = useRef(new AbortController());
  useEffect(() => () => abortController.current.abort(), []);

  const mutation = useMutation({
    gcTime: 0,
    async mutationFn(input: Input) {
      const allowScreenSleep = keepScreenAwake();
      const { signal } = abortController.current;
      try {
        return await runTask(input, createProgressReporter(setProgress, signal));
      } finally {
        allowScreenSleep();
      }
    },
  });

  function startTask(input: Input): void {
    setProgress(0);
    abortController.current = new AbortController();
    mutation.mutate(input);
  }

  function cancelTask(): void {
    abortController.current.abort();
    mutation.reset();
  }

  return { ...mutation, progress, startTask, cancelTask };
}
