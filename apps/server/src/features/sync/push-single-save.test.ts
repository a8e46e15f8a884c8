import type { Mutation, SyncRequest } from '@pcos/core';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
  buildDeleteMutation,
  buildPeriod,
  buildSaveMutation,
  buildWaterEntry,
  buildWeightEntry,
  DEFAULT_TIME,
} from '../../../../../test/factories';
import {
  createBarrier,
  getErrorCode,
  SERVER_START_TIME,
  setUpTestDatabase,
  signInTestUser,
  startTestServer,
  waitForBlockedQuery,
} from '../../../../../test/server';
import { sessions } from '../../database/schema';
import { runUserTransaction, saveRecord } from '../records';
import { pushSingleSave } from './push-single-save';

const testDatabase = setUpTestDatabase();
const STORED_ENTRY = buildWaterEntry({ volumeMl: 6000 });
const STORED_MUTATIONS = [
  buildSaveMutation('logEntry', STORED_ENTRY),
  buildSaveMutation('period', buildPeriod()),
];

function buildWeightSave(weightKg = 70): Mutation {
  return buildSaveMutation('logEntry', buildWeightEntry({ weightKg }));
}

function buildWaterEdit(editedAt: number): Mutation {
  return buildSaveMutation('logEntry', { ...STORED_ENTRY, volumeMl: 250 }, { editedAt });
}

/** Signs in a user whose phone has pushed `STORED_MUTATIONS` and is up to date. */
async function setUpPhone() {
  const server = await startTestServer(testDatabase);
  const user = await signInTestUser(server);
  const { cursor, checkpointId } = await user.syncRecords(STORED_MUTATIONS);
  const { executor } = server.database;
  const { userId } = user;
  const [sessionRow] = await executor.select().from(sessions).where(eq(sessions.userId, userId));
  const session = { userId, sessionId: sessionRow?.id ?? '' };
  const buildRequest = (mutation: Mutation) => ({ cursor, checkpointId, mutations: [mutation] });
  return {
    server,
    user,
    pushDirectly: (mutation: Mutation, overrides?: Partial<SyncRequest>) => {
      const request = { ...buildRequest(mutation), ...overrides };
      return pushSingleSave(executor, session, request, SERVER_START_TIME);
    },
    postMutation: (mutation: Mutation) =>
      user.sendRequest({ method: 'POST', url: '/v1/sync', body: buildRequest(mutation) }),
  };
}

describe('an applied save', () => {
  it.each([
    ['a new record', buildWeightSave()],
    ['an edit', buildWaterEdit(DEFAULT_TIME)],
  ])('of %s is answered as its replay in a transaction is', async (_name, mutation) => {
    const { pushDirectly, postMutation } = await setUpPhone();

    const response = await pushDirectly(mutation);

    expect(response).toEqual((await postMutation(mutation)).json());
  });

  it('takes the next version', async () => {
    const { pushDirectly } = await setUpPhone();

    expect(await pushDirectly(buildWeightSave())).toMatchObject({ cursor: 3 });
  });

  it("has its editedAt clamped to the server's clock", async () => {
    const { pushDirectly } = await setUpPhone();

    const response = await pushDirectly(buildWaterEdit(SERVER_START_TIME + 1));

    expect(response?.changes).toMatchObject([{ editedAt: SERVER_START_TIME }]);
  });

  it('leaves a checkpoint that is still known after a later write', async () => {
    const { user, pushDirectly } = await setUpPhone();
    const response = await pushDirectly(buildWeightSave());
    await user.pushMutation(buildWeightSave());

    const body = { cursor: 3, checkpointId: response?.checkpointId, mutations: [] };
    const pullResponse = await user.sendRequest({ method: 'POST', url: '/v1/sync', body });

    expect(pullResponse.json()).toMatchObject({ changes: [{ version: 4 }] });
  });
});

it.each<[string, Mutation, Partial<SyncRequest>?]>([
  ['a replay', { ...buildWeightSave(), mutationId: STORED_MUTATIONS[0]?.mutationId ?? '' }],
  ['a superseded edit', buildWaterEdit(DEFAULT_TIME - 1)],
  ['an invalid payload', buildWeightSave(400)],
  ['water over the limit', buildSaveMutation('logEntry', buildWaterEntry({ volumeMl: 6000 }))],
  ['an overlapping period', buildSaveMutation('period', buildPeriod())],
  ['a deletion', buildDeleteMutation('logEntry', STORED_ENTRY.id)],
  ['two saves', buildWeightSave(), { mutations: [buildWeightSave(), buildWeightSave()] }],
  ['an earlier cursor', buildWeightSave(), { cursor: 1 }],
  ['an unknown checkpoint', buildWeightSave(), { checkpointId: crypto.randomUUID() }],
])('writes nothing for %s', async (_name, mutation, overrides) => {
  const { user, pushDirectly } = await setUpPhone();

  const response = await pushDirectly(mutation, overrides);

  expect(response).toBeNull();
  expect(await user.pullRecords()).toMatchObject([{ version: 1 }, { version: 2 }]);
});

it('refuses the save of a revoked session', async () => {
  const { user, postMutation } = await setUpPhone();
  await user.sendRequest({ method: 'DELETE', url: '/v1/auth/sessions/current' });

  expect(getErrorCode(await postMutation(buildWeightSave()))).toBe('unauthorized');
});

it('checks the water limit again when a concurrent write commits first', async () => {
  const { server, user, postMutation } = await setUpPhone();
  const beforeCommit = createBarrier();
  const concurrentWrite = runUserTransaction(server.database, user.userId, async (transaction) => {
    await saveRecord(transaction, 'logEntry', buildWaterEntry({ volumeMl: 3000 }), DEFAULT_TIME);
    await beforeCommit.waitForRelease();
  });
  await beforeCommit.waitForArrival();
  const push = postMutation(buildSaveMutation('logEntry', buildWaterEntry({ volumeMl: 3000 })));
  await waitForBlockedQuery(server.database);

  beforeCommit.release();
  await concurrentWrite;

  expect((await push).json()).toMatchObject({ outcomes: [{ rejectionReason: 'water_limit' }] });
});
