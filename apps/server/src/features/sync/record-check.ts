import type { RejectionReason } from '@pcos/core';
import type { UserScope } from '../records';

/** Resolves with the reason to reject `payload`, or with `null` to allow it. */
export type RecordCheck<Payload> = (
  scope: UserScope,
  payload: Payload,
  now: number,
) => Promise<RejectionReason | null>;
