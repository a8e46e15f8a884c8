import { generateKeyPairSync, randomBytes } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { writableRecordTypeSchema } from '@pcos/core';
import { eq } from 'drizzle-orm';
import { CompactEncrypt } from 'jose';
import { Client, type QueryResultRow } from 'pg';
import { describe, expect, it } from 'vitest';
import { buildSaveMutation, buildWaterEntry } from '../../../../../test/factories';
import { RECORD_BUILDERS } from '../../../../../test/record-builders';
import {
  createBarrier,
  createFakeMealAnalyser,
  createTemporaryDirectory,
  createTestClock,
  getErrorCode,
  photographMeal,
  savePendingMeal,
  setUpTestDatabase,
  signInTestUser,
  startKeyServer,
  startTestServer,
  uploadPhoto,
  waitForAnalysis,
  waitForBlockedQuery,
  waitForJobs,
  waitUntil,
  type TestServer,
  type TestUser,
} from '../../../../../test/server';
import { listTablesContaining } from '../../../../../test/server/database-catalogue';
import {
  addPartner,
  createInvite,
  listLinks,
  redeemCode,
  signInOwner,
} from '../../../../../test/server/partners';
import { buildTransaction, getDayTime, setUpStore } from '../../../../../test/server/test-store';
import { createFakeSignInProviders } from '../../../../../dev/server/fake-sign-in';
import { users } from '../../database/schema';
import { createAppleTokenRevoker } from '../accounts';
import { createDirectoryPhotoStore } from '../meals';
import { runUserTransaction } from '../records';

const testDatabase = setUpTestDatabase();

const TABLES_WITHOUT_USER_DATA = [
  'content_items',
  'content_versions',
  'deleted_accounts',
  'email_codes',
  'sign_in_nonces',
  'store_revocations',
];

async function queryDatabase(sql: string, values?: unknown[]) {
  const client = new Client(testDatabase.url);
  await client.connect();
  return (await client.query<QueryResultRow>(sql, values).finally(() => client.end())).rows;
}

function requestDeletion(user: TestUser) {
  return user.sendRequest({ method: 'DELETE', url: '/v1/account' });
}

async function listRemainingTables({ database }: TestServer, { userId }: TestUser) {
  await waitForJobs(database);
  return listTablesContaining(queryDatabase, userId);
}

/** Gives one user a row in every table of user data, a photo, a queued job and a partner. */
async function setUpFullAccount() {
  const { server, uploadTransaction } = await setUpStore(testDatabase);
  const user = await signInOwner(server);
  await user.syncRecords(
    writableRecordTypeSchema.options.map((recordType) =>
      buildSaveMutation(recordType, RECORD_BUILDERS[recordType]({ id: user.userId })),
    ),
  );
  await waitForAnalysis(user, (await photographMeal(user)).id);
  await uploadTransaction(buildTransaction(user), user);
  await user.sendRequest({ url: '/v1/discoveries' });
  await redeemCode(user, (await createInvite(await signInOwner(server))).code);
  return { server, user, partner: await addPartner(server, user) };
}

it('cascades from users to every table in the catalogue that can hold user data', async () => {
  const tables = await queryDatabase(`
    select tablename from pg_tables
    where schemaname = 'public' and tablename <> 'users' and not exists (
      select from pg_constraint
      where conrelid = tablename::regclass and confrelid = 'users'::regclass and confdeltype = 'c'
    )
    order by tablename
  `);

  expect(tables.map((table) => String(table.tablename))).toEqual(TABLES_WITHOUT_USER_DATA);
});

it('acceptance check 10: leaves no row or queued job in any table of the catalogue', async () => {
  const { server, user } = await setUpFullAccount();
  const tables = await queryDatabase("select tablename from pg_tables where schemaname = 'public'");
  const userTableNames = tables
    .map((table) => String(table.tablename))
    .filter((name) => !TABLES_WITHOUT_USER_DATA.includes(name))
    .map((name) => `public.${name}`);
  expect(await listTablesContaining(queryDatabase, user.userId)).toEqual(
    expect.arrayContaining([...userTableNames, 'graphile_worker._private_jobs']),
  );

  await requestDeletion(user);

  expect(await listRemainingTables(server, user)).toEqual([]);
});

it("removes the user's photos and keeps another user's", async () => {
  const server = await startTestServer(testDatabase);
  const [user, otherUser] = [await signInTestUser(server), await signInTestUser(server)];
  await photographMeal(user);
  await photographMeal(otherUser);

  await requestDeletion(user);
  await waitForJobs(server.database);

  expect(await readdir(server.photoDirectory)).toEqual([otherUser.userId]);
});

it("keeps another user's rows and queued jobs", async () => {
  const { server, user } = await setUpFullAccount();
  const tableNames = await listRemainingTables(server, user);

  await requestDeletion(await signInTestUser(server));

  expect(await listRemainingTables(server, user)).toEqual(tableNames);
});

it("ends a partner's access", async () => {
  const { user, partner } = await setUpFullAccount();

  await requestDeletion(user);

  expect(getErrorCode(await partner.requestView())).toBe('access_ended');
});

it("shows a deleted partner's link as ended to its owner", async () => {
  const { user, partner } = await setUpFullAccount();

  await requestDeletion(partner);

  expect(await listLinks(user)).toMatchObject([{ status: 'ended' }]);
});

it("tells the user's other phone that the account is deleted", async () => {
  const server = await startTestServer(testDatabase);
  const firstPhone = await signInTestUser(server, 'two-phones');
  const secondPhone = await signInTestUser(server, 'two-phones');

  await requestDeletion(firstPhone);

  expect(getErrorCode(await secondPhone.sendRequest({ url: '/v1/account' }))).toBe(
    'account_deleted',
  );
});

it('revokes the Apple refresh token', async () => {
  const keyServer = await startKeyServer();
  const tokenEncryptionKey = randomBytes(32);
  const revokeAppleToken = createAppleTokenRevoker({
    bundleId: 'com.example.tracker',
    teamId: 'TEAM',
    keyId: 'KEY',
    privateKey: generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey,
    tokenEncryptionKey,
    origin: keyServer.origin,
    clock: createTestClock(),
  });
  const signInProviders = { ...createFakeSignInProviders(), revokeAppleToken };
  const server = await startTestServer(testDatabase, { signInProviders });
  const user = await signInTestUser(server);
  const encryptedRefreshToken = await new CompactEncrypt(Buffer.from('refresh-token'))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(tokenEncryptionKey);
  const { executor } = server.database;
  await executor.update(users).set({ encryptedRefreshToken }).where(eq(users.id, user.userId));

  await requestDeletion(user);
  await waitForJobs(server.database);

  expect(keyServer.revocationRequests).toMatchObject([
    { client_id: 'com.example.tracker', token: 'refresh-token', token_type_hint: 'refresh_token' },
  ]);
});

describe('work in flight during a deletion recreates nothing', () => {
  it('a sync that is waiting for the lock', async () => {
    const server = await startTestServer(testDatabase);
    const user = await signInTestUser(server);
    const barrier = createBarrier();
    const lock = runUserTransaction(server.database, user.userId, barrier.waitForRelease);
    await barrier.waitForArrival();
    const deletion = requestDeletion(user);
    await waitForBlockedQuery(server.database);
    const body = { cursor: 0, mutations: [buildSaveMutation('logEntry', buildWaterEntry())] };
    const sync = user.sendRequest({ method: 'POST', url: '/v1/sync', body });
    await waitUntil(async () => {
      const sql = `select from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock'`;
      return (await queryDatabase(sql)).length === 2;
    });

    barrier.release();
    await Promise.all([lock, deletion]);

    expect(getErrorCode(await sync)).toBe('account_deleted');
    expect(await listRemainingTables(server, user)).toEqual([]);
  });

  it('an upload that is writing its file', async () => {
    const barrier = createBarrier();
    const directory = await createTemporaryDirectory();
    const photoStore = createDirectoryPhotoStore(directory);
    const writePhoto: typeof photoStore.writePhoto = async (path, photo) => {
      await barrier.waitForRelease();
      await photoStore.writePhoto(path, photo);
    };
    const server = await startTestServer(testDatabase, {
      photoStore: { ...photoStore, writePhoto },
    });
    const user = await signInTestUser(server);
    const upload = uploadPhoto(user, (await savePendingMeal(user)).id);
    await barrier.waitForArrival();
    const deletion = requestDeletion(user);
    await waitForBlockedQuery(server.database);

    barrier.release();
    await Promise.all([upload, deletion]);

    expect(await listRemainingTables(server, user)).toEqual([]);
    expect(await readdir(directory)).toEqual([]);
  });

  it('a running analysis', async () => {
    const barrier = createBarrier();
    const analyser = createFakeMealAnalyser();
    const analysePhoto: typeof analyser.analysePhoto = async (request) => {
      await barrier.waitForRelease();
      return analyser.analysePhoto(request);
    };
    const server = await startTestServer(testDatabase, {
      mealAnalyser: { ...analyser, analysePhoto },
    });
    const user = await signInTestUser(server);
    await photographMeal(user);
    await barrier.waitForArrival();

    await requestDeletion(user);
    barrier.release();

    expect(await listRemainingTables(server, user)).toEqual([]);
  });

  it('a store notification', async () => {
    const { server, user, uploadTransaction, sendNotification } = await setUpStore(testDatabase);
    const transaction = buildTransaction(user);
    await uploadTransaction(transaction);
    await requestDeletion(user);

    const notification = { type: 'DID_RENEW', signedAt: getDayTime(0), transaction };
    const response = await sendNotification(notification);

    expect(response.statusCode).toBe(204);
    expect(await listRemainingTables(server, user)).toEqual([]);
  });
});
