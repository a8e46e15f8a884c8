export { registerAccountDetailsRoute } from './account-details-route';
