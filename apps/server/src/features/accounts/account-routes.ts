import {
  authProviderSchema,
  emailCodeRequestSchema,
  nonceResponseSchema,
  signInOptionsSchema,
  signInRequestSchema,
  signInResponseSchema,
} from '@pcos/core';
import { ERROR_RESPONSES, NO_CONTENT_RESPONSES, type App } from '../../http/app';
import { createRateLimitHook } from '../../http/rate-limits';
import type { AccountDependencies } from './account-dependencies';
import { getCaller } from './authentication';
import { issueNonce } from './nonces';
import { revokeSession } from './sessions';
import { sendEmailCode, signIn } from './sign-in';

const OPTIONS_SCHEMA = {
  summary: 'List the sign-in providers that this server offers',
  security: [],
  response: { 200: signInOptionsSchema, ...ERROR_RESPONSES },
};

const NONCE_SCHEMA = {
  summary: 'Issue a single-use nonce for Sign in with Apple',
  security: [],
  response: { 200: nonceResponseSchema, ...ERROR_RESPONSES },
};

const EMAIL_CODE_SCHEMA = {
  summary: 'Send a sign-in code by email',
  security: [],
  body: emailCodeRequestSchema,
  response: NO_CONTENT_RESPONSES,
};

const SIGN_IN_SCHEMA = {
  summary: 'Exchange a credential for a session',
  security: [],
  body: signInRequestSchema,
  response: { 200: signInResponseSchema, ...ERROR_RESPONSES },
};

const SIGN_OUT_SCHEMA = { summary: 'Revoke the current session', response: NO_CONTENT_RESPONSES };

export function registerSignInRoutes(app: App, dependencies: AccountDependencies): void {
  const { rateLimits, signInProviders } = dependencies;
  const onRequest = createRateLimitHook(app, rateLimits.signInRequestsPerIpPerMinute);
  const providers = authProviderSchema.options.filter((name) => signInProviders[name]);

  app.get('/v1/auth/options', { schema: OPTIONS_SCHEMA }, () => ({ providers }));

  app.post('/v1/auth/nonce', { schema: NONCE_SCHEMA, onRequest }, async () => ({
    nonce: await issueNonce(dependencies),
  }));

  app.post(
    '/v1/auth/email-code',
    { schema: EMAIL_CODE_SCHEMA, onRequest },
    async (request, reply) => {
      await sendEmailCode(dependencies, request.body.email);
      return reply.code(204).send();
    },
  );

  app.post('/v1/auth/sessions', { schema: SIGN_IN_SCHEMA, onRequest }, (request) =>
    signIn(dependencies, request.body),
  );
}

export function registerSignOutRoute(app: App, dependencies: AccountDependencies): void {
  app.delete('/v1/auth/sessions/current', { schema: SIGN_OUT_SCHEMA }, async (request, reply) => {
    await revokeSession(dependencies, getCaller(request));
    return reply.code(204).send();
  });
}
