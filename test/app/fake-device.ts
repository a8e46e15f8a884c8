import type { DeviceLock } from '@pcos/mobile/src/services/device-lock';
import type { Notifications } from '@pcos/mobile/src/services/notifications';
import { noop } from 'es-toolkit';

export function createFakeNotifications(overrides: Partial<Notifications> = {}): Notifications {
  return {
    hasPermission: () => Promise.resolve(true),
    requestPermission: () => Promise.resolve(true),
    scheduleReminders: () => Promise.resolve(),
    subscribeToTaps: () => noop,
    ...overrides,
  };
}

export function createFakeDeviceLock(overrides: Partial<DeviceLock> = {}): DeviceLock {
  return {
    isAvailable: () => Promise.resolve(true),
    authenticateUser: () => Promise.resolve(true),
    setSwitcherCover: () => Promise.resolve(),
    ...overrides,
  };
}
