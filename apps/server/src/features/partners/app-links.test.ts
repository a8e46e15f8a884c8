import { expect, it } from 'vitest';
import { readConfiguration } from '../../configuration';

const FINGERPRINT = `${'AB:'.repeat(31)}AB`;
const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/pcos',
  PHOTO_DIRECTORY: 'photos',
  SESSION_SECRET: 'a'.repeat(32),
  GOOGLE_WEB_CLIENT_ID: 'client-id',
  ANDROID_PACKAGE_NAME: 'com.example.app',
};

it('reads a list of Android certificate fingerprints', () => {
  const environment = {
    ...ENVIRONMENT,
    ANDROID_CERTIFICATE_FINGERPRINTS: `${FINGERPRINT}, ${FINGERPRINT}`,
  };

  expect(readConfiguration(environment).appLinks.android).toEqual({
    packageName: 'com.example.app',
    certificateFingerprints: [FINGERPRINT, FINGERPRINT],
  });
});

it.each([undefined, 'AB:CD'])('refuses the fingerprints %j', (fingerprints) => {
  const environment = { ...ENVIRONMENT, ANDROID_CERTIFICATE_FINGERPRINTS: fingerprints };

  expect(() => readConfiguration(environment)).toThrow(
    /ANDROID_CERTIFICATE_FINGERPRINTS: expected SHA-256 fingerprints/,
  );
});
