import { MAX_PHOTO_BYTES } from '@pcos/core';
import { removeOrphanedPhotos } from '@pcos/mobile/src/sync/photo-queue';
import { createDeletion, createSave } from '@pcos/mobile/src/sync/record-write';
import { expect, it } from 'vitest';
import { buildWaterEntry } from '../factories';
import { setUpTestDatabase, signInTestUser, startTestServer } from '../server';
import { startRunningPhone } from './running-phone';

const POLL_OPTIONS = { timeout: 30_000 };
const testDatabase = setUpTestDatabase();

async function startPhone(fetchFromServer: typeof fetch = fetch) {
  const server = await startTestServer(testDatabase);
  const user = await signInTestUser(server);
  const clientOptions = { apiUrl: server.url, fetch: fetchFromServer, token: user.token };
  return { ...(await startRunningPhone(server.clock, clientOptions)), user };
}

it('uploads a queued photo and stores its analysis', async () => {
  const phone = await startPhone();
  const mealId = await phone.savePhotoMeal();

  phone.requestSync();

  expect(await phone.waitForAnalysis(mealId)).toMatchObject({
    status: 'ready',
    items: [{ name: 'grilled salmon' }],
  });
});

it('fails the analysis of an oversized photo instead of retrying its upload', async () => {
  const phone = await startPhone((url, init) =>
    init?.method === 'PUT'
      ? Promise.resolve(Response.json({ code: 'payload_too_large', message: '' }, { status: 413 }))
      : fetch(url, init),
  );
  const mealId = await phone.savePhotoMeal(new Uint8Array(MAX_PHOTO_BYTES + 1));

  phone.requestSync();

  expect(await phone.waitForAnalysis(mealId)).toMatchObject({
    status: 'failed',
    failureReason: 'photo_too_large',
  });
});

it.each([429, 503])('retries after status %i until the outbox is empty', async (status) => {
  const failures = [new Response(null, { status })];
  const phone = await startPhone(async (url, init) => failures.pop() ?? fetch(url, init));
  await phone.saveWrite(createSave('logEntry', buildWaterEntry()));

  phone.requestSync();

  await expect.poll(phone.countUnsynced, POLL_OPTIONS).toBe(0);
});

it('keeps the outbox when the session has expired', async () => {
  const phone = await startPhone();
  await phone.saveWrite(createSave('logEntry', buildWaterEntry()));
  await phone.user.sendRequest({ method: 'DELETE', url: '/v1/auth/sessions/current' });

  phone.requestSync();

  await expect.poll(() => phone.statuses, POLL_OPTIONS).toEqual(['session_expired']);
  expect(await phone.countUnsynced()).toBe(1);
});

it('removes only the photos of deleted meals', async () => {
  const phone = await startPhone();
  const liveMealId = await phone.savePhotoMeal();
  const deletedMealId = await phone.savePhotoMeal();
  await phone.saveWrite(createDeletion('meal', deletedMealId));

  await removeOrphanedPhotos(phone.database, phone.photoFiles);

  expect(await phone.photoFiles.listMealIds()).toEqual([liveMealId]);
});
