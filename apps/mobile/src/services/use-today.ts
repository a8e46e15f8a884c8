import { createEntryTime, type CalendarDate } from '@pcos/core';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from './services-context';

const CLOCK_POLL_INTERVAL_MS = 5000;

// Polling covers midnight, a time zone change and a manual clock change alike.
function subscribeToClock(listener: () => void): () => void {
  const interval = setInterval(listener, CLOCK_POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** Returns the phone's local date, and renders again when it changes. */
export function useToday(): CalendarDate {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToClock, () => createEntryTime(clock.getTime()).localDate);
}
