import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../services/services-context';
import { createProgressReporter, type ProgressReporter } from './task-progress';

type LongTask<Input, Result> = UseMutationResult<Result, Error, Input> & {
  progress: number;
  cancel: () => void;
};

/** Runs `runTask` with the screen kept awake. Cancelling or unmounting stops it at its next report. */
export function useLongTask<Input, Result>(
  runTask: (input: Input, reportProgress: ProgressReporter) => Promise<Result>,
): LongTask<Input, Result> {
  const { keepScreenAwake } = useServices();
  const [progress, setProgress] = useState(0);
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  const mutation = useMutation({
    gcTime: 0,
    mutationFn(input: Input) {
      setProgress(0);
      abortController.current = new AbortController();
      const reportProgress = createProgressReporter(setProgress, abortController.current.signal);
      return runTask(input, reportProgress).finally(keepScreenAwake());
    },
  });

  function cancel(): void {
    abortController.current?.abort();
    mutation.reset();
  }

  return { ...mutation, progress, cancel };
}
