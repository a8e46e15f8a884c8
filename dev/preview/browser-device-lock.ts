import type { DeviceLock } from '@pcos/mobile/src/services/device-lock';

export const browserDeviceLock: DeviceLock = {
  isAvailable: () => Promise.resolve(true),
  authenticateUser: () => Promise.resolve(confirm("Pass the phone's biometric check?")),
  setSwitcherCover: () => Promise.resolve(),
};
