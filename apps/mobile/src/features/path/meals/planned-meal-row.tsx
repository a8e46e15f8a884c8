import type { ScheduledMeal } from '@pcos/core';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { IconButton } from '../../../ui/button';
import { Column, Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Tile } from '../../../ui/tile';
import { SPACING } from '../../../ui/tokens';
import { openContent } from '../../library';
import { ContentTile } from '../content-tile';
import { SLOT_LABELS } from '../slot-labels';

function listDetails({ recipe, leftoverRole, servingCount }: ScheduledMeal): string[] {
  if (recipe === null) return ['No recipe fits'];
  if (leftoverRole === 'is_leftovers') return ["Last night's leftovers"];
  const duration = `${recipe.minutes} min`;
  if (leftoverRole === 'makes_leftovers') return [duration, 'Cook double'];
  if (recipe.isMadeAhead) return ['Make the night before'];
  return servingCount > 1 ? [duration, `${servingCount} servings`] : [duration];
}

export function PlannedMealRow(props: { meal: ScheduledMeal; onSwap: () => void }): ReactNode {
  const { slot, recipe, servingCount, leftoverRole } = props.meal;
  const cookedServingCount = leftoverRole === null ? servingCount : 2 * servingCount;
  const subtitle = [SLOT_LABELS[slot], ...listDetails(props.meal)].join(' · ');
  if (recipe === null) {
    const tile = <Tile tone="meal" icon={Utensils} />;
    return <ListRow title="Your own choice" subtitle={subtitle} leading={tile} />;
  }
  return (
    <Row gap="none">
      <Column isFlexible>
        <ListRow
          title={recipe.title}
          subtitle={subtitle}
          leading={<ContentTile illustration={recipe.illustration} />}
          trailing={null}
          onPress={() => openContent(recipe, 'plan', cookedServingCount)}
        />
      </Column>
      <IconButton
        label={`Swap ${SLOT_LABELS[slot].toLowerCase()}`}
        icon={ArrowLeftRight}
        color="primary"
        onPress={props.onSwap}
        style={{ marginRight: -SPACING.sm }}
      />
    </Row>
  );
}
