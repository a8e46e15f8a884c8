import type { Profile, RecordPayloads, RejectionReason, WritableRecordType } from '@pcos/core';
import { PERIOD_OVERLAP_CONSTRAINT } from '../../database/schema';
import { deleteMealPhoto } from '../meals';
import type { UserTransaction } from '../records';
import { createFutureCheck, listEntryInstants, listPeriodInstants } from './future-check';
import type { RecordCheck } from './record-check';
import { checkWaterLimit } from './water-limit-check';

interface RecordRules<Payload> {
  /** Run in order, after the payload has passed its schema. */
  checks?: RecordCheck<Payload>[];
  /** Runs before the record is deleted, in the same transaction. */
  deleteDependents?: (transaction: UserTransaction, recordId: string, now: number) => Promise<void>;
}

const checkProfileId: RecordCheck<Profile> = ({ userId }, profile) =>
  Promise.resolve(profile.id === userId ? null : 'invalid_payload');

/** A record type needs an entry only for rules beyond its schema. */
export const RECORD_RULES: { [Type in WritableRecordType]?: RecordRules<RecordPayloads[Type]> } = {
  profile: { checks: [checkProfileId] },
  meal: {
    checks: [createFutureCheck('meal', listEntryInstants)],
    deleteDependents: deleteMealPhoto,
  },
  logEntry: { checks: [createFutureCheck('logEntry', listEntryInstants), checkWaterLimit] },
  period: { checks: [createFutureCheck('period', listPeriodInstants)] },
};

export const REJECTIONS_BY_CONSTRAINT = new Map<string, RejectionReason>([
  [PERIOD_OVERLAP_CONSTRAINT, 'period_overlap'],
]);
