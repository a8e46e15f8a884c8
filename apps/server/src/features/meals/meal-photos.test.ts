import { readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MAX_PHOTO_BYTES } from '@pcos/core';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { buildDeleteMutation, buildSaveMutation } from '../../../../../test/factories';
import {
  createImage,
  downloadPhoto,
  getErrorCode,
  photographMeal,
  pullAnalysis,
  savePendingMeal,
  setUpTestDatabase,
  signInTestUser,
  startTestServer,
  uploadPhoto,
  waitForAnalysis,
  waitForJobs,
} from '../../../../../test/server';
import { mealPhotos } from '../../database/schema';
import { enqueueJob } from '../../jobs/job';
import { REMOVE_PHOTO_JOB } from './meal-jobs';

const ROTATED_90_DEGREES = 6;
const testDatabase = setUpTestDatabase();

async function uploadAndDownload(photo: Buffer): Promise<Buffer> {
  const user = await signInTestUser(await startTestServer(testDatabase));
  const meal = await photographMeal(user, photo);
  return (await downloadPhoto(user, meal.id)).rawPayload;
}

describe('a stored photo', () => {
  it('has lost its GPS position and other metadata', async () => {
    const exif = { IFD0: { Make: 'Phone' }, IFD3: { GPSLatitude: '51/1 30/1 3230/100' } };
    const taggedPhoto = await createImage().withExif(exif).jpeg().toBuffer();
    expect(await sharp(taggedPhoto).metadata()).toHaveProperty('exif');

    const storedPhoto = await uploadAndDownload(taggedPhoto);

    expect(await sharp(storedPhoto).metadata()).not.toHaveProperty('exif');
  });

  it.each([
    {
      name: 'turned upright',
      image: createImage(64, 48).withMetadata({ orientation: ROTATED_90_DEGREES }).jpeg(),
      expected: { width: 48, height: 64 },
    },
    {
      name: 'at most 1280 px',
      image: createImage(2560, 1920).jpeg(),
      expected: { width: 1280, height: 960 },
    },
    { name: 'a JPEG after a PNG upload', image: createImage().png(), expected: { format: 'jpeg' } },
  ])('is $name', async ({ image, expected }) => {
    const storedPhoto = await uploadAndDownload(await image.toBuffer());

    expect(await sharp(storedPhoto).metadata()).toMatchObject(expected);
  });

  it('is not found for an unrelated user', async () => {
    const server = await startTestServer(testDatabase);
    const meal = await photographMeal(await signInTestUser(server));

    const response = await downloadPhoto(await signInTestUser(server), meal.id);

    expect(getErrorCode(response)).toBe('not_found');
  });
});

describe('an upload', () => {
  it('changes nothing when it is repeated', async () => {
    const user = await signInTestUser(await startTestServer(testDatabase));
    const meal = await photographMeal(user);
    await waitForAnalysis(user, meal.id);
    const records = await user.pullRecords();

    const response = await uploadPhoto(user, meal.id);

    expect(response.statusCode).toBe(204);
    expect(await user.pullRecords()).toEqual(records);
  });

  it('of other bytes replaces the photo', async () => {
    const user = await signInTestUser(await startTestServer(testDatabase));
    const meal = await photographMeal(user);

    await uploadPhoto(user, meal.id, await createImage(32, 32).jpeg().toBuffer());

    const { rawPayload } = await downloadPhoto(user, meal.id);
    expect(await sharp(rawPayload).metadata()).toMatchObject({ width: 32 });
  });

  it.each([
    ['text', 'unreadable_photo', () => Promise.resolve(Buffer.from('not an image'))],
    ['no bytes', 'unreadable_photo', () => Promise.resolve(Buffer.alloc(0))],
    ['a GIF', 'unreadable_photo', () => createImage().gif().toBuffer()],
    [
      'a truncated JPEG',
      'unreadable_photo',
      async () => (await createImage(640, 480).jpeg().toBuffer()).subarray(0, 1000),
    ],
  ])('of %s is recorded as the failure %s', async (_name, failureReason, createUpload) => {
    const user = await signInTestUser(await startTestServer(testDatabase));

    const meal = await photographMeal(user, await createUpload());

    expect(await pullAnalysis(user, meal.id)).toMatchObject({ status: 'failed', failureReason });
  });

  it('of 64 megapixels is refused and recorded as a failure', async () => {
    const user = await signInTestUser(await startTestServer(testDatabase));
    const meal = await savePendingMeal(user);
    const imageBomb = await createImage(8000, 8000).png().toBuffer();

    const response = await uploadPhoto(user, meal.id, imageBomb);

    expect(getErrorCode(response)).toBe('payload_too_large');
    expect(await pullAnalysis(user, meal.id)).toMatchObject({ failureReason: 'photo_too_large' });
  });

  it('over the size limit is refused', async () => {
    const user = await signInTestUser(await startTestServer(testDatabase));
    const meal = await savePendingMeal(user);

    const response = await uploadPhoto(user, meal.id, Buffer.alloc(MAX_PHOTO_BYTES + 1));

    expect(getErrorCode(response)).toBe('payload_too_large');
  });

  it('for a deleted meal is refused', async () => {
    const user = await signInTestUser(await startTestServer(testDatabase));
    const meal = await savePendingMeal(user);
    await user.pushMutation(buildDeleteMutation('meal', meal.id));

    expect(getErrorCode(await uploadPhoto(user, meal.id))).toBe('not_found');
  });

  it("for an unrelated user's meal is refused", async () => {
    const server = await startTestServer(testDatabase);
    const meal = await savePendingMeal(await signInTestUser(server));

    const response = await uploadPhoto(await signInTestUser(server), meal.id);

    expect(getErrorCode(response)).toBe('not_found');
  });

  it('that cannot be written is refused, and succeeds when it is repeated', async () => {
    const server = await startTestServer(testDatabase);
    const user = await signInTestUser(server);
    const meal = await savePendingMeal(user);
    const userDirectory = join(server.photoDirectory, user.userId);
    await writeFile(userDirectory, 'a file in place of the directory');

    const response = await uploadPhoto(user, meal.id);
    await rm(userDirectory);
    await uploadPhoto(user, meal.id);

    expect(getErrorCode(response)).toBe('service_unavailable');
    expect(await waitForAnalysis(user, meal.id)).toMatchObject({ status: 'ready' });
  });
});

describe('deleting a meal', () => {
  it('deletes its file, features and analysis', async () => {
    const server = await startTestServer(testDatabase);
    const user = await signInTestUser(server);
    const meal = await photographMeal(user);
    await waitForAnalysis(user, meal.id);

    await user.pushMutation(buildDeleteMutation('meal', meal.id));
    await waitForJobs(server.database);

    const { executor } = server.database;
    expect(await readdir(join(server.photoDirectory, user.userId))).toEqual([]);
    expect(await executor.$count(mealPhotos, eq(mealPhotos.userId, user.userId))).toBe(0);
    expect(await user.pullRecords()).toMatchObject([
      { recordType: 'mealAnalysis', payload: null },
      { recordType: 'meal', payload: null },
    ]);
  });

  it('keeps the photo of a meal that is restored before the removal job runs', async () => {
    const server = await startTestServer(testDatabase);
    const user = await signInTestUser(server);
    const meal = await photographMeal(user);
    await user.syncRecords([buildDeleteMutation('meal', meal.id), buildSaveMutation('meal', meal)]);
    await uploadPhoto(user, meal.id);

    const payload = { userId: user.userId, mealId: meal.id };
    await enqueueJob(server.database.executor, REMOVE_PHOTO_JOB, payload);
    await waitForJobs(server.database);

    expect((await downloadPhoto(user, meal.id)).statusCode).toBe(200);
  });
});
