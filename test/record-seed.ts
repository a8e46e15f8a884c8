import type { RecordPayloads, RecordType } from '@pcos/core';

/** The records that a test starts with, by type: `{ period: [buildPeriod()] }`. */
export type RecordSeed = { [Type in RecordType]?: RecordPayloads[Type][] };

interface SeededRecord {
  recordType: string;
  recordId: string;
  payload: RecordPayloads[RecordType];
}

export function listSeededRecords(seed: RecordSeed): SeededRecord[] {
  return Object.entries(seed).flatMap(([recordType, payloads]) =>
    payloads.map((payload) => ({ recordType, recordId: payload.id, payload })),
  );
}
