import { generateKeyPairSync } from 'node:crypto';
import { expect, it } from 'vitest';
import { readConfiguration } from './configuration';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://tracker:password@localhost/tracker',
  PHOTO_DIRECTORY: 'photos',
  SESSION_SECRET: 's'.repeat(32),
  GOOGLE_WEB_CLIENT_ID: 'web-client-id',
};

const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const APPLE_VARIABLES = {
  APPLE_BUNDLE_ID: 'com.example.tracker',
  APPLE_TEAM_ID: 'TEAM',
  APPLE_KEY_ID: 'KEY',
  APPLE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  APPLE_TOKEN_ENCRYPTION_KEY: 'ab'.repeat(32),
};

it('uses the default of a variable that is empty', () => {
  expect(readConfiguration({ ...ENVIRONMENT, PORT: '' }).port).toBe(3000);
});

it('reads the Apple variables', () => {
  const { apple } = readConfiguration({ ...ENVIRONMENT, ...APPLE_VARIABLES });

  expect(apple).toMatchObject({ teamId: 'TEAM', tokenEncryptionKey: Buffer.alloc(32, 0xab) });
});

it('reads a list of trusted proxies', () => {
  const configuration = readConfiguration({ ...ENVIRONMENT, TRUSTED_PROXIES: '10.0.0.0/8, ::1' });

  expect(configuration.trustedProxies).toEqual(['10.0.0.0/8', '::1']);
});

it.each([
  [{ DATABASE_URL: undefined }, 'Missing DATABASE_URL: expected a postgres:// URL'],
  [{ DATABASE_URL: 'mysql://a:secret@host' }, 'Invalid DATABASE_URL: expected a postgres:// URL'],
  [{ SESSION_SECRET: undefined }, 'Missing SESSION_SECRET: expected at least 32 characters'],
  [{ SESSION_SECRET: 'short' }, 'Invalid SESSION_SECRET: expected at least 32 characters'],
  [{ PORT: '80a' }, 'Invalid PORT "80a": expected an integer from 1 to 65535'],
  [{ PORT: '70000' }, 'Invalid PORT "70000": expected an integer from 1 to 65535'],
  [
    { SMTP_URL: 'smtps://mail.example.com' },
    'Missing SMTP_SENDER_ADDRESS: expected the From address of sign-in emails',
  ],
  [
    { ...APPLE_VARIABLES, APPLE_PRIVATE_KEY: 'not a key' },
    'Invalid APPLE_PRIVATE_KEY: expected the PEM text of a .p8 key',
  ],
  [
    { GOOGLE_WEB_CLIENT_ID: undefined },
    'No sign-in provider: expected APPLE_BUNDLE_ID, GOOGLE_WEB_CLIENT_ID or SMTP_URL',
  ],
])('reports an invalid configuration (%#)', (overrides, message) => {
  expect(() => readConfiguration({ ...ENVIRONMENT, ...overrides })).toThrow(new Error(message));
});
