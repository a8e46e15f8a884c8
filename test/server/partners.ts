import {
  followSchema,
  partnerLinkSchema,
  partnerLinksResponseSchema,
  type LinkSettings,
  type PartnerLink,
} from '@pcos/core';
import { schema } from '@pcos/server';
import type { LightMyRequestResponse } from 'fastify';
import { buildEntitlement } from '../factories';
import { buildLinkSettings } from '../partner-factories';
import type { TestServer } from './test-server';
import { signInTestUser, type TestUser } from './test-user';

export interface TestPartner extends TestUser {
  link: PartnerLink;
  followId: string;
  requestView: () => Promise<LightMyRequestResponse>;
}

/** Signs in a new user with one entitlement, by default a Premium subscription. */
export async function signInOwner(
  server: TestServer,
  entitlement = buildEntitlement(),
): Promise<TestUser> {
  const owner = await signInTestUser(server);
  const row = { ...entitlement, userId: owner.userId };
  await server.database.executor.insert(schema.entitlements).values(row);
  return owner;
}

export function requestInvite(
  owner: TestUser,
  settings?: Partial<LinkSettings>,
): Promise<LightMyRequestResponse> {
  const body = buildLinkSettings(settings);
  return owner.sendRequest({ method: 'POST', url: '/v1/partner-links', body });
}

export async function createInvite(
  owner: TestUser,
  settings?: Partial<LinkSettings>,
): Promise<PartnerLink> {
  return partnerLinkSchema.parse((await requestInvite(owner, settings)).json());
}

export async function listLinks(owner: TestUser): Promise<PartnerLink[]> {
  const response = await owner.sendRequest({ url: '/v1/partner-links' });
  return partnerLinksResponseSchema.parse(response.json()).links;
}

export function redeemCode(user: TestUser, code: string): Promise<LightMyRequestResponse> {
  return user.sendRequest({ method: 'POST', url: '/v1/follows', body: { code } });
}

/** Signs in a new user who has redeemed an invite from `owner`. */
export async function addPartner(
  server: TestServer,
  owner: TestUser,
  settings?: Partial<LinkSettings>,
): Promise<TestPartner> {
  const link = await createInvite(owner, settings);
  const user = await signInTestUser(server);
  const followId = followSchema.parse((await redeemCode(user, link.code)).json()).id;
  const requestView: TestPartner['requestView'] = () =>
    user.sendRequest({ url: `/v1/follows/${followId}/view` });
  return { ...user, link, followId, requestView };
}
