import { RECORD_SCHEMAS, type RecordPayloads, type RecordType } from '@pcos/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { getRecord, listRecords, type RecordFilter } from '../storage/record-queries';
import { listRejections, type Rejection } from '../sync/rejections';
import { useAccount } from './account-context';
import { createRecordQueryKey, REJECTIONS_QUERY_KEY } from './query-keys';

// These hooks return `undefined` until SQLite answers, and throw a failure to the error boundary.

export interface ReadOptions {
  /** Keeps the last result and postpones reading, so that a hidden screen never delays a save. */
  isPaused?: boolean;
}

/** While a changed `filter` loads, returns the records of the previous one. */
export function useRecords<Type extends RecordType>(
  recordType: Type,
  filter: RecordFilter = {},
  { isPaused = false }: ReadOptions = {},
): RecordPayloads[Type][] | undefined {
  const { database } = useAccount();
  return useQuery({
    queryKey: createRecordQueryKey(recordType, filter),
    queryFn: () => database.read((queryable) => listRecords(queryable, recordType, filter)),
    enabled: !isPaused,
    placeholderData: keepPreviousData<RecordPayloads[Type][]>,
    throwOnError: true,
  }).data;
}

/** Returns `null` when there is no such record, or when `recordId` is `undefined`. */
export function useRecord<Type extends RecordType>(
  recordType: Type,
  recordId: string | undefined,
): RecordPayloads[Type] | null | undefined {
  const { database } = useAccount();
  const { data } = useQuery({
    queryKey: createRecordQueryKey(recordType, recordId ?? null),
    queryFn: () => database.read((queryable) => getRecord(queryable, recordType, recordId ?? '')),
    enabled: recordId !== undefined,
    throwOnError: true,
  });
  return recordId === undefined ? null : data;
}

export function useRejections(): Rejection[] | undefined {
  const { database } = useAccount();
  return useQuery({
    queryKey: REJECTIONS_QUERY_KEY,
    queryFn: () => database.read(listRejections),
    throwOnError: true,
  }).data;
}

/** Like `useRecord`, but prefers an edit that the server rejected, so that it can be corrected. */
export function useEditableRecord<Type extends RecordType>(
  recordType: Type,
  recordId: string | undefined,
): RecordPayloads[Type] | null | undefined {
  const record = useRecord(recordType, recordId);
  const rejections = useRejections();
  if (rejections === undefined) return undefined;
  const rejection = rejections.find(
    (candidate) => candidate.recordType === recordType && candidate.recordId === recordId,
  );
  return rejection?.payload ? RECORD_SCHEMAS[recordType].parse(rejection.payload) : record;
}
