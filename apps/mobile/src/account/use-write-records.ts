import type { RecordPayloads, WritableRecordType } from '@pcos/core';
import { toast } from 'sonner-native';
import { createDeletion, createSave, type RecordWrite } from '../sync/record-write';
import { showUndoToast } from '../ui/undo-toast';
import { useAccount } from './account-context';
import type { WriteOptions } from './open-account';

type WriteRecords = (writes: RecordWrite[], options?: WriteOptions) => Promise<boolean>;

type DeleteRecord = <Type extends WritableRecordType>(
  recordType: Type,
  record: RecordPayloads[Type],
  message: string,
) => Promise<boolean>;

/** Returns a function that resolves with whether it saved, and shows a toast when it did not. */
export function useWriteRecords(): WriteRecords {
  const account = useAccount();
  return async (writes, options) => {
    try {
      await account.writeRecords(writes, options);
      return true;
    } catch {
      toast.error("Couldn't save that. Check that your phone has free space, then try again.");
      return false;
    }
  };
}

/** Returns a function that deletes a record and shows `message` with Undo. */
export function useDeleteRecord(): DeleteRecord {
  const writeRecords = useWriteRecords();
  return async (recordType, record, message) => {
    const isDeleted = await writeRecords([createDeletion(recordType, record.id)]);
    if (isDeleted) showUndoToast(message, () => writeRecords([createSave(recordType, record)]));
    return isDeleted;
  };
}
