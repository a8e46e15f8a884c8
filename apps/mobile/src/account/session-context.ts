import { createContext } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { useRequiredContext } from '../services/use-required-context';
import type { SessionState } from './session-store';

export const SessionContext = createContext<StoreApi<SessionState> | null>(null);

export function useSession(): SessionState {
  return useStore(useRequiredContext(SessionContext, 'SessionContext'));
}
