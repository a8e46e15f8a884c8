import { noop } from 'es-toolkit';
import { toast } from 'sonner-native';
import type { Account } from '../../account/open-account';
import { countUnsyncedRecords } from '../../sync/outbox';
import { isDisconnected, type SyncStatus } from '../../sync/sync-status';
import { STATUS_MESSAGES } from './status-messages';

const TOAST_OPTIONS = { id: 'sync-status' };

/**
 * Reports a failed sync only while it delays an entry, and then reports the recovery too. Otherwise
 * a toast would repeat the screen's own offline state. Returns a function that unsubscribes.
 */
export function subscribeStatusToasts({ database, syncStatus }: Account): () => void {
  let isFailureReported = false;

  async function reportStatus(status: SyncStatus): Promise<void> {
    const message = STATUS_MESSAGES[status];
    if (!isDisconnected(status) || message === null) {
      if (isFailureReported) toast.success('Back online', TOAST_OPTIONS);
      isFailureReported = false;
    } else if (status === 'account_deleted') {
      // Sign-in opens next, and at its usual position the toast would cover the buttons.
      toast(message, { ...TOAST_OPTIONS, position: 'top-center' });
    } else if ((await database.read(countUnsyncedRecords)) > 0) {
      toast(message, TOAST_OPTIONS);
      isFailureReported = true;
    }
  }

  return syncStatus.subscribe((status) => void reportStatus(status).catch(noop));
}
