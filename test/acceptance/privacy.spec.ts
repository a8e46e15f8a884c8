import { expect, test } from '@playwright/test';
import { uploadPhoto } from '../../apps/mobile/src/api/meal-api';
import { createInvite, redeemInvite } from '../../apps/mobile/src/api/partner-api';
import { buildMeal, buildPeriod } from '../factories';
import { buildLinkSettings } from '../partner-factories';
import { listTablesContaining } from '../server/database-catalogue';
import { createAccount, getPastDate, queryDatabase, type TestAccount } from './support/accounts';
import { getButton, openTodayWithNewAccount, signIn } from './support/app-actions';
import { createFoodPhoto } from './support/meal-actions';
import {
  chooseImportFile,
  downloadExport,
  openProfileRow,
  requestImportInOnboarding,
} from './support/privacy-actions';

function listPeriodRanges({ session }: TestAccount) {
  return queryDatabase(
    'select start_date::text, end_date::text from periods where user_id = $1 order by start_date',
    [session.userId],
  );
}

test('acceptance check 10: deletion signs out, leaves no rows and ends partner access', async ({
  page,
  browser,
}) => {
  const meal = buildMeal({ localDate: getPastDate(1), hasPhoto: true });
  const entitlement = { kind: 'partner_pass', source: 'subscription' } as const;
  const owner = await openTodayWithNewAccount(page, { entitlement, records: { meal: [meal] } });
  await uploadPhoto(owner.httpClient, meal.id, new Uint8Array(await createFoodPhoto()));
  const partner = await createAccount({ profile: null });
  const { code } = await createInvite(owner.httpClient, buildLinkSettings());
  await redeemInvite(partner.httpClient, code);
  const partnerPage = await browser.newPage();
  await partnerPage.goto('/');
  await signIn(partnerPage, partner.accountName);
  await expect(partnerPage.getByRole('heading', { name: 'Your partner' })).toBeVisible();

  await openProfileRow(page, 'Delete account');
  await page.getByLabel('Type DELETE to continue').fill('DELETE');
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').click();

  await expect(getButton(page, 'Continue with Google')).toBeVisible();
  await expect.poll(() => listTablesContaining(queryDatabase, owner.session.userId)).toEqual([]);
  await getButton(partnerPage, 'Refresh').click();
  await expect(partnerPage.getByRole('heading', { name: 'Access ended' })).toBeVisible();
  await partnerPage.close();
});

test('an export imports into a new account from Onboarding, merged with the last period', async ({
  page,
  browser,
}) => {
  const period = [
    buildPeriod({ startDate: getPastDate(50), endDate: getPastDate(45) }),
    buildPeriod({ startDate: getPastDate(3), endDate: getPastDate(0) }),
  ];
  const oldAccount = await openTodayWithNewAccount(page, { records: { period } });
  await openProfileRow(page, 'Export');
  const zip = await downloadExport(page);

  const newAccount = await createAccount({ profile: null });
  const newPage = await browser.newPage();
  await newPage.goto('/');
  await signIn(newPage, newAccount.accountName);
  await requestImportInOnboarding(newPage);
  await getButton(newPage, 'Continue').click();
  await getButton(newPage, 'Continue').click();
  await getButton(newPage, 'Start tracking').click();
  await chooseImportFile(newPage, zip);
  await getButton(newPage, 'Import 2 entries').click();
  await getButton(newPage, 'Done').click();

  await expect(getButton(newPage, 'Profile')).toBeVisible();
  await expect.poll(() => listPeriodRanges(newAccount)).toEqual(await listPeriodRanges(oldAccount));
  await newPage.close();
});
