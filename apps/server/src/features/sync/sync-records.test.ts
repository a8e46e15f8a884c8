import { MAX_MUTATIONS_PER_REQUEST, MAX_SYNC_BODY_BYTES, type Mutation } from '@pcos/core';
import { chunk, range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import {
  buildDeleteMutation,
  buildSaveMutation,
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
import { runUserTransaction, saveRecord } from '../records';

const testDatabase = setUpTestDatabase();
const ENTRY_ID = '7b0c1c1e-52a4-4f0b-9d57-0d6f3c1a9e11';

function buildWeightEdit(weightKg: number, editedAt = DEFAULT_TIME): Mutation {
  return buildSaveMutation('logEntry', buildWeightEntry({ id: ENTRY_ID, weightKg }), { editedAt });
}

function buildCreations(count: number): Mutation[] {
  return range(count).map(() => buildSaveMutation('logEntry', buildWeightEntry()));
}

describe('conflicts', () => {
  it.each([
    { editedAt: DEFAULT_TIME + 1, status: 'applied', weightKg: 71 },
    { editedAt: DEFAULT_TIME, status: 'applied', weightKg: 71 },
    { editedAt: DEFAULT_TIME - 1, status: 'superseded', weightKg: 70 },
  ])('an edit at $editedAt is $status', async ({ editedAt, status, weightKg }) => {
    const user = await signInTestUser(await startTestServer(testDatabase));
    const { cursor } = await user.syncRecords([buildWeightEdit(70)]);

    const { outcomes } = await user.syncRecords([buildWeightEdit(71, editedAt)], cursor);

    expect(outcomes).toMatchObject([{ status, record: { payload: { weightKg } } }]);
  });

  it("clamps editedAt to the server's clock", async () => {
    const user = await signInTestUser(await startTestServer(testDatabase));

    const outcome = await user.pushMutation(buildWeightEdit(70, Date.parse('2027-06-15')));

    expect(outcome.record?.editedAt).toBe(SERVER_START_TIME);
  });

  it('keeps a deletion that arrives before an older save', async () => {
    const user = await signInTestUser(await startTestServer(testDatabase));
    await user.pushMutation(buildDeleteMutation('logEntry', ENTRY_ID));

    const outcome = await user.pushMutation(buildWeightEdit(70, DEFAULT_TIME - 1));

    expect(outcome).toMatchObject({ status: 'superseded', record: { payload: null } });
  });

  it('restores a deleted record on a later save', async () => {
    const user = await signInTestUser(await startTestServer(testDatabase));
    await user.syncRecords([buildWeightEdit(70), buildDeleteMutation('logEntry', ENTRY_ID)]);

    await user.pushMutation(buildWeightEdit(70, DEFAULT_TIME + 1));

    expect(await user.pullRecords()).toMatchObject([{ version: 3, payload: { weightKg: 70 } }]);
  });

  it('answers each mutation with the record after the whole batch', async () => {
    const user = await signInTestUser(await startTestServer(testDatabase));

    const { outcomes } = await user.syncRecords([buildWeightEdit(70), buildWeightEdit(71)]);

    expect(outcomes.map((outcome) => outcome.record?.payload?.weightKg)).toEqual([71, 71]);
  });
});

describe('replays', () => {
  it('returns the first outcome and does not undo a later edit', async () => {
    const user = await signInTestUser(await startTestServer(testDatabase));
    const firstEdit = buildWeightEdit(70);
    await user.syncRecords([firstEdit, buildWeightEdit(71)]);

    const outcome = await user.pushMutation(firstEdit);

    expect(outcome).toMatchObject({
      status: 'applied',
      record: { version: 2, payload: { weightKg: 71 } },
    });
  });

  it('writes once when two servers receive the same mutation together', async () => {
    const accountName = crypto.randomUUID();
    const servers = [await startTestServer(testDatabase), await startTestServer(testDatabase)];
    const devices = await Promise.all(servers.map((server) => signInTestUser(server, accountName)));
    const edit = buildWeightEdit(70);

    const outcomes = await Promise.all(devices.map((device) => device.pushMutation(edit)));

    expect(outcomes.map((outcome) => outcome.record?.version)).toEqual([1, 1]);
  });
});

describe('the cursor', () => {
  it('returns only the changes above it', async () => {
    const user = await signInTestUser(await startTestServer(testDatabase));
    await user.syncRecords(buildCreations(3));

    const response = await user.syncRecords([], 1);

    expect(response).toMatchObject({ changes: [{ version: 2 }, { version: 3 }], cursor: 3 });
  });

  it('returns a record once when one batch writes it twice', async () => {
    const user = await signInTestUser(await startTestServer(testDatabase));

    const response = await user.syncRecords([buildWeightEdit(70), buildWeightEdit(71)]);

    expect(response).toMatchObject({ changes: [{ version: 2 }], cursor: 2 });
  });

  it("returns another device's changes together with a device's own", async () => {
    const user = await signInTestUser(await startTestServer(testDatabase));
    await user.syncRecords(buildCreations(1));

    const response = await user.syncRecords(buildCreations(1), 0);

    expect(response).toMatchObject({ changes: [{ version: 1 }, { version: 2 }], cursor: 2 });
  });

  it('stays the same when nothing has changed', async () => {
    const user = await signInTestUser(await startTestServer(testDatabase));
    const pushResponse = await user.syncRecords(buildCreations(1));

    const response = await user.syncRecords([], 1);

    expect(response).toEqual({ ...pushResponse, outcomes: [], changes: [], cursor: 1 });
  });

  it('requires a resync, and applies nothing, when it is above the counter', async () => {
    const user = await signInTestUser(await startTestServer(testDatabase));
    await user.syncRecords(buildCreations(1));

    const response = await user.syncRecords(buildCreations(1), 50);

    expect(response).toMatchObject({ isResyncRequired: true, outcomes: [], cursor: 0 });
    expect(await user.pullRecords()).toHaveLength(1);
  });

  it('pages through more than 1000 changes', async () => {
    const user = await signInTestUser(await startTestServer(testDatabase));
    for (const batch of chunk(buildCreations(1001), MAX_MUTATIONS_PER_REQUEST)) {
      await user.syncRecords(batch);
    }

    const firstPage = await user.syncRecords();
    const secondPage = await user.syncRecords([], firstPage.cursor);

    expect(firstPage).toMatchObject({ cursor: 1000, hasMoreChanges: true });
    expect(secondPage).toMatchObject({ changes: [{ version: 1001 }], hasMoreChanges: false });
  });

  it('misses nothing when the earlier of two writes is the slower to commit', async () => {
    const server = await startTestServer(testDatabase);
    const user = await signInTestUser(server);
    const [earlierEntry, laterEntry] = [buildWeightEntry(), buildWeightEntry()];
    const beforeCommit = createBarrier();
    const earlierWrite = runUserTransaction(server.database, user.userId, async (transaction) => {
      await saveRecord(transaction, 'logEntry', earlierEntry, DEFAULT_TIME);
      await beforeCommit.waitForRelease();
    });
    await beforeCommit.waitForArrival();
    const laterWrite = user.pushMutation(buildSaveMutation('logEntry', laterEntry));
    await waitForBlockedQuery(server.database);

    const { cursor } = await user.syncRecords();
    beforeCommit.release();
    await Promise.all([earlierWrite, laterWrite]);
    const { changes } = await user.syncRecords([], cursor);

    expect(changes.map((change) => change.recordId)).toEqual([earlierEntry.id, laterEntry.id]);
  });
});

describe('an unrelated user', () => {
  it("pulls none of the owner's records", async () => {
    const server = await startTestServer(testDatabase);
    const [owner, unrelatedUser] = [await signInTestUser(server), await signInTestUser(server)];
    await owner.syncRecords(buildCreations(3));

    const { changes } = await unrelatedUser.syncRecords([buildWeightEdit(90)]);

    expect(changes).toMatchObject([{ recordId: ENTRY_ID, version: 1 }]);
  });

  it.each([
    { action: 'saving', mutation: buildWeightEdit(90) },
    { action: 'deleting', mutation: buildDeleteMutation('logEntry', ENTRY_ID) },
  ])("leaves the owner's record unchanged by $action its ID", async ({ mutation }) => {
    const server = await startTestServer(testDatabase);
    const [owner, unrelatedUser] = [await signInTestUser(server), await signInTestUser(server)];
    await owner.pushMutation(buildWeightEdit(70));

    await unrelatedUser.pushMutation(mutation);

    expect(await owner.pullRecords()).toMatchObject([{ version: 1, payload: { weightKg: 70 } }]);
  });

  it("gets their own outcome for the owner's mutation ID", async () => {
    const server = await startTestServer(testDatabase);
    const [owner, unrelatedUser] = [await signInTestUser(server), await signInTestUser(server)];
    const { mutationId } = await owner.pushMutation(buildWeightEdit(70));

    const outcome = await unrelatedUser.pushMutation({ ...buildWeightEdit(90), mutationId });

    expect(outcome.record?.payload).toMatchObject({ weightKg: 90 });
  });
});

it.each([
  { name: 'over 100 mutations', mutations: buildCreations(101), code: 'invalid_request' },
  {
    name: 'a write to an analysis',
    mutations: [{ ...buildWeightEdit(70), recordType: 'mealAnalysis' }],
    code: 'invalid_request',
  },
  {
    name: 'an oversized body',
    mutations: ['x'.repeat(MAX_SYNC_BODY_BYTES)],
    code: 'payload_too_large',
  },
])('refuses a request with $name', async ({ mutations, code }) => {
  const user = await signInTestUser(await startTestServer(testDatabase));
  const body = { cursor: 0, mutations };

  const response = await user.sendRequest({ method: 'POST', url: '/v1/sync', body });

  expect(getErrorCode(response)).toBe(code);
});
