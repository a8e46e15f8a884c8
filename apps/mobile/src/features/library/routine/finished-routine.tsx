import bandage from '@lobehub/fluent-emoji-3d/assets/1fa79.webp';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { formatCount } from '../../../format/format-count';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { NavigationHeader } from '../../../ui/headers';
import { navigateBack } from '../../../ui/navigate-back';
import { Screen } from '../../../ui/screen';
import { CONTENT_ARTWORK } from '../content-artwork';

/** The timer, and the routine's own screen under it. */
const ROUTINE_SCREEN_COUNT = 2;

interface FinishedRoutineProps {
  title: string;
  activeMinutes: number;
  hasSaveFailed: boolean;
  onRetry: () => void;
}

function leaveRoutine(): void {
  if (router.canDismiss()) router.dismiss(ROUTINE_SCREEN_COUNT);
  else navigateBack();
}

export function FinishedRoutine(props: FinishedRoutineProps): ReactNode {
  const { title, activeMinutes, hasSaveFailed, onRetry } = props;
  const duration = formatCount(activeMinutes, 'minute');
  return (
    <Screen
      header={<NavigationHeader title={title} isModal />}
      footer={
        <Button
          label="Done"
          variant={hasSaveFailed ? 'outlined' : 'filled'}
          onPress={leaveRoutine}
        />
      }
    >
      {hasSaveFailed ? (
        <EmptyState
          illustration={bandage}
          title="Finished, but not logged yet"
          message={`We couldn't save your ${duration} on this phone.`}
          action={{ label: 'Retry', onPress: onRetry }}
        />
      ) : (
        <EmptyState
          illustration={CONTENT_ARTWORK.sparkles.illustration}
          title={activeMinutes > 0 ? `That's ${duration} done` : "That's the whole routine"}
          message={
            activeMinutes > 0
              ? 'Take a moment to notice how you feel.'
              : "You skipped through, so nothing was logged. It's here whenever you want it."
          }
        />
      )}
    </Screen>
  );
}
