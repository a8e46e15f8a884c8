import type { KeyObject } from 'node:crypto';
import type { Clock } from '@pcos/core';
import { SignJWT } from 'jose';

export const APPLE_ORIGIN = 'https://appleid.apple.com';
const CLIENT_SECRET_LIFETIME_MS = 5 * 60 * 1000;
const REQUEST_TIMEOUT_MS = 10_000;

export interface AppleConfiguration {
  bundleId: string;
  teamId: string;
  keyId: string;
  /** The Sign in with Apple key, from its `.p8` file. */
  privateKey: KeyObject;
  /** 32 bytes that encrypt stored refresh tokens. */
  tokenEncryptionKey: Uint8Array;
}

export interface AppleClientOptions extends AppleConfiguration {
  /** Where requests are sent. The expected issuer is always APPLE_ORIGIN. */
  origin: string;
  clock: Clock;
}

function createClientSecret(options: AppleClientOptions): Promise<string> {
  const now = options.clock.getTime();
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: options.keyId })
    .setIssuer(options.teamId)
    .setSubject(options.bundleId)
    .setAudience(APPLE_ORIGIN)
    .setIssuedAt(new Date(now))
    .setExpirationTime(new Date(now + CLIENT_SECRET_LIFETIME_MS))
    .sign(options.privateKey);
}

/** Posts `fields` and this server's client credentials to an endpoint of Sign in with Apple. */
export async function postAppleForm(
  options: AppleClientOptions,
  path: string,
  fields: Record<string, string>,
): Promise<Response> {
  const body = new URLSearchParams({
    client_id: options.bundleId,
    client_secret: await createClientSecret(options),
    ...fields,
  });
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  return fetch(`${options.origin}${path}`, { method: 'POST', body, signal });
}
