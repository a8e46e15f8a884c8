export * from './log-entry';
export * from './log-forms';
export * from './supplement';
export * from './supplement-schedule';
export * from './symptom';
export * from './symptom-usage';
export * from './units';
