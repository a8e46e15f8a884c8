import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const APP_DIRECTORY = path.join(import.meta.dirname, '../../apps/mobile');

/** Stand in for the operator's settings, which a check of the build does not need. */
const EXAMPLE_SETTINGS = {
  API_URL: 'https://api.example.com',
  APPLICATION_ID: 'com.example.pcostracker',
  GOOGLE_IOS_CLIENT_ID: 'example-ios.apps.googleusercontent.com',
  GOOGLE_WEB_CLIENT_ID: 'example-web.apps.googleusercontent.com',
};

export function runExpo(parameters: string[]): void {
  execFileSync('npx', ['expo', ...parameters], {
    cwd: APP_DIRECTORY,
    env: { ...EXAMPLE_SETTINGS, ...process.env, EXPO_OFFLINE: '1', CI: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
