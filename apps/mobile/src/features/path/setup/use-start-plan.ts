import {
  generatePlanWeeks,
  planPreferencesSchema,
  type Catalogue,
  type PathPlan,
} from '@pcos/core';
import { useProfile } from '../../../account/profile-context';
import { useWriteRecords } from '../../../account/use-write-records';
import { useServices } from '../../../services/services-context';
import { useToday } from '../../../services/use-today';
import { createSave } from '../../../sync/record-write';
import type { Aim, SetupAnswers } from './setup-answers';

type StartPlan = (
  answers: SetupAnswers,
  aim: Aim,
  isWeightTopicAllowed: boolean,
) => Promise<boolean>;

/** Returns a function that generates and stores a plan that supersedes `latestPlan`. */
export function useStartPlan(catalogue: Catalogue, latestPlan: PathPlan | null): StartPlan {
  const { clock, createId } = useServices();
  const profile = useProfile();
  const today = useToday();
  const writeRecords = useWriteRecords();
  return (answers, aim, isWeightTopicAllowed) => {
    const { weekCount } = answers;
    const preferences = planPreferencesSchema.parse(answers);
    const input = { goal: aim.goal, weekCount, preferences, profile, isWeightTopicAllowed };
    const plan: PathPlan = {
      ...aim,
      id: createId(),
      // A slow clock must not leave the new plan older than the one it replaces.
      createdAt: Math.max(clock.getTime(), (latestPlan?.createdAt ?? 0) + 1),
      startDate: today,
      hasFoodConcern: answers.foodConcern === 'yes',
      isStopped: false,
      preferences,
      weeks: generatePlanWeeks(input, catalogue),
    };
    return writeRecords([createSave('pathPlan', plan)]);
  };
}
