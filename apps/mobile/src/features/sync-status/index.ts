export { SyncBanners } from './sync-banners';
export { useBackgroundSync } from './use-background-sync';
