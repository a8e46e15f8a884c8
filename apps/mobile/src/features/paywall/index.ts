export { LockedCard } from './locked-card';
export { openPaywall } from './open-paywall';
