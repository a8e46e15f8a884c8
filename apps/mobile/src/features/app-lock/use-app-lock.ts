import { noop } from 'es-toolkit';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import type { DeviceLock } from '../../services/device-lock';
import { useServices } from '../../services/services-context';

/** Long enough to pick a photo or answer a message without unlocking again. */
const GRACE_PERIOD_MS = 30_000;

interface AppLock {
  isLocked: boolean;
  requestUnlock: () => void;
}

// Only someone who knows the passcode can remove it, so a phone without one unlocks.
async function isUnlockAllowed(deviceLock: DeviceLock): Promise<boolean> {
  return !(await deviceLock.isAvailable()) || deviceLock.authenticateUser();
}

/** Locks at launch if `isEnabled` is true then, and after GRACE_PERIOD_MS in the background. */
export function useAppLock(isEnabled: boolean): AppLock {
  const { deviceLock, clock } = useServices();
  const [state, setState] = useState<'locked' | 'covered' | 'unlocked'>(
    isEnabled ? 'locked' : 'unlocked',
  );
  const backgroundTime = useRef(0);

  // After a failed prompt the app stays locked, and Unlock prompts again.
  const requestUnlock = useCallback(() => {
    isUnlockAllowed(deviceLock)
      .then((isAllowed) => {
        if (isAllowed) setState('unlocked');
      })
      .catch(noop);
  }, [deviceLock]);

  useEffect(() => {
    if (!isEnabled) return;
    deviceLock.setSwitcherCover(true).catch(noop);
    return () => void deviceLock.setSwitcherCover(false).catch(noop);
  }, [deviceLock, isEnabled]);

  // While locked, the phone's own prompt changes the app state, so that is ignored.
  useEffect(() => {
    if (!isEnabled || state === 'locked') return;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background' && state === 'unlocked') {
        backgroundTime.current = clock.getTime();
        setState('covered');
      } else if (appState === 'active' && state === 'covered') {
        const absenceMs = clock.getTime() - backgroundTime.current;
        setState(absenceMs >= 0 && absenceMs < GRACE_PERIOD_MS ? 'unlocked' : 'locked');
      }
    });
    return () => subscription.remove();
  }, [clock, isEnabled, state]);

  useEffect(() => {
    if (state === 'locked') requestUnlock();
  }, [state, requestUnlock]);

  return { isLocked: state !== 'unlocked', requestUnlock };
}
