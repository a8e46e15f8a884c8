export { EmailSignInScreen } from './email-sign-in-screen';
export { SignInScreen } from './sign-in-screen';
