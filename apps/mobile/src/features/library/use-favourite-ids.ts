import { useRecords } from '../../account/use-records';

/** Returns the content IDs that the user has saved; empty until SQLite answers. */
export function useFavouriteIds(): string[] {
  return (useRecords('favourite') ?? []).map(({ contentId }) => contentId);
}
