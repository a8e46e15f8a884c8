import type { AuthProvider, SignInRequest, SignInResponse } from '@pcos/core';
import { ApiError } from '../../http/api-error';
import { findRecords } from '../records';
import type { AccountDependencies } from './account-dependencies';
import { consumeEmailCode, issueEmailCode } from './email-codes';
import { consumeNonce } from './nonces';
import { createSession } from './sessions';
import type { Identity, SignInProviders } from './sign-in-providers';
import { upsertUser } from './upsert-user';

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
  const identity = await verifyIdentity(dependencies, request);
  const user = await upsertUser(dependencies, identity, request.recoverySeed);
  const { id: userId, recoverySeed } = user;
  const token = await createSession(dependencies, userId);
  const [profile] = await dependencies.database.readSnapshot((executor) =>
    findRecords({ executor, userId }, [{ recordType: 'profile', recordId: userId }]),
  );
  return {
    session: { token, userId, authProvider: request.provider },
    recoverySeed,
    profile: profile?.payload ? profile : null,
  };
}
