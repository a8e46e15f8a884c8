import type { Page } from '@playwright/test';
import { buffer } from 'node:stream/consumers';
import { getButton } from './app-actions';

export async function openProfileRow(page: Page, title: string): Promise<void> {
  await getButton(page, 'Profile').click();
  await getButton(page, new RegExp(`^${title}`)).click();
}

export async function chooseImportFile(page: Page, content: string | Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  const file = { name: 'history', mimeType: 'text/plain', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}

/** Exports from the Export screen, and returns the zip. */
export async function downloadExport(page: Page): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await getButton(page, 'Export my data').click();
  return buffer(await (await download).createReadStream());
}

/** Answers Onboarding up to the cycle step, and asks for an import there. */
export async function requestImportInOnboarding(page: Page): Promise<void> {
  await page.getByRole('checkbox', { name: /^I agree/ }).click();
  for (let stepIndex = 0; stepIndex < 4; stepIndex += 1) await getButton(page, 'Continue').click();
  await page.getByRole('radio', { name: 'Today' }).click();
  await page.getByRole('checkbox', { name: 'Import my history' }).click();
}
