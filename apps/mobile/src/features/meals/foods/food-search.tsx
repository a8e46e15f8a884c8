import plate from '@lobehub/fluent-emoji-3d/assets/1f37d-fe0f.webp';
import magnifier from '@lobehub/fluent-emoji-3d/assets/1f50d.webp';
import { getFoodKey, MAX_NAME_LENGTH, type CustomFood, type MealItem } from '@pcos/core';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecords } from '../../../account/use-records';
import { useFoodCatalogue } from '../../../services/use-food-catalogue';
import { TextButton } from '../../../ui/button';
import { ListCard } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { Overline } from '../../../ui/headers';
import { Column } from '../../../ui/layout';
import { SearchField } from '../../../ui/search-field';
import { SheetBody } from '../../../ui/sheet';
import { SCREEN_MARGIN, SPACING } from '../../../ui/tokens';
import { useLatestMeals } from '../use-latest-meals';
import { FoodRow } from './food-row';
import { collectPersonalFoods, listFoodSections } from './food-sections';

const FIRST_SEARCH_STATE = {
  illustration: plate,
  title: 'What did you have?',
  message: 'Try a food or a dish, like porridge or chicken curry. Search works offline too.',
};
const NO_MATCH_STATE = {
  illustration: magnifier,
  title: 'No foods found',
  message: 'Try a simpler name, or type its nutrients from the label.',
};

interface FoodSearchProps {
  onSelect: (item: MealItem) => void;
  onTypeNutrients: (name: string) => void;
  onEditCustomFood: (food: CustomFood) => void;
}

export function FoodSearch(props: FoodSearchProps): ReactNode {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const catalogue = useFoodCatalogue();
  const meals = useLatestMeals();
  const customFoods = useRecords('customFood');
  const personalFoods = useMemo(
    () => meals && customFoods && collectPersonalFoods(meals, customFoods),
    [meals, customFoods],
  );
  const sections = useMemo(
    () => personalFoods && listFoodSections(catalogue, personalFoods, deferredQuery),
    [catalogue, personalFoods, deferredQuery],
  );

  function renderRow(item: MealItem): ReactNode {
    const customFood = customFoods?.find((food) => food.id === item.foodId);
    return (
      <FoodRow
        key={getFoodKey(item)}
        item={item}
        onSelect={() => props.onSelect(item)}
        onEdit={customFood && (() => props.onEditCustomFood(customFood))}
      />
    );
  }

  const footer = (
    <TextButton
      label="Type nutrients"
      icon={PencilLine}
      onPress={() => props.onTypeNutrients(query.trim())}
    />
  );
  return (
    <>
      <View style={styles.field}>
        <SearchField
          label="Food or dish"
          placeholder="Search foods"
          autoFocus
          maxLength={MAX_NAME_LENGTH}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <SheetBody footer={footer}>
        {sections?.length === 0 && (
          <EmptyState {...(deferredQuery.trim() === '' ? FIRST_SEARCH_STATE : NO_MATCH_STATE)} />
        )}
        {sections?.map(({ title, items }) => (
          <Column key={title} gap="sm">
            <Overline>{title}</Overline>
            <ListCard>{items.map(renderRow)}</ListCard>
          </Column>
        ))}
      </SheetBody>
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.xs },
});
