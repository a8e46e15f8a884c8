import type { RecordType } from '@pcos/core';
import type { QueryClient, QueryKey } from '@tanstack/react-query';

export const REJECTIONS_QUERY_KEY: QueryKey = ['rejections'];

/** A query with this key is read again after every change to a record of `recordType`. */
export function createRecordQueryKey(recordType: RecordType, parameters: unknown): QueryKey {
  return ['records', recordType, parameters];
}

export async function invalidateRecordQueries(
  queryClient: QueryClient,
  recordTypes: ReadonlySet<string>,
): Promise<void> {
  if (recordTypes.size === 0) return;
  const queryKeys = [...recordTypes].map((recordType) => ['records', recordType]);
  await Promise.all(
    [...queryKeys, REJECTIONS_QUERY_KEY].map(async (queryKey) => {
      // Invalidation alone would reuse a first read that began before the change.
      await queryClient.cancelQueries({ queryKey });
      await queryClient.invalidateQueries({ queryKey });
    }),
  );
}
