export { SharingScreen as default } from '../../../../features/partners';
