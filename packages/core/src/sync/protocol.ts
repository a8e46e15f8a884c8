import { z } from 'zod';
import { instantSchema } from '../time/entry-time';
import { writableRecordTypeSchema } from './record-types';

export const MAX_MUTATIONS_PER_REQUEST = 100;
export const MAX_CHANGES_PER_RESPONSE = 1000;
/** Holds MAX_MUTATIONS_PER_REQUEST of the largest valid payload, so a valid batch always fits. */
export const MAX_SYNC_BODY_BYTES = 6 * 1024 * 1024;

// Validated per record with RECORD_SCHEMAS, so that one invalid payload cannot fail a whole batch.
const payloadSchema = z.record(z.string(), z.unknown());
export type UnparsedPayload = z.infer<typeof payloadSchema>;

export const mutationSchema = z.object({
  mutationId: z.uuid(),
  recordType: writableRecordTypeSchema,
  recordId: z.uuid(),
  editedAt: instantSchema,
  /** `null` deletes the record. */
  payload: payloadSchema.nullable(),
});
export type Mutation = z.infer<typeof mutationSchema>;

/** The server's current state of one record. */
export const syncedRecordSchema = z.object({
  /** Any string, so that a phone stores the record types of a newer server until it is updated. */
  recordType: z.string(),
  recordId: z.uuid(),
  editedAt: instantSchema,
  /** The value of the user's change counter at the record's last write. */
  version: z.int(),
  /** `null` is a tombstone. */
  payload: payloadSchema.nullable(),
});
export type SyncedRecord = z.infer<typeof syncedRecordSchema>;

export const rejectionReasonSchema = z.enum([
  'invalid_payload',
  'future_date',
  'period_overlap',
  'water_limit',
]);
export type RejectionReason = z.infer<typeof rejectionReasonSchema>;

export const mutationOutcomeSchema = z.object({
  mutationId: z.uuid(),
  status: z.enum(['applied', 'superseded', 'rejected']),
  rejectionReason: rejectionReasonSchema.nullable(),
  /** The record after the whole batch; `null` when the server has never stored it. */
  record: syncedRecordSchema.nullable(),
});
export type MutationOutcome = z.infer<typeof mutationOutcomeSchema>;

export const syncRequestSchema = z.object({
  /** The `cursor` of the last response that the phone stored; 0 at first. */
  cursor: z.int().min(0),
  /** The `checkpointId` of the same response. */
  checkpointId: z.uuid().nullish(),
  mutations: z.array(mutationSchema).max(MAX_MUTATIONS_PER_REQUEST),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

export const syncResponseSchema = z.object({
  outcomes: z.array(mutationOutcomeSchema),
  /**
   * Records with a version above the request's cursor, in version order. The first of several pages
   * also holds the records with the latest dates, whose versions are above the response's cursor.
   */
  changes: z.array(syncedRecordSchema),
  cursor: z.int(),
  hasMoreChanges: z.boolean(),
  /** Identifies the user's latest write transaction, whichever page this is. */
  checkpointId: z.uuid().nullish(),
  /**
   * The server lacks the request's checkpoint or cursor, as after a restore, and applied nothing.
   * The phone sends its records again and pulls from cursor 0.
   */
  isResyncRequired: z.boolean().optional(),
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;
