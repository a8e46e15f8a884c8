import type { Database } from '@pcos/server';
import { sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { createBarrier } from '../server/barrier';

/** Blocks writes to `table`, to hold a sync mid-transaction. Resolves with the function to unlock. */
export async function lockTable(database: Database, table: PgTable): Promise<() => Promise<void>> {
  const barrier = createBarrier();
  const transaction = database.runTransaction(async (executor) => {
    await executor.execute(sql`lock table ${table} in exclusive mode`);
    await barrier.waitForRelease();
  });
  await barrier.waitForArrival();
  return () => {
    barrier.release();
    return transaction;
  };
}
