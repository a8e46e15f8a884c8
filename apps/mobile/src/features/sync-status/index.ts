export { SignInAgainButton } from './sign-in-again-button';
export { SyncBanners } from './sync-banners';
export { useBackgroundSync } from './use-background-sync';
