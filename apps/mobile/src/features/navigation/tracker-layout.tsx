import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { CycleOverviewProvider } from '../cycle';
import { useOpenRequestedImport } from '../data-transfer';
import { useForegroundImport } from '../health';
import { useContent } from '../library';
import { useOpenPendingInvite } from '../partners';
import { useReminders } from '../reminders';
import { SHEET_OPTIONS, STACK_OPTIONS, TASK_OPTIONS } from './stack-options';

/** Lists only the screens that have options. */
function TrackerStack(): ReactNode {
  // Downloads the content for offline use before any screen asks for it.
  useContent();
  useOpenPendingInvite();
  useOpenRequestedImport();
  useReminders();
  useForegroundImport();
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="log" options={SHEET_OPTIONS} />
      <Stack.Screen name="lab-result" options={SHEET_OPTIONS} />
      <Stack.Screen name="meal/capture" options={TASK_OPTIONS} />
      <Stack.Screen name="paywall" options={TASK_OPTIONS} />
    </Stack>
  );
}

/** The screens of a user who has finished Onboarding. */
export function TrackerLayout(): ReactNode {
  return (
    <CycleOverviewProvider>
      <TrackerStack />
    </CycleOverviewProvider>
  );
}
