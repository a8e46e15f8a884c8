import { ErrorScreen } from '../features/navigation';

export { RootLayout as default } from '../features/navigation';

// Keeps a crash to the screen in which it happens.
export const unstable_settings = { screenErrorBoundary: ErrorScreen };
