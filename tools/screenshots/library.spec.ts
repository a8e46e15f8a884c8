import { test, type Page } from '@playwright/test';
import { noop } from 'es-toolkit';
import {
  getButton,
  getTab,
  openTodayWithNewAccount,
} from '../../test/acceptance/support/app-actions';
import { captureScreen, captureScreenAtSize, SMALL_PHONE } from './capture-screen';

const CONTENT_URL_PATTERN = '**/v1/content?*';
const PREMIUM = { entitlement: { kind: 'premium', source: 'subscription' } } as const;

async function openItem(page: Page, section: string, title: string): Promise<void> {
  await page.getByLabel('Search the Library').fill(title);
  await page.getByRole('radio', { name: section }).click();
  await getButton(page, new RegExp(`^${title}`)).click();
}

test('Library', async ({ page }) => {
  await openTodayWithNewAccount(page);
  await getTab(page, 'Library').click();
  await page.getByRole('radio', { name: 'Favourites' }).click();
  await captureScreen(page, 'library-no-favourites');

  await page.getByRole('radio', { name: 'Recipes' }).click();
  await page.getByRole('checkbox', { name: 'Save to favourites: Berry chia pot' }).click();
  await captureScreen(page, 'library');
  await captureScreenAtSize(page, 'library-small', SMALL_PHONE);

  await page.getByRole('radio', { name: 'Routines' }).click();
  await captureScreen(page, 'library-routines');

  await page.getByRole('radio', { name: 'Lessons' }).click();
  await captureScreen(page, 'library-lessons');

  await page.getByLabel('Search the Library').fill('salmon');
  await captureScreen(page, 'library-no-results');

  await getButton(page, 'Show recipes').click();
  await page.getByRole('checkbox', { name: 'Dinner' }).click();
  await captureScreen(page, 'library-search');

  await getButton(page, /^Miso salmon/).click();
  await captureScreen(page, 'library-recipe-locked');

  for (const { url, text, name } of [
    { url: '/routine/strong_ten', text: 'This routine comes with Premium', name: 'routine-locked' },
    { url: '/lesson/inositol', text: 'Lessons come with Path', name: 'lesson-locked' },
    { url: '/recipe/removed', text: "This isn't available", name: 'item-removed' },
  ]) {
    await page.goto(url);
    await page.getByText(text).waitFor();
    await captureScreen(page, `library-${name}`);
  }
});

test('Library before the first download', async ({ page }) => {
  await page.route(CONTENT_URL_PATTERN, (route) => route.abort());
  await openTodayWithNewAccount(page);
  await getTab(page, 'Library').click();
  await captureScreen(page, 'library-offline');

  await page.route(CONTENT_URL_PATTERN, (route) => route.fulfill({ status: 503 }));
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'library-error');

  await page.route(CONTENT_URL_PATTERN, noop);
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'library-loading');

  await page.goto('/recipe/berry_chia_pot');
  await page.getByRole('progressbar', { name: 'Loading' }).last().waitFor();
  await captureScreen(page, 'library-item-loading');
});

test('Recipe', async ({ page }) => {
  await openTodayWithNewAccount(page, PREMIUM);
  await getTab(page, 'Library').click();
  await openItem(page, 'Recipes', 'White bean shakshuka');
  await page.getByRole('checkbox', { name: /^Olive oil/ }).click();
  await captureScreen(page, 'library-recipe');
  await captureScreenAtSize(page, 'library-recipe-whole', { width: 320, height: 2600 });

  await getButton(page, 'Log this meal').click();
  await captureScreen(page, 'library-recipe-logged');
});

test('Lesson', async ({ page }) => {
  await openTodayWithNewAccount(page, PREMIUM);
  await getTab(page, 'Library').click();
  await openItem(page, 'Lessons', 'Why fibre helps');
  await captureScreen(page, 'library-lesson');
  await captureScreenAtSize(page, 'library-lesson-whole', { height: 2300 });
});

test('Routine', async ({ page }) => {
  await page.clock.install();
  await openTodayWithNewAccount(page);
  await getTab(page, 'Library').click();
  await openItem(page, 'Routines', 'Steady ten');
  await captureScreen(page, 'library-routine');
  await captureScreenAtSize(page, 'library-routine-small', SMALL_PHONE);

  await getButton(page, 'Start routine').click();
  await getButton(page, 'Pause').waitFor();
  await page.clock.fastForward('01:10');
  await captureScreen(page, 'library-timer');
  await captureScreenAtSize(page, 'library-timer-small', SMALL_PHONE);

  await page.clock.fastForward('00:34');
  await captureScreen(page, 'library-timer-rest');

  await getButton(page, 'Pause').click();
  await captureScreen(page, 'library-timer-paused');

  await getButton(page, 'Close').click();
  await captureScreen(page, 'library-timer-leave');

  await getButton(page, /^Finish and log/).click();
  await captureScreen(page, 'library-timer-finished');
});

test('Routine whose save fails', async ({ page }) => {
  await page.clock.install();
  await openTodayWithNewAccount(page);
  await page.goto('/?fault=save-failed');
  await getTab(page, 'Library').click();
  await openItem(page, 'Routines', 'Steady ten');
  await getButton(page, 'Start routine').click();
  await getButton(page, 'Pause').waitFor();
  await page.clock.fastForward('01:10');
  await getButton(page, 'Close').click();
  await getButton(page, /^Finish and log/).click();
  await page.getByText('Finished, but not logged yet').waitFor();
  await captureScreen(page, 'library-timer-save-failed');
});

test("Recipe that does not suit the user's diet", async ({ page }) => {
  await openTodayWithNewAccount(page, { ...PREMIUM, profile: { dietPreferences: ['vegan'] } });
  await page.goto('/recipe/menemen');
  await page.getByText(/^As written/).waitFor();
  await captureScreen(page, 'library-recipe-unsuited');
});

test('Routine whose steps are all skipped', async ({ page }) => {
  await openTodayWithNewAccount(page);
  await getTab(page, 'Library').click();
  await openItem(page, 'Routines', 'Steady ten');
  await getButton(page, 'Start routine').click();
  await getButton(page, 'Pause').click();
  while (await getButton(page, 'Next step').isVisible()) await getButton(page, 'Next step').click();
  await getButton(page, 'Finish').click();
  await page.getByText("That's the whole routine").waitFor();
  await captureScreen(page, 'library-timer-skipped');
});

test('Library search without a match in any section', async ({ page }) => {
  await openTodayWithNewAccount(page);
  await getTab(page, 'Library').click();
  await page.getByLabel('Search the Library').fill('xqzv');
  await page.getByText(/^Try an ingredient/).waitFor();
  await captureScreen(page, 'library-no-match');

  await page.getByRole('checkbox', { name: 'Breakfast' }).click();
  await getButton(page, 'Clear filters').waitFor();
  await captureScreen(page, 'library-no-match-filtered');
});
