export { PartnerViewScreen as default } from '../../../features/partners';
