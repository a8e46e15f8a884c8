import { MAX_PHOTO_BYTES, type Clock } from '@pcos/core';
import { createHttpClient } from '@pcos/mobile/src/api/http-client';
import { uploadPhoto } from '@pcos/mobile/src/api/meal-api';
import { postSync } from '@pcos/mobile/src/api/sync-api';
import { openLocalDatabase } from '@pcos/mobile/src/storage/local-database';
import { getRecord } from '@pcos/mobile/src/storage/record-queries';
import { countUnsyncedRecords, enqueueWrites } from '@pcos/mobile/src/sync/outbox';
import { enqueuePhotoUpload, removeOrphanedPhotos } from '@pcos/mobile/src/sync/photo-queue';
import { createDeletion, createSave, type RecordWrite } from '@pcos/mobile/src/sync/record-write';
import { createSyncEngine } from '@pcos/mobile/src/sync/sync-engine';
import type { SyncStatus } from '@pcos/mobile/src/sync/sync-status';
import sharp from 'sharp';
import { expect, it, onTestFinished } from 'vitest';
import { buildPendingMeal, buildWaterEntry } from '../factories';
import { setUpTestDatabase } from '../server/test-database';
import { startTestServer } from '../server/test-server';
import { signInTestUser } from '../server/test-user';
import { createMemoryDatabaseFiles } from '../storage/memory-database-files';
import { createMemoryPhotoFiles } from '../storage/memory-photo-files';

const POLL_OPTIONS = { timeout: 30_000 };
const testDatabase = setUpTestDatabase();

async function createPhoto() {
  const create = { width: 64, height: 64, channels: 3, background: 'orange' } as const;
  return new Uint8Array(await sharp({ create }).jpeg().toBuffer());
}

async function createStorage(clock: Clock) {
  const database = await openLocalDatabase(await createMemoryDatabaseFiles().open('user'));
  const photoFiles = createMemoryPhotoFiles();
  const source = { clock, createId: () => crypto.randomUUID() };
  const saveWrite = (write: RecordWrite) =>
    database.write((transaction) => enqueueWrites(transaction, [write], source));

  async function savePhotoMeal(photo: Uint8Array<ArrayBuffer>) {
    const meal = buildPendingMeal();
    await photoFiles.save(meal.id, photo);
    await saveWrite(createSave('meal', meal));
    await database.write((transaction) => enqueuePhotoUpload(transaction, meal.id));
    return meal.id;
  }

  return {
    database,
    photoFiles,
    saveWrite,
    savePhotoMeal,
    countUnsynced: () => database.read(countUnsyncedRecords),
    readAnalysis: (mealId: string) =>
      database.read((queryable) => getRecord(queryable, 'mealAnalysis', mealId)),
  };
}

async function startPhone(fetchFromServer: typeof fetch = fetch) {
  const server = await startTestServer(testDatabase);
  const user = await signInTestUser(server);
  const storage = await createStorage(server.clock);
  const client = createHttpClient({
    apiUrl: server.url,
    fetch: fetchFromServer,
    token: user.token,
  });
  const statuses: SyncStatus[] = [];
  const engine = createSyncEngine({
    ...storage,
    postSync: (request) => postSync(client, request),
    uploadPhoto: (mealId, bytes) => uploadPhoto(client, mealId, bytes),
    onRecordsChanged: () => undefined,
    onStatusChanged: (status) => statuses.push(status),
  });
  onTestFinished(engine.stop);
  return { ...storage, user, engine, statuses };
}

it('uploads a queued photo and stores its analysis', async () => {
  const phone = await startPhone();
  const mealId = await phone.savePhotoMeal(await createPhoto());

  phone.engine.requestSync();

  await expect
    .poll(() => phone.readAnalysis(mealId), POLL_OPTIONS)
    .toMatchObject({ status: 'ready', items: [{ name: 'grilled salmon' }] });
});

it('fails the analysis of an oversized photo instead of retrying its upload', async () => {
  const phone = await startPhone((url, init) =>
    init?.method === 'PUT'
      ? Promise.resolve(Response.json({ code: 'payload_too_large', message: '' }, { status: 413 }))
      : fetch(url, init),
  );
  const mealId = await phone.savePhotoMeal(new Uint8Array(MAX_PHOTO_BYTES + 1));

  phone.engine.requestSync();

  await expect
    .poll(() => phone.readAnalysis(mealId), POLL_OPTIONS)
    .toMatchObject({ status: 'failed', failureReason: 'photo_too_large' });
});

it.each([429, 503])('retries after status %i until the outbox is empty', async (status) => {
  const failures = [new Response(null, { status })];
  const phone = await startPhone(async (url, init) => failures.pop() ?? fetch(url, init));
  await phone.saveWrite(createSave('logEntry', buildWaterEntry()));

  phone.engine.requestSync();

  await expect.poll(phone.countUnsynced, POLL_OPTIONS).toBe(0);
});

it('keeps the outbox when the session has expired', async () => {
  const phone = await startPhone();
  await phone.saveWrite(createSave('logEntry', buildWaterEntry()));
  await phone.user.sendRequest({ method: 'DELETE', url: '/v1/auth/sessions/current' });

  phone.engine.requestSync();

  await expect.poll(() => phone.statuses, POLL_OPTIONS).toEqual(['session_expired']);
  expect(await phone.countUnsynced()).toBe(1);
});

it('removes only the photos of deleted meals', async () => {
  const phone = await startPhone();
  const liveMealId = await phone.savePhotoMeal(await createPhoto());
  const deletedMealId = await phone.savePhotoMeal(await createPhoto());
  await phone.saveWrite(createDeletion('meal', deletedMealId));

  await removeOrphanedPhotos(phone.database, phone.photoFiles);

  expect(await phone.photoFiles.listMealIds()).toEqual([liveMealId]);
});
