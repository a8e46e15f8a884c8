export * from './log-entry';
export * from './supplement';
export * from './symptom';
