import type { Lesson, Recipe, Routine } from '@pcos/core';
import { router } from 'expo-router';

export type LibraryItem = Recipe | Routine | Lesson;

/** From a `plan`, Path access alone unlocks a premium recipe or routine. */
export type ContentOrigin = 'library' | 'plan';

/** A recipe opens at `servingCount`, by default the number that it is written for. */
export function openContent(
  { kind, id }: Pick<LibraryItem, 'kind' | 'id'>,
  origin: ContentOrigin,
  servingCount?: number,
): void {
  const params = { contentId: id, origin, servingCount };
  router.push({ pathname: `/${kind}/[contentId]`, params });
}
