import { createEntryTime, type EntryTime, type LogEntry } from '@pcos/core';
import { useWriteRecords } from '../../account/use-write-records';
import { useServices } from '../../services/services-context';
import { createDeletion, createSave } from '../../sync/record-write';
import { showUndoToast } from '../../ui/undo-toast';

type OmitFromEach<Union, Key extends PropertyKey> = Union extends unknown
  ? Omit<Union, Key>
  : never;
type LogFields = OmitFromEach<LogEntry, keyof EntryTime | 'id' | 'note'>;

interface Movement {
  name: string;
  durationMinutes: number;
}

/**
 * Returns a function that logs an entry at the current time with a haptic, shows `undoMessage`
 * with Undo if one is given, and resolves with whether it saved.
 */
export function useLogNow(): (fields: LogFields, undoMessage?: string) => Promise<boolean> {
  const { clock, createId, playHaptic } = useServices();
  const writeRecords = useWriteRecords();
  return async (fields, undoMessage) => {
    const entry = { ...fields, ...createEntryTime(clock.getTime()), id: createId(), note: '' };
    if (!(await writeRecords([createSave('logEntry', entry)]))) return false;
    playHaptic();
    if (undoMessage !== undefined) {
      showUndoToast(undoMessage, () => writeRecords([createDeletion('logEntry', entry.id)]));
    }
    return true;
  };
}

/** Returns a function that logs a movement now, offers Undo, and resolves with whether it saved. */
export function useLogMovement(): (movement: Movement) => Promise<boolean> {
  const logNow = useLogNow();
  return ({ name, durationMinutes }) =>
    logNow({ type: 'movement', name, durationMinutes }, `${name} logged`);
}
