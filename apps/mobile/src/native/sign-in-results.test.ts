import { expect, it } from 'vitest';
import { isAppleCancellation, mapAppleCredential, mapGoogleResponse } from './sign-in-results';

it.each([
  ['ERR_REQUEST_CANCELED', true],
  ['ERR_REQUEST_FAILED', false],
])('reads the Apple error %s as a cancellation: %s', (code, expected) => {
  expect(isAppleCancellation(Object.assign(new Error(), { code }))).toBe(expected);
});

it("sends the unhashed nonce with Apple's token and code", () => {
  const request = mapAppleCredential(
    { identityToken: 'token', authorizationCode: 'code' },
    'nonce',
  );

  expect(request).toEqual({
    provider: 'apple',
    identityToken: 'token',
    authorizationCode: 'code',
    nonce: 'nonce',
  });
});

it('returns no credential when Google sign-in is cancelled', () => {
  expect(mapGoogleResponse({ type: 'cancelled' })).toBeNull();
});

it('throws when Google returns no ID token', () => {
  expect(() => mapGoogleResponse({ type: 'success', data: { idToken: null } })).toThrow(
    'webClientId',
  );
});
