import {
  followSchema,
  followsResponseSchema,
  linkSettingsSchema,
  partnerLinkSchema,
  partnerLinksResponseSchema,
  partnerViewSchema,
  redeemInviteRequestSchema,
} from '@pcos/core';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Executor } from '../../database/database';
import { ERROR_RESPONSES, NO_CONTENT_RESPONSES, type App } from '../../http/app';
import { createRateLimitHook } from '../../http/rate-limits';
import { getCaller } from '../accounts';
import type { UserScope } from '../records';
import { createInvite } from './create-invite';
import { deleteFollow, listFollows, readPartnerView } from './follows';
import { listLinks, revokeLink, updateLink } from './links';
import type { PartnerDependencies } from './partner-dependencies';
import { redeemInvite } from './redeem-invite';

const idParamsSchema = z.object({ id: z.uuid() });

const LIST_LINKS_SCHEMA = {
  summary: "List the user's invites and partners",
  response: { 200: partnerLinksResponseSchema, ...ERROR_RESPONSES },
};

const CREATE_INVITE_SCHEMA = {
  summary: 'Create an invite',
  body: linkSettingsSchema,
  response: { 200: partnerLinkSchema, ...ERROR_RESPONSES },
};

const UPDATE_LINK_SCHEMA = {
  summary: 'Replace the names and shared fields of a link',
  params: idParamsSchema,
  body: linkSettingsSchema,
  response: NO_CONTENT_RESPONSES,
};

const REVOKE_LINK_SCHEMA = {
  summary: 'Revoke a partner or withdraw an invite',
  params: idParamsSchema,
  response: NO_CONTENT_RESPONSES,
};

const LIST_FOLLOWS_SCHEMA = {
  summary: 'List the people whom the user follows',
  response: { 200: followsResponseSchema, ...ERROR_RESPONSES },
};

const REDEEM_INVITE_SCHEMA = {
  summary: 'Redeem an invite code',
  body: redeemInviteRequestSchema,
  response: { 200: followSchema, ...ERROR_RESPONSES },
};

const PARTNER_VIEW_SCHEMA = {
  summary: 'Read the fields that one owner shares with the user',
  params: idParamsSchema,
  response: { 200: partnerViewSchema, ...ERROR_RESPONSES },
};

const DELETE_FOLLOW_SCHEMA = {
  summary: 'Stop following',
  params: idParamsSchema,
  response: NO_CONTENT_RESPONSES,
};

function getCallerScope(executor: Executor, request: FastifyRequest): UserScope {
  return { executor, userId: getCaller(request).userId };
}

function registerLinkRoutes(app: App, dependencies: PartnerDependencies): void {
  const { database, clock } = dependencies;

  app.get('/v1/partner-links', { schema: LIST_LINKS_SCHEMA }, async (request) => ({
    links: await listLinks(getCallerScope(database.executor, request), clock.getTime()),
  }));

  app.post('/v1/partner-links', { schema: CREATE_INVITE_SCHEMA }, (request) =>
    createInvite(dependencies, getCaller(request).userId, request.body),
  );

  app.put('/v1/partner-links/:id', { schema: UPDATE_LINK_SCHEMA }, async (request, reply) => {
    await updateLink(getCallerScope(database.executor, request), request.params.id, request.body);
    return reply.code(204).send();
  });

  app.delete('/v1/partner-links/:id', { schema: REVOKE_LINK_SCHEMA }, async (request, reply) => {
    await revokeLink(getCallerScope(database.executor, request), request.params.id);
    return reply.code(204).send();
  });
}

function registerFollowRoutes(app: App, dependencies: PartnerDependencies): void {
  const { database, clock, rateLimits } = dependencies;
  // A code is a credential, and the limit per account alone could be evaded with new accounts.
  const onRequest = createRateLimitHook(app, rateLimits.signInRequestsPerIpPerMinute);

  app.get('/v1/follows', { schema: LIST_FOLLOWS_SCHEMA }, async (request) => ({
    follows: await listFollows(getCallerScope(database.executor, request), clock.getTime()),
  }));

  app.post('/v1/follows', { schema: REDEEM_INVITE_SCHEMA, onRequest }, (request) =>
    redeemInvite(dependencies, getCaller(request).userId, request.body.code),
  );

  app.get('/v1/follows/:id/view', { schema: PARTNER_VIEW_SCHEMA }, (request) =>
    database.readSnapshot((executor) =>
      readPartnerView(getCallerScope(executor, request), request.params.id, clock.getTime()),
    ),
  );

  app.delete('/v1/follows/:id', { schema: DELETE_FOLLOW_SCHEMA }, async (request, reply) => {
    await deleteFollow(getCallerScope(database.executor, request), request.params.id);
    return reply.code(204).send();
  });
}

export function registerPartnerRoutes(app: App, dependencies: PartnerDependencies): void {
  registerLinkRoutes(app, dependencies);
  registerFollowRoutes(app, dependencies);
}
