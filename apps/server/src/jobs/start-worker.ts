import { run, type Runner, type Task } from 'graphile-worker';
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

export function startWorker(
  databaseUrl: string,
  handlers: JobHandler[],
  logger: Logger,
): Promise<Runner> {
  return run({
    connectionString: databaseUrl,
    concurrency: CONCURRENT_JOB_COUNT,
    maxPoolSize: CONCURRENT_JOB_COUNT,
    taskList: Object.fromEntries(handlers.map((handler) => [handler.name, createTask(handler)])),
    parsedCronItems: [],
    noHandleSignals: true,
    logger: createWorkerLogger(logger),
  });
}
