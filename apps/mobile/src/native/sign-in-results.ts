import type { SignInRequest } from '@pcos/core';

interface AppleCredential {
  identityToken: string | null;
  authorizationCode: string | null;
}

type GoogleResponse = { type: 'cancelled' } | { type: 'success'; data: { idToken: string | null } };

export function isAppleCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

export function mapAppleCredential(credential: AppleCredential, nonce: string): SignInRequest {
  const { identityToken, authorizationCode } = credential;
  if (identityToken === null || authorizationCode === null) {
    throw new Error('Incomplete Apple credential: identityToken or authorizationCode is null');
  }
  return { provider: 'apple', identityToken, authorizationCode, nonce };
}

/** Returns `null` when the user cancelled. */
export function mapGoogleResponse(response: GoogleResponse): SignInRequest | null {
  if (response.type === 'cancelled') return null;
  const { idToken } = response.data;
  if (idToken === null) throw new Error('Google returned no idToken: check webClientId');
  return { provider: 'google', idToken };
}
