import type { RecordPayloads, RecordType, SyncedRecord } from '@pcos/core';
import { and, eq, getTableColumns, sql, type WithSubquery } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { mapValues, memoize } from 'es-toolkit';
import { defineStatement, type Executor } from '../../database/database';
import { checkpoints, recordVersions, users } from '../../database/schema';
import { RECORD_TABLES, type KeyedTable } from './record-tables';
import type { UserTransaction } from './user-transaction';

interface WriteStatement {
  execute: (values: Record<string, unknown>) => Promise<{ version: number }[]>;
}

/** Prepares one statement that runs `rowWrite` and stores the next version and the checkpoint. */
function prepareWrite(executor: Executor, name: string, rowWrite: WithSubquery): WriteStatement {
  const counter = executor.$with('counter').as(
    executor
      .update(users)
      .set({
        lastVersion: sql`${users.lastVersion} + 1`,
        lastCheckpointId: sql`${sql.placeholder('checkpointId')}`,
      })
      .where(eq(users.id, sql.placeholder('userId')))
      .returning({ lastVersion: users.lastVersion }),
  );
  const checkpoint = executor.$with('checkpoint').as(
    executor
      .insert(checkpoints)
      .values({ userId: sql.placeholder('userId'), id: sql.placeholder('checkpointId') })
      .onConflictDoNothing(),
  );
  return executor
    .with(rowWrite, counter, checkpoint)
    .insert(recordVersions)
    .values({
      userId: sql.placeholder('userId'),
      recordType: sql.placeholder('recordType'),
      recordId: sql.placeholder('id'),
      editedAt: sql.placeholder('editedAt'),
      isDeleted: sql.placeholder('isDeleted'),
      version: sql`(select last_version from ${counter})`,
    })
    .onConflictDoUpdate({
      target: [recordVersions.userId, recordVersions.recordId, recordVersions.recordType],
      set: {
        editedAt: sql`excluded.edited_at`,
        isDeleted: sql`excluded.is_deleted`,
        version: sql`excluded.version`,
      },
    })
    .returning({ version: recordVersions.version })
    .prepare(name);
}

function buildRowUpsert(executor: Executor, table: KeyedTable): WithSubquery {
  const row = mapValues(getTableColumns<PgTable>(table), (_, key) => sql`${sql.placeholder(key)}`);
  const upsert = executor
    .insert(table)
    .values(row)
    .onConflictDoUpdate({ target: [table.userId, table.id], set: row });
  return executor.$with('row_write').as(upsert);
}

function buildRowDelete(executor: Executor, table: KeyedTable): WithSubquery {
  const deletion = executor
    .delete(table)
    .where(and(eq(table.userId, sql.placeholder('userId')), eq(table.id, sql.placeholder('id'))));
  return executor.$with('row_write').as(deletion);
}

const getWriteStatements = memoize((recordType: RecordType) => {
  const { table } = RECORD_TABLES[recordType];
  return {
    prepareSave: defineStatement((executor) =>
      prepareWrite(executor, `save_${recordType}`, buildRowUpsert(executor, table)),
    ),
    prepareDelete: defineStatement((executor) =>
      prepareWrite(executor, `delete_${recordType}`, buildRowDelete(executor, table)),
    ),
  };
});

async function executeWrite(
  statement: WriteStatement,
  values: Record<string, unknown>,
  record: Omit<SyncedRecord, 'version'>,
): Promise<SyncedRecord> {
  const { recordType, editedAt, payload } = record;
  const isDeleted = payload === null;
  const [written] = await statement.execute({ ...values, recordType, editedAt, isDeleted });
  if (!written) throw new Error(`Writing ${recordType} ${record.recordId} returned no version`);
  return { ...record, version: written.version };
}

/** Creates or replaces a record, under the user's next version. */
export function saveRecord<Type extends RecordType>(
  { executor, userId, checkpointId }: UserTransaction,
  recordType: Type,
  payload: RecordPayloads[Type],
  editedAt: number,
): Promise<SyncedRecord> {
  const statement = getWriteStatements(recordType).prepareSave(executor);
  const row = RECORD_TABLES[recordType].encodeRow(userId, payload);
  const record = { recordType, recordId: payload.id, editedAt, payload };
  return executeWrite(statement, { ...row, checkpointId }, record);
}

/** Removes a record's values and leaves a tombstone, under the user's next version. */
export function deleteRecord(
  { executor, userId, checkpointId }: UserTransaction,
  recordType: RecordType,
  recordId: string,
  editedAt: number,
): Promise<SyncedRecord> {
  const statement = getWriteStatements(recordType).prepareDelete(executor);
  const tombstone = { recordType, recordId, editedAt, payload: null };
  return executeWrite(statement, { userId, id: recordId, checkpointId }, tombstone);
}
