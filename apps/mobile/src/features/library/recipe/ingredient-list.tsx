import { formatQuantity, type Ingredient, type RecipeIngredient } from '@pcos/core';
import { compact, xor } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { formatCount } from '../../../format/format-count';
import { ListCard } from '../../../ui/card';
import { CheckMark } from '../../../ui/check-mark';
import { Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Stepper } from '../../../ui/stepper';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';

const MAX_SERVING_COUNT = 12;

const servingCountSchema = z.coerce.number().int().min(1).max(MAX_SERVING_COUNT);

interface IngredientListProps {
  lines: RecipeIngredient[];
  ingredients: Ingredient[];
  /** The number of servings that the quantities in `lines` make. */
  baseServingCount: number;
}

export function IngredientList({
  lines,
  ingredients,
  baseServingCount,
}: IngredientListProps): ReactNode {
  const requestedCount = servingCountSchema.safeParse(useLocalSearchParams().servingCount).data;
  const [servingCount, setServingCount] = useState(requestedCount ?? baseServingCount);
  const [checkedIndexes, setCheckedIndexes] = useState<number[]>([]);
  return (
    <>
      <Row isWrapping justify="space-between" style={{ paddingTop: SPACING.xs }}>
        <Text variant="section" role="heading">
          Ingredients
        </Text>
        <Stepper
          label="servings"
          valueText={formatCount(servingCount, 'serving')}
          onDecrease={servingCount > 1 ? () => setServingCount(servingCount - 1) : null}
          onIncrease={
            servingCount < MAX_SERVING_COUNT ? () => setServingCount(servingCount + 1) : null
          }
        />
      </Row>
      <ListCard>
        {lines.map(({ ingredientId, quantity, preparation }, index) => {
          const ingredient = ingredients.find(({ id }) => id === ingredientId);
          if (!ingredient) throw new Error(`Unknown ingredientId "${ingredientId}"`);
          const amount = formatQuantity(
            (quantity * servingCount) / baseServingCount,
            ingredient.unit,
          );
          const isChecked = checkedIndexes.includes(index);
          return (
            <ListRow
              key={index}
              role="checkbox"
              aria-checked={isChecked}
              accessibilityLabel={compact([ingredient.name, amount, preparation]).join(', ')}
              title={ingredient.name}
              subtitle={preparation ?? undefined}
              leading={<CheckMark isChecked={isChecked} />}
              trailing={
                <Text variant="label" color="primary">
                  {amount}
                </Text>
              }
              onPress={() => setCheckedIndexes(xor(checkedIndexes, [index]))}
            />
          );
        })}
      </ListCard>
    </>
  );
}
