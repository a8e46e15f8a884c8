import type { Clock } from '@pcos/core';
import { createIdTokenVerifier } from './id-token-verifier';
import type { IdentityVerifier } from './sign-in-providers';

export const GOOGLE_KEY_SET_URL = 'https://www.googleapis.com/oauth2/v3/certs';
const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

interface GoogleVerifierOptions {
  /** The audience of ID tokens on both iOS and Android. */
  webClientId: string;
  keySetUrl: string;
  clock: Clock;
}

/** The app's Google sign-in library cannot set a nonce, so none is compared. */
export function createGoogleVerifier(options: GoogleVerifierOptions): IdentityVerifier<'google'> {
  const { webClientId, keySetUrl, clock } = options;
  const verifyIdToken = createIdTokenVerifier({
    keySetUrl,
    issuers: GOOGLE_ISSUERS,
    audience: webClientId,
    clock,
  });
  return async ({ idToken }) => {
    const { sub } = await verifyIdToken(idToken);
    return { authProvider: 'google', subject: sub };
  };
}
