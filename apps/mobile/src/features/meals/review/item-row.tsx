import { getAdjacentPortions, type MealItem } from '@pcos/core';
import { describePortion } from '@pcos/foods/without-data';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../format/formatter';
import { Chip, ChipScroller } from '../../../ui/chip';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Stepper } from '../../../ui/stepper';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { useHasLargeText } from '../../../ui/use-has-large-text';
import { formatGrams } from '../describe-meal';
import { chooseCandidate, listCandidates, resizeDraftItem, type DraftItem } from './draft-item';

const EDIT_ICON_SIZE = 13;
/** The stepper wraps under a name that is longer, or has less room, than these. */
const MAX_INLINE_NAME_LENGTH = 32;
const MIN_NAME_WIDTH = 96;

interface ItemRowProps {
  draftItem: DraftItem;
  /** Every item of the meal. */
  items: MealItem[];
  onChange: (draftItem: DraftItem) => void;
  onEdit: () => void;
}

function Alternatives({ draftItem, items, onChange }: Omit<ItemRowProps, 'onEdit'>): ReactNode {
  const { item } = draftItem;
  const alternatives = listCandidates(draftItem, items).filter((food) => food.id !== item.foodId);
  if (alternatives.length === 0) return null;
  return (
    <View style={styles.alternatives}>
      <ChipScroller>
        <Text variant="caption" color="textMuted" aria-hidden style={styles.question}>
          Or is it
        </Text>
        {alternatives.map((food) => (
          <Chip
            key={food.id}
            label={food.name}
            accessibilityLabel={`Change ${item.name} to ${food.name}`}
            onPress={() => onChange(chooseCandidate(draftItem, food))}
          />
        ))}
      </ChipScroller>
    </View>
  );
}

export function ItemRow({ draftItem, items, onChange, onEdit }: ItemRowProps): ReactNode {
  const formatter = useFormatter();
  const { item, food, servingG } = draftItem;
  const isStacked = useHasLargeText() || item.name.length > MAX_INLINE_NAME_LENGTH;
  const { smallerG, largerG } = getAdjacentPortions(item, servingG);
  const createResizer = (portionG: number | null): (() => void) | null =>
    portionG === null ? null : () => onChange(resizeDraftItem(draftItem, portionG));
  return (
    <Column gap="sm" style={styles.row}>
      <Row isWrapping justify="space-between">
        <Touchable
          label={`Edit ${item.name}`}
          onPress={onEdit}
          style={isStacked ? styles.stackedName : styles.name}
        >
          <Text variant="bodyStrong">{item.name}</Text>
          <Row gap="xs">
            <Text variant="caption" color="textMuted">
              {(food && describePortion(food, item.portionG)) ?? 'Edit'}
            </Text>
            <Icon source={Pencil} color="textMuted" size={EDIT_ICON_SIZE} />
          </Row>
        </Touchable>
        <Stepper
          label={`portion of ${item.name}`}
          valueText={formatGrams(item.portionG, formatter)}
          onDecrease={createResizer(smallerG)}
          onIncrease={createResizer(largerG)}
        />
      </Row>
      {draftItem.isConfident && (
        <Alternatives draftItem={draftItem} items={items} onChange={onChange} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  name: { flexGrow: 1, flexBasis: MIN_NAME_WIDTH },
  stackedName: { width: '100%' },
  // Clips the scroller at the edges of the card.
  alternatives: {
    overflow: 'hidden',
    marginHorizontal: -SPACING.lg,
    paddingHorizontal: SPACING.lg,
  },
  question: { alignSelf: 'center' },
});
