import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Camera, CameraPermission } from '../../../services/camera';
import { useServices } from '../../../services/services-context';

export type CameraAccess = CameraPermission | 'checking' | 'unavailable';

interface CameraAccessState {
  access: CameraAccess;
  requestAccess: () => Promise<void>;
  reportFailure: () => void;
}

async function ensurePermission(camera: Camera): Promise<CameraPermission> {
  const permission = await camera.getPermission();
  return permission === 'undetermined' ? camera.requestPermission() : permission;
}

/** Asks for the camera on first use, and checks again when the user returns from Settings. */
export function useCameraAccess(): CameraAccessState {
  const { camera } = useServices();
  const [access, setAccess] = useState<CameraAccess>('checking');
  const reportFailure = useCallback(() => setAccess('unavailable'), []);

  useEffect(() => {
    ensurePermission(camera).then(setAccess, reportFailure);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') camera.getPermission().then(setAccess, reportFailure);
    });
    return () => subscription.remove();
  }, [camera, reportFailure]);

  return {
    access,
    requestAccess: () => camera.requestPermission().then(setAccess, reportFailure),
    reportFailure,
  };
}
