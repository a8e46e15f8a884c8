export { AccountLayout } from './account-layout';
export { ErrorScreen } from './error-screen';
export { NotFoundScreen } from './not-found-screen';
export { RootLayout } from './root-layout';
export { TabsLayout } from './tabs-layout';
export { TrackerLayout } from './tracker-layout';
