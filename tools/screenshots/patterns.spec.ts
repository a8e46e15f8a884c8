import { test, type Page } from '@playwright/test';
import { noop, range } from 'es-toolkit';
import { getPastDate } from '../../test/acceptance/support/accounts';
import {
  disconnectNetwork,
  getButton,
  getTab,
  openToday,
  openTodayWithNewAccount,
} from '../../test/acceptance/support/app-actions';
import {
  buildNoSymptomsEntry,
  buildPeriod,
  buildSymptomEntry,
  buildWeightEntry,
} from '../../test/factories';
import { captureScreen, captureScreenAtSize } from './capture-screen';

const WHOLE_SCREEN = { height: 2100 };
const PREMIUM = { entitlement: { kind: 'premium', source: 'subscription' } } as const;
const DISCOVERIES_URL = '**/v1/discoveries';

async function openPatterns(page: Page, accountName: string): Promise<void> {
  await openToday(page, accountName);
  await getTab(page, 'Patterns').click();
  await getButton(page, /more discoveries/).waitFor();
  await page.getByRole('figure', { name: /^Weight/ }).waitFor({ timeout: 60_000 });
}

test('Patterns of a member', async ({ page }) => {
  await openPatterns(page, 'premium');
  await captureScreen(page, 'patterns');
  await captureScreenAtSize(page, 'patterns-whole', WHOLE_SCREEN);
  await captureScreenAtSize(page, 'patterns-small', { ...WHOLE_SCREEN, width: 320 });

  await page.getByRole('figure', { name: /^Weight/ }).click();
  await captureScreen(page, 'patterns-tooltip');

  await getButton(page, /^You logged/).click();
  await captureScreenAtSize(page, 'patterns-evidence', { height: 1250 });
  await getButton(page, 'Done').click();

  await getButton(page, /more discoveries/).click();
  await captureScreenAtSize(page, 'patterns-discoveries', { height: 3000 });
  await getButton(page, /^You averaged .* of sleep/).click();
  await captureScreen(page, 'patterns-average');
  await getButton(page, 'Done').click();
  await getButton(page, /most logged symptom/).click();
  await captureScreen(page, 'patterns-fact');
  await getButton(page, 'Done').click();
  await getButton(page, 'Back').click();

  await getButton(page, /^Body insights/).click();
  await page.getByText('Cycle to cycle').waitFor();
  await captureScreenAtSize(page, 'patterns-insights', { height: 2400 });
  await page.getByText('Fatigue', { exact: true }).last().click({ force: true });
  await captureScreenAtSize(page, 'patterns-insights-small', { width: 320, height: 2400 });
});

test('Patterns of a free user', async ({ page }) => {
  await openPatterns(page, 'free');
  await captureScreenAtSize(page, 'patterns-free', WHOLE_SCREEN);
  await getButton(page, /^Time range/).click();
  await captureScreen(page, 'patterns-range');
  await page.goto('/insights');
  await page.getByText('Body insights come with Premium').waitFor();
  await captureScreen(page, 'patterns-insights-locked');
});

test('Patterns without enough data', async ({ page }) => {
  const logEntry = [0, 1].map((age) => buildNoSymptomsEntry({ localDate: getPastDate(age) }));
  await openTodayWithNewAccount(page, { records: { logEntry } });
  await page.route(DISCOVERIES_URL, (route) => route.fulfill({ status: 503 }));
  await getTab(page, 'Patterns').click();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'patterns-error');

  await page.route(DISCOVERIES_URL, noop);
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'patterns-loading');

  await page.unroute(DISCOVERIES_URL);
  await page.reload();
  await page.getByText(/^Discoveries start/).waitFor();
  await captureScreenAtSize(page, 'patterns-empty', { height: 1250 });
});

test('Discoveries and Body insights without data', async ({ page }) => {
  await openTodayWithNewAccount(page, PREMIUM);
  await page.route(DISCOVERIES_URL, (route) => route.fulfill({ status: 503 }));
  await page.goto('/discoveries');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'patterns-discoveries-error');

  await page.unroute(DISCOVERIES_URL);
  await getButton(page, 'Retry').click();
  await page.getByText('No discoveries yet').waitFor();
  await captureScreen(page, 'patterns-discoveries-empty');

  await page.goto('/insights');
  await page.getByText('Cycle to cycle').waitFor();
  await captureScreenAtSize(page, 'patterns-insights-empty', { height: 1000 });
});

test('Discoveries offline', async ({ page }) => {
  await openTodayWithNewAccount(page, PREMIUM);
  await disconnectNetwork(page);
  await page.goto('/discoveries');
  await page.getByText("You're offline").waitFor();
  await captureScreen(page, 'patterns-discoveries-offline');
});

test('Patterns of a steady weight', async ({ page }) => {
  const logEntry = [70.2, 70.2, 70.1].map((weightKg, index) =>
    buildWeightEntry({ weightKg, localDate: getPastDate(index * 3) }),
  );
  await openTodayWithNewAccount(page, { records: { logEntry } });
  await getTab(page, 'Patterns').click();
  await page.getByRole('figure', { name: /^Weight/ }).waitFor();
  await captureScreenAtSize(page, 'patterns-steady-weight', { height: 1250 });
});

test('Patterns of a new member with no cycle phase', async ({ page }) => {
  const logEntry = range(17).map((age) => {
    const localDate = getPastDate(age);
    return age % 3 === 0 ? buildNoSymptomsEntry({ localDate }) : buildSymptomEntry({ localDate });
  });
  await openTodayWithNewAccount(page, { ...PREMIUM, records: { logEntry } });
  await getTab(page, 'Patterns').click();
  await getButton(page, /more discover/).waitFor();
  await captureScreen(page, 'patterns-weeks');

  await getButton(page, /more discover/).click();
  await captureScreen(page, 'patterns-discoveries-no-links');
});

test('Patterns offline, in a long cycle, with a long symptom name', async ({ page }) => {
  const symptomKey = 'custom:Sore, dark hairs along my chin and jawline';
  const logEntry = range(1, 13).map((age) => {
    const localDate = getPastDate(age);
    return age % 3 === 0
      ? buildNoSymptomsEntry({ localDate })
      : buildSymptomEntry({ localDate, symptomKey });
  });
  const period = [230, 120, 10].map((age) => buildPeriod({ startDate: getPastDate(age) }));
  await openTodayWithNewAccount(page, { records: { logEntry, period } });
  await disconnectNetwork(page);
  await getTab(page, 'Patterns').click();
  await page.getByText(/back online/).waitFor();
  await captureScreenAtSize(page, 'patterns-offline', { height: 1250 });
});
