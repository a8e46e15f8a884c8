import { rm, writeFile } from 'node:fs/promises';
import { createSave } from '@pcos/mobile/src/sync/record-write';
import { createDatabase, createLogger, schema, type MealAnalyser } from '@pcos/server';
import { describe, expect, it, onTestFinished } from 'vitest';
import { buildSupplement, buildWeightEntry } from '../factories';
import {
  createBarrier,
  createFakeMealAnalyser,
  setUpTestDatabase,
  signInTestUser,
  startTestServer,
  waitForBlockedQuery,
  waitUntil,
} from '../server';
import { startRunningPhone } from '../sync/running-phone';
import { startDatabaseProxy } from './database-proxy';
import { lockTable } from './table-lock';

const testDatabase = setUpTestDatabase();

async function setUpOutage(mealAnalyser = createFakeMealAnalyser()) {
  const proxy = await startDatabaseProxy(testDatabase);
  const server = await startTestServer(proxy, { mealAnalyser });
  const user = await signInTestUser(server);
  const clientOptions = { apiUrl: server.url, fetch, token: user.token };
  const phone = await startRunningPhone(server.clock, clientOptions);
  const waitForUnavailableStatus = () =>
    waitUntil(() => phone.statuses.includes('server_unavailable'));
  return { proxy, server, user, phone, waitForUnavailableStatus };
}

describe('when PostgreSQL stops and restarts', () => {
  it('the health check answers 503 and then 200', async () => {
    const { proxy, server } = await setUpOutage();

    proxy.stop();
    const outageResponse = await server.app.inject('/health');
    await proxy.start();
    const laterResponse = await server.app.inject('/health');

    expect([outageResponse.statusCode, laterResponse.statusCode]).toEqual([503, 200]);
  });

  it('an interrupted sync is retried, and each write is stored once', async () => {
    const { proxy, user, phone, waitForUnavailableStatus } = await setUpOutage();
    const directDatabase = createDatabase(testDatabase.url, createLogger('silent'));
    onTestFinished(directDatabase.close);
    await phone.saveWrite(createSave('logEntry', buildWeightEntry()));
    await phone.saveWrite(createSave('supplement', buildSupplement()));
    const unlockTable = await lockTable(directDatabase, schema.supplements);
    phone.requestSync();
    await waitForBlockedQuery(directDatabase);

    proxy.stop();
    await waitForUnavailableStatus();
    await unlockTable();
    await proxy.start();
    await waitUntil(async () => (await phone.countUnsynced()) === 0);

    expect(await user.pullRecords()).toMatchObject([{ version: 1 }, { version: 2 }]);
  });

  it('an interrupted analysis is completed by the same process', async () => {
    const barrier = createBarrier();
    const analyser = createFakeMealAnalyser();
    const analysePhoto: MealAnalyser['analysePhoto'] = (request) =>
      barrier.waitForRelease().then(() => analyser.analysePhoto(request));
    const { proxy, server, phone } = await setUpOutage({ ...analyser, analysePhoto });
    const mealId = await phone.savePhotoMeal();
    await phone.syncFully();
    await barrier.waitForArrival();

    proxy.stop();
    barrier.release();
    await waitUntil(() => server.logLines.some((line) => line.includes('Job worker failed')));
    await proxy.start();

    expect(await phone.waitForAnalysis(mealId)).toMatchObject({ status: 'ready' });
  });
});

describe('when the photo directory is unwritable', () => {
  // Permission bits do not bind root, but no user can create a directory inside a file.
  async function replaceWithFile(directory: string) {
    await rm(directory, { recursive: true });
    await writeFile(directory, '');
  }

  it('the phone retries the upload until the directory is writable', async () => {
    const { server, phone, waitForUnavailableStatus } = await setUpOutage();
    await replaceWithFile(server.photoDirectory);
    const mealId = await phone.savePhotoMeal();
    phone.requestSync();
    await waitForUnavailableStatus();

    await rm(server.photoDirectory);

    expect(await phone.waitForAnalysis(mealId)).toMatchObject({ status: 'ready' });
  });

  it('records still sync', async () => {
    const { server, user, phone, waitForUnavailableStatus } = await setUpOutage();
    await replaceWithFile(server.photoDirectory);
    await phone.savePhotoMeal();
    phone.requestSync();
    await waitForUnavailableStatus();

    await phone.saveWrite(createSave('logEntry', buildWeightEntry()));
    phone.requestSync();
    await waitUntil(async () => (await phone.countUnsynced()) === 1);

    expect(await user.pullRecords()).toMatchObject([
      { recordType: 'meal' },
      { recordType: 'logEntry' },
    ]);
  });
});
