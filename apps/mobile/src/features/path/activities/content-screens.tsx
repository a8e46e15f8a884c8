import { listActivities, type ScheduledActivity } from '@pcos/core';
import { partition } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useWriteRecords } from '../../../account/use-write-records';
import { LessonScreen, RoutineTimerScreen } from '../../library';
import { usePath, type ActivePath } from '../use-path';
import { createTaskSave } from '../use-save-task';

// These wrap the Library's screens, so that the Library does not depend on Path.

/** Returns a function that ticks the first of `listCandidates` that holds the finished content. */
function useTickOnFinish(
  listCandidates: (path: ActivePath) => ScheduledActivity[],
): (contentId: string) => void {
  const state = usePath();
  const writeRecords = useWriteRecords();
  return (contentId) => {
    if (state.status !== 'ready' || state.path === null) return;
    const activity = listCandidates(state.path).find(({ item }) => item.id === contentId);
    if (activity === undefined) return;
    const task = { localDate: activity.date, slot: activity.slot, contentId, isDone: true };
    void writeRecords([createTaskSave(state.path.plan, task)]);
  };
}

export function PlanLessonScreen(): ReactNode {
  return (
    <LessonScreen onFinish={useTickOnFinish(({ weeks }) => listActivities(weeks, 'lesson'))} />
  );
}

/** Returns the week's unticked workouts: today's, then earlier ones, then later ones. */
function listOpenWorkouts({ currentWeek, currentDay }: ActivePath): ScheduledActivity[] {
  const workouts = listActivities([currentWeek], 'workout').filter(({ isDone }) => !isDone);
  const [dueWorkouts, laterWorkouts] = partition(workouts, ({ date }) => date <= currentDay.date);
  return [...dueWorkouts.reverse(), ...laterWorkouts];
}

export function PlanRoutineTimerScreen(): ReactNode {
  return <RoutineTimerScreen onFinish={useTickOnFinish(listOpenWorkouts)} />;
}
