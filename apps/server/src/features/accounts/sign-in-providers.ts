import type { AuthProvider, SignInRequest } from '@pcos/core';

/** An account is a provider plus its subject. Accounts are never merged by email address. */
export interface Identity {
  authProvider: AuthProvider;
  subject: string;
  /** Account deletion needs this to revoke the user's Apple authorisation. */
  encryptedRefreshToken?: string;
}

/** Rejects with the `ApiError` `invalid_credential`, or `service_unavailable` on an outage. */
export type IdentityVerifier<Provider extends AuthProvider> = (
  credential: Extract<SignInRequest, { provider: Provider }>,
) => Promise<Identity>;

export type EmailCodeSender = (email: string, code: string) => Promise<void>;

/** Succeeds also for a token that is already invalid. */
export type TokenRevoker = (encryptedRefreshToken: string) => Promise<void>;

/** The server offers a provider only when its entry is present. */
export interface SignInProviders {
  apple?: IdentityVerifier<'apple'>;
  revokeAppleToken?: TokenRevoker;
  google?: IdentityVerifier<'google'>;
  email?: EmailCodeSender;
}
