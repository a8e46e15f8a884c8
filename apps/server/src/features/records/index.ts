export { hasLostWrites } from './checkpoints';
export {
  findRecord,
  findRecords,
  getRecordKey,
  listChanges,
  type ChangePage,
} from './read-records';
export { RECORD_TABLES } from './record-tables';
export {
  readWritePosition,
  runUserTransaction,
  type UserScope,
  type UserTransaction,
} from './user-transaction';
export { deleteRecord, saveRecord } from './write-records';
