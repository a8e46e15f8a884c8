import type { RecordType } from '@pcos/core';
import { and, eq, getTableColumns, sql, type SQL, type WithSubquery } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import { mapValues, memoize } from 'es-toolkit';
import { defineStatement, type Executor } from '../../database/database';
import { HAS_SESSION } from '../../database/has-session';
import { checkpoints, processedMutations, recordVersions, users } from '../../database/schema';
import { IS_PROCESSED, IS_SUPERSEDED } from './mutation-history';
import { RECORD_TABLES, type KeyedTable } from './record-tables';

export interface WriteStatement {
  /** Takes each placeholder's driver value. Resolves with no row if nothing was written. */
  execute: (values: Record<string, unknown>) => Promise<{ version: number }[]>;
}

const CAN_SAVE_AT_POSITION = and(
  HAS_SESSION,
  eq(users.lastVersion, sql.placeholder('lastVersion')),
  sql`${users.lastCheckpointId} is not distinct from ${sql.placeholder('lastCheckpointId')}`,
  sql`not ${IS_PROCESSED}`,
  sql`not ${IS_SUPERSEDED}`,
);

/**
 * Selects a row of `table` from `counter`, so that its insert waits for the lock on the user's row
 * and is skipped with that update. A column not in `values` takes the placeholder of its own name.
 */
function selectRow(table: PgTable, values: Record<string, SQL> = {}): SQL {
  const keys = Object.keys(getTableColumns(table));
  const columnValues = keys.map((key) => values[key] ?? sql.placeholder(key));
  return sql`select ${sql.join(columnValues, sql`, `)} from counter`;
}

function listExcludedValues(table: PgTable): Record<string, SQL> {
  return mapValues(
    getTableColumns(table),
    (_column, key) => sql`excluded.${sql.identifier(toSnakeCase(key))}`,
  );
}

function buildRowUpsert(executor: Executor, table: KeyedTable): WithSubquery {
  const upsert = executor
    .insert(table)
    .select(selectRow(table))
    .onConflictDoUpdate({ target: [table.userId, table.id], set: listExcludedValues(table) });
  return executor.$with('row_upsert').as(upsert);
}

function buildRowDeletion(executor: Executor, table: KeyedTable): WithSubquery {
  const isRecordRow = and(
    eq(table.userId, sql.placeholder('userId')),
    eq(table.id, sql.placeholder('recordId')),
  );
  return executor.$with('row_deletion').as(executor.delete(table).where(isRecordRow));
}

function buildOutcomeInsert(executor: Executor): WithSubquery {
  const outcome = { status: sql`'applied'`, rejectionReason: sql`null` };
  const insert = executor.insert(processedMutations).select(selectRow(processedMutations, outcome));
  return executor.$with('outcome_insert').as(insert);
}

/** Prepares one statement that takes the next version, runs `writes` and stores the checkpoint. */
function prepareWrite(
  executor: Executor,
  name: string,
  writes: WithSubquery[],
  condition?: SQL,
): WriteStatement {
  const checkpointId = sql`${sql.placeholder('checkpointId')}`;
  const counter = executor.$with('counter').as(
    executor
      .update(users)
      .set({ lastVersion: sql`${users.lastVersion} + 1`, lastCheckpointId: checkpointId })
      .where(and(eq(users.id, sql.placeholder('userId')), condition))
      .returning({ lastVersion: users.lastVersion }),
  );
  const checkpoint = executor.$with('checkpoint').as(
    executor
      .insert(checkpoints)
      .select(selectRow(checkpoints, { id: checkpointId }))
      .onConflictDoNothing(),
  );
  return executor
    .with(counter, ...writes, checkpoint)
    .insert(recordVersions)
    .select(selectRow(recordVersions, { version: sql`counter.last_version` }))
    .onConflictDoUpdate({
      target: [recordVersions.userId, recordVersions.recordId, recordVersions.recordType],
      set: listExcludedValues(recordVersions),
    })
    .returning({ version: recordVersions.version })
    .prepare(name);
}

export const getWriteStatements = memoize((recordType: RecordType) => {
  const { table } = RECORD_TABLES[recordType];
  return {
    prepareSave: defineStatement((executor) =>
      prepareWrite(executor, `save_${recordType}`, [buildRowUpsert(executor, table)]),
    ),
    prepareDelete: defineStatement((executor) =>
      prepareWrite(executor, `delete_${recordType}`, [buildRowDeletion(executor, table)]),
    ),
    prepareSaveAtPosition: defineStatement((executor) =>
      prepareWrite(
        executor,
        `save_${recordType}_at_position`,
        [buildRowUpsert(executor, table), buildOutcomeInsert(executor)],
        CAN_SAVE_AT_POSITION,
      ),
    ),
  };
});
