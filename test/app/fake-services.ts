import { foodCatalogue } from '@pcos/foods';
import type { Services } from '@pcos/mobile/src/services/services';
import { GoogleButton } from '@pcos/mobile/src/ui/google-button';
import { memoize, noop } from 'es-toolkit';
import { EXAMPLE_OPERATOR } from '../../dev/phone/example-operator';
import { DEFAULT_TIME } from '../factories';
import { createFakeHealthStore } from '../health/fake-health-store';
import { createMemoryDataFiles } from '../storage/memory-data-files';
import { createMemoryDatabaseFiles } from '../storage/memory-database-files';
import { createMemoryStorage } from '../storage/memory-key-value-storage';
import { createMemoryPhotoFiles } from '../storage/memory-photo-files';
import { createFakeBilling } from './fake-billing';
import { createFakeCamera } from './fake-camera';
import { FakeDateTimePicker } from './fake-date-time-picker';
import { createFakeDeviceLock, createFakeNotifications } from './fake-device';
import { createFakeFetch } from './fake-fetch';

/** An offline British phone whose clock stands at DEFAULT_TIME. Tests run in UTC. */
export function createFakeServices(overrides: Partial<Services> = {}): Services {
  return {
    apiUrl: 'https://api.example.com',
    operator: EXAMPLE_OPERATOR,
    fetch: createFakeFetch(),
    clock: { getTime: () => DEFAULT_TIME },
    createId: () => crypto.randomUUID(),
    locale: { languageTag: 'en-GB', firstWeekday: 1, uses24HourClock: true, usesUsUnits: false },
    signInProviders: [
      {
        id: 'google',
        Button: GoogleButton,
        requestCredential: () => Promise.resolve({ provider: 'google', idToken: 'fake:test' }),
      },
    ],
    billing: createFakeBilling(),
    secureStorage: createMemoryStorage(),
    plainStorage: createMemoryStorage(),
    databaseFiles: createMemoryDatabaseFiles(),
    openPhotoFiles: memoize<Services['openPhotoFiles']>(createMemoryPhotoFiles),
    getFoodCatalogue: () => foodCatalogue,
    healthStore: createFakeHealthStore(),
    notifications: createFakeNotifications(),
    deviceLock: createFakeDeviceLock(),
    camera: createFakeCamera(),
    compressPhoto: () => Promise.resolve(Uint8Array.of(0xff, 0xd8, 0xff)),
    subscribeToNetworkChanges: () => noop,
    keepScreenAwake: () => () => undefined,
    playHaptic: noop,
    sharePdf: () => Promise.resolve(),
    dataFiles: createMemoryDataFiles(),
    shareText: () => Promise.resolve(),
    openSystemSettings: () => Promise.resolve(),
    DateTimePicker: FakeDateTimePicker,
    ...overrides,
  };
}
