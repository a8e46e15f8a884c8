export { formatLabValue, LabResultRow, openLabResult } from './lab-result-row';
export { LabResultSheet } from './lab-result-sheet';
export { LabsScreen } from './labs-screen';
