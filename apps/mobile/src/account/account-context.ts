import { createContext } from 'react';
import { useStore } from 'zustand';
import { useRequiredContext } from '../services/use-required-context';
import type { SyncStatus } from '../sync/sync-status';
import type { Account } from './open-account';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}

export function useSyncStatus(): SyncStatus {
  return useStore(useAccount().syncStatus);
}
