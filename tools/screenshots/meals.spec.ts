import { type DetectedItem, type MealAnalysis, type MealItem } from '@pcos/core';
import { expect, test, type Page } from '@playwright/test';
import type { AccountOptions } from '../../test/acceptance/support/accounts';
import { getPastDate } from '../../test/acceptance/support/accounts';
import {
  disconnectNetwork,
  getButton,
  openTodayWithNewAccount,
} from '../../test/acceptance/support/app-actions';
import {
  choosePhoto,
  createFoodPhoto,
  replaceAnalyses,
  searchFood,
} from '../../test/acceptance/support/meal-actions';
import { buildCustomFood, buildDetectedItem, buildMeal, buildMealItem } from '../../test/factories';
import { captureScreen, captureScreenAtSize } from './capture-screen';

const PAELLA = { name: 'Paella', foodId: 'paella', portionG: 350, calories: 560, carbsG: 68 };
const SALAD = { name: 'Green salad', foodId: 'green_salad', portionG: 80, calories: 20, fibreG: 2 };
const SMALL_PHONE = { width: 320, height: 568 };
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const LONG_NAME = "Grandmother's slow-cooked aubergine and chickpea tagine with preserved lemons";

function buildItems(...names: string[]): MealItem[] {
  return names.map((name) => buildMealItem({ name, proteinG: 14, fibreG: 4.5, carbsG: 30 }));
}

function buildDish(overrides: Partial<DetectedItem> = {}): DetectedItem {
  const alternativeFoodIds = ['risotto', 'biryani', 'fried_rice', 'shakshuka'];
  return buildDetectedItem({
    ...PAELLA,
    proteinG: 24,
    fibreG: 8,
    alternativeFoodIds,
    ...overrides,
  });
}

function buildPlate(): DetectedItem[] {
  const alternativeFoodIds = ['leafy_greens', 'broccoli'];
  return [buildDish(), buildDetectedItem({ ...SALAD, proteinG: 1, fatG: 0, alternativeFoodIds })];
}

function buildRecords() {
  const meal = [
    buildMeal({ localDate: getPastDate(1), items: buildItems('Porridge', 'Blueberries') }),
    buildMeal({ localDate: getPastDate(2), items: buildItems('Chicken curry', 'Brown rice') }),
    buildMeal({ localDate: getPastDate(3), items: buildItems(LONG_NAME, 'Brown rice') }),
  ];
  return { meal, customFood: [buildCustomFood()] };
}

async function openCapture(page: Page, options?: AccountOptions): Promise<void> {
  await openTodayWithNewAccount(page, options);
  await getButton(page, 'Log a meal').click();
}

async function openPhotoReview(
  page: Page,
  analysis: Partial<MealAnalysis>,
  options?: AccountOptions,
): Promise<void> {
  await openCapture(page, options);
  await replaceAnalyses(page, analysis);
  await choosePhoto(page, await createFoodPhoto());
  await expect(page.getByRole('heading', { name: 'Review meal' })).toBeVisible();
}

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('meal capture and search', async ({ page }) => {
  await openCapture(page, { records: buildRecords() });
  await expect(getButton(page, 'Take photo')).toBeEnabled();
  await captureScreen(page, 'meal-capture');
  await captureScreenAtSize(page, 'meal-capture-small', SMALL_PHONE);

  await getButton(page, 'Search foods').click();
  await captureScreen(page, 'meal-search-suggestions');
  await getButton(page, 'Edit Overnight oats').click();
  await captureScreen(page, 'meal-custom-food');
  await getButton(page, 'Cancel').click();
  await page.getByLabel('Food or dish').fill('chiken');
  await expect(page.getByText('Foods', { exact: true })).toBeVisible();
  await captureScreen(page, 'meal-search-results');
  await captureScreenAtSize(page, 'meal-search-small', SMALL_PHONE);
  await page.getByLabel('Food or dish').fill('xqzv');
  await expect(page.getByText('No foods found')).toBeVisible();
  await captureScreen(page, 'meal-search-empty');

  await searchFood(page, 'Chicken curry');
  await getButton(page, 'Add a food').click();
  await getButton(page, 'Type nutrients').last().click();
  await page.getByLabel('Name').fill(LONG_NAME);
  await page.getByLabel('Protein', { exact: true }).fill('9000');
  await captureScreen(page, 'meal-typed-nutrients');
  await getButton(page, 'Cancel').click();
  await captureScreen(page, 'meal-typed-nutrients-discard');
  await getButton(page, 'Keep editing').click();
  await page.getByLabel('Protein', { exact: true }).fill('12');
  await getButton(page, 'Add to meal').click();
  await captureScreenAtSize(page, 'meal-review-long-name', { width: 320, height: 1100 });
});

test('meal review', async ({ page }) => {
  await openPhotoReview(page, { items: [buildDish()] });
  await expect(getButton(page, 'Edit Paella')).toBeVisible();
  await captureScreen(page, 'meal-review');
  await captureScreenAtSize(page, 'meal-review-small', SMALL_PHONE);

  await getButton(page, 'About our rule of thumb').click();
  await captureScreen(page, 'meal-score-rules');
  await getButton(page, 'Done').click();
  await getButton(page, /^Show the whole photo/).click();
  await captureScreen(page, 'meal-photo-areas');
  await getButton(page, 'Edit Paella').click();
  await captureScreen(page, 'meal-edit-food');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();
  await captureScreen(page, 'meal-keep-draft');
});

test('meal review of a plate', async ({ page }) => {
  await openPhotoReview(page, { items: buildPlate() });
  await expect(page.getByText("What's on your plate?")).toBeVisible();
  await captureScreen(page, 'meal-review-plate');
  await captureScreenAtSize(page, 'meal-review-whole', { height: 1400 });
});

test('meal review when the analyser is unsure', async ({ page }) => {
  const records = buildRecords();
  const items = [buildDish({ isConfident: false })];
  await openPhotoReview(page, { items, similarMealId: records.meal[1]?.id }, { records });
  await expect(page.getByText('Which is it?')).toBeVisible();
  await captureScreen(page, 'meal-review-unsure');
});

test('meal analysis in progress and offline', async ({ page }) => {
  await openPhotoReview(page, { status: 'analysing', items: [] });
  await captureScreen(page, 'meal-analysing');
  await disconnectNetwork(page);
  await expect(page.getByText('Saved, pending analysis')).toBeVisible();
  await captureScreen(page, 'meal-pending');
  await getButton(page, 'Done').click();
  await getButton(page, 'Log a meal').click();
  await captureScreen(page, 'meal-capture-offline');
  await getButton(page, 'Search foods').click();
  await captureScreen(page, 'meal-search-first');
});

test('meal analysis that failed', async ({ page }) => {
  await openPhotoReview(page, { status: 'failed', failureReason: 'timeout', items: [] });
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'meal-failed');
});

test('meal analysis that found no food', async ({ page }) => {
  await openPhotoReview(page, { status: 'failed', failureReason: 'no_food', items: [] });
  await expect(page.getByText("We couldn't spot any food")).toBeVisible();
  await captureScreen(page, 'meal-no-food');
});

test('meal that the server rejected', async ({ page }) => {
  // The server rejects a meal that is dated in its future.
  await page.clock.setSystemTime(Date.now() + WEEK_MS);
  await openCapture(page);
  await choosePhoto(page, await createFoodPhoto());
  await expect(page.getByText("This meal isn't in your account yet")).toBeVisible();
  await captureScreen(page, 'meal-rejected');

  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Review')).toBeVisible();
  await captureScreen(page, 'today-rejected-entry');
});

test('saved, locked and deleted meals', async ({ page }) => {
  const savedMeal = buildMeal({ localDate: getPastDate(1), items: buildItems('Porridge') });
  const photoMeal = buildMeal({ localDate: getPastDate(2), hasPhoto: true });
  const oldMeal = buildMeal({ localDate: getPastDate(45) });
  await openTodayWithNewAccount(page, {
    profile: { hideCalories: true, hideMealScore: true },
    records: { meal: [savedMeal, photoMeal, oldMeal] },
  });
  await page.goto(`/meal/${savedMeal.id}`);
  await expect(getButton(page, 'Edit Porridge')).toBeVisible();
  await captureScreen(page, 'meal-edit-hidden-numbers');
  await page.goto(`/meal/${oldMeal.id}`);
  await expect(getButton(page, 'See plans')).toBeVisible();
  await captureScreen(page, 'meal-locked');
  await page.goto(`/meal/${photoMeal.id}`);
  await expect(page.getByText("This photo isn't on this phone yet")).toBeVisible();
  await captureScreen(page, 'meal-photo-missing');
  await page.goto(`/meal/${crypto.randomUUID()}`);
  await expect(getButton(page, 'Go back')).toBeVisible();
  await captureScreen(page, 'meal-deleted');
});

for (const { fault, text } of [
  { fault: 'camera-blocked', text: 'Open Settings' },
  { fault: 'camera-unavailable', text: "The camera isn't available" },
]) {
  test(`meal capture with the fault ${fault}`, async ({ page }) => {
    await openTodayWithNewAccount(page);
    await page.goto(`/?fault=${fault}`);
    await getButton(page, 'Log a meal').click();
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(page, `meal-${fault}`);
  });
}

test.describe('without camera permission', () => {
  test.use({ permissions: [] });

  test('meal capture after an unreadable photo', async ({ page }) => {
    await openCapture(page);
    await expect(page.getByText('Camera access is off')).toBeVisible();
    await choosePhoto(page, Buffer.from('not an image'));
    await expect(page.getByText(/couldn't read that photo/)).toBeVisible();
    await captureScreen(page, 'meal-capture-denied');
  });
});
