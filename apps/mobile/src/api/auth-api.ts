import {
  nonceResponseSchema,
  signInOptionsSchema,
  signInResponseSchema,
  type AuthProvider,
  type SignInRequest,
  type SignInResponse,
} from '@pcos/core';
import type { HttpClient } from './http-client';

export async function fetchAuthProviders(client: HttpClient): Promise<AuthProvider[]> {
  const request = { method: 'GET', path: '/v1/auth/options' } as const;
  return (await client.fetchJson(request, signInOptionsSchema)).providers;
}

export async function fetchNonce(client: HttpClient): Promise<string> {
  const request = { method: 'POST', path: '/v1/auth/nonce' } as const;
  return (await client.fetchJson(request, nonceResponseSchema)).nonce;
}

export function requestEmailCode(client: HttpClient, email: string): Promise<void> {
  return client.sendRequest({ method: 'POST', path: '/v1/auth/email-code', json: { email } });
}

export function createSession(client: HttpClient, json: SignInRequest): Promise<SignInResponse> {
  return client.fetchJson(
    { method: 'POST', path: '/v1/auth/sessions', json },
    signInResponseSchema,
  );
}

export function revokeSession(client: HttpClient): Promise<void> {
  return client.sendRequest({ method: 'DELETE', path: '/v1/auth/sessions/current' });
}
