import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { makeWorkerUtils, run, type Runner, type Task, type WorkerEvents } from 'graphile-worker';
import { MissingUserError } from '../database/deleted-accounts';
import { describeError } from '../logging/describe-error';
import type { Logger } from '../logging/logger';
import type { JobHandler } from './job';
import { createWorkerLogger } from './worker-logger';

const CONCURRENT_JOB_COUNT = 4;
const RESTART_DELAY_MS = 1000;

function createTask(handler: JobHandler): Task {
  return (payload) =>
    handler.run(payload).catch((error: unknown) => {
      if (error instanceof MissingUserError) return;
      // The worker logs and stores the message, so the original error is not passed on.
      throw new Error(describeError(error));
    });
}

/** Returns a function that starts a runner, after releasing the jobs that its last one held. */
function createRunnerFactory(
  databaseUrl: string,
  handlers: JobHandler[],
  logger: Logger,
): () => Promise<Runner> {
  const options = { connectionString: databaseUrl, logger: createWorkerLogger(logger) };
  let lastPoolId: string | null = null;

  async function unlockJobs(poolId: string): Promise<void> {
    const workerUtils = await makeWorkerUtils(options);
    await workerUtils.forceUnlockWorkers([poolId]).finally(() => workerUtils.release());
  }

  return async () => {
    if (lastPoolId !== null) await unlockJobs(lastPoolId);
    const events: WorkerEvents = new EventEmitter();
    events.on('pool:create', ({ workerPool }) => {
      lastPoolId = workerPool.id;
    });
    return run({
      ...options,
      events,
      concurrency: CONCURRENT_JOB_COUNT,
      maxPoolSize: CONCURRENT_JOB_COUNT,
      taskList: Object.fromEntries(handlers.map((handler) => [handler.name, createTask(handler)])),
      parsedCronItems: [],
      noHandleSignals: true,
      // Only with batching does stopping wait until finished jobs are recorded as finished.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
  };
}

/**
 * Resolves with a function that stops the worker after its running jobs. A runner stops by itself
 * when it cannot record a job's result, as in a database outage, and is then replaced.
 */
export async function startWorker(
  databaseUrl: string,
  handlers: JobHandler[],
  logger: Logger,
): Promise<() => Promise<void>> {
  const startRunner = createRunnerFactory(databaseUrl, handlers, logger);
  const stopController = new AbortController();
  const { signal } = stopController;
  const stopRequest = once(signal, 'abort');
  const logFailure = (error: unknown): void => logger.error({ err: error }, 'Job worker failed');

  async function runUntilStopped(runner: Runner): Promise<void> {
    await Promise.race([runner.promise, stopRequest]);
    if (signal.aborted) await runner.stop();
  }

  async function superviseRunner(firstRunner: Runner): Promise<void> {
    await runUntilStopped(firstRunner).catch(logFailure);
    while (!signal.aborted) {
      await setTimeout(RESTART_DELAY_MS);
      await startRunner().then(runUntilStopped).catch(logFailure);
    }
  }

  const supervision = superviseRunner(await startRunner());
  return () => {
    stopController.abort();
    return supervision;
  };
}
