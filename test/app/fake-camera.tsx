import type { Camera, ViewfinderProps } from '@pcos/mobile/src/services/camera';
import { useEffect, useImperativeHandle, type ReactNode } from 'react';

const PHOTO_URI = 'file:///photo.jpg';

function FakeViewfinder({ ref, onReady }: ViewfinderProps): ReactNode {
  useImperativeHandle(ref, () => ({ takePhoto: () => Promise.resolve(PHOTO_URI) }));
  useEffect(onReady, [onReady]);
  return null;
}

export function createFakeCamera(overrides: Partial<Camera> = {}): Camera {
  return {
    getPermission: () => Promise.resolve('granted'),
    requestPermission: () => Promise.resolve('granted'),
    Viewfinder: FakeViewfinder,
    pickLibraryPhoto: () => Promise.resolve(PHOTO_URI),
    ...overrides,
  };
}
