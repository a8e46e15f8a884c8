import type { Profile } from '../profile/profile';
import type { CalendarDate } from '../time/calendar-date';
import type { Pause, Period } from './period';

export type CycleProfile = Pick<
  Profile,
  'cycleLengthDays' | 'isCycleLengthVariable' | 'periodLengthDays'
>;

/** The input of the cycle rules. `periods` and `pauses` may be in any order. */
export interface CycleRecords {
  periods: readonly Period[];
  pauses: readonly Pause[];
  profile: CycleProfile;
  /** The user's local date. */
  today: CalendarDate;
}
