import {
  createBodyFormSchema,
  getBaselineSymptomScore,
  getRecentCycleLengthDays,
  getTargetCycleLengthDays,
  getTargetSymptomScore,
  getTargetWeightKg,
  GOAL_METRICS,
  type BodyFormValues,
  type CycleRecords,
  type DaySummary,
  type Goal,
  type PlanAim,
  type PlanPreferences,
  type WeightPace,
  type WeightUnit,
} from '@pcos/core';

export interface SetupAnswers extends BodyFormValues, PlanPreferences {
  foodConcern: 'yes' | 'no' | 'declined' | null;
  goal: Goal | null;
  /** The user's own rating from 1 to 5, when their logs give no start value. */
  symptomRating: number | null;
  weekCount: number;
  pace: WeightPace;
}

/** What the app already knows of the user. */
export interface SetupHistory {
  recentDays: DaySummary[];
  cycleRecords: CycleRecords;
  weightUnit: WeightUnit;
}

export type Aim = Omit<PlanAim, 'startDate'>;

/** Returns `null` until the answers give a permitted aim. */
export function getAim(answers: SetupAnswers, history: SetupHistory): Aim | null {
  const { goal, weekCount } = answers;
  if (goal === null) return null;
  switch (GOAL_METRICS[goal]) {
    case 'weight': {
      const body = createBodyFormSchema(history.weightUnit).safeParse(answers).data;
      if (body === undefined) return null;
      const targetValue = getTargetWeightKg(body, weekCount, answers.pace);
      return targetValue === null ? null : { goal, startValue: body.weightKg, targetValue };
    }
    case 'cycle_regularity': {
      const { today, profile } = history.cycleRecords;
      const startValue =
        getRecentCycleLengthDays(history.cycleRecords, today) ?? profile.cycleLengthDays;
      return { goal, startValue, targetValue: getTargetCycleLengthDays(startValue, weekCount) };
    }
    case 'symptom_score': {
      const startValue = getBaselineSymptomScore(history.recentDays, goal) ?? answers.symptomRating;
      if (startValue === null) return null;
      return { goal, startValue, targetValue: getTargetSymptomScore(startValue, weekCount) };
    }
  }
}
