import type { AuthProvider, SignInRequest, SignInResponse } from '@pcos/core';
import { sql } from 'drizzle-orm';
import { users } from '../../database/schema';
import { ApiError } from '../../http/api-error';
import { findRecords } from '../records';
import type { AccountDependencies } from './account-dependencies';
import { consumeEmailCode, issueEmailCode } from './email-codes';
import { consumeNonce } from './nonces';
import { createSession } from './sessions';
import type { Identity, SignInProviders } from './sign-in-providers';

function getProvider<Name extends AuthProvider>(
  providers: SignInProviders,
  name: Name,
): NonNullable<SignInProviders[Name]> {
  const provider = providers[name];
  if (!provider) throw new ApiError('invalid_request', `Provider "${name}" is not configured`);
  return provider;
}

async function verifyIdentity(
  dependencies: AccountDependencies,
  request: SignInRequest,
): Promise<Identity> {
  const { signInProviders } = dependencies;
  switch (request.provider) {
    case 'apple': {
      const verifyCredential = getProvider(signInProviders, 'apple');
      await consumeNonce(dependencies, request.nonce);
      return verifyCredential(request);
    }
    case 'google':
      return getProvider(signInProviders, 'google')(request);
    case 'email':
      await consumeEmailCode(dependencies, request.email, request.code);
      return { authProvider: 'email', subject: request.email };
  }
}

/** Returns the ID of the user with `identity`, who is created if necessary. */
async function upsertUser(
  { database, clock }: AccountDependencies,
  identity: Identity,
): Promise<string> {
  const [user] = await database.executor
    .insert(users)
    .values({ ...identity, createdAt: clock.getTime() })
    .onConflictDoUpdate({
      target: [users.authProvider, users.subject],
      set: { encryptedRefreshToken: sql`excluded.encrypted_refresh_token` },
    })
    .returning({ id: users.id });
  if (!user) throw new Error('Upserting the user returned no row');
  return user.id;
}

export async function sendEmailCode(
  dependencies: AccountDependencies,
  email: string,
): Promise<void> {
  const sendCode = getProvider(dependencies.signInProviders, 'email');
  await sendCode(email, await issueEmailCode(dependencies, email));
}

export async function signIn(
  dependencies: AccountDependencies,
  request: SignInRequest,
): Promise<SignInResponse> {
  const userId = await upsertUser(dependencies, await verifyIdentity(dependencies, request));
  const token = await createSession(dependencies, userId);
  const [profile] = await dependencies.database.readSnapshot((executor) =>
    findRecords({ executor, userId }, [{ recordType: 'profile', recordId: userId }]),
  );
  return {
    session: { token, userId, authProvider: request.provider },
    profile: profile?.payload ? profile : null,
  };
}
