export type { AppLinks } from './app-links';
export { registerInviteLinkRoutes } from './invite-link-routes';
export { registerPartnerRoutes } from './partner-routes';
