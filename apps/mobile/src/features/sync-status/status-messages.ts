import type { SyncStatus } from '../../sync/sync-status';

/** `null` for a status that needs no message. */
export const STATUS_MESSAGES: Record<SyncStatus, string | null> = {
  connecting: null,
  synced: null,
  downloading: 'Bringing your history to this phone…',
  offline: 'Offline. Your logs are safe on this phone.',
  server_unavailable: "Can't sync right now. Your logs are safe on this phone.",
  session_expired: 'Sign in again to keep syncing. Your logs are safe on this phone.',
  account_deleted: 'This account was deleted, so its data has been removed from this phone.',
};
