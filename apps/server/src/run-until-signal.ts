import { once } from 'es-toolkit';
import { describeError } from './logging/describe-error';

export interface RunningService {
  close: () => Promise<void>;
}

function exitWithError(error: unknown): never {
  console.error(describeError(error));
  process.exit(1);
}

/** Starts a service and closes it on SIGINT or SIGTERM. A failure prints one message and exits. */
export async function runUntilSignal(start: () => Promise<RunningService>): Promise<void> {
  const service = await start().catch(exitWithError);
  const shutDown = once(() => {
    service.close().then(() => process.exit(), exitWithError);
  });
  process.on('SIGINT', shutDown);
  process.on('SIGTERM', shutDown);
}
