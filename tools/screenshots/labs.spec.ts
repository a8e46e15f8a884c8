import { test } from '@playwright/test';
import { getPastDate } from '../../test/acceptance/support/accounts';
import {
  getButton,
  openTodayWithNewAccount,
  pickDateOrTime,
} from '../../test/acceptance/support/app-actions';
import { buildLabResult } from '../../test/factories';
import { captureScreen, captureScreenAtSize, SMALL_PHONE } from './capture-screen';

test('A first lab result', async ({ page }) => {
  await openTodayWithNewAccount(page);
  await getButton(page, 'Profile').click();
  await getButton(page, /^Lab results/).click();
  await captureScreen(page, 'labs-empty');

  await getButton(page, 'Add a result').click();
  await getButton(page, 'Save').click();
  await captureScreen(page, 'labs-form-error');

  await page.getByRole('radio', { name: 'HbA1c' }).click();
  await page.getByLabel('Result', { exact: true }).fill('36');
  await page.getByRole('radio', { name: 'mmol/mol' }).click();
  await captureScreen(page, 'labs-form');
  await captureScreenAtSize(page, 'labs-form-small', SMALL_PHONE);

  await getButton(page, 'Save and add another').click();
  await page.getByText('HbA1c saved').waitFor();
  await getButton(page, /^Date of the test/).click();
  await pickDateOrTime(page, getPastDate(45));
  await captureScreen(page, 'labs-form-next');
});

test('Recent and locked lab results', async ({ page }) => {
  const localDate = getPastDate(6);
  const lockedResult = buildLabResult({ localDate: getPastDate(180) });
  const labResult = [
    buildLabResult({ localDate }),
    buildLabResult({
      localDate,
      testName: 'Total testosterone',
      value: '2.1',
      unit: 'nmol/L',
      referenceRange: '0.3 to 1.7',
      note: 'Fasting, cycle day 4',
    }),
    lockedResult,
  ];
  await openTodayWithNewAccount(page, { records: { labResult } });
  await getButton(page, 'Profile').click();
  await getButton(page, /^Lab results/).click();
  await captureScreen(page, 'labs');

  await getButton(page, /^Total testosterone/).click();
  await captureScreen(page, 'labs-edit');

  await page.goto(`/lab-result?recordId=${lockedResult.id}`);
  await getButton(page, 'See plans').waitFor();
  await captureScreen(page, 'labs-locked');
});
