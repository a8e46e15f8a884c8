import { settingsSchema } from '@pcos/core';
import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { AccountContext, useAccount } from '../../account/account-context';
import { CACHED_ENTITLEMENTS } from '../../account/entitlements';
import { ProfileContext } from '../../account/profile-context';
import { useSession } from '../../account/session-context';
import { useSettingsCache } from '../../account/settings-context';
import { useLocalValue } from '../../account/use-local-value';
import { useRecord } from '../../account/use-records';
import { AppLockGate } from '../app-lock';
import { useTransactionListener } from '../paywall';
import { useBackgroundSync } from '../sync-status';
import { STACK_OPTIONS } from './stack-options';

function AccountStack(): ReactNode {
  const profile = useRecord('profile', useAccount().session.userId);
  const entitlements = useLocalValue(CACHED_ENTITLEMENTS);
  const { cacheSettings } = useSettingsCache();
  useBackgroundSync();
  useTransactionListener();

  useEffect(() => {
    if (profile) cacheSettings(settingsSchema.parse(profile));
  }, [profile, cacheSettings]);

  if (profile === undefined || entitlements === undefined) return null;
  return (
    <ProfileContext value={profile}>
      <Stack screenOptions={STACK_OPTIONS}>
        <Stack.Protected guard={profile !== null}>
          <Stack.Screen name="(tracker)" />
        </Stack.Protected>
        <Stack.Protected guard={profile === null}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
    </ProfileContext>
  );
}

/** Keyed by user, so that no state or cached query of one account reaches the next. */
export function AccountLayout(): ReactNode {
  const { account } = useSession();
  if (account === null) return null;
  return (
    <AccountContext key={account.session.userId} value={account}>
      <QueryClientProvider client={account.queryClient}>
        <AppLockGate>
          <AccountStack />
        </AppLockGate>
      </QueryClientProvider>
    </AccountContext>
  );
}
