import { generateKeyPairSync } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { generateCertificateChain } from '../../../../../dev/server/fake-store/certificate-chain';
import { createTemporaryDirectory } from '../../../../../test/server';
import { readAppStoreConfiguration } from './app-store-configuration';

async function buildEnvironment(certificate?: string) {
  const path = join(await createTemporaryDirectory(), 'root.der');
  await writeFile(path, certificate ?? (await generateCertificateChain()).rootCertificate);
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return {
    APPLE_BUNDLE_ID: 'com.example.app',
    APP_STORE_ROOT_CERTIFICATES: path,
    APP_STORE_APP_ID: '1234',
    APP_STORE_ISSUER_ID: 'issuer',
    APP_STORE_KEY_ID: 'key',
    APP_STORE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  };
}

it('returns no configuration when no APP_STORE variable is set', () => {
  expect(readAppStoreConfiguration({ APPLE_BUNDLE_ID: 'com.example.app' })).toBeUndefined();
});

it('reads retired product identifiers as lists', async () => {
  const environment = { ...(await buildEnvironment()), APP_STORE_LEGACY_PRODUCT_IDS: 'a, b' };

  expect(readAppStoreConfiguration(environment)).toMatchObject({
    legacyProductIds: ['a', 'b'],
    lifetimeProductIds: [],
  });
});

it('requires root certificates once any APP_STORE variable is set', async () => {
  const environment = { ...(await buildEnvironment()), APP_STORE_ROOT_CERTIFICATES: '' };

  expect(() => readAppStoreConfiguration(environment)).toThrow(
    'Missing APP_STORE_ROOT_CERTIFICATES',
  );
});

it('rejects a root certificate file that holds no certificate', async () => {
  const environment = await buildEnvironment('text');

  expect(() => readAppStoreConfiguration(environment)).toThrow('expected a DER or PEM certificate');
});
