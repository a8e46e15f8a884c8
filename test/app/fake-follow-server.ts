import type { Follow, SharedData } from '@pcos/core';
import type { Services } from '@pcos/mobile/src/services/services';
import { DEFAULT_TIME } from '../factories';
import { createFakeFetch } from './fake-fetch';

export const FOLLOW = { id: crypto.randomUUID(), ownerName: 'Sister' };
export const VIEW_ROUTE = `GET /v1/follows/${FOLLOW.id}/view`;

interface FakeFollowServer {
  /** A test may replace these while the app runs. */
  handlers: NonNullable<Parameters<typeof createFakeFetch>[0]>;
  redeemInvite: jest.Mock;
  services: Pick<Services, 'fetch'>;
}

/** A server on which any code gives FOLLOW. */
export function createFakeFollowServer(
  initialFollows: Follow[] = [],
  sharedData: SharedData = {},
): FakeFollowServer {
  const follows = [...initialFollows];
  const session = { token: 'token', userId: crypto.randomUUID(), authProvider: 'google' };
  const redeemInvite = jest.fn(() => {
    follows.unshift(FOLLOW);
    return FOLLOW;
  });
  const handlers = {
    'POST /v1/auth/sessions': () => ({ session, profile: null }),
    'GET /v1/auth/options': () => ({ providers: ['google', 'email'] }),
    'POST /v1/auth/email-code': () => null,
    'GET /v1/follows': () => ({ follows }),
    'POST /v1/follows': redeemInvite,
    [VIEW_ROUTE]: () => ({ ownerName: FOLLOW.ownerName, updatedAt: DEFAULT_TIME, sharedData }),
    [`DELETE /v1/follows/${FOLLOW.id}`]: () => void follows.shift(),
  };
  return { handlers, redeemInvite, services: { fetch: createFakeFetch(handlers) } };
}
