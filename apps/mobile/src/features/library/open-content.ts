import type { Lesson, Recipe, Routine } from '@pcos/core';
import { router } from 'expo-router';

export type LibraryItem = Recipe | Routine | Lesson;

/** From a `plan`, Path access alone unlocks a premium recipe or routine. */
export type ContentOrigin = 'library' | 'plan';

export function openContent(
  { kind, id }: Pick<LibraryItem, 'kind' | 'id'>,
  origin: ContentOrigin,
): void {
  router.push({ pathname: `/${kind}/[contentId]`, params: { contentId: id, origin } });
}
