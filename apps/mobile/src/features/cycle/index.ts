export { CycleCard } from './cycle-card';
export { FLOW_NAMES, PAUSE_NAMES, PHASES } from './cycle-labels';
export { useCycleRecords } from './use-cycle-records';
