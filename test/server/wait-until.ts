import type { Database } from '@pcos/server';
import { sql } from 'drizzle-orm';
import { vi } from 'vitest';

const WAIT_OPTIONS = { timeout: 30_000, interval: 20 };

/** Polls `getValue` and resolves with its first truthy result. */
export function waitUntil<Value>(
  getValue: () => Promise<Value | false | null> | Value | false | null,
): Promise<Value> {
  return vi.waitFor(async () => {
    const value = await getValue();
    if (!value) throw new Error('The condition was not met before the timeout');
    return value;
  }, WAIT_OPTIONS);
}

/** Resolves when every job that is due has finished. */
export async function waitForJobs({ executor }: Database): Promise<void> {
  await waitUntil(async () => {
    const dueJobs = await executor.execute(
      sql`select from graphile_worker.jobs where run_at <= now()`,
    );
    return dueJobs.rowCount === 0;
  });
}

/** Resolves when a connection to this database is blocked by another one's lock. */
export async function waitForBlockedQuery({ executor }: Database): Promise<void> {
  await waitUntil(async () => {
    const blockedQueries = await executor.execute(sql`
      select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
    `);
    return blockedQueries.rowCount !== 0;
  });
}
