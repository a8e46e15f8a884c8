import type { CameraPermission } from '../services/camera';

interface PermissionResponse {
  status: 'granted' | 'undetermined' | 'denied';
  canAskAgain: boolean;
}

export function mapCameraPermission({ status, canAskAgain }: PermissionResponse): CameraPermission {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}
