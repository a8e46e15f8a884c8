import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { Client } from 'pg';
import { createWorkerLogger } from '../jobs/worker-logger';
import type { Logger } from '../logging/logger';
import { DatabaseConnectionError } from './database-errors';

const CONNECTION_TIMEOUT_MS = 10_000;

/** The build copies this directory next to the bundle. */
export const MIGRATION_DIRECTORY = fileURLToPath(new URL('migrations', import.meta.url));

/** Applies pending migrations. Processes that start together take turns under an advisory lock. */
export async function migrateDatabase(url: string, logger: Logger): Promise<void> {
  const client = new Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: unknown) => {
    throw new DatabaseConnectionError(error);
  });
  try {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATION_DIRECTORY });
    await runMigrations({ connectionString: url, logger: createWorkerLogger(logger) });
  } finally {
    await client.end();
  }
}
