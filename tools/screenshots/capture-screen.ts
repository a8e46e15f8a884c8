import type { Page } from '@playwright/test';
import path from 'node:path';

export const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');
export const SMALL_PHONE = { width: 320, height: 568 };
const ANIMATION_SETTLE_MS = 600;

/** Writes `screenshots/<name>-light.png` and `<name>-dark.png` of the current state. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_SETTLE_MS);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}-${colorScheme}.png`) });
  }
}

/** Captures at another size: 320 wide for a small phone, or taller to show a whole long screen. */
export async function captureScreenAtSize(
  page: Page,
  name: string,
  size: { width?: number; height?: number },
): Promise<void> {
  const originalSize = page.viewportSize();
  if (originalSize === null) throw new Error(`Cannot capture ${name}: the page has no viewport`);
  await page.setViewportSize({ ...originalSize, ...size });
  await captureScreen(page, name);
  await page.setViewportSize(originalSize);
}
