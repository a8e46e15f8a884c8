import bandage from '@lobehub/fluent-emoji-3d/assets/1fa79.webp';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/empty-state';
import { NavigationHeader } from '../../ui/headers';
import { Screen } from '../../ui/screen';

export function ErrorScreen({ retry }: { retry: () => unknown }): ReactNode {
  return (
    <Screen header={router.canGoBack() && <NavigationHeader title="" />}>
      <EmptyState
        illustration={bandage}
        title="Something went wrong"
        message="This screen couldn't open. Everything you've saved is still there."
        action={{ label: 'Retry', onPress: retry }}
      />
    </Screen>
  );
}
