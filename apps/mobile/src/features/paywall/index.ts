export { LockedCard } from './locked-card';
export { openPaywall } from './open-paywall';
export { PaywallScreen } from './paywall-screen';
export { SubscriptionSection } from './subscription-card';
export { SubscriptionNotice } from './subscription-notice';
export { useSubscriptionManagement } from './use-subscription-management';
export { useTransactionListener } from './use-transaction-listener';
