export { groupBleedingDays } from './bleeding-days';
export type {
  DateOrder,
  DateQuestion,
  ImportContent,
  ImportFile,
  SkippedRow,
} from './import-content';
export { ImportError } from './import-error';
export { isWritten, planImport, type ImportOutcome, type PlannedRecord } from './plan-import';
export { readImportFile } from './read-import-file';
