import { open } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { databaseUrlSchema, parseVariables } from './configuration';
import { createDatabase } from './database/database';
import { migrateDatabase } from './database/migrate-database';
import { parseDeletionDigest } from './features/account-deletion';
import { finishRestore } from './features/restore';
import { describeError } from './logging/describe-error';
import { createLogger } from './logging/logger';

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

async function runRestoreCommand(): Promise<void> {
  const { positionals: logFilePaths } = parseArgs({ allowPositionals: true });
  if (logFilePaths.length === 0) {
    throw new Error("Missing arguments: expected the server's log files since the backup");
  }
  const digests = await readDeletionDigests(logFilePaths);
  const variables = parseVariables(z.object({ DATABASE_URL: databaseUrlSchema }), process.env);

  const logger = createLogger('warn');
  // The backup can be older than the schema.
  await migrateDatabase(variables.DATABASE_URL, logger);
  const database = createDatabase(variables.DATABASE_URL, logger);
  try {
    const accountCount = await finishRestore(database, digests);
    console.log('Ended every session, open invite and share');
    console.log(`Deletions in the log: ${digests.size}. Accounts deleted again: ${accountCount}`);
  } finally {
    await database.close();
  }
}

await runRestoreCommand().catch((error: unknown) => {
  console.error(describeError(error));
  process.exitCode = 1;
});
