import {
  RECORD_SCHEMAS,
  type Mutation,
  type RecordPayloads,
  type WritableRecordType,
} from '@pcos/core';

export type RecordWrite = Pick<Mutation, 'recordType' | 'recordId' | 'payload'>;

/** Throws when `record` is invalid, so that the working copy holds only readable records. */
export function createSave<Type extends WritableRecordType>(
  recordType: Type,
  record: RecordPayloads[Type],
): RecordWrite {
  const payload = RECORD_SCHEMAS[recordType].parse(record);
  return { recordType, recordId: payload.id, payload };
}

export function createDeletion(recordType: WritableRecordType, recordId: string): RecordWrite {
  return { recordType, recordId, payload: null };
}
