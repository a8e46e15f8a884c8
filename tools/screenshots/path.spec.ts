import { addDays, type PathPlan } from '@pcos/core';
import { test, type Page } from '@playwright/test';
import { noop } from 'es-toolkit';
import {
  getPastDate,
  pushRecords,
  queryDatabase,
  type AccountOptions,
  type TestAccount,
} from '../../test/acceptance/support/accounts';
import {
  getButton,
  getTab,
  openToday,
  openTodayWithNewAccount,
} from '../../test/acceptance/support/app-actions';
import {
  generateServerPlan,
  PATH_ENTITLEMENT as entitlement,
} from '../../test/acceptance/support/plans';
import { buildPause, buildPeriod, buildWeightEntry } from '../../test/factories';
import { buildPathTask, buildPlanPreferences } from '../../test/path-factories';
import { captureScreen, captureScreenAtSize, SMALL_PHONE } from './capture-screen';

const CONTENT_URL_PATTERN = '**/v1/content?*';

function generatePlanByAge(ageDays: number, overrides: Partial<PathPlan> = {}): Promise<PathPlan> {
  return generateServerPlan({ startDate: getPastDate(ageDays), ...overrides });
}

async function openPath(page: Page, options: AccountOptions): Promise<TestAccount> {
  const account = await openTodayWithNewAccount(page, options);
  await getTab(page, 'Path').click();
  return account;
}

test('Path of the demo account', async ({ page }) => {
  await openToday(page, 'premium');
  await page.getByText('Bringing your history').waitFor({ state: 'hidden' });
  await page.getByRole('checkbox', { name: /^Action/ }).click();
  await captureScreen(page, 'path-on-today');
  await getTab(page, 'Path').click();
  await page.getByRole('figure').waitFor();
  await captureScreen(page, 'path');
  await getButton(page, 'Log breakfast').click();
  await captureScreenAtSize(page, 'path-whole', { height: 2150 });
  await captureScreenAtSize(page, 'path-small', { width: 320, height: 2150 });

  await getButton(page, /, Action/)
    .last()
    .click();
  await captureScreen(page, 'path-action');
  await getButton(page, 'Close').click();
  await getButton(page, 'Swap dinner').click();
  await captureScreen(page, 'path-swap');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Shopping list').click();
  await page.getByRole('checkbox', { name: /^Garlic/ }).click();
  await page.getByRole('checkbox', { name: /^Garlic/, checked: true }).waitFor();
  await captureScreenAtSize(page, 'path-shopping', { height: 2050 });
  await captureScreenAtSize(page, 'path-shopping-small', SMALL_PHONE);
  await getButton(page, 'Back').click();
  await getButton(page, 'Your plan').click();
  await captureScreen(page, 'path-plan');
  await getButton(page, /^Change time/).click();
  await captureScreen(page, 'path-adjust');
  await page.getByRole('radio', { name: /^15 minutes/ }).click();
  await getButton(page, 'Back').click();
  await captureScreen(page, 'path-adjust-discard');
});

test('Path set-up', async ({ page }) => {
  await openPath(page, { entitlement, profile: { dietPreferences: ['vegan', 'gluten_free'] } });
  await getButton(page, 'Set up my Path').waitFor();
  await captureScreen(page, 'path-empty');
  await getButton(page, 'Set up my Path').click();
  await page.getByRole('radio', { name: /^Yes/ }).click();
  await captureScreen(page, 'path-setup-food-concern');
  await page.getByRole('radio', { name: 'No', exact: true }).click();
  await getButton(page, 'Continue').click();
  await page.getByRole('radio', { name: 'Energy' }).click();
  await getButton(page, 'Continue').click();
  await page.getByRole('radio', { name: /^3/ }).click();
  await captureScreen(page, 'path-setup-rating');
  await getButton(page, 'Back').click();
  await page.getByRole('radio', { name: 'Weight' }).click();
  await captureScreen(page, 'path-setup-goal');
  await getButton(page, 'Continue').click();
  await page.getByLabel('Age', { exact: true }).fill('31');
  await page.getByLabel('Height').fill('168');
  await page.getByLabel('Current weight').fill('52');
  await captureScreen(page, 'path-setup-body');
  await page.getByLabel('Current weight').fill('86');
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'path-setup-time');
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'path-setup-foods');
  await page.getByRole('checkbox', { name: 'Onion and garlic' }).click();
  await captureScreenAtSize(page, 'path-setup-shortage', SMALL_PHONE);
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'path-setup-aim');
  await getButton(page, 'Start my Path').click();
  await getButton(page, 'Your plan').waitFor();
  await captureScreenAtSize(page, 'path-shortage', { height: 1400 });
});

test('Path set-up that replaces a plan', async ({ page }) => {
  await openPath(page, { entitlement, records: { pathPlan: [await generatePlanByAge(9)] } });
  await getButton(page, 'Your plan').click();
  await getButton(page, /^Start a new plan/).click();
  await getButton(page, 'Continue').click();
  await page.getByRole('radio', { name: 'Energy' }).click();
  await getButton(page, 'Continue').click();
  await page.getByRole('radio', { name: /^3/ }).click();
  for (let stepIndex = 0; stepIndex < 3; stepIndex += 1) await getButton(page, 'Continue').click();
  await page.getByText(/^This replaces your current plan/).waitFor();
  await captureScreen(page, 'path-setup-replace');
});

test('Path without access', async ({ page }) => {
  await openPath(page, {});
  await captureScreen(page, 'path-locked');
  await captureScreenAtSize(page, 'path-locked-small', SMALL_PHONE);
});

test('Path before its content is downloaded', async ({ page }) => {
  await page.route(CONTENT_URL_PATTERN, (route) => route.abort('internetdisconnected'));
  await openPath(page, { entitlement });
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'path-offline');

  await page.route(CONTENT_URL_PATTERN, (route) => route.fulfill({ status: 503 }));
  await getButton(page, 'Retry').click();
  await page.getByText("Couldn't download this").waitFor();
  await captureScreen(page, 'path-error');

  await page.route(CONTENT_URL_PATTERN, noop);
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'path-loading');
});

test('Path on its first day, and after expiry', async ({ page }) => {
  const generatedPlan = await generatePlanByAge(0);
  const weeks = generatedPlan.weeks.map((week) => ({
    ...week,
    menu: { ...week.menu, breakfast: ['menemen', 'berry_chia_pot'] },
    days: week.days.map((day) => ({ ...day, actionId: 'evening_check_in' })),
  }));
  const records = { pathPlan: [{ ...generatedPlan, weeks }] };
  const { session } = await openPath(page, { entitlement, records });
  await getButton(page, 'Swap workout').last().click();
  await captureScreen(page, 'path-swap-workout');
  await getButton(page, 'Cancel').click();
  await getButton(page, /, Action/)
    .last()
    .click();
  await captureScreen(page, 'path-action-link');
  await getButton(page, 'Close').click();
  await page
    .getByRole('checkbox', { name: /^Workout/ })
    .last()
    .click();
  await captureScreenAtSize(page, 'path-first-day', { height: 1500 });

  const sql = "update entitlements set status = 'expired' where user_id = $1";
  await queryDatabase(sql, [session.userId]);
  await page.reload();
  await page.getByText('Your plan is saved').waitFor();
  await captureScreen(page, 'path-expired');
});

test('Path with few recipes, and with none', async ({ page }) => {
  const preferences = buildPlanPreferences({ avoidedFoods: ['onion_and_garlic'] });
  const plan = await generatePlanByAge(0, { preferences });
  // With empty menus, the few suitable dinners fill the first days.
  const weeks = plan.weeks.map((week) => ({ ...week, menu: { ...week.menu, dinner: [] } }));
  const records = { pathPlan: [{ ...plan, weeks }] };
  const profile = { dietPreferences: ['vegan' as const, 'gluten_free' as const] };
  const account = await openPath(page, { entitlement, profile, records });
  await getButton(page, 'Swap dinner').click();
  await captureScreen(page, 'path-swap-empty');

  const emptyPlan = { ...plan, preferences: { ...preferences, cookingMinutes: 1 } };
  await pushRecords(account, { pathPlan: [emptyPlan] });
  await page.reload();
  await page.getByText(/snack recipe fits/).waitFor();
  await captureScreenAtSize(page, 'path-no-recipes', { height: 1400 });
  await getButton(page, 'Shopping list').click();
  await captureScreen(page, 'path-shopping-empty');
});

test('Path with a cycle goal', async ({ page }) => {
  const plan = await generatePlanByAge(58, {
    goal: 'cycle_regularity',
    startValue: 52,
    targetValue: 46,
  });
  const period = [6, 50, 99, 152, 207].map((age) => buildPeriod({ startDate: getPastDate(age) }));
  await openPath(page, { entitlement, records: { pathPlan: [plan], period } });
  await page.getByRole('figure').waitFor();
  await captureScreen(page, 'path-cycle');
});

test('Path with a weight goal during a pregnancy', async ({ page }) => {
  const preferences = buildPlanPreferences({ dailyMinutes: 15 });
  const plan = await generatePlanByAge(9, {
    goal: 'weight',
    startValue: 86,
    targetValue: 83,
    preferences,
  });
  const pause = [buildPause({ reason: 'pregnancy', startDate: getPastDate(2) })];
  await openPath(page, { entitlement, records: { pathPlan: [plan], pause } });
  await getButton(page, 'Your plan').waitFor();
  await captureScreen(page, 'path-weight-hidden');
});

test('a completed Path', async ({ page }) => {
  const plan = await generatePlanByAge(86, { goal: 'weight', startValue: 86, targetValue: 83 });
  const logEntry = [86, 85.9, 85.2, 85.5, 84.8, 84.9, 84.1, 84.3].map((weightKg, index) =>
    buildWeightEntry({ weightKg, localDate: addDays(plan.startDate, index * 11) }),
  );
  const pathTask = plan.weeks
    .flatMap((week) => week.days)
    .flatMap((day, index) =>
      (['lesson', 'workout', 'action'] as const).flatMap((slot) => {
        const contentId = day[`${slot}Id`];
        if (contentId === null || index % 4 === 3) return [];
        return buildPathTask({ slot, contentId, localDate: addDays(plan.startDate, index) });
      }),
    );
  await openPath(page, { entitlement, records: { pathPlan: [plan], logEntry, pathTask } });
  await page.getByRole('figure').waitFor();
  await captureScreen(page, 'path-complete');
});
