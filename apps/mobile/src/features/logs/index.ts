export { describeLogEntry } from './describe-log-entry';
export { LogEntryRow } from './log-entry-row';
export { getLogTab, LOG_TABS } from './log-labels';
export { openLogSheet, type LogTab } from './open-log-sheet';
export { SupplementChecklist } from './supplement-checklist';
export { SymptomCheckIn } from './symptom-check-in';
export { useLogMovement } from './use-log-now';
export { WaterCard } from './water-card';
