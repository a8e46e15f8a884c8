import type { MealItem } from '@pcos/core';
import { describePortion } from '@pcos/foods/without-data';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../../format/formatter';
import { useFoodCatalogue } from '../../../services/use-food-catalogue';
import { IconButton } from '../../../ui/button';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Tile } from '../../../ui/tile';
import { SPACING } from '../../../ui/tokens';
import { formatGrams } from '../describe-meal';
import { getFoodIllustration } from '../food-illustration';
import { getItemFood } from '../get-item-food';

interface FoodRowProps {
  item: MealItem;
  onSelect: () => void;
  /** Set for a custom food. */
  onEdit?: () => void;
}

export function FoodRow({ item, onSelect, onEdit }: FoodRowProps): ReactNode {
  const weightText = formatGrams(item.portionG, useFormatter());
  const food = getItemFood(useFoodCatalogue(), item);
  const measureText = food && describePortion(food, item.portionG);
  return (
    <Row gap="none">
      <Column isFlexible>
        <ListRow
          title={item.name}
          subtitle={[weightText, measureText].filter(Boolean).join(' · ')}
          leading={<Tile tone="meal" illustration={getFoodIllustration(item.name)} size={40} />}
          trailing={<Icon source={Plus} color="primary" />}
          onPress={onSelect}
        />
      </Column>
      {onEdit && (
        <IconButton
          label={`Edit ${item.name}`}
          icon={Pencil}
          color="textMuted"
          onPress={onEdit}
          style={styles.editButton}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Aligns the pencil with the last icon of the other rows.
  editButton: { marginLeft: SPACING.sm, marginRight: -SPACING.md },
});
