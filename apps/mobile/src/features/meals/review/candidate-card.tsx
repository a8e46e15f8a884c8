import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Card } from '../../../ui/card';
import { Chip } from '../../../ui/chip';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { chooseCandidate, type DraftItem } from './draft-item';
import type { MealDraft } from './use-meal-draft';

interface CandidateCardProps {
  draft: MealDraft;
  draftItem: DraftItem;
  onSearch: () => void;
}

/** Asks which food an item is, when the analyser is unsure. */
export function CandidateCard({ draft, draftItem, onSearch }: CandidateCardProps): ReactNode {
  const isOnlyItem = draft.items.length === 1;
  return (
    <Card tone="meal">
      <Column gap="xxs">
        <Text variant="section" role="heading">
          Which is it?
        </Text>
        <Text variant="caption" color="textMuted">
          We're not sure, so our best guess is first.
        </Text>
      </Column>
      <Row isWrapping>
        {draftItem.candidates.map((food) => (
          <Chip
            key={food.id}
            label={food.name}
            accessibilityLabel={`It's ${food.name}`}
            isSelected={food.id === draftItem.item.foodId}
            onPress={() => draft.updateItem(chooseCandidate(draftItem, food))}
          />
        ))}
        <Chip label="Something else" icon={Search} onPress={onSearch} />
        {!isOnlyItem && (
          <Chip label="Not in this meal" icon={X} onPress={() => draft.removeItem(draftItem.key)} />
        )}
      </Row>
    </Card>
  );
}
