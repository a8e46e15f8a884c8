import { syncResponseSchema, type MealAnalysis } from '@pcos/core';
import type { Page } from '@playwright/test';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { buildMealAnalysis } from '../../factories';
import { getButton } from './app-actions';

const PHOTO_SIZE = { width: 640, height: 480 };
const PICTURE_CODES = { paella: '1f958', falafel: '1f9c6' };
const TABLE_COLOR = '#8a5a33';

/** Returns a JPEG of an illustrated dish. Of the two, the model accepts only the falafel as food. */
export function createFoodPhoto(dish: keyof typeof PICTURE_CODES = 'paella'): Promise<Buffer> {
  const picture = `@lobehub/fluent-emoji-3d/assets/${PICTURE_CODES[dish]}.webp`;
  return sharp(fileURLToPath(import.meta.resolve(picture)))
    .resize({ ...PHOTO_SIZE, fit: 'cover', background: TABLE_COLOR })
    .flatten({ background: TABLE_COLOR })
    .jpeg()
    .toBuffer();
}

/** Picks `photo` from the library on Meal Capture. */
export async function choosePhoto(page: Page, photo: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a photo').click();
  await (await fileChooser).setFiles({ name: 'meal.jpg', mimeType: 'image/jpeg', buffer: photo });
}

/** Picks the first search result whose name starts with `name`. */
export async function searchFood(page: Page, name: string): Promise<void> {
  await page.getByLabel('Food or dish').fill(name);
  const results = page.getByRole('dialog').getByRole('button', { name: new RegExp(`^${name},`) });
  await results.first().click();
}

/** Replaces each analysis that the server sends, so that a state does not depend on the model. */
export async function replaceAnalyses(page: Page, overrides: Partial<MealAnalysis>): Promise<void> {
  await page.route('**/v1/sync', async (route) => {
    const response = syncResponseSchema.parse(await (await route.fetch()).json());
    const changes = response.changes.map((change) =>
      change.recordType === 'mealAnalysis' && change.payload
        ? { ...change, payload: buildMealAnalysis({ ...overrides, id: change.recordId }) }
        : change,
    );
    await route.fulfill({ json: { ...response, changes } });
  });
}
