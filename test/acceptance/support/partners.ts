import type { Page } from '@playwright/test';

/**
 * Opens an invite link in the app, as a phone with the app installed does. The server itself
 * answers that path with the page for a phone without the app.
 */
export async function openInviteLink(page: Page, code: string): Promise<void> {
  await page.route(
    '**/invite/*',
    async (route) => {
      const response = await route.fetch({ url: new URL('/', route.request().url()).href });
      await route.fulfill({ response });
    },
    { times: 1 },
  );
  await page.goto(`/invite/${code}`);
}
