export { LicencesScreen as default } from '../../../features/profile';
