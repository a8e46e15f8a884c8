import {
  calendarDateSchema,
  createEntryTimeOnDate,
  createMeal,
  type Meal,
  type MealItem,
} from '@pcos/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../../services/services-context';
import { useToday } from '../../../services/use-today';
import { MealReview } from '../review/meal-review';
import { MealCapture } from './meal-capture';

/** A meal without a photo is reviewed in this route, because it is not stored until Save. */
export function CaptureScreen(): ReactNode {
  const { clock, createId } = useServices();
  const today = useToday();
  const requestedDate = calendarDateSchema.safeParse(useLocalSearchParams().date).data;
  const date = requestedDate !== undefined && requestedDate < today ? requestedDate : undefined;
  const [meal, setMeal] = useState<Meal | null>(null);

  function startMeal(items: MealItem[]): void {
    setMeal(createMeal(createId(), createEntryTimeOnDate(clock.getTime(), date), items));
  }

  if (meal) return <MealReview meal={meal} analysis={null} origin="unsaved" />;
  return <MealCapture date={date} onItemsChosen={startMeal} />;
}
