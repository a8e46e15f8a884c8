export { EmailSignInScreen } from './email-sign-in-screen';
export { SignInButtons } from './sign-in-buttons';
export { SignInScreen } from './sign-in-screen';
