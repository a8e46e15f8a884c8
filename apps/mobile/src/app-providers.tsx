import type { ReactNode } from 'react';
import type { StoreApi } from 'zustand';
import { SessionContext } from './account/session-context';
import type { SessionState } from './account/session-store';
import type { Services } from './services/services';
import { ServicesContext } from './services/services-context';

interface AppProvidersProps {
  services: Services;
  sessionStore: StoreApi<SessionState>;
  children: ReactNode;
}

/** Provides what lives as long as the process. Android can remount the React tree within one. */
export function AppProviders({ services, sessionStore, children }: AppProvidersProps): ReactNode {
  return (
    <ServicesContext value={services}>
      <SessionContext value={sessionStore}>{children}</SessionContext>
    </ServicesContext>
  );
}
