import type { EntryTime, Period, RecordPayloads, RecordType } from '@pcos/core';
import { compact, difference } from 'es-toolkit';
import { findRecord } from '../records';
import type { RecordCheck } from './record-check';

const MAX_CLOCK_ERROR_MS = 24 * 60 * 60 * 1000;
const EARLIEST_UTC_OFFSET = '+14:00';

export function listEntryInstants({ loggedAt }: EntryTime): number[] {
  return [loggedAt];
}

/** A period has no UTC offset, so each date counts from when it first begins anywhere. */
export function listPeriodInstants({ startDate, endDate, lastBleedingDate }: Period): number[] {
  const dates = compact([startDate, endDate, lastBleedingDate]);
  return dates.map((date) => Date.parse(`${date}T00:00${EARLIEST_UTC_OFFSET}`));
}

/** Returns a check that rejects a future instant, unless the stored record already has it. */
export function createFutureCheck<Type extends RecordType>(
  recordType: Type,
  listInstants: (payload: RecordPayloads[Type]) => number[],
): RecordCheck<RecordPayloads[Type]> {
  return async (scope, payload, now) => {
    const futureInstants = listInstants(payload).filter((time) => time > now + MAX_CLOCK_ERROR_MS);
    if (futureInstants.length === 0) return null;

    const storedPayload = await findRecord(scope, recordType, payload.id);
    const storedInstants = storedPayload ? listInstants(storedPayload) : [];
    return difference(futureInstants, storedInstants).length > 0 ? 'future_date' : null;
  };
}
