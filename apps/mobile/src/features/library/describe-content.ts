import type { Equipment, MealType, RoutineCategory, RoutineLevel } from '@pcos/core';
import type { LibraryItem } from './open-content';

export const MEAL_TYPE_LABELS: Record<MealType, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
  snack: 'Snack',
};

export const CATEGORY_LABELS: Record<RoutineCategory, string> = {
  strength: 'Strength',
  walking: 'Walking',
  mobility: 'Mobility',
  low_energy: 'Low energy',
  period: 'Period days',
  wind_down: 'Wind-down',
};

export const LEVEL_LABELS: Record<RoutineLevel, string> = {
  1: 'Gentle',
  2: 'Steady',
  3: 'Challenging',
};

export const EQUIPMENT_LABELS: Record<Equipment, string> = {
  dumbbells: 'Dumbbells',
  resistance_band: 'Resistance band',
};

/** Returns the caption of an item's card. */
export function describeItem(item: LibraryItem): string {
  const duration = `${item.minutes} min`;
  switch (item.kind) {
    case 'recipe': {
      const { fibreG } = item.nutrientsPerServing;
      return fibreG === null ? duration : `${duration} · ${Math.round(fibreG)} g fibre`;
    }
    case 'routine':
      return `${duration} · ${CATEGORY_LABELS[item.category]}`;
    case 'lesson':
      return `${duration} read`;
  }
}
