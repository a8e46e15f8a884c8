import type { ComponentType } from 'react';
import { ImportOffer } from '../data-transfer';
import { HealthPrompt } from '../health';
import {
  ActivityFields,
  CycleFields,
  DietFields,
  GoalFields,
  HideNumbersFields,
  UnitFields,
  type PreferenceFieldsProps,
} from '../preferences';
import { ConsentFields } from './consent-fields';
import { LastPeriodField } from './last-period-field';
import type { OnboardingDraft } from './onboarding-draft';

interface OnboardingStep {
  title: string;
  hint: string;
  fieldGroups: ComponentType<PreferenceFieldsProps<OnboardingDraft>>[];
  /** Absent for a step that needs no answer. */
  isAnswered?: (draft: OnboardingDraft) => boolean;
}

export const ONBOARDING_STEPS: [OnboardingStep, ...OnboardingStep[]] = [
  {
    title: 'Your health data is yours',
    hint: 'Read what happens to it, then agree below to continue.',
    fieldGroups: [ConsentFields],
    isAnswered: (draft) => draft.consentedAt !== null,
  },
  {
    title: 'What would you like help with?',
    hint: 'Pick any. You can change these later.',
    fieldGroups: [GoalFields],
  },
  {
    title: 'How do you like to eat?',
    hint: 'Pick any that apply, or none.',
    fieldGroups: [DietFields],
  },
  {
    title: 'How active are you these days?',
    hint: "There's no right answer. It's only a starting point.",
    fieldGroups: [ActivityFields],
  },
  {
    title: 'Tell us about your cycle',
    hint: 'A rough idea is plenty. Long and irregular cycles are welcome here.',
    fieldGroups: [LastPeriodField, CycleFields, ImportOffer],
    isAnswered: (draft) => draft.lastPeriodDate !== null,
  },
  {
    title: 'Make it comfortable',
    hint: "If a number doesn't help you, hide it. Everything else still works.",
    fieldGroups: [HideNumbersFields, UnitFields],
  },
  {
    title: 'Bring in sleep and steps?',
    hint: 'This is optional. You can skip it and connect later.',
    fieldGroups: [HealthPrompt],
  },
];
