import { expect, test } from '@playwright/test';
import { createAccount, getPastDate } from '../../test/acceptance/support/accounts';
import {
  disconnectNetwork,
  getButton,
  openToday,
  openTodayWithNewAccount,
  signIn,
} from '../../test/acceptance/support/app-actions';
import {
  chooseImportFile,
  downloadExport,
  openProfileRow,
  requestImportInOnboarding,
} from '../../test/acceptance/support/privacy-actions';
import { buildPeriod } from '../../test/factories';
import { captureScreen, captureScreenAtSize, SMALL_PHONE } from './capture-screen';

test('Export, and its import into another account', async ({ page, browser }) => {
  test.slow();
  await openToday(page, 'premium');
  await openProfileRow(page, 'Export');
  await captureScreen(page, 'export');
  const zip = await downloadExport(page);
  await captureScreen(page, 'export-done');
  await page.route('**/v1/account', () => undefined, { times: 1 });
  await getButton(page, 'Export my data').click();
  await captureScreen(page, 'export-progress');
  await getButton(page, 'Cancel').click();
  await disconnectNetwork(page);
  await getButton(page, 'Export my data').click();
  await captureScreenAtSize(page, 'export-offline', SMALL_PHONE);

  const newPage = await browser.newPage();
  await openTodayWithNewAccount(newPage);
  await openProfileRow(newPage, 'Import');
  await chooseImportFile(newPage, zip);
  await expect(newPage.getByText('Ready to import')).toBeVisible();
  await captureScreen(newPage, 'import-archive');
  await getButton(newPage, /^Import \d/).click();
  await expect(getButton(newPage, 'Done')).toBeVisible();
  await captureScreen(newPage, 'import-done');
  await newPage.close();
});

test('Import of a period history', async ({ page }) => {
  const period = [buildPeriod({ startDate: getPastDate(9) })];
  await openTodayWithNewAccount(page, { records: { period } });
  await openProfileRow(page, 'Import');
  await captureScreen(page, 'import');
  await chooseImportFile(page, 'date,kg\n2026-01-03,70');
  await captureScreenAtSize(page, 'import-error', SMALL_PHONE);
  await chooseImportFile(page, 'start,end\n03/01/2026,07/01/2026');
  await captureScreen(page, 'import-date-order');

  await getButton(page, 'Back').click();
  const rows = [10, 55, 118].map((age) => `${getPastDate(age)},${getPastDate(age - 5)}`);
  await chooseImportFile(page, ['start,end', ...rows, 'last spring,'].join('\n'));
  await captureScreen(page, 'import-preview');
  await captureScreenAtSize(page, 'import-preview-narrow', SMALL_PHONE);

  await getButton(page, 'Import 3 periods').click();
  await getButton(page, 'Done').click();
  await getButton(page, /^Import/).click();
  await chooseImportFile(page, ['start,end', ...rows].join('\n'));
  await captureScreen(page, 'import-nothing-new');
});

for (const { fault, text, name } of [
  { fault: 'save-pending', text: /^Keep the app open/, name: 'import-progress' },
  { fault: 'save-failed', text: /^Couldn't import that/, name: 'import-failed' },
]) {
  test(`Import with the fault ${fault}`, async ({ page }) => {
    await openTodayWithNewAccount(page);
    await page.goto(`/?fault=${fault}`);
    await openProfileRow(page, 'Import');
    await chooseImportFile(page, `start,end\n${getPastDate(40)},${getPastDate(35)}`);
    await getButton(page, 'Import 1 period').click();
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(page, name);
  });
}

test('The import offer in Onboarding', async ({ page }) => {
  await page.goto('/');
  await signIn(page, (await createAccount({ profile: null })).accountName);
  await requestImportInOnboarding(page);
  await captureScreen(page, 'import-offer');
});

test('Account deletion', async ({ page }) => {
  await openTodayWithNewAccount(page, { entitlement: { kind: 'premium', source: 'subscription' } });
  await openProfileRow(page, 'Delete account');
  await captureScreen(page, 'delete-account');
  await page.getByLabel('Type DELETE to continue').fill('DELETE');
  await getButton(page, 'Delete my account').click();
  await captureScreen(page, 'delete-account-confirm');
  await disconnectNetwork(page);
  await getButton(page, 'Delete for good').click();
  await captureScreenAtSize(page, 'delete-account-offline', SMALL_PHONE);
});

test('Account deletion by a partner', async ({ page }) => {
  await page.goto('/');
  await signIn(page, crypto.randomUUID());
  await getButton(page, 'I have an invite code').waitFor();
  await page.goto('/delete-account');
  await page.getByText('Delete your account').waitFor();
  await captureScreen(page, 'delete-account-partner');
});
