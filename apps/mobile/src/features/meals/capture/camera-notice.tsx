import cameraIllustration from '@lobehub/fluent-emoji-3d/assets/1f4f7.webp';
import type { ReactNode } from 'react';
import { useServices } from '../../../services/services-context';
import { EmptyCard } from '../../../ui/empty-state';
import type { CameraAccess } from './use-camera-access';

interface CameraNoticeProps {
  access: CameraAccess;
  onRequestAccess: () => unknown;
}

/** Explains why there is no viewfinder. */
export function CameraNotice({ access, onRequestAccess }: CameraNoticeProps): ReactNode {
  const { openSystemSettings } = useServices();
  if (access === 'unavailable') {
    return (
      <EmptyCard
        illustration={cameraIllustration}
        title="The camera isn't available"
        message="You can still choose a photo or search for what you had."
      />
    );
  }
  return (
    <EmptyCard
      illustration={cameraIllustration}
      title="Camera access is off"
      message="We use the camera only to photograph your meals. You can also choose a photo or search."
      action={
        access === 'blocked'
          ? { label: 'Open Settings', onPress: openSystemSettings }
          : { label: 'Turn on the camera', onPress: onRequestAccess }
      }
    />
  );
}
