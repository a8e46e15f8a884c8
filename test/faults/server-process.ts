import { fork } from 'node:child_process';
import { once } from 'node:events';
import { z } from 'zod';
import type { TestDatabase } from '../server/test-database';
import { SERVER_START_TIME } from '../server/test-server';

/** Pass it to `startTestServer` too, so that both servers accept the same tokens. */
export const SHARED_SESSION_SECRET = 'session-secret-of-two-server-processes';

export interface ServerProcess {
  url: string;
  /** Resolves when the next analysis starts. It never finishes. */
  waitForAnalysisStart: () => Promise<unknown>;
  /** Sends SIGKILL, and resolves when the process has exited. */
  kill: () => Promise<void>;
}

/** Starts the real server in a child process, whose clock stands at `SERVER_START_TIME`. */
export async function startServerProcess(
  database: TestDatabase,
  photoDirectory: string,
): Promise<ServerProcess> {
  const child = fork(
    new URL('server-main.ts', import.meta.url),
    [database.url, photoDirectory, SHARED_SESSION_SECRET, String(SERVER_START_TIME)],
    { execArgv: ['--import', 'tsx'] },
  );
  const exit = once(child, 'exit');
  const [url] = z
    .tuple([z.url('The server process exited at start-up')], z.unknown())
    .parse(await Promise.race([once(child, 'message'), exit]));
  return {
    url,
    waitForAnalysisStart: () => once(child, 'message'),
    kill: async () => {
      child.kill('SIGKILL');
      await exit;
    },
  };
}
