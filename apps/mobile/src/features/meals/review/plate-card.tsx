import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { Chip } from '../../../ui/chip';
import { findSameFood } from './draft-item';
import { listPlateOptions } from './plate-options';
import { QuestionCard } from './question-card';
import type { MealDraft } from './use-meal-draft';

/** Lists the foods in the photo and their alternatives, so that one tap adds or removes each. */
export function PlateCard(props: { draft: MealDraft; onSearch: () => void }): ReactNode {
  const { draft, onSearch } = props;
  const options = listPlateOptions(draft.detectedItems, draft.draftItems);
  if (options.length === 0) return null;
  return (
    <QuestionCard title="What's on your plate?" hint="Tap a food to add it or leave it out.">
      {options.map((option) => {
        const included = findSameFood(draft.draftItems, option.item);
        return (
          <Chip
            key={option.key}
            role="checkbox"
            label={option.item.name}
            icon={Plus}
            isSelected={included !== undefined}
            onPress={() => (included ? draft.removeItem(included.key) : draft.addDraftItem(option))}
          />
        );
      })}
      {!draft.isFull && <Chip label="Another food" icon={Search} onPress={onSearch} />}
    </QuestionCard>
  );
}
