import { contentResponseSchema, discoveriesResponseSchema, type Catalogue } from '@pcos/core';
import { describe, expect, it } from 'vitest';
import {
  buildEntryTime,
  buildProfile,
  buildSaveMutation,
  buildSymptomEntry,
  buildWaterEntry,
} from '../../../../../test/factories';
import { setUpTestDatabase, type TestUser } from '../../../../../test/server';
import {
  buildTransaction,
  getDayTime,
  LIFETIME_FIELDS,
  setUpStore,
  type StoreSetup,
  type TransactionPayload,
} from '../../../../../test/server/test-store';
import { CONTENT_DIRECTORY } from '../../content-directory';
import { loadCatalogue, seedCatalogue } from '../content';
import { grantEntitlement } from './grant-entitlement';

const testDatabase = setUpTestDatabase();

const PURCHASES: Partial<Record<string, TransactionPayload>> = {
  expired: { expiresDate: getDayTime(0) },
  partner_pass: { productId: 'partner_pass' },
  lifetime: LIFETIME_FIELDS,
  legacy: { productId: 'legacy_monthly' },
  subscription: { productId: 'annual' },
};

// A Path plan can hold any recipe or routine, so `path` receives the premium ones too.
const ACCESS_TABLE = [
  { plan: 'free', discoveries: false, library: false, sharing: false, path: false },
  { plan: 'expired', discoveries: false, library: false, sharing: false, path: false },
  { plan: 'partner_pass', discoveries: false, library: false, sharing: true, path: false },
  { plan: 'path', discoveries: false, library: true, sharing: false, path: true },
  { plan: 'lifetime', discoveries: true, library: true, sharing: true, path: false },
  { plan: 'legacy', discoveries: true, library: true, sharing: true, path: false },
  { plan: 'subscription', discoveries: true, library: true, sharing: true, path: true },
];

async function setUpPlan(plan: string): Promise<StoreSetup> {
  const setup = await setUpStore(testDatabase);
  const purchase = PURCHASES[plan];
  if (purchase) await setup.uploadTransaction(buildTransaction(setup.user, purchase));
  if (plan === 'path') await grantEntitlement(setup.server.database, setup.user.userId, plan);
  return setup;
}

/** Logs enough for two discoveries, on four days that end 100 days ago. */
async function logOldDays(user: TestUser): Promise<void> {
  const entries = [-103, -102, -101, -100].flatMap((day) => {
    const loggedAt = getDayTime(day);
    const localDate = new Date(loggedAt).toISOString().slice(0, 10);
    const entryTime = buildEntryTime({ loggedAt, localDate });
    return [buildSymptomEntry(entryTime), buildWaterEntry(entryTime)];
  });
  await user.syncRecords([
    buildSaveMutation('profile', buildProfile({ id: user.userId })),
    ...entries.map((entry) => buildSaveMutation('logEntry', entry)),
  ]);
}

async function fetchCatalogue({ server, user }: StoreSetup): Promise<Catalogue> {
  await seedCatalogue(server.database, await loadCatalogue(CONTENT_DIRECTORY));
  const response = await user.sendRequest({ method: 'GET', url: '/v1/content' });
  const { catalogue } = contentResponseSchema.parse(response.json());
  if (!catalogue) throw new Error('Expected a catalogue for a request without a version');
  return catalogue;
}

/** Returns `[true]` when every item has its body, and `[false]` when none has. */
function listBodyPresence(items: { body: unknown }[]): boolean[] {
  return [...new Set(items.map(({ body }) => body !== null))];
}

describe.each(ACCESS_TABLE)('$plan', ({ plan, discoveries, library, sharing, path }) => {
  it('syncs logs of any age', async () => {
    const { user } = await setUpPlan(plan);

    await logOldDays(user);

    const records = await user.pullRecords();
    expect(records.filter(({ recordType }) => recordType === 'logEntry')).toHaveLength(8);
  });

  it(`receives ${discoveries ? 'both' : 'one'} of two discoveries`, async () => {
    const { user } = await setUpPlan(plan);
    await logOldDays(user);

    const response = await user.sendRequest({ method: 'GET', url: '/v1/discoveries' });

    const body = discoveriesResponseSchema.parse(response.json());
    expect([body.discoveries.length, body.lockedCount]).toEqual(discoveries ? [2, 0] : [1, 1]);
  });

  it(`receives ${library ? 'all' : 'only the free'} recipes and routines`, async () => {
    const { recipes, routines } = await fetchCatalogue(await setUpPlan(plan));

    const items = [...recipes, ...routines];
    expect(listBodyPresence(items.filter(({ isPremium }) => !isPremium))).toEqual([true]);
    expect(listBodyPresence(items.filter(({ isPremium }) => isPremium))).toEqual([library]);
  });

  it(`receives ${path ? 'the' : 'no'} lessons and plan templates of Path`, async () => {
    const { lessons, phases } = await fetchCatalogue(await setUpPlan(plan));

    expect(listBodyPresence(lessons)).toEqual([path]);
    expect(phases.length > 0).toBe(path);
  });

  it(`${sharing ? 'can' : 'cannot'} invite a partner`, async () => {
    const { user } = await setUpPlan(plan);
    const body = { partnerName: 'Partner', ownerName: 'Owner', shareFields: [] };

    const response = await user.sendRequest({ method: 'POST', url: '/v1/partner-links', body });

    expect(response.statusCode).toBe(sharing ? 200 : 403);
  });
});
