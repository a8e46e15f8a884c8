import { findPausesBetween } from '../cycle/pause';
import type { Pause } from '../cycle/period';
import { addDays, type DateRange } from '../time/calendar-date';

export const MIN_WEIGHT_GOAL_AGE_YEARS = 18;

const MAX_WEEKLY_LOSS_KG = 0.5;
const MAX_LOSS_SHARE = 0.1;
const MIN_BODY_MASS_INDEX = 18.5;
/** A smaller change is within a day's fluctuation, so it is not offered as a goal. */
const MIN_TOTAL_LOSS_KG = 1;
const CM_PER_METRE = 100;

/** The share of the largest permitted loss that each pace plans. */
const PACE_SHARES = { gentle: 0.5, steady: 1 };
export type WeightPace = keyof typeof PACE_SHARES;

export interface BodyMeasurements {
  ageYears: number;
  heightCm: number;
  weightKg: number;
}

interface WeightTopicConditions {
  hideWeight: boolean;
  hasFoodConcern: boolean;
  pauses: readonly Pause[];
  /** From the start of the plan to today. */
  dateRange: DateRange;
}

/** Returns whether Path may show a weight goal, or a lesson that mentions weight. */
export function isWeightTopicAllowed(conditions: WeightTopicConditions): boolean {
  const { hideWeight, hasFoodConcern, pauses, dateRange } = conditions;
  const nextDate = addDays(dateRange.endDate, 1);
  const hasMaternalPause = findPausesBetween(pauses, dateRange.startDate, nextDate).some(
    ({ reason }) => reason === 'pregnancy' || reason === 'breastfeeding',
  );
  return !hideWeight && !hasFoodConcern && !hasMaternalPause;
}

/** Returns the target in kg, or `null` when `body` permits no weight goal. */
export function getTargetWeightKg(
  { ageYears, heightCm, weightKg }: BodyMeasurements,
  weekCount: number,
  pace: WeightPace,
): number | null {
  const minWeightKg = MIN_BODY_MASS_INDEX * (heightCm / CM_PER_METRE) ** 2;
  const maxLossKg = Math.min(
    MAX_WEEKLY_LOSS_KG * weekCount,
    MAX_LOSS_SHARE * weightKg,
    weightKg - minWeightKg,
  );
  if (ageYears < MIN_WEIGHT_GOAL_AGE_YEARS || maxLossKg < MIN_TOTAL_LOSS_KG) return null;
  // Rounding up to 0.1 kg keeps the target inside every limit.
  return Math.ceil((weightKg - maxLossKg * PACE_SHARES[pace]) * 10) / 10;
}
