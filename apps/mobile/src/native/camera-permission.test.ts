import { expect, it } from 'vitest';
import { mapCameraPermission } from './camera-permission';

it.each([
  ['undetermined', true, 'undetermined'],
  ['granted', false, 'granted'],
  ['denied', true, 'denied'],
  ['denied', false, 'blocked'],
] as const)('maps %s with canAskAgain %s to %s', (status, canAskAgain, expected) => {
  expect(mapCameraPermission({ status, canAskAgain })).toBe(expected);
});
