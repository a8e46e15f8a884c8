import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { TextButton } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { usePendingInviteCode } from './pending-invite';
import { LoadingCards } from './query-states';
import { useHasFollows } from './use-follows';

const TRACKING_INTENT = 'track';

/** Closes Partner view, so that finishing Onboarding leaves Today as the only screen. */
export function startOnboarding(): void {
  router.dismissTo({ pathname: '/onboarding', params: { intent: TRACKING_INTENT } });
}

function useHasChosenTracking(): boolean {
  return useLocalSearchParams().intent === TRACKING_INTENT;
}

/** Sends a user who follows someone, or who has an invite to answer, to Partner view instead. */
export function OnboardingGate({ children }: { children: ReactNode }): ReactNode {
  const hasChosenTracking = useHasChosenTracking();
  const pendingCode = usePendingInviteCode();
  const hasFollows = useHasFollows();
  if (hasChosenTracking) return children;
  if (pendingCode || hasFollows) return <Redirect href="/following" />;
  if (pendingCode === null && hasFollows === false) return children;
  return (
    <Screen>
      <LoadingCards />
    </Screen>
  );
}

/** For the first Onboarding step. */
export function PartnerEntryButton(): ReactNode {
  return useHasChosenTracking() ? (
    <TextButton label="Back to Partner view" onPress={() => router.replace('/following')} />
  ) : (
    <TextButton label="I have an invite code" onPress={() => router.push('/following/code')} />
  );
}
