import { fastify } from 'fastify';
import { exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';
import { onTestFinished } from 'vitest';

const KEY_ID = 'local-key';
const keyPairPromise = generateKeyPair('RS256');

interface TokenEndpointResponse {
  statusCode: number;
  body: object;
}

export interface KeyServer {
  origin: string;
  keySetUrl: string;
  /** The form fields of each request to the token endpoint. */
  tokenRequests: Record<string, string>[];
  setTokenResponse: (response: TokenEndpointResponse) => void;
  /** The form fields of each request to the revocation endpoint. */
  revocationRequests: Record<string, string>[];
  close: () => Promise<void>;
}

/** Signs with the key that every key server publishes. */
export async function signIdToken(claims: JWTPayload, keyId = KEY_ID): Promise<string> {
  const { privateKey } = await keyPairPromise;
  return new SignJWT(claims).setProtectedHeader({ alg: 'RS256', kid: keyId }).sign(privateKey);
}

/** Signs with an unpublished key, under the ID of the published one. */
export async function signIdTokenWithOtherKey(claims: JWTPayload): Promise<string> {
  const { privateKey } = await generateKeyPair('RS256');
  return new SignJWT(claims).setProtectedHeader({ alg: 'RS256', kid: KEY_ID }).sign(privateKey);
}

/** Serves a key set and the token endpoints at Apple's paths, until the current test finishes. */
export async function startKeyServer(): Promise<KeyServer> {
  const { publicKey } = await keyPairPromise;
  const keySet = { keys: [{ ...(await exportJWK(publicKey)), kid: KEY_ID, alg: 'RS256' }] };
  const tokenRequests: Record<string, string>[] = [];
  const revocationRequests: Record<string, string>[] = [];
  let tokenResponse: TokenEndpointResponse = { statusCode: 400, body: { error: 'invalid_grant' } };

  const app = fastify({ forceCloseConnections: true });
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, body),
  );
  app.get('/auth/keys', () => keySet);
  app.post<{ Body: string }>('/auth/token', (request, reply) => {
    tokenRequests.push(Object.fromEntries(new URLSearchParams(request.body)));
    return reply.code(tokenResponse.statusCode).send(tokenResponse.body);
  });
  app.post<{ Body: string }>('/auth/revoke', (request, reply) => {
    const form = Object.fromEntries(new URLSearchParams(request.body));
    revocationRequests.push(form);
    return form.client_id ? reply.send() : reply.code(400).send({ error: 'invalid_client' });
  });
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => app.close());

  return {
    origin,
    keySetUrl: `${origin}/auth/keys`,
    tokenRequests,
    revocationRequests,
    setTokenResponse: (response) => {
      tokenResponse = response;
    },
    close: () => app.close(),
  };
}
