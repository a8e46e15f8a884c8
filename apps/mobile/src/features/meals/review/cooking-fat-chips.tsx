import { createMealItem } from '@pcos/foods/without-data';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFoodCatalogue } from '../../../services/use-food-catalogue';
import { Chip } from '../../../ui/chip';
import { Overline } from '../../../ui/headers';
import { Column, Row } from '../../../ui/layout';
import type { MealDraft } from './use-meal-draft';

/** Each portion is one tablespoon. */
const COOKING_FATS = [
  { label: 'Oil', foodId: 'vegetable_oil', portionG: 14 },
  { label: 'Butter', foodId: 'butter', portionG: 14 },
];

/** Photos miss the fat that a meal was cooked in, so each chip adds or removes it as an item. */
export function CookingFatChips({ draft }: { draft: MealDraft }): ReactNode {
  const { getFood } = useFoodCatalogue();
  return (
    <Column gap="sm">
      <Overline>Cooked with oil or butter?</Overline>
      <Row isWrapping>
        {COOKING_FATS.map(({ label, foodId, portionG }) => {
          const food = getFood(foodId);
          const added = draft.draftItems.find(({ item }) => item.foodId === foodId);
          if (food === undefined || (draft.isFull && !added)) return null;
          return (
            <Chip
              key={foodId}
              label={label}
              accessibilityLabel={`Cooked with ${label.toLowerCase()}`}
              role="checkbox"
              icon={Plus}
              isSelected={added !== undefined}
              onPress={() =>
                added ? draft.removeItem(added.key) : draft.addItem(createMealItem(food, portionG))
              }
            />
          );
        })}
      </Row>
    </Column>
  );
}
