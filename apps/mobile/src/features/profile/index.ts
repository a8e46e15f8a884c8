export { PreferenceScreen } from './preference-screen';
export { ProfileScreen } from './profile-screen';
