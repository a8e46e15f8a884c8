import lockIllustration from '@lobehub/fluent-emoji-3d/assets/1f512.webp';
import { FREE_HISTORY_DAY_COUNT } from '@pcos/core';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/empty-state';
import { SheetBody } from '../../ui/sheet';
import { openPaywall } from '../paywall';

/** Replaces the editor of a record whose date is locked. */
export function LockedEntryNotice(): ReactNode {
  return (
    <SheetBody>
      <EmptyState
        illustration={lockIllustration}
        title={`This entry is over ${FREE_HISTORY_DAY_COUNT} days old`}
        message="It's kept safe, and Premium opens it."
        action={{ label: 'See plans', onPress: () => openPaywall('history_locked') }}
      />
    </SheetBody>
  );
}
