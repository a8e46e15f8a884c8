import type { RejectionReason } from '@pcos/core';
import type { UserTransaction } from '../records';

/** Resolves with the reason to reject `payload`, or with `null` to allow it. */
export type RecordCheck<Payload> = (
  transaction: UserTransaction,
  payload: Payload,
  now: number,
) => Promise<RejectionReason | null>;
