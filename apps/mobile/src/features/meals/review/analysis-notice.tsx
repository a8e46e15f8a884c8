import type { AnalysisFailureReason } from '@pcos/core';
import { useMutation } from '@tanstack/react-query';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { toast } from 'sonner-native';
import { useAccount } from '../../../account/account-context';
import { retryAnalysis } from '../../../api/meal-api';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';

/**
 * Why a photo has no detected foods. `queued` waits for a connection, and `rejected` for the server
 * to accept its meal.
 */
export type AnalysisObstacle = 'queued' | 'rejected' | 'analysing' | AnalysisFailureReason;

const MANUAL_ENTRY_MESSAGE = 'Your meal is still here. Add its foods below.';
const RETRY_MESSAGE = 'Your photo is safe. Try again, or add the foods yourself.';

const NOTICES: Record<AnalysisObstacle, { title: string; message: string; canRetry?: true }> = {
  analysing: {
    title: 'Looking at your photo…',
    message: 'This usually takes a few seconds.',
  },
  queued: {
    title: 'Saved, pending analysis',
    message: "We'll look at this photo when you're back online. You can also add the foods now.",
  },
  rejected: {
    title: "This meal isn't in your account yet",
    message: "Check its date and time, and we'll look at the photo once it's saved.",
  },
  no_food: { title: "We couldn't spot any food", message: MANUAL_ENTRY_MESSAGE },
  unreadable_photo: { title: "We couldn't read this photo", message: MANUAL_ENTRY_MESSAGE },
  photo_too_large: { title: 'This photo is too large to analyse', message: MANUAL_ENTRY_MESSAGE },
  timeout: { title: 'The analysis took too long', message: RETRY_MESSAGE, canRetry: true },
  analyser_error: { title: "The analysis didn't work", message: RETRY_MESSAGE, canRetry: true },
};

function RetryButton({ mealId }: { mealId: string }): ReactNode {
  const { httpClient, requestSync } = useAccount();
  const { mutate, isPending } = useMutation({
    mutationFn: () => retryAnalysis(httpClient, mealId),
    onSuccess: requestSync,
    onError: () => toast.error("Can't retry right now. Check your connection."),
  });
  return (
    <Button
      label="Retry"
      icon={RotateCw}
      variant="outlined"
      isCompact
      isLoading={isPending}
      onPress={() => mutate()}
      style={{ alignSelf: 'flex-start', marginTop: SPACING.sm }}
    />
  );
}

export function AnalysisNotice(props: { mealId: string; obstacle: AnalysisObstacle }): ReactNode {
  const { title, message, canRetry } = NOTICES[props.obstacle];
  return (
    <Card gap="xs" tone={props.obstacle === 'analysing' ? undefined : 'meal'} aria-live="polite">
      <Text variant="section" role="heading">
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
      {canRetry && <RetryButton mealId={props.mealId} />}
    </Card>
  );
}
