import { sql } from 'drizzle-orm';
import { noop } from 'es-toolkit';
import { describe, expect, it, vi } from 'vitest';
import {
  buildDeleteMutation,
  buildDetectedItem,
  buildMeal,
  buildMealAnalysis,
  buildMealItem,
  buildSaveMutation,
} from '../../../../../test/factories';
import {
  createBarrier,
  createFakeMealAnalyser,
  createImage,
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
  type TestUser,
} from '../../../../../test/server';
import type { MealAnalyser, PhotoAnalysis } from '../recognition';

const NO_FOOD: PhotoAnalysis = { items: [], features: Uint8Array.of(0), similarMealId: null };
const testDatabase = setUpTestDatabase();

async function setUpAnalyser(analysisTimeoutMs = 30_000) {
  const fakeAnalyser = createFakeMealAnalyser();
  const analysePhoto = vi.fn(fakeAnalyser.analysePhoto);
  const identifyRegion = vi.fn(fakeAnalyser.identifyRegion);
  const mealAnalyser: MealAnalyser = { ...fakeAnalyser, analysePhoto, identifyRegion };
  const server = await startTestServer(testDatabase, { mealAnalyser, analysisTimeoutMs });
  return { server, user: await signInTestUser(server), analysePhoto, identifyRegion };
}

/** Photographs a meal whose attempt finds no food, and pauses that attempt until it is released. */
async function setUpRunningAttempt() {
  const { server, user, analysePhoto } = await setUpAnalyser();
  const attempt = createBarrier();
  analysePhoto.mockImplementationOnce(() => attempt.waitForRelease().then(() => NO_FOOD));
  const meal = await photographMeal(user);
  await attempt.waitForArrival();
  const completeAttempt = async () => {
    attempt.release();
    await waitForJobs(server.database);
  };
  return { server, user, meal, completeAttempt };
}

function requestRetry(user: TestUser, mealId: string) {
  return user.sendRequest({ method: 'POST', url: `/v1/meals/${mealId}/analysis` });
}

function requestRegion(user: TestUser, mealId: string, body = { x: 0.25, y: 0.75 }) {
  return user.sendRequest({ method: 'POST', url: `/v1/meals/${mealId}/regions`, body });
}

describe('an analysis', () => {
  it('stores the detected items apart from the meal', async () => {
    const { user } = await setUpAnalyser();

    const meal = await photographMeal(user);

    expect(await waitForAnalysis(user, meal.id)).toEqual(buildMealAnalysis({ id: meal.id }));
    expect((await user.pullRecords())[0]).toMatchObject({ version: 1, payload: meal });
  });

  it('has the status analysing while the analyser runs', async () => {
    const { user, meal, completeAttempt } = await setUpRunningAttempt();

    const analysis = await pullAnalysis(user, meal.id);
    await completeAttempt();

    expect(analysis?.status).toBe('analysing');
  });

  it.each([
    ['finds no items', 'no_food', () => Promise.resolve(NO_FOOD)],
    ['throws', 'analyser_error', () => Promise.reject(new Error('Inference failed'))],
    [
      'returns an invalid item',
      'analyser_error',
      () => Promise.resolve({ ...NO_FOOD, items: [buildDetectedItem({ portionG: -1 })] }),
    ],
  ])('whose analyser %s fails with %s', async (_name, failureReason, analyse) => {
    const { user, analysePhoto } = await setUpAnalyser();
    analysePhoto.mockImplementation(analyse);

    const meal = await photographMeal(user);

    expect(await waitForAnalysis(user, meal.id)).toMatchObject({ status: 'failed', failureReason });
  });

  it('times out and aborts an analyser that never answers', async () => {
    const { user, analysePhoto } = await setUpAnalyser(50);
    analysePhoto.mockReturnValue(new Promise(noop));

    const meal = await photographMeal(user);

    expect(await waitForAnalysis(user, meal.id)).toMatchObject({ failureReason: 'timeout' });
    expect(analysePhoto.mock.lastCall?.[0].signal.aborted).toBe(true);
  });

  it('is failed by the expiry job when its own job never finishes', async () => {
    const { server, user, meal, completeAttempt } = await setUpRunningAttempt();

    await server.database.executor.execute(sql`
      select graphile_worker.reschedule_jobs(array_agg(id), run_at := now())
      from graphile_worker.jobs where task_identifier = 'expire_analysis'
    `);
    await waitForAnalysis(user, meal.id);
    await completeAttempt();

    expect(await pullAnalysis(user, meal.id)).toMatchObject({ failureReason: 'timeout' });
  });

  it('is discarded when its meal has been deleted', async () => {
    const { user, meal, completeAttempt } = await setUpRunningAttempt();

    await user.pushMutation(buildDeleteMutation('meal', meal.id));
    await completeAttempt();

    expect(await pullAnalysis(user, meal.id)).toBeNull();
  });

  it('is discarded when a later attempt has replaced it', async () => {
    const { user, meal, completeAttempt } = await setUpRunningAttempt();

    await uploadPhoto(user, meal.id, await createImage(32, 32).jpeg().toBuffer());
    await waitForAnalysis(user, meal.id);
    await completeAttempt();

    expect(await pullAnalysis(user, meal.id)).toMatchObject({ status: 'ready' });
  });
});

describe("the analyser's history", () => {
  it('holds confirmed meals, with the features of those that have a photo', async () => {
    const { server, user, analysePhoto } = await setUpAnalyser();
    const items = [buildMealItem({ foodId: 'salmon' }), buildMealItem({ foodId: null })];
    const photographedMeal = { ...(await photographMeal(user)), isConfirmed: true, items };
    const typedMeal = buildMeal({ items: [buildMealItem({ foodId: 'rice' })] });
    await photographMeal(user);
    await waitForJobs(server.database);
    await user.syncRecords(
      [photographedMeal, typedMeal].map((meal) => buildSaveMutation('meal', meal)),
    );

    await waitForAnalysis(user, (await photographMeal(user)).id);

    expect(analysePhoto.mock.lastCall?.[0].history).toEqual({
      confirmedPhotos: [{ mealId: photographedMeal.id, features: Buffer.of(1, 2, 3) }],
      foodIdsByMealId: new Map([
        [photographedMeal.id, ['salmon']],
        [typedMeal.id, ['rice']],
      ]),
    });
  });

  it("holds none of an unrelated user's meals", async () => {
    const { server, user, analysePhoto } = await setUpAnalyser();
    const unrelatedUser = await signInTestUser(server);
    const { id } = await photographMeal(unrelatedUser);
    await waitForAnalysis(unrelatedUser, id);
    await unrelatedUser.pushMutation(buildSaveMutation('meal', buildMeal({ id, hasPhoto: true })));

    await waitForAnalysis(user, (await photographMeal(user)).id);

    const emptyHistory = { confirmedPhotos: [], foodIdsByMealId: new Map() };
    expect(analysePhoto.mock.lastCall?.[0].history).toEqual(emptyHistory);
  });
});

describe('a retry', () => {
  it('analyses a failed meal again', async () => {
    const { user, meal, completeAttempt } = await setUpRunningAttempt();
    await completeAttempt();

    await requestRetry(user, meal.id);

    expect(await waitForAnalysis(user, meal.id)).toMatchObject({ status: 'ready' });
  });

  it('leaves a ready analysis unchanged', async () => {
    const { user } = await setUpAnalyser();
    const meal = await photographMeal(user);
    await waitForAnalysis(user, meal.id);
    const records = await user.pullRecords();

    const response = await requestRetry(user, meal.id);

    expect(response.statusCode).toBe(204);
    expect(await user.pullRecords()).toEqual(records);
  });
});

describe('a region request', () => {
  it('returns the food at the point', async () => {
    const { user, identifyRegion } = await setUpAnalyser();
    const meal = await photographMeal(user);

    const response = await requestRegion(user, meal.id);

    expect(response.json()).toEqual({ item: buildDetectedItem() });
    expect(identifyRegion.mock.lastCall?.[1]).toEqual({ x: 0.25, y: 0.75 });
  });

  it('is refused for a point outside the photo', async () => {
    const { user } = await setUpAnalyser();
    const meal = await photographMeal(user);

    const response = await requestRegion(user, meal.id, { x: 1.5, y: 0 });

    expect(getErrorCode(response)).toBe('invalid_request');
  });

  it('times out when the analyser never answers', async () => {
    const { user, identifyRegion } = await setUpAnalyser(50);
    identifyRegion.mockReturnValue(new Promise(noop));
    const meal = await photographMeal(user);

    expect(getErrorCode(await requestRegion(user, meal.id))).toBe('service_unavailable');
  });
});

describe.each([
  ['a retry', requestRetry],
  ['a region request', requestRegion],
])('%s finds no photo', (_name, sendRequest) => {
  it('after an unreadable upload', async () => {
    const { user } = await setUpAnalyser();
    const meal = await savePendingMeal(user);
    await uploadPhoto(user, meal.id, Buffer.from('not an image'));

    expect(getErrorCode(await sendRequest(user, meal.id))).toBe('not_found');
  });

  it("for an unrelated user's meal", async () => {
    const { server, user } = await setUpAnalyser();
    const meal = await photographMeal(await signInTestUser(server));

    expect(getErrorCode(await sendRequest(user, meal.id))).toBe('not_found');
  });
});
