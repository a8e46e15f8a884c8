import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import type { Services } from './services/services';
import { ServicesContext } from './services/services-context';

export function registerApp(services: Services): void {
  const routes = require.context('./app');

  function App(): ReactNode {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  }

  // The root layout hides the splash screen once the fonts and the session are loaded.
  void preventAutoHideAsync();
  registerRootComponent(App);
}
