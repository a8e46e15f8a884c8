import { isEqual } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useRecord } from '../../../account/use-records';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Overline } from '../../../ui/headers';
import { ListRow } from '../../../ui/list-row';
import { SPACING } from '../../../ui/tokens';
import { formatMealTitle } from '../describe-meal';
import { MealThumbnail } from '../meal-thumbnail';
import type { MealDraft } from './use-meal-draft';

/** Offers the foods and portions of an earlier meal, unless the analysis already equals it. */
export function SimilarMealCard({ draft }: { draft: MealDraft }): ReactNode {
  const meal = useRecord('meal', draft.similarMealId ?? undefined);
  const detectedItems = draft.detectedItems.map(({ item }) => item);
  if (!meal || isEqual(meal.items, detectedItems)) return null;
  const title = formatMealTitle(meal.items);
  return (
    <Card tone="primary" gap="none" style={{ paddingBottom: SPACING.xs }}>
      <Overline>Looks like a meal you've had</Overline>
      <ListRow
        title={title}
        subtitle="With your portions"
        leading={<MealThumbnail meal={meal} />}
        trailing={
          <Button
            label="Use"
            accessibilityLabel={`Use ${title}`}
            isCompact
            onPress={() => draft.copyItems(meal.items)}
          />
        }
      />
    </Card>
  );
}
