import { test, type Page } from '@playwright/test';
import path from 'node:path';
import { getPastDate, pushRecords, signInAccount } from '../../test/acceptance/support/accounts';
import {
  getButton,
  openToday,
  openTodayWithNewAccount,
} from '../../test/acceptance/support/app-actions';
import { buildLabResult } from '../../test/factories';
import { captureScreen, captureScreenAtSize, OUTPUT_DIRECTORY } from './capture-screen';

const QUESTIONS =
  'Should we check my B12 on metformin?\nIs <b>90 days</b> without a period a concern?';

async function openProfileLink(page: Page, name: string) {
  await getButton(page, 'Profile').click();
  await getButton(page, new RegExp(`^${name}`)).click();
}

async function printReport(page: Page, name: string) {
  await getButton(page, 'Preview').click();
  const popup = page.waitForEvent('popup');
  await getButton(page, 'Share PDF').click();
  const report = await popup;
  await report.pdf({ path: path.join(OUTPUT_DIRECTORY, `${name}.pdf`), preferCSSPageSize: true });
  await report.close();
  await getButton(page, 'Back').click();
}

for (const accountName of ['premium', 'legacy']) {
  test(`Doctor report of the ${accountName} account`, async ({ page }) => {
    test.slow();
    const labResult = [buildLabResult({ localDate: getPastDate(3) })];
    await pushRecords(await signInAccount(accountName), { labResult });
    await openToday(page, accountName);
    await openProfileLink(page, 'Doctor report');
    await page.getByLabel(/^One question a line/).fill(QUESTIONS);
    await page.getByRole('checkbox', { name: 'Weight' }).click();
    await page.getByRole('checkbox', { name: 'Meals' }).click();

    for (const [range, dayCount] of [
      ['1 week', 7],
      ['3 months', 90],
      ['1 year', 365],
    ] as const) {
      await page.getByRole('radio', { name: range }).click();
      for (const paperSize of ['A4', 'Letter']) {
        await page.getByRole('radio', { name: paperSize }).click();
        await printReport(page, `report-${accountName}-${dayCount}-${paperSize.toLowerCase()}`);
      }
    }
    await captureScreenAtSize(page, 'report-options', { height: 1050 });
    await getButton(page, 'Preview').click();
    await captureScreenAtSize(page, 'report-preview', { height: 1050 });
  });
}

test('Lab results and the locked report', async ({ page }) => {
  await openTodayWithNewAccount(page);
  await openProfileLink(page, 'Doctor report');
  await captureScreen(page, 'report-locked');

  await getButton(page, 'Back').click();
  await getButton(page, /^Lab results/).click();
  await captureScreen(page, 'labs-empty');

  await getButton(page, 'Add a result').click();
  await page.getByRole('radio', { name: 'HbA1c' }).click();
  await page.getByLabel('Result', { exact: true }).fill('36');
  await page.getByRole('radio', { name: 'mmol/mol' }).click();
  await captureScreen(page, 'labs-form');

  await getButton(page, 'Save').click();
  await captureScreen(page, 'labs');
});
