import type { PlaywrightTestConfig } from '@playwright/test';
import getPort from 'get-port';
import path from 'node:path';
import which from 'which';
import { getServerSettings } from './server-settings';

const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, '../../..');
const SERVER_START_TIMEOUT_MS = 15 * 60_000;
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`No ${CHROMIUM_COMMANDS.join(', ')} on PATH: install one or set CHROMIUM_PATH`);
  }
  return executablePath;
}

/** Runs the specs beside the calling configuration on a phone-sized preview with a real server. */
export async function createBrowserConfig(): Promise<PlaywrightTestConfig> {
  process.env.BROWSER_TEST_PORT ??= String(await getPort());
  const { url, port } = getServerSettings();
  return {
    outputDir: path.join(REPOSITORY_DIRECTORY, 'test-results', String(port)),
    reporter: 'list',
    fullyParallel: true,
    forbidOnly: true,
    workers: 2,
    // The report lists a test that needs this retry as flaky.
    retries: process.env.CI ? 1 : 0,
    timeout: 120_000,
    expect: { timeout: 20_000 },
    use: {
      baseURL: url,
      viewport: { width: 390, height: 844 },
      hasTouch: true,
      locale: 'en-GB',
      timezoneId: 'UTC',
      permissions: ['camera'],
      contextOptions: { reducedMotion: 'reduce' },
      actionTimeout: 20_000,
      screenshot: 'only-on-failure',
      launchOptions: {
        executablePath: findChromium(),
        args: ['--use-fake-device-for-media-stream'],
      },
    },
    webServer: {
      command: 'node --import tsx test/acceptance/support/start-server.ts',
      cwd: REPOSITORY_DIRECTORY,
      url: `${url}/health`,
      timeout: SERVER_START_TIMEOUT_MS,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
    },
  };
}
