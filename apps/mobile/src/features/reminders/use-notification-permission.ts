import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../services/services-context';

interface NotificationPermission {
  isGranted: boolean;
  requestPermission: () => Promise<void>;
}

export function useNotificationPermission(): NotificationPermission {
  const { notifications } = useServices();
  const [isGranted, setIsGranted] = useState(true);

  // The user may have changed it in the system settings meanwhile.
  useEffect(() => {
    const readPermission = (): void => void notifications.hasPermission().then(setIsGranted);
    readPermission();
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [notifications]);

  return {
    isGranted,
    requestPermission: async () => setIsGranted(await notifications.requestPermission()),
  };
}
