import { signInResponseSchema } from '@pcos/core';
import { createHttpClient } from '@pcos/mobile/src/api/http-client';
import { retryAnalysis } from '@pcos/mobile/src/api/meal-api';
import { postSync } from '@pcos/mobile/src/api/sync-api';
import { createSave } from '@pcos/mobile/src/sync/record-write';
import { createDirectoryPhotoStore, schema } from '@pcos/server';
import { sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { expect, it, onTestFinished } from 'vitest';
import { buildSaveMutation, buildSupplement, buildWeightEntry } from '../factories';
import {
  createTemporaryDirectory,
  createTestClock,
  setUpTestDatabase,
  signInTestUser,
  startTestServer,
  waitForAnalysis,
  waitForBlockedQuery,
  waitUntil,
} from '../server';
import { startRunningPhone } from '../sync/running-phone';
import { SHARED_SESSION_SECRET, startServerProcess } from './server-process';
import { lockTable } from './table-lock';

const testDatabase = setUpTestDatabase();

/** Starts a child process and a phone, whose requests go to `route.url` as through a proxy. */
async function setUpChildServer() {
  const photoDirectory = await createTemporaryDirectory();
  const child = await startServerProcess(testDatabase, photoDirectory);
  onTestFinished(child.kill);
  const accountName = crypto.randomUUID();
  const route = { url: child.url };
  const connection = {
    apiUrl: '',
    fetch: (path: string, init: RequestInit) => fetch(route.url + path, init),
  };
  const json = { provider: 'google', idToken: `fake:${accountName}` };
  const { session } = await createHttpClient(connection).fetchJson(
    { method: 'POST', path: '/v1/auth/sessions', json },
    signInResponseSchema,
  );
  const phone = await startRunningPhone(createTestClock(), { ...connection, token: session.token });

  async function startSecondServer() {
    const photoStore = createDirectoryPhotoStore(photoDirectory);
    const sessionSecret = SHARED_SESSION_SECRET;
    const server = await startTestServer(testDatabase, { photoStore, sessionSecret });
    return { server, user: await signInTestUser(server, accountName) };
  }

  return { child, route, phone, startSecondServer };
}

it('stores each write once when the server is killed during a sync', async () => {
  const { child, route, phone, startSecondServer } = await setUpChildServer();
  const { server, user } = await startSecondServer();
  await phone.saveWrite(createSave('logEntry', buildWeightEntry({ weightKg: 70 })));
  await phone.syncFully();
  await phone.saveWrite(createSave('logEntry', buildWeightEntry({ weightKg: 71 })));
  await phone.saveWrite(createSave('supplement', buildSupplement()));
  const unlockTable = await lockTable(server.database, schema.supplements);
  phone.requestSync();
  await waitForBlockedQuery(server.database);

  await child.kill();
  await unlockTable();
  route.url = server.url;
  await waitUntil(async () => (await phone.countUnsynced()) === 0);

  expect(await user.pullRecords()).toMatchObject([
    { version: 1, payload: { weightKg: 70 } },
    { version: 2, payload: { weightKg: 71 } },
    { version: 3, recordType: 'supplement' },
  ]);
});

it('offers a retry that succeeds when the server is killed during an analysis', async () => {
  const { child, route, phone, startSecondServer } = await setUpChildServer();
  const mealId = await phone.savePhotoMeal();
  await Promise.all([child.waitForAnalysisStart(), phone.syncFully()]);

  await child.kill();
  const { server, user } = await startSecondServer();
  route.url = server.url;
  await server.database.executor.execute(sql`
    select graphile_worker.reschedule_jobs(array_agg(id), run_at := now())
    from graphile_worker.jobs where task_identifier = 'expire_analysis'
  `);
  const interruptedAnalysis = await phone.waitForAnalysis(mealId);
  await retryAnalysis(createHttpClient({ apiUrl: server.url, fetch, token: user.token }), mealId);

  expect(interruptedAnalysis).toMatchObject({ status: 'failed', failureReason: 'timeout' });
  expect(await waitForAnalysis(user, mealId)).toMatchObject({ status: 'ready' });
});

it('gives consecutive versions to mutations that two processes receive at once', async () => {
  const { child, startSecondServer } = await setUpChildServer();
  const { server, user } = await startSecondServer();
  const clients = [child.url, server.url].map((apiUrl) =>
    createHttpClient({ apiUrl, fetch, token: user.token }),
  );
  const mutations = range(20).map(() => buildSaveMutation('logEntry', buildWeightEntry()));

  await Promise.all(
    mutations.flatMap((mutation) =>
      clients.map((client) => postSync(client, { cursor: 0, mutations: [mutation] })),
    ),
  );

  expect((await user.pullRecords()).map((record) => record.version)).toEqual(range(1, 21));
});
