export { registerEntitlementRoutes } from './entitlement-routes';
