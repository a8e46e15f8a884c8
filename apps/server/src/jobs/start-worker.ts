import { run, type Task } from 'graphile-worker';
import { ApiError } from '../http/api-error';
import { describeError } from '../logging/describe-error';
import type { Logger } from '../logging/logger';
import type { JobHandler } from './job';
import { createWorkerLogger } from './worker-logger';

const CONCURRENT_JOB_COUNT = 4;

function createTask(handler: JobHandler): Task {
  return (payload) =>
    handler.run(payload).catch((error: unknown) => {
      if (error instanceof ApiError && error.code === 'account_deleted') return;
      // The worker logs and stores the message, so the original error is not passed on.
      throw new Error(describeError(error));
    });
}

/** Resolves with a function that stops the worker after its running jobs. */
export async function startWorker(
  databaseUrl: string,
  handlers: JobHandler[],
  logger: Logger,
): Promise<() => Promise<void>> {
  const runner = await run({
    connectionString: databaseUrl,
    concurrency: CONCURRENT_JOB_COUNT,
    maxPoolSize: CONCURRENT_JOB_COUNT,
    taskList: Object.fromEntries(handlers.map((handler) => [handler.name, createTask(handler)])),
    parsedCronItems: [],
    noHandleSignals: true,
    logger: createWorkerLogger(logger),
    // Only with batching does stopping wait until finished jobs are recorded as finished.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });

  let isStopRequested = false;
  // The worker stops by itself after a fatal error. The unhandled rejection then ends the process,
  // so that it is restarted instead of accepting photos that nothing analyses.
  void runner.promise.finally(() => {
    if (!isStopRequested) throw new Error('The job worker stopped unexpectedly');
  });
  return () => {
    isStopRequested = true;
    return runner.stop();
  };
}
