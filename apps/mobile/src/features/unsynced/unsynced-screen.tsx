import herbIllustration from '@lobehub/fluent-emoji-3d/assets/1f33f.webp';
import type { ReactNode } from 'react';
import { useRejections } from '../../account/use-records';
import { EmptyState } from '../../ui/empty-state';
import { NavigationHeader } from '../../ui/headers';
import { navigateBack } from '../../ui/navigate-back';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { RejectionCard } from './rejection-card';

export function UnsyncedScreen(): ReactNode {
  const rejections = useRejections();
  if (!rejections) return <Screen />;
  return (
    <Screen header={<NavigationHeader title="Entries to review" />}>
      {rejections.length === 0 ? (
        <EmptyState
          illustration={herbIllustration}
          title="Nothing left to review"
          message="If an entry can't be saved to your account, it will wait for you here."
          action={{ label: 'Done', onPress: navigateBack }}
        />
      ) : (
        <Text color="textMuted">
          These couldn't be saved to your account. They stay on this phone until you correct or
          discard them, and everything else keeps syncing.
        </Text>
      )}
      {rejections.map((rejection) => (
        <RejectionCard
          key={`${rejection.recordType}/${rejection.recordId}`}
          rejection={rejection}
        />
      ))}
    </Screen>
  );
}
