import {
  calendarDateSchema,
  createOpenPeriod,
  DEFAULT_SETTINGS,
  instantSchema,
  profileSchema,
  VARIABLE_CYCLE_LENGTH_DAYS,
} from '@pcos/core';
import { z } from 'zod';
import type { DeviceLocale } from '../../services/services';
import type { LocalValue } from '../../storage/local-values';
import { createSave, type RecordWrite } from '../../sync/record-write';

const DEFAULT_PERIOD_LENGTH_DAYS = 5;

const draftSchema = profileSchema.omit({ id: true }).extend({
  stepIndex: z.int().min(0),
  consentedAt: instantSchema.nullable(),
  /** `null` until the user answers. */
  lastPeriodDate: z.union([calendarDateSchema, z.literal('unknown')]).nullable(),
});
export type OnboardingDraft = z.infer<typeof draftSchema>;

/** The answers so far. They stay on the phone until Onboarding finishes. */
export const STORED_DRAFT: LocalValue<OnboardingDraft | null> = {
  key: 'onboardingDraft',
  schema: draftSchema,
  defaultValue: null,
};

export function createInitialDraft({ usesUsUnits }: DeviceLocale): OnboardingDraft {
  return {
    ...DEFAULT_SETTINGS,
    ...(usesUsUnits && { weightUnit: 'lb', volumeUnit: 'fl_oz' }),
    stepIndex: 0,
    consentedAt: null,
    goals: [],
    dietPreferences: [],
    activityLevel: 'light',
    cycleLengthDays: VARIABLE_CYCLE_LENGTH_DAYS,
    isCycleLengthVariable: true,
    periodLengthDays: DEFAULT_PERIOD_LENGTH_DAYS,
    lastPeriodDate: null,
  };
}

export function createOnboardingWrites(
  draft: OnboardingDraft,
  ids: { userId: string; periodId: string },
): RecordWrite[] {
  const profileWrite = createSave('profile', profileSchema.parse({ ...draft, id: ids.userId }));
  if (draft.lastPeriodDate === null || draft.lastPeriodDate === 'unknown') return [profileWrite];

  return [profileWrite, createSave('period', createOpenPeriod(ids.periodId, draft.lastPeriodDate))];
}
