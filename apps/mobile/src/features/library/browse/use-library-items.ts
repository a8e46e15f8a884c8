import type { Catalogue } from '@pcos/core';
import { compact, groupBy, partition, zip } from 'es-toolkit';
import { useMemo } from 'react';
import { useSettings } from '../../../account/settings-context';
import type { LibraryItem } from '../open-content';
import { useIsLocked } from '../use-is-locked';

/** Takes one item of each group in turn, so that the first screen shows every kind of item. */
function interleaveGroups<Item>(items: Item[], getGroup: (item: Item) => string): Item[] {
  return compact(zip(...Object.values(groupBy(items, getGroup))).flat());
}

/** Returns what the Library lists, with the items that the user can open first. */
export function useLibraryItems({ recipes, routines, lessons }: Catalogue): LibraryItem[] {
  const { hideCalories, hideWeight } = useSettings();
  const isWeightHidden = hideCalories || hideWeight;
  const isLocked = useIsLocked('library');
  return useMemo(() => {
    const items = [
      ...interleaveGroups(recipes, ({ mealTypes }) => mealTypes[0] ?? ''),
      ...interleaveGroups(routines, ({ category }) => category),
      ...lessons.filter(({ mentionsWeight }) => !(mentionsWeight && isWeightHidden)),
    ];
    return partition(items, (item) => !isLocked(item)).flat();
  }, [recipes, routines, lessons, isWeightHidden, isLocked]);
}
