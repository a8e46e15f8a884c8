import { Logger as WorkerLogger } from 'graphile-worker';
import type { Logger } from '../logging/logger';

const LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => logger[LEVELS[level]](message));
}
