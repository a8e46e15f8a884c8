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

interface QuickLogOptions {
  /** Shown with Undo after the save. */
  undoMessage?: string;
  /** Defaults to the current time. */
  time?: EntryTime;
}

/** Returns a function that logs an entry without a form, and resolves with whether it saved. */
export function useQuickLog(): (fields: LogFields, options: QuickLogOptions) => Promise<boolean> {
  const { clock, createId, playHaptic } = useServices();
  const writeRecords = useWriteRecords();
  return async (fields, { undoMessage, time = createEntryTime(clock.getTime()) }) => {
    const entry = { ...fields, ...time, id: createId(), note: '' };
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
  const logEntry = useQuickLog();
  return ({ name, durationMinutes }) =>
    logEntry({ type: 'movement', name, durationMinutes }, { undoMessage: `${name} logged` });
}
