export { hasLostWrites } from './checkpoints';
export { listChanges, type ChangePage } from './list-changes';
export { claimMutation, updateOutcome, type StoredOutcome } from './mutation-history';
export { findRecord, findRecords, getRecordKey, listPayloads } from './read-records';
export { RECORD_TABLES } from './record-tables';
export {
  readWritePosition,
  runUserTransaction,
  type UserScope,
  type UserTransaction,
  type WritePosition,
} from './user-transaction';
export { deleteRecord, saveRecord, saveRecordAtPosition } from './write-records';
