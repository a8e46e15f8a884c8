import type {
  CalendarDate,
  DailyTotal,
  Flow,
  HealthReading,
  HealthSample,
  TimeRange,
} from '@pcos/core';

export type TotalKind = 'steps' | 'active_energy';
export type ReadingKind = 'weight' | 'workout';

export interface ReadingChanges {
  readings: HealthReading[];
  /** `null` when `readings` is everything in the range, as after a missing or expired anchor. */
  deletedExternalIds: string[] | null;
  /** Passed to the next call, once these changes are stored. */
  anchor: string | null;
}

export interface BleedingDay {
  date: CalendarDate;
  flow: Flow | null;
}

/** Read-only. A kind that the user has not allowed reads as empty. */
export interface HealthStore {
  source: HealthSample['source'];
  isAvailable: () => Promise<boolean>;
  /** Resolves with false for a known refusal. iOS never reveals one. */
  requestAccess: () => Promise<boolean>;
  /** The store's own totals, which count a phone and a watch once. `range` starts at midnight. */
  readDailyTotals: (kind: TotalKind, range: TimeRange) => Promise<DailyTotal[]>;
  /** The intervals asleep, from every source. They may overlap. */
  readSleepIntervals: (range: TimeRange) => Promise<TimeRange[]>;
  readChanges: (
    kind: ReadingKind,
    anchor: string | null,
    range: TimeRange,
  ) => Promise<ReadingChanges>;
  /** Asks for its own permission. Only Apple Health has it. */
  readMenstrualFlow?: () => Promise<BleedingDay[]>;
}
