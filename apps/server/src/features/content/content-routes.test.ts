import { contentResponseSchema, type ContentResponse, type Entitlement } from '@pcos/core';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { buildCatalogue, buildRecipe, buildRoutine } from '../../../../../test/content-factories';
import { buildEntitlement } from '../../../../../test/factories';
import {
  SERVER_START_TIME,
  setUpTestDatabase,
  signInTestUser,
  startTestServer,
  type TestUser,
} from '../../../../../test/server';
import { CONTENT_DIRECTORY } from '../../content-directory';
import { contentItems, entitlements } from '../../database/schema';
import { loadCatalogue } from './load-catalogue';
import { readCatalogue, seedCatalogue } from './stored-catalogue';

const testDatabase = setUpTestDatabase();

const CATALOGUE = buildCatalogue({
  recipes: [buildRecipe(), buildRecipe({ id: 'premium_recipe', isPremium: true })],
  routines: [buildRoutine({ id: 'premium_routine', isPremium: true })],
  actions: [
    {
      kind: 'action',
      id: 'drink_water',
      title: 'Drink water',
      summary: 'Pour a glass.',
      illustration: 'droplet',
      minutes: 1,
      goals: [],
      phase: 'foundation',
      topic: 'food',
      mentionsWeight: false,
    },
  ],
});

async function setUpUser(entitlement: Partial<Entitlement> | null) {
  const server = await startTestServer(testDatabase);
  await seedCatalogue(server.database, CATALOGUE);
  const user = await signInTestUser(server);
  if (entitlement) {
    const row = { ...buildEntitlement(entitlement), userId: user.userId };
    await server.database.executor.insert(entitlements).values(row);
  }
  return { server, user };
}

async function fetchContent(user: TestUser, version = ''): Promise<ContentResponse> {
  const response = await user.sendRequest({
    method: 'GET',
    url: '/v1/content',
    query: { version },
  });
  return contentResponseSchema.parse(response.json());
}

function listReadableIds({ catalogue }: ContentResponse): string[] {
  if (catalogue === null) throw new Error('Expected a catalogue in the response');
  const { recipes, routines, lessons, actions } = catalogue;
  const readableItems = [...recipes, ...routines, ...lessons].filter(({ body }) => body !== null);
  return [...readableItems, ...actions].map(({ id }) => id);
}

describe('access', () => {
  const FREE_IDS = ['lentil_salad'];
  const PREMIUM_IDS = [...FREE_IDS, 'premium_recipe', 'premium_routine'];
  const PATH_IDS = [...PREMIUM_IDS, 'fibre', 'drink_water'];

  it.each<[Partial<Entitlement> | null, string[]]>([
    [null, FREE_IDS],
    [{ kind: 'partner_pass' }, FREE_IDS],
    [{ kind: 'premium', expiresAt: SERVER_START_TIME }, FREE_IDS],
    [{ kind: 'lifetime', source: 'lifetime' }, PREMIUM_IDS],
    [{ kind: 'premium', source: 'legacy' }, PREMIUM_IDS],
    [{ kind: 'path' }, PATH_IDS],
    [{ kind: 'premium' }, PATH_IDS],
  ])('gives entitlement %j the bodies of %j', async (entitlement, expectedIds) => {
    const { user } = await setUpUser(entitlement);

    expect(listReadableIds(await fetchContent(user))).toEqual(expectedIds);
  });

  it("gives an unrelated user only the teaser of a member's premium recipe", async () => {
    const { server } = await setUpUser({ kind: 'premium' });

    const { catalogue } = await fetchContent(await signInTestUser(server));

    expect(catalogue?.recipes[1]).toMatchObject({ title: 'Lentil salad', body: null });
  });

  it('requires a session', async () => {
    const { app } = await startTestServer(testDatabase);

    expect((await app.inject({ method: 'GET', url: '/v1/content' })).statusCode).toBe(401);
  });
});

describe('versions', () => {
  it('sends no catalogue to a phone that has the current version', async () => {
    const { user } = await setUpUser(null);
    const { version } = await fetchContent(user);

    expect(await fetchContent(user, version)).toEqual({ version, catalogue: null });
  });

  it('sends the locked catalogue after an expiry', async () => {
    const { server, user } = await setUpUser({ expiresAt: SERVER_START_TIME + 1 });
    const { version } = await fetchContent(user);

    server.clock.advanceTime(1);

    expect(listReadableIds(await fetchContent(user, version))).toEqual(['lentil_salad']);
  });

  it('sends the new catalogue after an edit', async () => {
    const { server, user } = await setUpUser(null);
    const { version } = await fetchContent(user);

    await seedCatalogue(
      server.database,
      buildCatalogue({ recipes: [buildRecipe({ id: 'soup' })] }),
    );

    expect((await fetchContent(user, version)).catalogue?.recipes).toMatchObject([{ id: 'soup' }]);
  });
});

describe('seeding', () => {
  it('rewrites no row when the content is unchanged', async () => {
    const { server } = await setUpUser(null);
    const readTransactionIds = () =>
      server.database.executor.selectDistinct({ id: sql`xmin::text` }).from(contentItems);
    const transactionIds = await readTransactionIds();

    await seedCatalogue(server.database, CATALOGUE);

    expect(await readTransactionIds()).toEqual(transactionIds);
  });

  it('stores the content files once when two servers seed together', async () => {
    const catalogue = await loadCatalogue(CONTENT_DIRECTORY);
    const first = await startTestServer(testDatabase);
    const second = await startTestServer(testDatabase);

    await Promise.all([first, second].map(({ database }) => seedCatalogue(database, catalogue)));

    expect(await readCatalogue(first.database.executor)).toEqual(catalogue);
  });
});
