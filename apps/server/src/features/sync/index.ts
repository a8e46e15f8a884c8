export { registerSyncRoutes } from './sync-routes';
