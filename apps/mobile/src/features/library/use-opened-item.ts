import { useLocalSearchParams } from 'expo-router';
import type { ContentOrigin, LibraryItem } from './open-content';
import { useIsLocked } from './use-is-locked';

interface OpenedItem<Item> {
  /** `undefined` until the content is cached; `null` when it has no such item. */
  item: Item | null | undefined;
  isLocked: boolean;
  origin: ContentOrigin;
}

/** Finds the item of the current route among `items`. */
export function useOpenedItem<Item extends LibraryItem>(
  items: readonly Item[] | undefined,
): OpenedItem<Item> {
  const parameters = useLocalSearchParams<{ contentId: string; origin?: string }>();
  const origin = parameters.origin === 'plan' ? 'plan' : 'library';
  const isLocked = useIsLocked(origin);
  const item = items && (items.find(({ id }) => id === parameters.contentId) ?? null);
  return { item, isLocked: item ? isLocked(item) : false, origin };
}
