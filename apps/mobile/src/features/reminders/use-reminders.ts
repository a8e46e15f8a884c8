import { createEntryTime, planReminders, type ReminderKind } from '@pcos/core';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { toast } from 'sonner-native';
import { useLocalValue } from '../../account/use-local-value';
import { useRecords } from '../../account/use-records';
import { useServices } from '../../services/services-context';
import { useCycleOverview } from '../cycle';
import { REMINDER_SETTINGS } from './reminder-settings';

const ROUTES: Record<ReminderKind, string> = {
  supplements: '/',
  check_in: '/log?tab=symptom',
  cycle: '/cycle',
};

/** Keeps the phone's schedule equal to the plan, and opens the screen of a tapped reminder. */
export function useReminders(): void {
  const { notifications, clock } = useServices();
  const settings = useLocalValue(REMINDER_SETTINGS);
  const supplements = useRecords('supplement');
  const cycleStatus = useCycleOverview()?.status;
  const isLoaded = cycleStatus !== undefined;

  useEffect(() => {
    if (!settings || !supplements || !cycleStatus) return;
    const now = createEntryTime(clock.getTime());
    notifications
      .scheduleReminders(planReminders({ settings, supplements, cycleStatus, now }))
      .catch(() => toast.error("Couldn't update your reminders"));
  }, [notifications, clock, settings, supplements, cycleStatus]);

  // The navigator has mounted by the time that the records have loaded.
  useEffect(() => {
    if (isLoaded) return notifications.subscribeToTaps((kind) => router.navigate(ROUTES[kind]));
  }, [notifications, isLoaded]);
}
