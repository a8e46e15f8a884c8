export { openPaywall } from './open-paywall';
