import lock from '@lobehub/fluent-emoji-3d/assets/1f512.webp';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactNode } from 'react';
import { BackHandler } from 'react-native';
import { useLocalValue } from '../../account/use-local-value';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { WindowOverlay } from '../../ui/window-overlay';
import { IS_LOCK_ENABLED } from './lock-setting';
import { useAppLock } from './use-app-lock';

// The screens stay mounted under the cover, so that locking loses no typed text.
function LockableContent(props: { isEnabled: boolean; children: ReactNode }): ReactNode {
  const { isLocked, requestUnlock } = useAppLock(props.isEnabled);
  return (
    <>
      <Column isFlexible aria-hidden={isLocked} style={isLocked && { opacity: 0 }}>
        {props.children}
      </Column>
      {isLocked && (
        <WindowOverlay label="Locked" onRequestClose={() => BackHandler.exitApp()}>
          <Screen
            isScrollable={false}
            footer={<Button label="Unlock" icon={ScanFace} onPress={requestUnlock} />}
          >
            <EmptyState
              illustration={lock}
              title="Locked"
              message="Use your face, fingerprint or passcode."
            />
          </Screen>
        </WindowOverlay>
      )}
    </>
  );
}

export function AppLockGate({ children }: { children: ReactNode }): ReactNode {
  const isEnabled = useLocalValue(IS_LOCK_ENABLED);
  if (isEnabled === undefined) return null;
  return <LockableContent isEnabled={isEnabled}>{children}</LockableContent>;
}
