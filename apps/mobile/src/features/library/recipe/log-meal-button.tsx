import { createRecipeMealItem, type Recipe } from '@pcos/core';
import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import { useEffect, type ReactNode } from 'react';
import { Button } from '../../../ui/button';
import { Text } from '../../../ui/text';
import { useLogMealNow } from '../../meals';

/** The button stays disabled this long after a save, so that a double tap logs one meal. */
const CONFIRMATION_DURATION_MS = 2000;

export function LogMealButton({ recipe }: { recipe: Recipe }): ReactNode {
  const mutation = useMutation({ mutationFn: useLogMealNow() });
  const { mutate: logMeal, data: isLogged = false, isPending, reset } = mutation;

  useEffect(() => {
    if (!isLogged) return;
    const timeoutId = setTimeout(reset, CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isLogged, reset]);

  return (
    <>
      <Text variant="caption" color="textMuted" isCentered>
        Adds one serving to today
      </Text>
      <Button
        label={isLogged ? 'Logged' : 'Log this meal'}
        icon={isLogged ? Check : undefined}
        isDisabled={isPending || isLogged}
        onPress={() => logMeal([createRecipeMealItem(recipe)])}
      />
    </>
  );
}
