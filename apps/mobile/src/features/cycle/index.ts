export { BleedingQuestion } from './bleeding-question';
export { CareNotices } from './care-notices';
export { CycleBar } from './cycle-bar';
export { CycleCard } from './cycle-card';
export { FLOW_NAMES, PAUSE_NAMES, PHASES } from './cycle-labels';
export {
  CycleOverviewProvider,
  useCycleOverview,
  useCycleRecords,
  type CycleOverview,
} from './cycle-overview';
export { CycleScreen } from './cycle-screen';
export { PeriodForm } from './period-form';
