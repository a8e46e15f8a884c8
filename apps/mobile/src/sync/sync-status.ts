import { hasErrorCode, NetworkError } from '../api/api-error';

export type SyncStatus =
  /** No request has ended since the account opened. */
  | 'connecting'
  | 'synced'
  /** More pages of changes follow, as in a phone's first sync. */
  | 'downloading'
  | 'offline'
  | 'server_unavailable'
  | 'session_expired'
  | 'account_deleted';

export function getFailureStatus(error: unknown): SyncStatus {
  if (error instanceof NetworkError) return 'offline';
  if (hasErrorCode(error, 'unauthorized')) return 'session_expired';
  if (hasErrorCode(error, 'account_deleted')) return 'account_deleted';
  return 'server_unavailable';
}

/** Returns whether the last request failed, so that the next one probably fails too. */
export function isDisconnected(status: SyncStatus): boolean {
  return !['connecting', 'synced', 'downloading'].includes(status);
}
