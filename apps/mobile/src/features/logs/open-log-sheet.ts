import type { CalendarDate } from '@pcos/core';
import { router } from 'expo-router';
import { z } from 'zod';

export const logTabSchema = z.enum([
  'symptom',
  'period',
  'weight',
  'water',
  'supplement',
  'movement',
]);
export type LogTab = z.infer<typeof logTabSchema>;

/** Opens a new entry on `date`, by default today, or the editor of `recordId`. */
export function openLogSheet(
  params: { tab: LogTab; date?: CalendarDate } | { tab: LogTab; recordId: string },
): void {
  router.navigate({ pathname: '/log', params });
}
