export { EmailSignInScreen as default } from '../../features/sign-in';
