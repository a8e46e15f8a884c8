export { LicencesScreen } from './licences-screen';
export { PreferenceScreen } from './preference-screen';
export { ProfileScreen } from './profile-screen';
