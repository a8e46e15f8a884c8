import {
  createEntryTime,
  generatePlanWeeks,
  planPreferencesSchema,
  type Catalogue,
  type PathPlan,
} from '@pcos/core';
import { useProfile } from '../../../account/profile-context';
import { useWriteRecords } from '../../../account/use-write-records';
import { useServices } from '../../../services/services-context';
import { useToday } from '../../../services/use-today';
import { createSave, type RecordWrite } from '../../../sync/record-write';
import type { Aim, SetupAnswers } from './setup-answers';

interface PlanRequest {
  answers: SetupAnswers;
  aim: Aim;
  isWeightTopicAllowed: boolean;
  /** True when the user typed the start weight instead of keeping their last logged one. */
  isWeightNew: boolean;
}

/** Returns a function that generates and stores a plan that supersedes `latestPlan`. */
export function useStartPlan(
  catalogue: Catalogue,
  latestPlan: PathPlan | null,
): (request: PlanRequest) => Promise<boolean> {
  const { clock, createId } = useServices();
  const profile = useProfile();
  const today = useToday();
  const writeRecords = useWriteRecords();

  function createWeightSave(weightKg: number): RecordWrite {
    const entry = { ...createEntryTime(clock.getTime()), id: createId(), note: '', weightKg };
    return createSave('logEntry', { ...entry, type: 'weight' });
  }

  return ({ answers, aim, isWeightTopicAllowed, isWeightNew }) => {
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
    const weightSaves = isWeightNew ? [createWeightSave(aim.startValue)] : [];
    return writeRecords([createSave('pathPlan', plan), ...weightSaves]);
  };
}
