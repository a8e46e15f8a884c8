import type { Queryable } from '../storage/local-database';
import { matchRecordKey, type RecordKey } from '../storage/record-rows';
import { rejections } from '../storage/schema';

export type Rejection = typeof rejections.$inferSelect;

export async function listRejections(queryable: Queryable): Promise<Rejection[]> {
  return queryable.select().from(rejections);
}

export async function discardRejection(queryable: Queryable, key: RecordKey): Promise<void> {
  await queryable.delete(rejections).where(matchRecordKey(rejections, key));
}
