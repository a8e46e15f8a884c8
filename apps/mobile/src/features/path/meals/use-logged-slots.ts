import type { MealSlot, ScheduledDay } from '@pcos/core';
import { useIsFocused } from 'expo-router';
import { useRecords } from '../../../account/use-records';

/** Returns the slots of `day` whose recipe is in a meal of that date. An item fills one slot. */
export function useLoggedSlots({ date, meals }: ScheduledDay): MealSlot[] {
  const dateRange = { startDate: date, endDate: date };
  const loggedMeals = useRecords('meal', { dateRange }, { isPaused: !useIsFocused() }) ?? [];
  // While another date loads, `loggedMeals` still holds the previous one.
  const items = loggedMeals.filter((meal) => meal.localDate === date).flatMap((meal) => meal.items);
  return meals
    .filter(({ recipe }, index) => {
      const loggedCount = items.filter(({ name }) => name === recipe?.title).length;
      const earlierCount = meals.slice(0, index).filter((meal) => meal.recipe === recipe).length;
      return loggedCount > earlierCount;
    })
    .map(({ slot }) => slot);
}
