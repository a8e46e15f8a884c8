import compass from '@lobehub/fluent-emoji-3d/assets/1f9ed.webp';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState
        illustration={compass}
        title="That link doesn't lead anywhere"
        message="It may be incomplete or out of date."
        action={{ label: 'Open the app', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
