import { shareFieldSchema, type LinkSettings, type PartnerLink, type Period } from '@pcos/core';
import { test, type Page } from '@playwright/test';
import { noop } from 'es-toolkit';
import {
  createInvite,
  deleteFollow,
  redeemInvite,
  revokeLink,
} from '../../apps/mobile/src/api/partner-api';
import {
  createAccount,
  getPastDate,
  queryDatabase,
  type TestAccount,
} from '../../test/acceptance/support/accounts';
import {
  disconnectNetwork,
  getButton,
  openToday,
  signIn,
} from '../../test/acceptance/support/app-actions';
import { openInviteLink } from '../../test/acceptance/support/partners';
import { buildPeriod, buildSymptomEntry } from '../../test/factories';
import { buildLinkSettings } from '../../test/partner-factories';
import { captureScreen, captureScreenAtSize, SMALL_PHONE } from './capture-screen';

const LONG_NAME = 'My very dearest and oldest school friend';

function buildPastPeriods(): Period[] {
  return [26, 61, 97, 131].map((ageDays) =>
    buildPeriod({ startDate: getPastDate(ageDays), endDate: getPastDate(ageDays - 5) }),
  );
}

function createOwner(period = buildPastPeriods()): Promise<TestAccount> {
  const logEntry = Object.entries({ fatigue: 4, bloating: 3, acne: 2 }).map(
    ([symptomKey, severity]) =>
      buildSymptomEntry({ symptomKey, severity, localDate: getPastDate(1) }),
  );
  const entitlement = { kind: 'partner_pass', source: 'subscription' } as const;
  const profile = { cycleLengthDays: 35 };
  return createAccount({ entitlement, profile, records: { period, logEntry } });
}

function invitePartner(owner: TestAccount, settings?: Partial<LinkSettings>): Promise<PartnerLink> {
  const shareFields = shareFieldSchema.options;
  return createInvite(owner.httpClient, buildLinkSettings({ shareFields, ...settings }));
}

async function captureWithText(page: Page, text: string, name: string): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await captureScreen(page, name);
}

test('Creating an invite', async ({ page }) => {
  await openToday(page, (await createOwner()).accountName);
  await getButton(page, 'Profile').click();
  await getButton(page, /^Partner sharing/).click();
  await captureWithText(page, 'Share with someone you trust', 'sharing-empty');
  await captureScreenAtSize(page, 'sharing-empty-small', SMALL_PHONE);

  await getButton(page, 'Invite someone').click();
  await captureScreenAtSize(page, 'sharing-new-small', SMALL_PHONE);
  await page.getByLabel('Their name').fill('Mum');
  await page.getByRole('switch', { name: 'Period dates' }).click();
  await page.getByRole('switch', { name: 'Current phase' }).click();
  await getButton(page, 'Create invite').click();
  await captureWithText(page, 'Enter a name', 'sharing-new');

  await getButton(page, 'Preview').click();
  await captureWithText(page, 'Last started', 'sharing-preview');

  await getButton(page, 'Done').click();
  await page.getByLabel('Your name').fill('Your daughter');
  await getButton(page, 'Create invite').click();
  await captureWithText(page, 'Works once', 'sharing-invite');
  await captureScreenAtSize(page, 'sharing-invite-small', SMALL_PHONE);

  await getButton(page, 'Withdraw invite').click();
  await captureWithText(page, 'Withdraw this invite?', 'sharing-withdraw');
});

test('Expired invite and the partner limit', async ({ page }) => {
  const owner = await createOwner();
  const { id } = await invitePartner(owner, { partnerName: 'Mum' });
  await queryDatabase('update partner_links set expires_at = now() where id = $1', [id]);
  await openToday(page, owner.accountName);
  await page.goto(`/sharing/${id}`);
  await captureWithText(page, 'Invite expired', 'sharing-expired');

  for (const partnerName of ['Husband', 'Sister', 'Friend']) {
    const { code } = await invitePartner(owner, { partnerName, shareFields: ['phase'] });
    await redeemInvite((await createAccount()).httpClient, code);
  }
  await page.goto('/sharing');
  await captureWithText(page, 'You can share with up to', 'sharing-limit');
});

test('Managing partners', async ({ page }) => {
  const owner = await createOwner();
  const { httpClient } = await createAccount();
  const endedLink = await invitePartner(owner, { partnerName: 'Sister' });
  await deleteFollow(httpClient, (await redeemInvite(httpClient, endedLink.code)).id);
  await redeemInvite(httpClient, (await invitePartner(owner, { partnerName: LONG_NAME })).code);
  await invitePartner(owner, { partnerName: 'Mum' });
  await openToday(page, owner.accountName);
  await page.goto('/sharing');
  await captureWithText(page, 'Waiting to accept', 'sharing-list');

  await getButton(page, new RegExp(LONG_NAME)).click();
  await captureWithText(page, 'Sharing with', 'sharing-partner');
  await getButton(page, 'Edit names').click();
  await captureWithText(page, 'Their name', 'sharing-names');
  await page.getByLabel('Their name').fill('Friend');
  await getButton(page, 'Save').click();
  await page.getByRole('heading', { name: 'Friend', exact: true }).waitFor();
  await getButton(page, 'Revoke access').click();
  await captureWithText(page, 'Revoke their access?', 'sharing-revoke');

  await queryDatabase('delete from entitlements where user_id = $1', [owner.session.userId]);
  await page.goto('/sharing');
  await captureWithText(page, 'Sharing is on hold', 'sharing-locked');

  await page.route('**/v1/partner-links', noop);
  await page.reload();
  await page.getByLabel('Loading').waitFor();
  await captureScreen(page, 'sharing-loading');

  await page.route('**/v1/partner-links', (route) => route.fulfill({ status: 503 }));
  await page.reload();
  await captureWithText(page, "This didn't load", 'sharing-error');

  await disconnectNetwork(page);
  await page.reload();
  await captureWithText(page, 'Sharing needs a connection', 'sharing-offline');
});

test('Partner view', async ({ page }) => {
  const owner = await createOwner();
  const link = await invitePartner(owner);
  await page.goto(`/invite/${link.code}`);
  await captureScreen(page, 'invite-page');
  await openInviteLink(page, link.code);
  await captureWithText(page, 'Continue with email', 'invite-signed-out');
  await captureScreenAtSize(page, 'invite-signed-out-small', SMALL_PHONE);

  await signIn(page, crypto.randomUUID());
  await captureWithText(page, 'Accept invite', 'invite-prompt');

  await getButton(page, 'Accept invite').click();
  await captureWithText(page, 'Last updated', 'partner-view');
  await captureScreenAtSize(page, 'partner-view-whole', { height: 2100 });
  await captureScreenAtSize(page, 'partner-view-small', SMALL_PHONE);

  await getButton(page, 'Stop following').click();
  await captureWithText(page, 'Yes, stop following', 'partner-view-leave');
  await getButton(page, 'Cancel').click();

  await revokeLink(owner.httpClient, link.id);
  await getButton(page, 'Refresh').click();
  await captureWithText(page, 'Access ended', 'partner-view-ended');
  await getButton(page, 'Remove from list').click();
  await captureWithText(page, 'Remove this from your list?', 'partner-view-remove');
  await getButton(page, 'Remove').click();
  await captureWithText(page, "You're not following anyone", 'partner-view-empty');

  await getButton(page, 'I have an invite code').click();
  await page.getByRole('textbox', { name: 'Invite code' }).fill('ACDE-2345');
  await getButton(page, 'Accept invite').click();
  await captureWithText(page, "That code doesn't work", 'invite-code-error');

  await openInviteLink(page, link.code);
  await getButton(page, 'Accept invite').click();
  await captureWithText(page, 'This invite no longer works', 'invite-refused');
  await openInviteLink(page, 'ACDE');
  await captureWithText(page, 'This invite link is incomplete', 'invite-incomplete');
});

test('Partner view during a period, and its failures', async ({ page }) => {
  const partner = await createAccount({ profile: null });
  const periods = [buildPeriod({ startDate: getPastDate(1) })];
  const link = await invitePartner(await createOwner(periods));
  await redeemInvite(partner.httpClient, link.code);
  await page.goto('/');
  await signIn(page, partner.accountName);
  await captureWithText(page, 'On their period', 'partner-view-period');

  await page.route('**/v1/follows/*/view', noop);
  await page.reload();
  await page.getByText('Your account').waitFor();
  await captureScreen(page, 'partner-view-loading');

  await disconnectNetwork(page);
  await page.reload();
  await captureWithText(page, 'Sharing needs a connection', 'partner-view-offline');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await queryDatabase('delete from sessions where user_id = $1', [partner.session.userId]);
  await page.reload();
  await captureWithText(page, 'Your sign-in has expired', 'partner-view-session-expired');
});

test('Following two people', async ({ page }) => {
  const tracker = await createAccount();
  for (const ownerName of ['Sister', LONG_NAME]) {
    const link = await invitePartner(await createOwner(), { ownerName, shareFields: [] });
    await redeemInvite(tracker.httpClient, link.code);
  }
  await openToday(page, tracker.accountName);
  await getButton(page, 'Profile').click();
  await getButton(page, /^Partner view/).click();
  await captureWithText(page, 'Nothing is shared right now', 'partner-view-several');

  await disconnectNetwork(page);
  await getButton(page, 'Refresh').click();
  await captureWithText(page, "Couldn't refresh", 'partner-view-stale');
});
