import { writableRecordTypeSchema, type SyncedRecord } from '@pcos/core';
import { and, desc, eq, getTableColumns, gt, inArray, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { recordVersions } from '../../database/schema';
import { listRecordsWhere } from './read-records';
import { RECORD_TABLES, type KeyedTable } from './record-tables';
import type { UserScope } from './user-transaction';

/** About a month of logs, or twenty years of periods. */
const MAX_RECORDS_PER_TYPE = 250;

function selectLatestIds({ executor, userId }: UserScope, table: KeyedTable): SQL {
  const columns: Record<string, PgColumn> = getTableColumns<PgTable>(table);
  const latestIds = executor
    .select({ id: table.id })
    .from(table)
    .where(eq(table.userId, userId))
    .orderBy(desc(columns.localDate ?? columns.startDate ?? table.id))
    .limit(MAX_RECORDS_PER_TYPE);
  return sql`${latestIds}`;
}

/**
 * Returns the records of each type with the latest dates, unless their version is at most `cursor`.
 * An analysis has its meal's ID, so it comes with that meal. Needs a lock or a snapshot.
 */
export async function listLatestRecords(scope: UserScope, cursor: number): Promise<SyncedRecord[]> {
  const idQueries = writableRecordTypeSchema.options.map((recordType) =>
    selectLatestIds(scope, RECORD_TABLES[recordType].table),
  );
  // As a subquery, this gets a quadratic plan for an account much larger than the statistics expect.
  const { rows } = await scope.executor.execute<{ id: string }>(
    sql.join(idQueries, sql` union all `),
  );
  const isLatest = inArray(
    recordVersions.recordId,
    rows.map((row) => row.id),
  );
  return listRecordsWhere(scope, and(gt(recordVersions.version, cursor), isLatest));
}
