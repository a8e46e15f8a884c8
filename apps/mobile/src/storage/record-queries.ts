import { RECORD_SCHEMAS, type DateRange, type RecordPayloads, type RecordType } from '@pcos/core';
import { and, between, desc, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from './local-database';
import { records } from './schema';

const NO_LIMIT = -1;

export interface RecordFilter {
  ids?: string[];
  /** Selects by `localDate`, which logs and meals have. */
  dateRange?: DateRange;
  /** Selects the log entries of one type. */
  logType?: string;
  /** Keeps the records with the latest `localDate`. */
  limit?: number;
}

function createConditions({ ids, dateRange, logType }: RecordFilter): (SQL | undefined)[] {
  return [
    ids && inArray(records.recordId, ids),
    dateRange && between(records.localDate, dateRange.startDate, dateRange.endDate),
    logType === undefined
      ? undefined
      : sql`json_extract(${records.payload}, '$.type') = ${logType}`,
  ];
}

/** Returns the live records of one type, latest `localDate` first unless `ids` selects them. */
export async function listRecords<Type extends RecordType>(
  queryable: Queryable,
  recordType: Type,
  filter: RecordFilter = {},
): Promise<RecordPayloads[Type][]> {
  // Ordering a lookup by ID would make SQLite scan the date index instead of the primary key.
  const ordering = filter.ids ? [] : [desc(records.localDate)];
  const rows = await queryable
    .select({ payload: records.payload })
    .from(records)
    .where(
      and(
        eq(records.recordType, recordType),
        isNotNull(records.payload),
        ...createConditions(filter),
      ),
    )
    .orderBy(...ordering)
    .limit(filter.limit ?? NO_LIMIT);
  return rows.map((row) => RECORD_SCHEMAS[recordType].parse(row.payload));
}

export async function getRecord<Type extends RecordType>(
  queryable: Queryable,
  recordType: Type,
  recordId: string,
): Promise<RecordPayloads[Type] | null> {
  const [record] = await listRecords(queryable, recordType, { ids: [recordId] });
  return record ?? null;
}
