import { test, type Page } from '@playwright/test';
import { range } from 'es-toolkit';
import path from 'node:path';
import { getPastDate, pushRecords, signInAccount } from '../../test/acceptance/support/accounts';
import {
  getButton,
  openToday,
  openTodayWithNewAccount,
} from '../../test/acceptance/support/app-actions';
import { openProfileRow } from '../../test/acceptance/support/privacy-actions';
import {
  buildLabResult,
  buildPause,
  buildPeriod,
  buildSupplement,
  buildSymptomEntry,
} from '../../test/factories';
import type { RecordSeed } from '../../test/record-seed';
import { captureScreen, captureScreenAtSize, OUTPUT_DIRECTORY } from './capture-screen';

const ENTITLEMENT = { kind: 'premium', source: 'subscription' } as const;
const QUESTIONS = 'Should we check my B12 on metformin?\nIs 90 days without a period a concern?';
const LONG_QUESTION =
  'My cycles have been longer since the spring, so should we repeat the blood tests before changing anything?';
const PRINTS = [
  { rangeName: '1 week', paperName: 'A4', suffix: '7-a4' },
  { rangeName: '3 months', paperName: 'A4', suffix: '90-a4' },
  { rangeName: '1 year', paperName: 'A4', suffix: '365-a4' },
  { rangeName: '1 year', paperName: 'US Letter', suffix: '365-letter' },
];

/** More of everything than the first page holds, and more lab results than any one page. */
function buildCrowdedRecords(): RecordSeed {
  return {
    period: [20, 137, 170, 340].map((ageDays) => buildPeriod({ startDate: getPastDate(ageDays) })),
    pause: [buildPause({ startDate: getPastDate(320), endDate: getPastDate(200) })],
    supplement: range(10).map((index) =>
      buildSupplement({ name: `Modified-release medicine ${index + 1}` }),
    ),
    logEntry: range(10).map((index) =>
      buildSymptomEntry({
        localDate: getPastDate(index + 1),
        symptomKey: `custom:Symptom ${index + 1}`,
      }),
    ),
    labResult: range(50).map((index) =>
      buildLabResult({
        localDate: getPastDate(index * 7 + 1),
        testName: `Laboratory test ${(index % 10) + 1}`,
      }),
    ),
  };
}

async function openReportForm(page: Page, questions: string): Promise<void> {
  await openProfileRow(page, 'Doctor report');
  await page.getByLabel(/^One question a line/).fill(questions);
  await page.getByRole('checkbox', { name: 'Weight' }).click();
  await page.getByRole('checkbox', { name: 'Meals' }).click();
}

/** Writes `screenshots/report-<name>-<days>-<paper>.pdf` for each of PRINTS. */
async function printReports(page: Page, name: string): Promise<void> {
  for (const { rangeName, paperName, suffix } of PRINTS) {
    await page.getByRole('radio', { name: rangeName }).click();
    await page.getByRole('radio', { name: paperName }).click();
    await getButton(page, 'Preview').click();
    const popup = page.waitForEvent('popup');
    await getButton(page, 'Share PDF').click();
    const report = await popup;
    const filePath = path.join(OUTPUT_DIRECTORY, `report-${name}-${suffix}.pdf`);
    await report.pdf({ path: filePath, preferCSSPageSize: true });
    await report.close();
    await getButton(page, 'Back').click();
  }
}

for (const accountName of ['premium', 'legacy', 'ten-years']) {
  test(`PDFs of the ${accountName} account`, async ({ page }) => {
    test.slow();
    const labResult = [buildLabResult({ localDate: getPastDate(3) })];
    await pushRecords(await signInAccount(accountName), { labResult });
    await openToday(page, accountName);
    await openReportForm(page, QUESTIONS);
    await printReports(page, accountName);
  });
}

test('PDFs of a crowded account', async ({ page }) => {
  await openTodayWithNewAccount(page, { entitlement: ENTITLEMENT, records: buildCrowdedRecords() });
  await openReportForm(
    page,
    range(9)
      .map(() => LONG_QUESTION)
      .join('\n'),
  );
  await printReports(page, 'crowded');
});

test('PDFs and preview of an almost empty account', async ({ page }) => {
  const period = [buildPeriod({ startDate: getPastDate(12) })];
  await openTodayWithNewAccount(page, { entitlement: ENTITLEMENT, records: { period } });
  await openReportForm(page, '');
  await printReports(page, 'empty');
  await getButton(page, 'Preview').click();
  await captureScreen(page, 'report-preview-empty');
});

test('Report options and preview', async ({ page }) => {
  await openToday(page, 'legacy');
  await openReportForm(page, QUESTIONS);
  await captureScreenAtSize(page, 'report-options', { height: 1150 });
  await captureScreenAtSize(page, 'report-options-small', { width: 320 });

  await getButton(page, 'Preview').click();
  await captureScreenAtSize(page, 'report-preview', { height: 2000 });
  await captureScreenAtSize(page, 'report-preview-small', { width: 320 });

  await getButton(page, 'Back').click();
  for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.click();
  await captureScreen(page, 'report-options-error');
});

test('Locked report', async ({ page }) => {
  await openTodayWithNewAccount(page);
  await openProfileRow(page, 'Doctor report');
  await captureScreen(page, 'report-locked');
});
