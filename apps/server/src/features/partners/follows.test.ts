import { partnerViewSchema, shareFieldSchema, type ShareField } from '@pcos/core';
import { eq } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import {
  buildEntitlement,
  buildMeal,
  buildPause,
  buildPeriod,
  buildProfile,
  buildSaveMutation,
  buildSymptomEntry,
  buildWeightEntry,
} from '../../../../../test/factories';
import { buildLinkSettings } from '../../../../../test/partner-factories';
import {
  getErrorCode,
  SERVER_START_TIME,
  setUpTestDatabase,
  signInTestUser,
  startTestServer,
  type TestUser,
} from '../../../../../test/server';
import {
  addPartner,
  createInvite,
  listLinks,
  redeemCode,
  signInOwner,
  type TestPartner,
} from '../../../../../test/server/partners';
import { entitlements, partnerFollows, partnerLinks, users } from '../../database/schema';

const FIELD_COMBINATIONS = shareFieldSchema.options.reduce<ShareField[][]>(
  (combinations, field) => combinations.flatMap((fields) => [fields, [...fields, field]]),
  [[]],
);

const anyDate: unknown = expect.stringMatching(/^2026-\d\d-\d\d$/);
const COMPLETE_DATA = {
  periodDates: [{ startDate: '2026-06-12', endDate: '2026-06-15' }],
  nextPeriod: { startDate: '2026-07-10', windowStartDate: anyDate, windowEndDate: anyDate },
  phase: 'menstrual',
  symptoms: [{ name: 'Cramps', severity: 4 }],
};

const testDatabase = setUpTestDatabase();

async function setUpShare(shareFields: ShareField[] = ['periodDates']) {
  const server = await startTestServer(testDatabase);
  const owner = await signInOwner(server);
  const note = 'A private note';
  await owner.syncRecords([
    buildSaveMutation('profile', buildProfile({ id: owner.userId })),
    buildSaveMutation(
      'period',
      buildPeriod({ startDate: '2026-06-12', endDate: '2026-06-15', note }),
    ),
    buildSaveMutation('logEntry', buildSymptomEntry({ symptomKey: 'cramps', severity: 4, note })),
    buildSaveMutation('logEntry', buildWeightEntry()),
  ]);
  return { server, owner, partner: await addPartner(server, owner, { shareFields }) };
}

type Share = Awaited<ReturnType<typeof setUpShare>>;

async function fetchSharedData(partner: TestPartner) {
  return partnerViewSchema.parse((await partner.requestView()).json()).sharedData;
}

function revokeLink(user: TestUser, { link }: TestPartner) {
  return user.sendRequest({ method: 'DELETE', url: `/v1/partner-links/${link.id}` });
}

function updateShareFields(user: TestUser, { link }: TestPartner, shareFields: ShareField[]) {
  const body = buildLinkSettings({ shareFields });
  return user.sendRequest({ method: 'PUT', url: `/v1/partner-links/${link.id}`, body });
}

function deleteFollow(user: TestUser, { followId }: TestPartner) {
  return user.sendRequest({ method: 'DELETE', url: `/v1/follows/${followId}` });
}

async function expireEntitlement({ server, owner }: Share) {
  await server.database.executor
    .update(entitlements)
    .set({ expiresAt: SERVER_START_TIME })
    .where(eq(entitlements.userId, owner.userId));
}

async function deleteUser({ server }: Share, { userId }: TestUser) {
  await server.database.executor.delete(users).where(eq(users.id, userId));
}

describe('the view', () => {
  it.each(FIELD_COMBINATIONS.map((shareFields) => ({ shareFields })))(
    'holds exactly the fields $shareFields',
    async ({ shareFields }) => {
      const { partner } = await setUpShare(shareFields);

      const response = await partner.requestView();

      expect(response.json()).toStrictEqual({
        ownerName: 'Your partner',
        updatedAt: SERVER_START_TIME,
        sharedData: pick(COMPLETE_DATA, shareFields),
      });
    },
  );

  it('gives no sign of a pregnancy', async () => {
    const { owner, partner } = await setUpShare(['nextPeriod', 'phase']);
    const pause = buildPause({ reason: 'pregnancy', startDate: '2026-06-15' });
    await owner.pushMutation(buildSaveMutation('pause', pause));

    expect(await fetchSharedData(partner)).toEqual({ nextPeriod: null, phase: 'unknown' });
  });

  it("follows a change of one partner's fields and leaves another's", async () => {
    const { server, owner, partner } = await setUpShare(['periodDates']);
    const otherPartner = await addPartner(server, owner, { shareFields: ['periodDates'] });

    await updateShareFields(owner, partner, ['phase']);

    expect(await fetchSharedData(partner)).toEqual({ phase: 'menstrual' });
    expect(await fetchSharedData(otherPartner)).toEqual(pick(COMPLETE_DATA, ['periodDates']));
  });

  it("uses the date at the UTC offset of the owner's latest entry", async () => {
    const { owner, partner } = await setUpShare(['phase']);
    // 13:00 UTC on 15 June, the period's last day, is 16 June in New Zealand.
    const meal = buildMeal({ loggedAt: SERVER_START_TIME, utcOffsetMinutes: 12 * 60 });
    await owner.pushMutation(buildSaveMutation('meal', meal));

    expect((await fetchSharedData(partner)).phase).not.toBe('menstrual');
  });
});

describe.each<[string, (share: Share) => Promise<unknown>]>([
  ['a revocation', ({ owner, partner }) => revokeLink(owner, partner)],
  ["the lapse of the owner's entitlement", expireEntitlement],
  ["the deletion of the owner's account", (share) => deleteUser(share, share.owner)],
])('after %s', (_event, endAccess) => {
  it('the view answers access_ended', async () => {
    const share = await setUpShare();

    await endAccess(share);

    expect(getErrorCode(await share.partner.requestView())).toBe('access_ended');
  });

  it("the partner's list no longer names the owner", async () => {
    const share = await setUpShare();

    await endAccess(share);

    const response = await share.partner.sendRequest({ url: '/v1/follows' });
    expect(response.json()).toEqual({ follows: [{ id: share.partner.followId, ownerName: null }] });
  });
});

it.each<[string, (share: Share) => Promise<unknown>]>([
  ['leaves', ({ partner }) => deleteFollow(partner, partner)],
  ['deletes their account', (share) => deleteUser(share, share.partner)],
])('shows the owner an ended link when the partner %s', async (_event, endAccess) => {
  const share = await setUpShare();

  await endAccess(share);

  expect(await listLinks(share.owner)).toMatchObject([{ status: 'ended' }]);
});

it.each(['owner', 'partner'] as const)('keeps no row that refers to a deleted %s', async (side) => {
  const share = await setUpShare();
  const { executor } = share.server.database;

  await deleteUser(share, share[side]);

  const rows = [
    await executor.select().from(partnerLinks),
    await executor.select().from(partnerFollows),
  ];
  expect(JSON.stringify(rows)).not.toContain(share[side].userId);
});

describe('an owner without an entitlement', () => {
  it('can list their partners', async () => {
    const share = await setUpShare();
    await expireEntitlement(share);

    expect(await listLinks(share.owner)).toMatchObject([{ status: 'active' }]);
  });

  it('can revoke', async () => {
    const share = await setUpShare();
    await expireEntitlement(share);

    await revokeLink(share.owner, share.partner);

    expect(await listLinks(share.owner)).toEqual([]);
  });

  it('shares again after buying Partner Pass', async () => {
    const share = await setUpShare(['phase']);
    await expireEntitlement(share);

    const row = { ...buildEntitlement({ kind: 'partner_pass' }), userId: share.owner.userId };
    await share.server.database.executor.insert(entitlements).values(row);

    expect(await fetchSharedData(share.partner)).toEqual({ phase: 'menstrual' });
  });
});

it('lets one user share and follow two owners', async () => {
  const { server, owner } = await setUpShare();
  for (const ownerName of ['Sister', 'Friend']) {
    server.clock.advanceTime(1);
    await redeemCode(owner, (await createInvite(await signInOwner(server), { ownerName })).code);
  }

  const response = await owner.sendRequest({ url: '/v1/follows' });

  expect(response.json()).toMatchObject({
    follows: [{ ownerName: 'Friend' }, { ownerName: 'Sister' }],
  });
});

it('does not let the partner change what is shared', async () => {
  const { partner } = await setUpShare([]);

  const response = await updateShareFields(partner, partner, ['symptoms']);

  expect(getErrorCode(response)).toBe('not_found');
  expect(await fetchSharedData(partner)).toEqual({});
});

describe('an unrelated user', () => {
  it('is answered access_ended', async () => {
    const { server, partner } = await setUpShare();
    const user = await signInTestUser(server);

    const response = await user.sendRequest({ url: `/v1/follows/${partner.followId}/view` });

    expect(getErrorCode(response)).toBe('access_ended');
  });

  it('lists no link and no follow', async () => {
    const user = await signInTestUser((await setUpShare()).server);

    expect(await listLinks(user)).toEqual([]);
    expect((await user.sendRequest({ url: '/v1/follows' })).json()).toEqual({ follows: [] });
  });

  it.each([revokeLink, deleteFollow])('cannot end a share with $name', async (endShare) => {
    const { server, owner, partner } = await setUpShare();

    await endShare(await signInTestUser(server), partner);

    expect(await listLinks(owner)).toMatchObject([{ status: 'active' }]);
  });
});
