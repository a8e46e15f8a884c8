export { PreferenceScreen as default } from '../../../../features/profile';
