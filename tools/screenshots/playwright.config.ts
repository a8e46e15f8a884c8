import { defineConfig } from '@playwright/test';
import { createBrowserConfig } from '../../test/acceptance/support/browser-config';

export default defineConfig(await createBrowserConfig(), { use: { deviceScaleFactor: 2 } });
