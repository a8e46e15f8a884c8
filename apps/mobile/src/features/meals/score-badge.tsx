import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSettings } from '../../account/settings-context';
import { Badge } from '../../ui/badge';

/** Renders nothing when the user hides the meal score. */
export function ScoreBadge({ score }: { score: number }): ReactNode {
  if (useSettings().hideMealScore) return null;
  return (
    <View accessible role="img" aria-label={`Meal score ${score}`}>
      <Badge label={String(score)} />
    </View>
  );
}
