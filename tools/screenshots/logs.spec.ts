import { test, type Page } from '@playwright/test';
import { getPastDate, pushRecords } from '../../test/acceptance/support/accounts';
import {
  disconnectNetwork,
  getButton,
  getTab,
  openToday,
  openTodayWithNewAccount,
  reconnectNetwork,
} from '../../test/acceptance/support/app-actions';
import {
  buildCustomSymptom,
  buildPeriod,
  buildSupplement,
  buildSymptomEntry,
  buildWaterEntry,
  buildWeightEntry,
} from '../../test/factories';
import { captureScreen, captureScreenAtSize, SMALL_PHONE } from './capture-screen';

const LONG_NAME = 'Myo-inositol and D-chiro-inositol with folate, chromium and vitamin D3';

async function switchLogTab(page: Page, name: string): Promise<void> {
  await getTab(page, name).click();
  await getButton(page, 'Discard').click();
}

test('Log sheet', async ({ page }) => {
  await openToday(page, 'free');
  await getButton(page, 'Log a symptom').click();
  await page.getByRole('checkbox', { name: 'Bloating' }).click();
  await captureScreen(page, 'log-symptom');
  await captureScreenAtSize(page, 'log-symptom-small', SMALL_PHONE);

  await getButton(page, 'Add a note').click();
  await page.getByLabel('Anything to remember?').fill('Worse after lunch');
  await captureScreen(page, 'log-note');
  await getButton(page, 'Done').click();

  await getTab(page, 'Weight').click();
  await captureScreen(page, 'log-discard');
  await getButton(page, 'Discard').click();
  await captureScreen(page, 'log-weight');
  await page.getByLabel('Weight in kg').fill('400');
  await captureScreen(page, 'log-weight-error');

  await switchLogTab(page, 'Water');
  await getButton(page, '250 ml more').click();
  await captureScreen(page, 'log-water');

  await switchLogTab(page, 'Supplement');
  await page.getByLabel('Supplement or medicine').fill('Magnesium');
  await page.getByRole('switch', { name: 'Add to my list' }).click();
  await captureScreen(page, 'log-supplement');

  await switchLogTab(page, 'Movement');
  await page.getByRole('radio', { name: 'Yoga' }).click();
  await page.getByRole('radio', { name: '30 min' }).click();
  await captureScreen(page, 'log-movement');
});

test('History', async ({ page }) => {
  await openToday(page, 'free');
  await getTab(page, 'History').click();
  await getButton(page, /, Today,.* Other log$/).waitFor();
  await captureScreen(page, 'history');
  await captureScreenAtSize(page, 'history-small', SMALL_PHONE);

  await getButton(page, 'Previous month').click();
  await page.getByRole('radio', { name: 'Symptoms' }).click();
  await captureScreen(page, 'history-partly-locked');
  await getButton(page, /^(Fatigue|Bloating|Cravings|Acne),/)
    .first()
    .click();
  await captureScreen(page, 'log-edit-symptom');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Previous month').click();
  await captureScreen(page, 'history-locked');
  await getButton(page, /Choose a month$/).click();
  await captureScreen(page, 'history-month-picker');
});

test('History of a Premium member', async ({ page }) => {
  await openToday(page, 'premium');
  await getTab(page, 'History').click();
  await getButton(page, 'Previous month').click();
  await getButton(page, /^Water, .* drinks$/)
    .first()
    .click();
  await captureScreenAtSize(page, 'history-premium', { height: 1500 });
});

test('Empty lists', async ({ page }) => {
  await openTodayWithNewAccount(page);
  await getTab(page, 'History').click();
  await captureScreen(page, 'history-empty');

  await getButton(page, 'Previous month').click();
  await captureScreen(page, 'history-empty-month');

  await page.goto('/supplements');
  await getButton(page, 'Add to your list').waitFor();
  await captureScreen(page, 'supplements-empty');

  await page.goto(`/log?tab=weight&recordId=${crypto.randomUUID()}`);
  await page.getByText('no longer here').waitFor();
  await captureScreen(page, 'log-entry-missing');
});

test('A past day with doses to tick off', async ({ page }) => {
  await page.clock.setSystemTime('2026-06-15T09:00:00Z');
  await openTodayWithNewAccount(page, {
    records: {
      supplement: [buildSupplement(), buildSupplement({ name: 'Metformin', dose: '500 mg' })],
      period: [buildPeriod({ startDate: '2026-06-03', endDate: '2026-06-09' })],
      logEntry: [buildSymptomEntry({ localDate: '2026-06-14' })],
    },
  });
  await getTab(page, 'History').click();
  await getButton(page, / 14 June, Symptom$/).click();
  await page.getByRole('checkbox', { name: 'Inositol, Morning' }).click();
  await page.getByRole('checkbox', { name: 'Metformin, Morning' }).click();
  await captureScreenAtSize(page, 'history-past-day', { height: 1100 });

  await getButton(page, /^Add to .* 14 June$/).click();
  await captureScreen(page, 'log-symptom-again');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Next month').click();
  await captureScreen(page, 'history-future');
});

test('Long names and hidden weight on a small phone', async ({ page }) => {
  const localDate = getPastDate(1);
  await page.setViewportSize({ width: 320, height: 844 });
  await openTodayWithNewAccount(page, {
    profile: { hideWeight: true, volumeUnit: 'fl_oz' },
    records: {
      supplement: [
        buildSupplement({ name: LONG_NAME, timesOfDay: ['morning', 'midday', 'bedtime'] }),
        buildSupplement({ name: 'Ibuprofen', dose: '', timesOfDay: [] }),
      ],
      customSymptom: [buildCustomSymptom({ name: LONG_NAME })],
      logEntry: [
        buildWeightEntry({ localDate }),
        buildSymptomEntry({ localDate, symptomKey: `custom:${LONG_NAME}`, note: LONG_NAME }),
      ],
    },
  });
  await getButton(page, 'Log a dose of Ibuprofen').click();
  await captureScreenAtSize(page, 'logs-today-small', { height: 1500 });

  await getButton(page, 'Log a symptom').click();
  await page.getByRole('checkbox', { name: LONG_NAME, exact: true }).click();
  await captureScreen(page, 'log-symptom-long');
  await getButton(page, 'Add your own').click();
  await captureScreen(page, 'log-custom-symptom');

  await page.goto('/log?tab=weight');
  await page.getByLabel('Weight in kg').waitFor();
  await captureScreen(page, 'log-weight-hidden');

  await page.goto('/supplements');
  await getButton(page, /^Ibuprofen/).waitFor();
  await captureScreen(page, 'supplements');
  await getButton(page, /^Ibuprofen/).click();
  await captureScreen(page, 'supplements-edit');
});

test('Rejected entry', async ({ page }) => {
  const account = await openTodayWithNewAccount(page);
  await disconnectNetwork(page);
  await getButton(page, 'Add 250 ml of water').click();
  await pushRecords(account, {
    logEntry: [buildWaterEntry({ loggedAt: Date.now(), volumeMl: 9900 })],
  });
  await reconnectNetwork(page);
  await getButton(page, 'Review').click();
  await captureScreen(page, 'unsynced');

  await getButton(page, 'Edit: Water').click();
  await captureScreen(page, 'unsynced-edit');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Discard: Water').click();
  await captureScreen(page, 'unsynced-empty');
});
