export { createAppStore, type AppStore } from './app-store';
export { readAppStoreConfiguration } from './app-store-configuration';
export {
  registerPurchaseRoutes,
  registerStoreNotificationRoute,
  type BillingDependencies,
} from './billing-routes';
