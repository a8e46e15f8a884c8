export { LinkScreen as default } from '../../../../features/partners';
