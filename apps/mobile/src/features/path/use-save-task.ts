import { createPathTask, type PathPlan, type PathTask } from '@pcos/core';
import { useWriteRecords } from '../../account/use-write-records';
import { useServices } from '../../services/services-context';
import { createSave } from '../../sync/record-write';

type SaveTask = (task: Omit<PathTask, 'id' | 'planId'>) => Promise<boolean>;

/** Returns a function that stores a tick or a swap for one slot of one day. */
export function useSaveTask(plan: PathPlan): SaveTask {
  const writeRecords = useWriteRecords();
  const { playHaptic } = useServices();
  return (task) => {
    playHaptic();
    return writeRecords([createSave('pathTask', createPathTask({ ...task, planId: plan.id }))]);
  };
}
