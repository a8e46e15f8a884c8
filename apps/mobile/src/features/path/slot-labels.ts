import type { PathTask } from '@pcos/core';

export const SLOT_LABELS: Record<PathTask['slot'], string> = {
  lesson: 'Lesson',
  workout: 'Workout',
  action: 'Action',
  breakfast: 'Breakfast',
  morning_snack: 'Morning snack',
  lunch: 'Lunch',
  afternoon_snack: 'Afternoon snack',
  dinner: 'Dinner',
};
