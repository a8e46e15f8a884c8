import type { MealItem } from '@pcos/core';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFormatter } from '../../../format/formatter';
import { IconButton } from '../../../ui/button';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Tile } from '../../../ui/tile';
import { describeItemPortion, formatGrams } from '../describe-meal';
import { getFoodIllustration } from '../food-illustration';

interface FoodRowProps {
  item: MealItem;
  onSelect: () => void;
  /** Set for a custom food. */
  onEdit?: () => void;
}

export function FoodRow({ item, onSelect, onEdit }: FoodRowProps): ReactNode {
  const weightText = formatGrams(item.portionG, useFormatter());
  return (
    <Row gap="none">
      <Column isFlexible>
        <ListRow
          title={item.name}
          subtitle={[describeItemPortion(item), weightText].filter(Boolean).join(' · ')}
          leading={<Tile tone="meal" illustration={getFoodIllustration(item.name)} size={40} />}
          trailing={<Icon source={Plus} color="primary" />}
          onPress={onSelect}
        />
      </Column>
      {onEdit && (
        <IconButton label={`Edit ${item.name}`} icon={Pencil} color="textMuted" onPress={onEdit} />
      )}
    </Row>
  );
}
