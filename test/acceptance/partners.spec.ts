import { expect, test } from '@playwright/test';
import { createInvite } from '../../apps/mobile/src/api/partner-api';
import { buildPeriod, buildSymptomEntry } from '../factories';
import { buildLinkSettings } from '../partner-factories';
import { createAccount, getPastDate } from './support/accounts';
import { getButton, openTodayWithNewAccount, signIn } from './support/app-actions';
import { openInviteLink } from './support/partners';

const entitlement = { kind: 'partner_pass', source: 'subscription' } as const;

test('acceptance check 8: a partner sees only period dates, until the owner revokes', async ({
  page: ownerPage,
  browser,
}) => {
  const records = {
    period: [buildPeriod({ startDate: getPastDate(10), endDate: getPastDate(5) })],
    logEntry: [buildSymptomEntry({ localDate: getPastDate(1) })],
  };
  await openTodayWithNewAccount(ownerPage, { entitlement, records });
  await getButton(ownerPage, 'Profile').click();
  await getButton(ownerPage, /^Partner sharing/).click();
  await getButton(ownerPage, 'Invite someone').click();
  await ownerPage.getByLabel('Their name').fill('My partner');
  await ownerPage.getByLabel('Your name').fill('Your partner');
  await ownerPage.getByRole('switch', { name: 'Period dates' }).click();
  await getButton(ownerPage, 'Create invite').click();
  const code = await ownerPage.getByText(/^\w{4}-\w{4}$/).innerText();

  const partnerPage = await browser.newPage();
  await partnerPage.goto('/');
  await signIn(partnerPage, crypto.randomUUID());
  await getButton(partnerPage, 'I have an invite code').click();
  await partnerPage.getByRole('textbox', { name: 'Invite code' }).fill(code);
  await getButton(partnerPage, 'Accept invite').click();

  await expect(partnerPage.getByText('Period dates')).toBeVisible();
  await expect(partnerPage.getByText('6 days')).toBeVisible();
  await expect(
    partnerPage.getByText(/^(Predicted next period|Current phase|Symptoms)$/),
  ).toHaveCount(0);

  await getButton(ownerPage, 'Back').click();
  await getButton(ownerPage, 'My partner, Sees period dates').click();
  await getButton(ownerPage, 'Revoke access').click();
  await getButton(ownerPage, 'Revoke').click();
  await expect(ownerPage.getByText('Access revoked')).toBeVisible();
  await getButton(partnerPage, 'Refresh').click();

  await expect(partnerPage.getByRole('heading', { name: 'Access ended' })).toBeVisible();
  await expect(partnerPage.getByText('Period dates')).toHaveCount(0);
  await partnerPage.close();
});

test('an invite link leads through sign-in to Partner view, and so does the next launch', async ({
  page,
}) => {
  const owner = await createAccount({ entitlement });
  const { code } = await createInvite(owner.httpClient, buildLinkSettings());
  const ownerHeading = page.getByRole('heading', { name: 'Your partner' });

  await openInviteLink(page, code);
  await signIn(page, crypto.randomUUID());
  await getButton(page, 'Accept invite').click();
  await expect(ownerHeading).toBeVisible();
  await page.goto('/');

  await expect(ownerHeading).toBeVisible();
});
