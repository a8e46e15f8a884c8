import type { SignInRequest } from '@pcos/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { toast } from 'sonner-native';
import { useSession } from '../../account/session-context';
import { hasErrorCode } from '../../api/api-error';
import { createHttpClient, type HttpClient } from '../../api/http-client';
import { useServices } from '../../services/services-context';

/** Resolves with `null` when the user cancels. */
type CredentialSource = () => Promise<SignInRequest | null>;

export function useAnonymousClient(): HttpClient {
  const { apiUrl, fetch } = useServices();
  return createHttpClient({ apiUrl, fetch });
}

export function describeSignInError(error: unknown): string {
  return hasErrorCode(error, 'rate_limited')
    ? 'Too many tries. Wait a few minutes, then try again.'
    : "Can't sign in right now";
}

export function showSignInError(error: unknown): void {
  toast.error(describeSignInError(error));
}

export function useSignIn(
  onError: (error: unknown) => void,
): UseMutationResult<void, unknown, CredentialSource> {
  const { signIn } = useSession();
  return useMutation({
    async mutationFn(requestCredential: CredentialSource) {
      const credential = await requestCredential();
      if (credential) await signIn(credential);
    },
    onError,
  });
}
