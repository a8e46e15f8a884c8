import { test } from '@playwright/test';
import { getPastDate, type AccountOptions } from '../../test/acceptance/support/accounts';
import {
  disconnectNetwork,
  getButton,
  openToday,
  openTodayWithNewAccount,
} from '../../test/acceptance/support/app-actions';
import { buildPause, buildPeriod } from '../../test/factories';
import { captureScreen, captureScreenAtSize } from './capture-screen';

function buildPeriodsByAge(agesDays: number[]) {
  return agesDays.map((ageDays) => buildPeriod({ startDate: getPastDate(ageDays) }));
}

const RECORDS_BY_STATE: Record<string, AccountOptions['records']> = {
  'no-data': {},
  'on-period': { period: buildPeriodsByAge([2, 36, 72, 107]) },
  'still-bleeding': { period: buildPeriodsByAge([6, 40, 76, 111]) },
  follicular: { period: buildPeriodsByAge([16, 52, 90, 127]) },
  luteal: { period: buildPeriodsByAge([27, 61, 97, 132]) },
  due: { period: buildPeriodsByAge([37, 71, 109, 142]) },
  'longer-than-usual': { period: buildPeriodsByAge([95, 129, 181, 220]) },
  'own-range': { period: buildPeriodsByAge([40, 144, 252]) },
  'first-cycle': { period: buildPeriodsByAge([29]) },
  paused: { period: buildPeriodsByAge([90]), pause: [buildPause({ startDate: getPastDate(60) })] },
};

for (const [state, records] of Object.entries(RECORDS_BY_STATE)) {
  test(`Today with the cycle state ${state}`, async ({ page }) => {
    await openTodayWithNewAccount(page, { records });
    await captureScreen(page, `today-${state}`);
  });
}

test('Today with a history', async ({ page }) => {
  await openToday(page, 'free');
  await captureScreen(page, 'today');
  await captureScreenAtSize(page, 'today-whole', { height: 1700 });
  await captureScreenAtSize(page, 'today-small', { width: 320, height: 568 });

  await disconnectNetwork(page);
  await captureScreen(page, 'today-offline');
});

test('Cycle screen', async ({ page }) => {
  await openTodayWithNewAccount(page, {
    records: { period: buildPeriodsByAge([16, 52, 169, 207, 250, 290]) },
  });
  await getButton(page, /^Cycle day/).click();
  await captureScreenAtSize(page, 'cycle', { height: 1300 });

  await getButton(page, /^Add a pause/).click();
  await captureScreen(page, 'cycle-pause');
});
