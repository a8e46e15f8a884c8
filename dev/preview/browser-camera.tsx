import { camera } from '@pcos/mobile/src/native/camera';
import type { Camera, ViewfinderProps } from '@pcos/mobile/src/services/camera';
import { noop } from 'es-toolkit';
import { useEffect, type ReactNode } from 'react';

const POLL_INTERVAL_MS = 50;

// In a browser expo-camera reports readiness before its video has a frame to capture.
function Viewfinder({ onReady, ...props }: ViewfinderProps): ReactNode {
  useEffect(() => {
    const interval = setInterval(() => {
      if (document.querySelector('video')?.readyState !== HTMLMediaElement.HAVE_ENOUGH_DATA) return;
      clearInterval(interval);
      onReady();
    }, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [onReady]);
  return <camera.Viewfinder {...props} onReady={noop} />;
}

export const browserCamera: Camera = { ...camera, Viewfinder };
