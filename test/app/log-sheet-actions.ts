import { screen, waitFor } from '@testing-library/react-native';
import { pressControl, renderApp, type AppOptions, type RenderedApp } from './render-app';

export async function renderLogSheet(tabName: string, options?: AppOptions): Promise<RenderedApp> {
  const app = await renderApp(options);
  await pressControl('Log a symptom');
  await pressControl(tabName, 'tab');
  return app;
}

export async function waitUntilClosed(): Promise<void> {
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Save' })).toBeNull());
}

export async function saveAndClose(): Promise<void> {
  await pressControl('Save');
  await waitUntilClosed();
}
