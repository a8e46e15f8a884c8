export { registerDiscoveryRoutes } from './discovery-routes';
