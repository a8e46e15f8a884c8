export { NewInviteScreen as default } from '../../../../features/partners';
