import { MAX_CHANGES_PER_RESPONSE, type SyncResponse } from '@pcos/core';
import { and, eq, gt, sql } from 'drizzle-orm';
import { defineStatement } from '../../database/database';
import { recordVersions } from '../../database/schema';
import { listLatestRecords } from './latest-records';
import { attachPayloads } from './read-records';
import type { UserScope } from './user-transaction';

export type ChangePage = Pick<SyncResponse, 'changes' | 'cursor' | 'hasMoreChanges'>;

const prepareListVersions = defineStatement((executor) =>
  executor
    .select()
    .from(recordVersions)
    .where(
      and(
        eq(recordVersions.userId, sql.placeholder('userId')),
        gt(recordVersions.version, sql.placeholder('cursor')),
      ),
    )
    .orderBy(recordVersions.version)
    .limit(MAX_CHANGES_PER_RESPONSE + 1)
    .prepare('list_versions'),
);

/**
 * Returns one page of the records above `cursor`. Needs a lock or a snapshot.
 *
 * The first of several pages also holds the latest records, so that a new phone can show today at
 * once. They do not advance the cursor, so their own pages repeat them and nothing is skipped.
 */
export async function listChanges(scope: UserScope, cursor: number): Promise<ChangePage> {
  const rows = await prepareListVersions(scope.executor).execute({ userId: scope.userId, cursor });
  const pageRows = rows.slice(0, MAX_CHANGES_PER_RESPONSE);
  const nextCursor = pageRows.at(-1)?.version ?? cursor;
  const hasMoreChanges = rows.length > pageRows.length;
  const changes = await attachPayloads(scope, pageRows);
  if (cursor === 0 && hasMoreChanges) changes.push(...(await listLatestRecords(scope, nextCursor)));
  return { changes, cursor: nextCursor, hasMoreChanges };
}
