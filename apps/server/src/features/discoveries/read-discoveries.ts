import {
  computeDiscoveries,
  discoverySchema,
  hasAccess,
  selectDiscoveries,
  type Clock,
  type DiscoveriesResponse,
  type Discovery,
} from '@pcos/core';
import { and, eq, lte } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { discoverySets, users } from '../../database/schema';
import { readEntitlements } from '../entitlements';
import { findRecord, runUserTransaction, type UserScope } from '../records';
import { readDaySummaries } from './read-day-summaries';

export interface DiscoveryDependencies {
  database: Database;
  clock: Clock;
}

const discoveryListSchema = discoverySchema.array();

/** Returns the user's change counter, and the stored discoveries if they were computed at it. */
async function readCurrentSet({
  executor,
  userId,
}: UserScope): Promise<{ version: number; discoveries: Discovery[] | undefined }> {
  const [row] = await executor
    .select({ version: users.lastVersion, discoveries: discoverySets.discoveries })
    .from(users)
    .leftJoin(
      discoverySets,
      and(eq(discoverySets.userId, users.id), eq(discoverySets.sourceVersion, users.lastVersion)),
    )
    .where(eq(users.id, userId));
  return {
    version: row?.version ?? 0,
    discoveries: discoveryListSchema.safeParse(row?.discoveries).data,
  };
}

async function storeSet(database: Database, row: typeof discoverySets.$inferInsert): Promise<void> {
  await runUserTransaction(database, row.userId, async ({ executor }) => {
    await executor
      .insert(discoverySets)
      .values(row)
      .onConflictDoUpdate({
        target: discoverySets.userId,
        set: row,
        setWhere: lte(discoverySets.sourceVersion, row.sourceVersion),
      });
  });
}

/**
 * Recomputes only after the change counter has moved, so a sync does no extra work. It holds no
 * lock meanwhile: the counter is read first, and a concurrent write only makes the set stale.
 */
export async function readDiscoveries(
  { database, clock }: DiscoveryDependencies,
  userId: string,
): Promise<DiscoveriesResponse> {
  const scope = { executor: database.executor, userId };
  const current = await readCurrentSet(scope);
  const profile = await findRecord(scope, 'profile', userId);
  if (profile === null) return { discoveries: [], lockedCount: 0 };

  let { discoveries } = current;
  if (discoveries === undefined) {
    discoveries = computeDiscoveries(await readDaySummaries(scope, profile));
    const createdAt = clock.getTime();
    await storeSet(database, { userId, sourceVersion: current.version, createdAt, discoveries });
  }
  const { entitlements } = await readEntitlements(scope, clock.getTime());
  return selectDiscoveries(discoveries, profile, hasAccess(entitlements, 'all_discoveries'));
}
