/// <reference lib="dom" />
import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { openTodayWithNewAccount } from './support/app-actions';
import { listDataStops } from './tour/data-stops';
import { MEMBER_SECTIONS } from './tour/member-sections';
import { NEWCOMER_STOPS } from './tour/newcomer-stops';
import { openTourAccount } from './tour/tour-account';
import { getVisibleText, visitStops, type TourStop } from './tour/tour-stop';

const SECTION_TIMEOUT_MS = 10 * 60_000;
const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = ['button', 'link', 'checkbox', 'radio', 'switch', 'tab']
  .map((role) => `[role="${role}"]`)
  .concat('button', 'input', 'textarea')
  .join();

// The app has no frames, so axe can run in the page instead of opening another for each analysis.
function createAxe(page: Page): AxeBuilder {
  return new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
}

async function listSeriousFindings(axe: AxeBuilder): Promise<string[]> {
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Skips the focus markers inside a chart, since a tap anywhere on it selects the nearest one. */
function listSmallTargets(page: Page): Promise<string[]> {
  return page.evaluate(
    ({ selector, minSize }) =>
      [...document.querySelectorAll<HTMLElement>(selector)]
        .filter((control) => control.checkVisibility() && !control.closest('[role="figure"]'))
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map((control) => `${control.ariaLabel}: ${control.offsetWidth}x${control.offsetHeight}`),
    { selector: CONTROL_SELECTOR, minSize: MIN_TARGET_SIZE },
  );
}

/** Returns the words that their box splits across lines. Longer words, such as IDs, may split. */
function listSplitWords(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const splitWords: string[] = [];
    const range = document.createRange();
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node !== null; node = walker.nextNode()) {
      for (const { 0: word, index } of node.textContent?.matchAll(/(?<=^|\s)[a-z]{2,20}\b/gi) ??
        []) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        if (range.getClientRects().length > 1) splitWords.push(word);
      }
    }
    return splitWords;
  });
}

/** Returns once the stop has rendered again, which changes the colour of every text. */
async function switchScheme(page: Page, stop: TourStop, scheme: 'light' | 'dark'): Promise<void> {
  const text = getVisibleText(page, stop.readyText);
  const previousColor = await text.evaluate((element) => getComputedStyle(element).color);
  await page.emulateMedia({ colorScheme: scheme });
  await expect(text).not.toHaveCSS('color', previousColor);
}

/** Soft assertions, so that one run reports every stop. Only contrast depends on the scheme. */
async function auditStop(page: Page, stop: TourStop): Promise<void> {
  expect.soft(await listSmallTargets(page), `${stop.name}: small targets`).toEqual([]);
  expect.soft(await listSplitWords(page), `${stop.name}: split words`).toEqual([]);
  expect.soft(await listSeriousFindings(createAxe(page)), `${stop.name}: light`).toEqual([]);
  await switchScheme(page, stop, 'dark');
  const contrastAxe = createAxe(page).withRules('color-contrast');
  expect.soft(await listSeriousFindings(contrastAxe), `${stop.name}: dark`).toEqual([]);
  await switchScheme(page, stop, 'light');
}

test.describe('on a 320 pt phone, targets are 44 pt, words are whole and axe finds nothing serious in', () => {
  test.describe.configure({ timeout: SECTION_TIMEOUT_MS });
  test.use({ viewport: { width: 320, height: 568 }, colorScheme: 'light' });

  test('Sign-in, Onboarding and a free account', async ({ page }) => {
    await visitStops(page, NEWCOMER_STOPS, (stop) => auditStop(page, stop));
  });

  test('rejected entries, imports, health data and the app lock', async ({ page }) => {
    const account = await openTodayWithNewAccount(page);

    await visitStops(page, listDataStops(account), (stop) => auditStop(page, stop));
  });

  for (const [sectionName, stops] of Object.entries(MEMBER_SECTIONS)) {
    test(sectionName, async ({ page }) => {
      await openTourAccount(page);

      await visitStops(page, stops, (stop) => auditStop(page, stop));
    });
  }
});
