import {
  RECORD_SCHEMAS,
  type Mutation,
  type RecordPayloads,
  type RejectionReason,
  type WritableRecordType,
} from '@pcos/core';
import type { UserScope } from '../records';
import { RECORD_RULES } from './record-rules';

type Validation<Payload> =
  { payload: Payload; rejectionReason: null } | { payload: null; rejectionReason: RejectionReason };

/** PostgreSQL returns UUIDs in lower case, so any other form would sync back as a second record. */
export function hasValidRecordId({ recordId }: Mutation): boolean {
  return recordId === recordId.toLowerCase();
}

/** A phone whose clock is fast must not win against edits that are made later. */
export function clampEditedAt({ editedAt }: Mutation, now: number): number {
  return Math.min(editedAt, now);
}

/** Parses the payload of `mutation`, and runs the checks of its record type. */
export async function validateSave<Type extends WritableRecordType>(
  scope: UserScope,
  mutation: Mutation & { recordType: Type },
  now: number,
): Promise<Validation<RecordPayloads[Type]>> {
  const { recordType } = mutation;
  const payload = RECORD_SCHEMAS[recordType].safeParse(mutation.payload).data;
  if (payload?.id !== mutation.recordId || !hasValidRecordId(mutation)) {
    return { payload: null, rejectionReason: 'invalid_payload' };
  }
  for (const check of RECORD_RULES[recordType]?.checks ?? []) {
    const rejectionReason = await check(scope, payload, now);
    if (rejectionReason) return { payload: null, rejectionReason };
  }
  return { payload, rejectionReason: null };
}
