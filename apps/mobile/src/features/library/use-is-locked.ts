import { useCallback } from 'react';
import { useHasAccess } from '../../account/entitlements';
import type { ContentOrigin, LibraryItem } from './open-content';

/** Returns a function that tells whether the user's entitlements leave an item locked. */
export function useIsLocked(origin: ContentOrigin): (item: LibraryItem) => boolean {
  const hasPath = useHasAccess('path');
  const canOpenPremium = useHasAccess('premium_content') || (origin === 'plan' && hasPath);
  return useCallback(
    (item) => (item.kind === 'lesson' ? !hasPath : item.isPremium && !canOpenPremium),
    [hasPath, canOpenPremium],
  );
}
