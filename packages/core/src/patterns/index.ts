export * from './day-summary';
export * from './metric';
export * from './observed-days';
export * from './symptom-breakdowns';
export * from './trend';
