import {
  apiErrorSchema,
  signInResponseSchema,
  syncResponseSchema,
  type Mutation,
  type MutationOutcome,
  type SyncedRecord,
  type SyncResponse,
} from '@pcos/core';
import type { InjectOptions, LightMyRequestResponse } from 'fastify';
import type { TestServer } from './test-server';

export interface TestUser {
  userId: string;
  token: string;
  /** Sends a request with this user's token. */
  sendRequest: (options: InjectOptions) => Promise<LightMyRequestResponse>;
  syncRecords: (mutations?: Mutation[], cursor?: number) => Promise<SyncResponse>;
  pushMutation: (mutation: Mutation) => Promise<MutationOutcome>;
  /** Returns the first page of all records and tombstones. */
  pullRecords: () => Promise<SyncedRecord[]>;
}

export function getErrorCode(response: LightMyRequestResponse): string {
  return apiErrorSchema.parse(response.json()).code;
}

function readSuccessBody(response: LightMyRequestResponse): unknown {
  if (response.statusCode === 200) return response.json();
  throw new Error(`Expected status 200, received ${response.statusCode}: ${response.body}`);
}

/** Signs in through the fake provider, by default as a new user. */
export async function signInTestUser(
  { app }: TestServer,
  accountName: string = crypto.randomUUID(),
): Promise<TestUser> {
  const body = { provider: 'google', idToken: `fake:${accountName}` };
  const response = await app.inject({ method: 'POST', url: '/v1/auth/sessions', body });
  const { userId, token } = signInResponseSchema.parse(readSuccessBody(response)).session;

  const sendRequest: TestUser['sendRequest'] = (options) =>
    app.inject({ ...options, headers: { authorization: `Bearer ${token}`, ...options.headers } });
  const syncRecords: TestUser['syncRecords'] = async (mutations = [], cursor = 0) => {
    const request = { method: 'POST', url: '/v1/sync', body: { cursor, mutations } } as const;
    return syncResponseSchema.parse(readSuccessBody(await sendRequest(request)));
  };

  return {
    userId,
    token,
    sendRequest,
    syncRecords,
    pushMutation: async (mutation) => {
      const [outcome] = (await syncRecords([mutation])).outcomes;
      if (!outcome) throw new Error(`Mutation ${mutation.mutationId} has no outcome`);
      return outcome;
    },
    pullRecords: async () => (await syncRecords()).changes,
  };
}
