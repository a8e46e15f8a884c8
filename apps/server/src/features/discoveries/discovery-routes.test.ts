import { discoveriesResponseSchema, type DiscoveriesResponse, type Profile } from '@pcos/core';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import {
  buildDeleteMutation,
  buildEntitlement,
  buildHealthSample,
  buildMeal,
  buildProfile,
  buildSaveMutation,
  buildSymptomEntry,
} from '../../../../../test/factories';
import {
  setUpTestDatabase,
  signInTestUser,
  startTestServer,
  type TestUser,
} from '../../../../../test/server';
import { discoverySets, entitlements } from '../../database/schema';

const DATES = ['2026-06-01', '2026-06-02', '2026-06-03', '2026-06-04'];

const testDatabase = setUpTestDatabase();

/** The user has three facts: the meal score, steps and fibre, in that order. */
async function setUpUser(profile: Partial<Profile> = {}) {
  const server = await startTestServer(testDatabase);
  const user = await signInTestUser(server);
  const samples = DATES.map((localDate) => buildHealthSample({ localDate, kind: 'steps' }));
  await user.syncRecords([
    buildSaveMutation('profile', buildProfile({ ...profile, id: user.userId })),
    ...DATES.map((localDate) => buildSaveMutation('meal', buildMeal({ localDate }))),
    ...samples.map((sample) => buildSaveMutation('healthSample', sample)),
  ]);
  const { executor } = server.database;
  const replaceStoredSet = (discoveries: unknown) =>
    executor
      .update(discoverySets)
      .set({ discoveries })
      .where(eq(discoverySets.userId, user.userId));
  return { server, executor, user, samples, replaceStoredSet };
}

async function fetchDiscoveries(user: TestUser): Promise<DiscoveriesResponse> {
  const response = await user.sendRequest({ method: 'GET', url: '/v1/discoveries' });
  return discoveriesResponseSchema.parse(response.json());
}

it('sends a free user one discovery and the count of the rest', async () => {
  const { user } = await setUpUser();

  expect(await fetchDiscoveries(user)).toMatchObject({
    discoveries: [{ metric: 'mealScore', mean: 75 }],
    lockedCount: 2,
  });
});

it.each([
  { kind: 'premium', status: 'active', lockedCount: 0 },
  { kind: 'premium', status: 'expired', lockedCount: 2 },
  { kind: 'path', status: 'active', lockedCount: 2 },
] as const)('locks $lockedCount for $status $kind', async ({ lockedCount, ...entitlement }) => {
  const { executor, user } = await setUpUser();
  const row = { ...buildEntitlement(entitlement), userId: user.userId };
  await executor.insert(entitlements).values(row);

  const response = await fetchDiscoveries(user);

  expect([response.discoveries.length, response.lockedCount]).toEqual([
    3 - lockedCount,
    lockedCount,
  ]);
});

it('neither sends nor counts a discovery about a hidden number', async () => {
  const { user } = await setUpUser({ hideMealScore: true });

  expect(await fetchDiscoveries(user)).toMatchObject({
    discoveries: [{ metric: 'steps' }],
    lockedCount: 1,
  });
});

it('recomputes after new entries', async () => {
  const { user } = await setUpUser();
  await fetchDiscoveries(user);

  await user.syncRecords(
    DATES.map((localDate) => buildSaveMutation('logEntry', buildSymptomEntry({ localDate }))),
  );

  expect((await fetchDiscoveries(user)).discoveries).toMatchObject([{ kind: 'top_symptom' }]);
});

it('recomputes after a deletion', async () => {
  const { user, samples } = await setUpUser();
  await fetchDiscoveries(user);

  await user.syncRecords(samples.map(({ id }) => buildDeleteMutation('healthSample', id)));

  expect((await fetchDiscoveries(user)).lockedCount).toBe(1);
});

it('serves the stored set while no record has changed', async () => {
  const { user, replaceStoredSet } = await setUpUser();
  await fetchDiscoveries(user);

  await replaceStoredSet([]);

  expect((await fetchDiscoveries(user)).discoveries).toEqual([]);
});

it('recomputes a stored set whose format it cannot parse', async () => {
  const { user, replaceStoredSet } = await setUpUser();
  await fetchDiscoveries(user);

  await replaceStoredSet([{ kind: 'removed_kind' }]);

  expect((await fetchDiscoveries(user)).lockedCount).toBe(2);
});

it("shows an unrelated user none of another's discoveries", async () => {
  const { server, user } = await setUpUser();
  await fetchDiscoveries(user);
  const otherUser = await signInTestUser(server);
  await otherUser.pushMutation(
    buildSaveMutation('profile', buildProfile({ id: otherUser.userId })),
  );

  expect(await fetchDiscoveries(otherUser)).toEqual({ discoveries: [], lockedCount: 0 });
});
