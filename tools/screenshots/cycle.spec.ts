import { test, type Page } from '@playwright/test';
import { noop } from 'es-toolkit';
import { getPastDate, type AccountOptions } from '../../test/acceptance/support/accounts';
import {
  disconnectNetwork,
  getButton,
  openToday,
  openTodayWithNewAccount,
  pickDateOrTime,
  signIn,
} from '../../test/acceptance/support/app-actions';
import { buildPause, buildPeriod } from '../../test/factories';
import { captureScreen, captureScreenAtSize, SMALL_PHONE } from './capture-screen';

const VARIABLE_PROFILE = { cycleLengthDays: 35, isCycleLengthVariable: true };

/** Periods that started `agesDays` ago. Those older than two weeks lasted five days. */
function buildPeriodsByAge(agesDays: number[]) {
  return agesDays.map((ageDays) =>
    buildPeriod({
      startDate: getPastDate(ageDays),
      endDate: ageDays > 14 ? getPastDate(ageDays - 4) : null,
    }),
  );
}

function createHistory(
  agesDays: number[],
  profile: AccountOptions['profile'] = {},
): AccountOptions {
  return { profile, records: { period: buildPeriodsByAge(agesDays) } };
}

function createPausedHistory(endDate: string | null): AccountOptions {
  const pause = buildPause({ startDate: getPastDate(60), endDate });
  return { records: { period: buildPeriodsByAge([90, 125]), pause: [pause] } };
}

const LONG_BLEED = buildPeriod({ startDate: getPastDate(9), lastBleedingDate: getPastDate(1) });

/** Each state's account, and a text that Today shows once it has read that account. */
const STATES: Record<string, [AccountOptions, string]> = {
  'no-data': [{}, 'No period logged yet'],
  'on-period': [createHistory([2, 36, 72, 107]), 'On your period'],
  'still-bleeding': [createHistory([6, 40, 76, 111]), 'Still bleeding?'],
  'long-bleeding': [{ records: { period: [LONG_BLEED] } }, 'days of bleeding'],
  follicular: [createHistory([16, 52, 90, 127]), 'Likely follicular'],
  luteal: [createHistory([27, 61, 97, 132]), 'Likely luteal'],
  due: [createHistory([37, 71, 109, 142]), 'could start any day'],
  'longer-than-usual': [createHistory([95, 129, 181, 220]), 'days without a period'],
  'own-range': [createHistory([40, 144, 252]), 'Your cycles run'],
  'first-cycle': [createHistory([29], VARIABLE_PROFILE), 'A rough guide'],
  'first-cycle-long': [createHistory([65], VARIABLE_PROFILE), 'Still learning'],
  paused: [createPausedHistory(null), 'Predictions are paused'],
  'after-pause': [createPausedHistory(getPastDate(5)), 'Waiting for your next period'],
};

async function pickStartDate(page: Page, ageDays: number): Promise<void> {
  await getButton(page, /^Start date/).click();
  await pickDateOrTime(page, getPastDate(ageDays));
}

for (const [state, [accountOptions, readyText]] of Object.entries(STATES)) {
  test(`Today with the cycle state ${state}`, async ({ page }) => {
    await openTodayWithNewAccount(page, accountOptions);
    await page.getByText(readyText).waitFor();
    await captureScreen(page, `today-${state}`);
  });
}

test('Today with a history', async ({ page }) => {
  await openToday(page, 'free');
  await getButton(page, /^Cycle day/).waitFor();
  await captureScreen(page, 'today');
  await captureScreenAtSize(page, 'today-whole', { height: 1400 });
  await captureScreenAtSize(page, 'today-small', SMALL_PHONE);

  await disconnectNetwork(page);
  await captureScreen(page, 'today-offline');
});

test('Today during the first sync', async ({ page }) => {
  const firstPage = { outcomes: [], changes: [], cursor: 0, hasMoreChanges: true };
  // The route that is registered last runs first, so only the first request gets a response.
  await page.route('**/v1/sync', noop);
  await page.route('**/v1/sync', (route) => route.fulfill({ json: firstPage }), { times: 1 });
  await page.goto('/');
  await signIn(page, 'free');
  await page.getByText('Fetching your cycles').waitFor();
  await captureScreenAtSize(page, 'today-downloading', { height: 1100 });
});

test('Cycle screen', async ({ page }) => {
  await openTodayWithNewAccount(page, createHistory([16, 52, 169, 207, 250, 290]));
  await getButton(page, /^Cycle day/).click();
  await captureScreenAtSize(page, 'cycle', { height: 1300 });
  await captureScreenAtSize(page, 'cycle-small', SMALL_PHONE);

  await getButton(page, /^Cycle from .*36 days/).click();
  await captureScreen(page, 'period-edit');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Add a period').click();
  await pickStartDate(page, 14);
  await captureScreen(page, 'period-overlap');
  await pickStartDate(page, 10);
  await getButton(page, 'Save').click();
  await captureScreen(page, 'period-extension');
});

test('Cycle screen without periods', async ({ page }) => {
  await openTodayWithNewAccount(page, { profile: VARIABLE_PROFILE });
  await getButton(page, /^No period logged yet/).click();
  await captureScreen(page, 'cycle-empty');

  await getButton(page, /^Add a pause/).click();
  await captureScreen(page, 'cycle-pause');
});

test('Cycle screen during a pause', async ({ page }) => {
  await openTodayWithNewAccount(page, createPausedHistory(null));
  await getButton(page, /^Predictions are paused/).click();
  await captureScreen(page, 'cycle-paused');

  await getButton(page, /^Hormonal contraception, Since/).click();
  await captureScreen(page, 'cycle-pause-edit');
});

test('Period tab', async ({ page }) => {
  await openTodayWithNewAccount(page);
  await getButton(page, 'Log a period').click();
  await captureScreen(page, 'log-period');

  await pickStartDate(page, 3);
  await getButton(page, 'Save').click();
  await getButton(page, 'Log a period').click();
  await captureScreen(page, 'log-period-ongoing');
  await captureScreenAtSize(page, 'log-period-small', SMALL_PHONE);
});
