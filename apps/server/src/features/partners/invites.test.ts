import type { Entitlement } from '@pcos/core';
import { countBy, range } from 'es-toolkit';
import type { LightMyRequestResponse } from 'fastify';
import { describe, expect, it } from 'vitest';
import { buildEntitlement } from '../../../../../test/factories';
import {
  getErrorCode,
  SERVER_START_TIME,
  setUpTestDatabase,
  signInTestUser,
  startTestServer,
} from '../../../../../test/server';
import {
  addPartner,
  createInvite,
  listLinks,
  redeemCode,
  requestInvite,
  signInOwner,
} from '../../../../../test/server/partners';
import { DEFAULT_RATE_LIMITS } from '../../http/rate-limits';

const HOUR_MS = 60 * 60 * 1000;
const WEEK_MS = 7 * 24 * HOUR_MS;
const UNKNOWN_CODE = 'ACDE2345';

const testDatabase = setUpTestDatabase();

async function setUpInvite() {
  const server = await startTestServer(testDatabase);
  const owner = await signInOwner(server);
  return { server, owner, link: await createInvite(owner), user: await signInTestUser(server) };
}

function getOutcome(response: LightMyRequestResponse): string {
  return response.statusCode === 200 ? 'ok' : getErrorCode(response);
}

describe('creating an invite', () => {
  it.each<[Partial<Entitlement>, string]>([
    [{ kind: 'partner_pass' }, 'ok'],
    [{ kind: 'path' }, 'entitlement_required'],
    [{ kind: 'lifetime', source: 'lifetime', expiresAt: null }, 'ok'],
    [{ kind: 'premium', source: 'legacy' }, 'ok'],
    [{ kind: 'premium' }, 'ok'],
    [{ kind: 'premium', status: 'trial' }, 'ok'],
    [{ kind: 'premium', status: 'grace' }, 'ok'],
    [{ kind: 'premium', expiresAt: SERVER_START_TIME }, 'entitlement_required'],
  ])('with the entitlement %j answers %s', async (entitlement, outcome) => {
    const server = await startTestServer(testDatabase);
    const owner = await signInOwner(server, buildEntitlement(entitlement));

    expect(getOutcome(await requestInvite(owner))).toBe(outcome);
  });

  it('is refused to a free user', async () => {
    const user = await signInTestUser(await startTestServer(testDatabase));

    expect(getOutcome(await requestInvite(user))).toBe('entitlement_required');
  });

  it('gives a pending 8-character code that expires in 7 days', async () => {
    const { link } = await setUpInvite();

    expect(link.code).toMatch(/^[2-9A-Z]{8}$/);
    expect(link).toMatchObject({ status: 'pending', expiresAt: SERVER_START_TIME + WEEK_MS });
  });

  it('is refused with three active partners', async () => {
    const { server, owner } = await setUpInvite();
    await Promise.all(range(3).map(() => addPartner(server, owner)));

    expect(getOutcome(await requestInvite(owner))).toBe('partner_limit');
  });

  it('stops at five pending invites under simultaneous requests', async () => {
    const owner = await signInOwner(await startTestServer(testDatabase));

    const responses = await Promise.all(range(8).map(() => requestInvite(owner)));

    expect(countBy(responses, getOutcome)).toEqual({ ok: 5, invite_limit: 3 });
  });

  it.each([' ', 'a'.repeat(41), 'a\0'])('rejects the name %j', async (partnerName) => {
    const { owner } = await setUpInvite();

    expect(getOutcome(await requestInvite(owner, { partnerName }))).toBe('invalid_request');
  });
});

describe('redeeming a code', () => {
  it('accepts lower case, spaces and hyphens', async () => {
    const { owner, link, user } = await setUpInvite();

    await redeemCode(user, ` ${link.code.slice(0, 4)} - ${link.code.slice(4)}`.toLowerCase());

    expect(await listLinks(owner)).toMatchObject([{ status: 'active' }]);
  });

  it.each([
    { elapsedMs: WEEK_MS - 1, outcome: 'ok', status: 'active' },
    { elapsedMs: WEEK_MS, outcome: 'invalid_invite', status: 'expired' },
  ])('answers $outcome after $elapsedMs ms', async ({ elapsedMs, outcome, status }) => {
    const { server, owner, link, user } = await setUpInvite();
    server.clock.advanceTime(elapsedMs);

    expect(getOutcome(await redeemCode(user, link.code))).toBe(outcome);
    expect(await listLinks(owner)).toMatchObject([{ status }]);
  });

  it('admits one of several simultaneous users', async () => {
    const { server, link } = await setUpInvite();
    const users = await Promise.all(range(8).map(() => signInTestUser(server)));

    const responses = await Promise.all(users.map((user) => redeemCode(user, link.code)));

    expect(countBy(responses, getOutcome)).toEqual({ ok: 1, invalid_invite: 7 });
  });

  it('never makes a fourth partner under simultaneous redemptions', async () => {
    const server = await startTestServer(testDatabase);
    const owner = await signInOwner(server);
    const invitees = await Promise.all(
      range(5).map(async () => ({
        user: await signInTestUser(server),
        link: await createInvite(owner),
      })),
    );

    const responses = await Promise.all(
      invitees.map(({ user, link }) => redeemCode(user, link.code)),
    );

    expect(countBy(responses, getOutcome)).toEqual({ ok: 3, partner_limit: 2 });
  });

  it('returns the same follow when the same user repeats it', async () => {
    const { link, user } = await setUpInvite();
    const firstResponse = await redeemCode(user, link.code);

    const secondResponse = await redeemCode(user, link.code);

    expect(secondResponse.json()).toEqual(firstResponse.json());
  });

  it('is refused after the partner has left', async () => {
    const { server, owner } = await setUpInvite();
    const partner = await addPartner(server, owner);
    await partner.sendRequest({ method: 'DELETE', url: `/v1/follows/${partner.followId}` });

    expect(getOutcome(await redeemCode(partner, partner.link.code))).toBe('invalid_invite');
  });

  it('is refused after the invite is withdrawn', async () => {
    const { owner, link, user } = await setUpInvite();
    await owner.sendRequest({ method: 'DELETE', url: `/v1/partner-links/${link.id}` });

    expect(getOutcome(await redeemCode(user, link.code))).toBe('invalid_invite');
  });

  it("is refused after the owner's entitlement has lapsed", async () => {
    const server = await startTestServer(testDatabase);
    const owner = await signInOwner(server, buildEntitlement({ expiresAt: SERVER_START_TIME + 1 }));
    const { code } = await createInvite(owner);
    server.clock.advanceTime(1);

    expect(getOutcome(await redeemCode(await signInTestUser(server), code))).toBe('invalid_invite');
  });

  it('is refused to the owner', async () => {
    const { owner, link } = await setUpInvite();

    expect(getOutcome(await redeemCode(owner, link.code))).toBe('own_invite');
  });

  it('is refused to a partner of the same owner', async () => {
    const { server, owner, link } = await setUpInvite();
    const partner = await addPartner(server, owner);

    expect(getOutcome(await redeemCode(partner, link.code))).toBe('already_partner');
  });

  it('keeps the code out of the log, as does its page', async () => {
    const { server, link, user } = await setUpInvite();

    await server.app.inject(`/invite/${link.code}`);
    await server.app.inject(`/invite/${link.code}/`);
    await redeemCode(user, link.code);

    expect(server.logLines.join()).toContain('/v1/follows');
    expect(server.logLines.join()).not.toContain(link.code);
  });
});

describe('guessing', () => {
  it('gets ten attempts, even when they are simultaneous', async () => {
    const { user } = await setUpInvite();

    const responses = await Promise.all(range(15).map(() => redeemCode(user, UNKNOWN_CODE)));

    expect(countBy(responses, getOutcome)).toEqual({ invalid_invite: 10, rate_limited: 5 });
  });

  it.each([
    { elapsedMs: HOUR_MS - 1, outcome: 'rate_limited' },
    { elapsedMs: HOUR_MS, outcome: 'ok' },
  ])('makes a correct code answer $outcome after $elapsedMs ms', async ({ elapsedMs, outcome }) => {
    const { server, link, user } = await setUpInvite();
    await Promise.all(range(10).map(() => redeemCode(user, UNKNOWN_CODE)));
    server.clock.advanceTime(elapsedMs);

    expect(getOutcome(await redeemCode(user, link.code))).toBe(outcome);
  });

  it('is limited across the accounts of one IP address', async () => {
    const rateLimits = { ...DEFAULT_RATE_LIMITS, signInRequestsPerIpPerMinute: 2 };
    const server = await startTestServer(testDatabase, { rateLimits });
    const [user, otherUser] = [await signInTestUser(server), await signInTestUser(server)];
    await Promise.all(range(2).map(() => redeemCode(user, UNKNOWN_CODE)));

    expect(getOutcome(await redeemCode(otherUser, UNKNOWN_CODE))).toBe('rate_limited');
  });
});
