import bowl from '@lobehub/fluent-emoji-3d/assets/1f963.webp';
import { listRecentMeals, type MealItem } from '@pcos/core';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useFormatter } from '../../../format/formatter';
import { ListCard } from '../../../ui/card';
import { EmptyCard } from '../../../ui/empty-state';
import { SectionHeader } from '../../../ui/headers';
import { Icon } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { describeProteinAndFibre, formatMealTitle } from '../describe-meal';
import { MealThumbnail } from '../meal-thumbnail';
import { useLatestMeals } from '../use-latest-meals';

const MAX_ROW_COUNT = 12;

export function RecentMeals({ onRepeat }: { onRepeat: (items: MealItem[]) => void }): ReactNode {
  const formatter = useFormatter();
  const latestMeals = useLatestMeals();
  if (latestMeals === undefined) return null;
  const meals = listRecentMeals(latestMeals).slice(0, MAX_ROW_COUNT);
  return (
    <>
      <SectionHeader title="Have it again" />
      {meals.length === 0 ? (
        <EmptyCard
          illustration={bowl}
          title="No recent meals yet"
          message="Meals you log will wait here, ready to repeat."
        />
      ) : (
        <ListCard>
          {meals.map((meal) => (
            <ListRow
              key={meal.id}
              title={formatMealTitle(meal.items)}
              subtitle={describeProteinAndFibre(meal.items, formatter).join(' · ')}
              accessibilityLabel={`Repeat ${formatMealTitle(meal.items)}`}
              leading={<MealThumbnail meal={meal} />}
              trailing={<Icon source={Repeat} color="primary" />}
              onPress={() => onRepeat(meal.items)}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
