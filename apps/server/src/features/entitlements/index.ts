export { registerEntitlementRoutes } from './entitlement-routes';
export { grantEntitlement, grantNameSchema } from './grant-entitlement';
export { readEntitlements } from './read-entitlements';
export { requireFeature } from './require-feature';
