import type { Catalogue } from '@pcos/core';
import { useDeferredValue, useMemo, useState } from 'react';
import { useProfile } from '../../../account/profile-context';
import { DIETS } from '../../preferences';
import type { LibraryItem } from '../open-content';
import { useFavouriteIds } from '../use-favourite-ids';
import { searchItems } from './search-items';
import { applyTagFilters, listTagFilters, type TagFilter } from './tag-filters';
import { useLibraryItems } from './use-library-items';

export const SECTIONS = [
  { id: 'recipe', label: 'Recipes' },
  { id: 'routine', label: 'Routines' },
  { id: 'favourite', label: 'Favourites' },
  { id: 'lesson', label: 'Lessons' },
] as const;
type SectionId = (typeof SECTIONS)[number]['id'];

export interface LibraryBrowser {
  query: string;
  setQuery: (query: string) => void;
  sectionId: SectionId;
  setSectionId: (sectionId: SectionId) => void;
  /** The filters of the current section. */
  filters: (TagFilter & { isSelected: boolean })[];
  selectFilters: (labels: string[], isSelected: boolean) => void;
  /** Returns a section's items that match the query and its selected filters. */
  listResults: (sectionId: SectionId) => LibraryItem[];
}

export function useLibraryBrowser(catalogue: Catalogue): LibraryBrowser {
  const { dietPreferences } = useProfile();
  const favouriteIds = useFavouriteIds();
  const items = useLibraryItems(catalogue);
  const [query, setQuery] = useState('');
  const [sectionId, setSectionId] = useState<SectionId>('recipe');
  // Holds only the user's changes, so that a diet chosen later in Profile is selected too.
  const [selections, setSelections] = useState<Record<string, boolean>>({});

  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(
    () => searchItems(items, catalogue.ingredients, deferredQuery),
    [items, catalogue.ingredients, deferredQuery],
  );
  const dietLabels = dietPreferences.map((diet) => DIETS[diet].title);
  const allFilters = listTagFilters(dietPreferences).map((filter) => ({
    ...filter,
    isSelected: selections[filter.label] ?? dietLabels.includes(filter.label),
  }));

  function selectFilters(labels: string[], isSelected: boolean): void {
    setSelections({
      ...selections,
      ...Object.fromEntries(labels.map((label) => [label, isSelected])),
    });
  }

  function listResults(id: SectionId): LibraryItem[] {
    if (id === 'favourite') return matches.filter((item) => favouriteIds.includes(item.id));
    return applyTagFilters(
      matches.filter(({ kind }) => kind === id),
      allFilters.filter(({ kind, isSelected }) => kind === id && isSelected),
    );
  }

  const filters = allFilters.filter(({ kind }) => kind === sectionId);
  return { query, setQuery, sectionId, setSectionId, filters, selectFilters, listResults };
}
