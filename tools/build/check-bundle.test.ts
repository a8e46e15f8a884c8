import { expect, it } from 'vitest';
import { findToolingSources } from './check-bundle';

it.each(['/dev/phone/fake-sign-in.tsx', '/test/factories.ts', '/apps/mobile/src/fake-billing.ts'])(
  'reports %s as tooling',
  (source) => {
    expect(findToolingSources([source])).toEqual([source]);
  },
);

it.each(['/apps/mobile/src/native/camera.tsx', '/node_modules/library/test/index.js'])(
  'accepts %s',
  (source) => {
    expect(findToolingSources([source])).toEqual([]);
  },
);
