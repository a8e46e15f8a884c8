import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

export const APP_DIRECTORY = path.join(import.meta.dirname, '../../apps/mobile');

/** Stand in for the operator's settings, which a check of the build does not need. */
const EXAMPLE_SETTINGS = parseEnv(readFileSync(path.join(APP_DIRECTORY, '.env.example'), 'utf8'));

export function runExpo(parameters: string[]): void {
  execFileSync('npx', ['expo', ...parameters], {
    cwd: APP_DIRECTORY,
    env: { ...EXAMPLE_SETTINGS, ...process.env, EXPO_OFFLINE: '1', CI: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
