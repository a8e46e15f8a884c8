import { createRecipeMealItem, type Recipe, type ScheduledMeal } from '@pcos/core';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Badge } from '../../../ui/badge';
import { IconButton } from '../../../ui/button';
import { Column } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Tile } from '../../../ui/tile';
import { SPACING } from '../../../ui/tokens';
import { useHasLargeText } from '../../../ui/use-has-large-text';
import { openContent } from '../../library';
import { useExclusiveAction } from '../../logs';
import { useLogMealNow } from '../../meals';
import { ContentTile } from '../content-tile';
import { PlanRow } from '../plan-row';
import { SLOT_LABELS } from '../slot-labels';

/** In a narrower window, a tile and two controls would leave the title a few letters a line. */
const MIN_WINDOW_WIDTH_WITH_TILE = 360;

interface PlannedMealRowProps {
  meal: ScheduledMeal;
  isToday: boolean;
  isLogged: boolean;
  swapButton: ReactNode;
}

function listDetails({ recipe, leftoverRole, servingCount }: ScheduledMeal): string[] {
  if (recipe === null) return ['No recipe fits'];
  if (leftoverRole === 'is_leftovers') return ["Last night's leftovers"];
  const duration = `${recipe.minutes} min`;
  if (leftoverRole === 'makes_leftovers') return [duration, 'Cook double'];
  if (recipe.isMadeAhead) return ['Make the night before'];
  return servingCount > 1 ? [duration, `${servingCount} servings`] : [duration];
}

function LogButton({ meal, recipe }: { meal: ScheduledMeal; recipe: Recipe }): ReactNode {
  const logMealNow = useLogMealNow();
  const logMeal = useExclusiveAction(() =>
    logMealNow([createRecipeMealItem(recipe, meal.servingCount)]),
  );
  return (
    <IconButton
      label={`Log ${SLOT_LABELS[meal.slot].toLowerCase()}`}
      icon={Plus}
      color="primary"
      onPress={logMeal}
    />
  );
}

export function PlannedMealRow(props: PlannedMealRowProps): ReactNode {
  const { meal, isToday, isLogged, swapButton } = props;
  const { slot, recipe, servingCount, leftoverRole } = meal;
  const { width } = useWindowDimensions();
  const hasTile = useHasLargeText() || width >= MIN_WINDOW_WIDTH_WITH_TILE;
  const subtitle = [SLOT_LABELS[slot], ...listDetails(meal)].join(' · ');
  if (recipe === null) {
    const tile = hasTile && <Tile tone="meal" icon={Utensils} />;
    const logOwnMeal = isToday ? () => router.push('/meal/capture') : undefined;
    return (
      <ListRow title="Your own choice" subtitle={subtitle} leading={tile} onPress={logOwnMeal} />
    );
  }

  const cookedServingCount = leftoverRole === null ? servingCount : 2 * servingCount;
  return (
    <PlanRow
      title={recipe.title}
      subtitle={subtitle}
      leading={hasTile && <ContentTile illustration={recipe.illustration} />}
      onPress={() => openContent(recipe, 'plan', cookedServingCount)}
    >
      {isLogged ? (
        <Column style={{ paddingHorizontal: SPACING.sm }}>
          <Badge label="Logged" />
        </Column>
      ) : (
        <>
          {swapButton}
          {isToday && <LogButton meal={meal} recipe={recipe} />}
        </>
      )}
    </PlanRow>
  );
}
