export type { Bleeding } from './bleeding';
export { listCareNotices, type CareNotice } from './care-notices';
export { getCycleDay, listCycles, type Cycle, type CycleDay } from './cycle-history';
export {
  MAX_USABLE_CYCLE_LENGTH_DAYS,
  MIN_USABLE_CYCLE_LENGTH_DAYS,
  type LengthRange,
  type UnusableReason,
} from './cycle-length';
export type { CycleProfile, CycleRecords } from './cycle-records';
export {
  getCycleStatus,
  type ActiveCycleStatus,
  type CycleRing,
  type CycleStatus,
} from './cycle-status';
export { findActivePause } from './pause';
export * from './period';
export {
  doPeriodsOverlap,
  extendPeriod,
  findOverlappingPeriod,
  findPeriodToExtend,
  getBleedingPrompt,
  type BleedingPrompt,
  type PeriodDraft,
} from './period-editing';
export { cyclePhaseSchema, type CyclePhase, type PhaseSegment } from './phase';
export { hasWideWindow, predictNextPeriod, type PeriodPrediction } from './prediction';
