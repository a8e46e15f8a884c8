import { expect, test, type Page } from '@playwright/test';
import { queryDatabase } from './support/accounts';
import {
  disconnectNetwork,
  getButton,
  openTodayWithNewAccount,
  reconnectNetwork,
  restartOnToday,
} from './support/app-actions';
import { choosePhoto, createFoodPhoto } from './support/meal-actions';

async function reviewFoodPhoto(page: Page): Promise<void> {
  await getButton(page, 'Log a meal').click();
  await choosePhoto(page, await createFoodPhoto('falafel'));
  await expect(getButton(page, 'Save meal')).toBeEnabled();
}

async function removeAllButFirstFood(page: Page): Promise<void> {
  const editButtons = getButton(page, /^Edit /);
  while ((await editButtons.count()) > 1) {
    await editButtons.last().click();
    await getButton(page, 'Remove').click();
  }
}

test('acceptance check 1: a photographed meal scores 90 with three reasons', async ({ page }) => {
  const { session } = await openTodayWithNewAccount(page);
  await reviewFoodPhoto(page);
  await removeAllButFirstFood(page);

  await getButton(page, /^Edit /).click();
  const fields = {
    Name: 'Lunch',
    Calories: '400',
    Carbs: '30',
    Protein: '25',
    Fibre: '9',
    'Added sugar': '0',
  };
  for (const [label, text] of Object.entries(fields)) {
    await page.getByLabel(label, { exact: true }).fill(text);
  }
  await getButton(page, 'Done').click();

  await expect(page.getByLabel('Meal score 90 out of 100')).toBeVisible();
  await expect(page.getByLabel('Score reasons').getByRole('listitem')).toHaveText([
    'High in fibre (9 g)+15',
    'High in protein (25 g)+15',
    'Carbs are 30% of energy+10',
  ]);
  await getButton(page, 'Save meal').click();
  await expect(getButton(page, /^Lunch, .*meal score 90$/)).toBeVisible();
  await expect
    .poll(() => queryDatabase('select score from meals where user_id = $1', [session.userId]))
    .toEqual([{ score: 90 }]);
});

test('acceptance check 2: an offline photo is pending, survives a restart and becomes ready', async ({
  page,
}) => {
  const { session } = await openTodayWithNewAccount(page);
  await disconnectNetwork(page);
  await getButton(page, 'Log a meal').click();
  await expect(page.getByText(/^Offline\. Photos are analysed/)).toBeVisible();

  await choosePhoto(page, await createFoodPhoto('falafel'));
  await expect(getButton(page, /Pending analysis$/)).toBeVisible();
  await restartOnToday(page);
  await expect(getButton(page, /Pending analysis$/)).toBeVisible();
  await reconnectNetwork(page);

  await expect(getButton(page, /Ready to review$/)).toBeVisible();
  expect(
    await queryDatabase('select status from meal_analyses where user_id = $1', [session.userId]),
  ).toEqual([{ status: 'ready' }]);
});

test('the shutter stores a photo on the server', async ({ page }) => {
  await openTodayWithNewAccount(page);
  await getButton(page, 'Log a meal').click();
  const upload = page.waitForResponse('**/v1/meals/*/photo');

  await getButton(page, 'Take photo').click();

  expect((await upload).status()).toBe(204);
});

test('a tap on the cropped photo is sent as fractions of the whole photo', async ({ page }) => {
  await openTodayWithNewAccount(page);
  await reviewFoodPhoto(page);
  const request = page.waitForRequest('**/v1/meals/*/regions');

  // The 4:3 photo is 350 by 262.5 points, and its frame hides the top 21.9.
  await page
    .getByRole('img', { name: 'Your photo of this meal' })
    .tap({ position: { x: 70, y: 31 } });

  expect((await request).postDataJSON()).toEqual({
    x: expect.closeTo(0.2, 2),
    y: expect.closeTo(0.2, 2),
  });
});
