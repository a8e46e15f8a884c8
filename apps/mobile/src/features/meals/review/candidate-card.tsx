import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Chip } from '../../../ui/chip';
import { chooseCandidate, listCandidates, type DraftItem } from './draft-item';
import { QuestionCard } from './question-card';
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
    <QuestionCard title="Which is it?" hint="We're not sure, so our best guess is first.">
      {listCandidates(draftItem, draft.items).map((food) => (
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
    </QuestionCard>
  );
}
