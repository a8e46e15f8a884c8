export type { AccountDependencies } from './account-dependencies';
export { registerSignInRoutes, registerSignOutRoute } from './account-routes';
export { APPLE_ORIGIN, type AppleConfiguration } from './apple-client';
export { createAppleTokenRevoker } from './apple-token-revoker';
export { createAppleVerifier } from './apple-verifier';
export { getCaller, requireSession, type Caller } from './authentication';
export { createSmtpCodeSender, type SmtpConfiguration } from './email-code-sender';
export { createGoogleVerifier, GOOGLE_KEY_SET_URL } from './google-verifier';
export type { Identity, SignInProviders } from './sign-in-providers';
