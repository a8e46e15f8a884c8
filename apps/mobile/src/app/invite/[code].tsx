export { InviteLinkScreen as default } from '../../features/partners';
