import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import type { TestDatabase } from './test-database';

/** Runs an operator's command in its own process. Rejects with its error output if it fails. */
export async function runCommandFile(
  fileUrl: URL,
  database: TestDatabase,
  commandArguments: string[],
): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', fileURLToPath(fileUrl), ...commandArguments],
    { env: { ...process.env, DATABASE_URL: database.url } },
  );
}
