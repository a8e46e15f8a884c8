import { createPathTask, type PathPlan, type PathTask } from '@pcos/core';
import { useWriteRecords } from '../../account/use-write-records';
import { useServices } from '../../services/services-context';
import { createSave, type RecordWrite } from '../../sync/record-write';

type TaskFields = Omit<PathTask, 'id' | 'planId'>;

export function createTaskSave(plan: PathPlan, task: TaskFields): RecordWrite {
  return createSave('pathTask', createPathTask({ ...task, planId: plan.id }));
}

/** Returns a function that stores a tick or a swap for one slot of one day. */
export function useSaveTask(plan: PathPlan): (task: TaskFields) => Promise<boolean> {
  const writeRecords = useWriteRecords();
  const { playHaptic } = useServices();
  return (task) => {
    playHaptic();
    return writeRecords([createTaskSave(plan, task)]);
  };
}
