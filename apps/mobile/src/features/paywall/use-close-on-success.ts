import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { toast } from 'sonner-native';
import { useServices } from '../../services/services-context';
import { navigateBack } from '../../ui/navigate-back';

/** Returns to the screen that opened the Paywall, once no other screen covers the Paywall. */
export function useCloseOnSuccess(isComplete: boolean): void {
  const { playHaptic } = useServices();
  useFocusEffect(
    useCallback(() => {
      if (!isComplete) return;
      playHaptic();
      toast.success("You're all set. Thank you!");
      navigateBack();
    }, [isComplete, playHaptic]),
  );
}
