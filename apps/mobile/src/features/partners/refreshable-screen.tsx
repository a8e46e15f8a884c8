import { useState, type ComponentProps, type ReactNode } from 'react';
import { RefreshControl } from 'react-native';
import { Screen } from '../../ui/screen';
import { useColors } from '../../ui/theme';

interface RefreshableScreenProps extends ComponentProps<typeof Screen> {
  onRefresh: () => Promise<unknown>;
}

/** A Screen with pull to refresh, whose spinner shows only for a refresh that the user started. */
export function RefreshableScreen({ onRefresh, ...props }: RefreshableScreenProps): ReactNode {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <Screen
      {...props}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={startRefresh}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
    />
  );
}
