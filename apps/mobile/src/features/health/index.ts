export { HealthCard } from './health-card';
export { HealthPrompt } from './health-prompt';
export { HealthScreen } from './health-screen';
export { HealthStatusRow } from './health-status-row';
export { ImportedSampleRow } from './imported-sample-row';
export { useForegroundImport } from './use-health-data';
