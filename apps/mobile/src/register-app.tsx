import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { createSessionStore } from './account/session-store';
import { AppProviders } from './app-providers';
import type { Services } from './services/services';

export function registerApp(services: Services): void {
  const routes = require.context('./app');
  const sessionStore = createSessionStore(services);
  void sessionStore.getState().restoreSession();

  function App(): ReactNode {
    return (
      <AppProviders services={services} sessionStore={sessionStore}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  }

  // The root layout hides the splash screen once the fonts and the session are loaded.
  void preventAutoHideAsync();
  registerRootComponent(App);
}
