import { open } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import type { Database } from './database/database';
import { migrateDatabase } from './database/migrate-database';
import { parseDeletionDigest } from './features/account-deletion';
import { finishRestore } from './features/restore';
import { createLogger } from './logging/logger';
import { runCommand } from './run-command';

async function readDeletionDigests(logFilePaths: string[]): Promise<Set<string>> {
  const digests = new Set<string>();
  for (const logFilePath of logFilePaths) {
    for await (const logLine of (await open(logFilePath)).readLines()) {
      const digest = parseDeletionDigest(logLine);
      if (digest) digests.add(digest);
    }
  }
  return digests;
}

async function runRestoreCommand(database: Database): Promise<void> {
  const { positionals: logFilePaths } = parseArgs({ allowPositionals: true });
  if (logFilePaths.length === 0) {
    throw new Error("Missing arguments: expected the server's log files since the backup");
  }
  const digests = await readDeletionDigests(logFilePaths);

  // The backup can be older than the schema.
  await migrateDatabase(database.url, createLogger('warn'));
  const accountCount = await finishRestore(database, digests);
  console.log('Ended every session, open invite and share');
  console.log(`Deletions in the log: ${digests.size}. Accounts deleted again: ${accountCount}`);
}

await runCommand(runRestoreCommand);
