import { ApiError, type Identity, type SignInProviders } from '@pcos/server';

const FAKE_TOKEN_PATTERN = /^fake:([\w.@+-]{1,100})$/;

/**
 * Returns Apple and Google verifiers that accept the token `fake:<accountName>`, as the same
 * account from either. `prepareAccount` runs before each sign-in.
 */
export function createFakeSignInProviders(
  prepareAccount?: (identity: Identity) => Promise<void>,
): SignInProviders {
  async function verifyToken(token: string): Promise<Identity> {
    const accountName = FAKE_TOKEN_PATTERN.exec(token)?.[1];
    if (!accountName) throw new ApiError('invalid_credential', 'Expected "fake:<accountName>"');
    const identity: Identity = { authProvider: 'google', subject: accountName };
    await prepareAccount?.(identity);
    return identity;
  }

  return {
    apple: ({ identityToken }) => verifyToken(identityToken),
    google: ({ idToken }) => verifyToken(idToken),
  };
}
