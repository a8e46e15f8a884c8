import { FREE_HISTORY_DAY_COUNT, type CalendarDate } from '@pcos/core';
import type { ReactNode } from 'react';
import { Text } from '../../ui/text';
import { REDUCED_FONT_SCALE } from '../../ui/tokens';
import { useHistoryLock } from './use-history-lock';

/** Says before a save that the user cannot open an entry on `date` again. Otherwise nothing. */
export function LockedDateHint({ date }: { date: CalendarDate }): ReactNode {
  const { isDateLocked } = useHistoryLock();
  if (!isDateLocked(date)) return null;
  return (
    <Text
      variant="caption"
      color="textMuted"
      aria-live="polite"
      maxFontSizeMultiplier={REDUCED_FONT_SCALE}
    >
      This is over {FREE_HISTORY_DAY_COUNT} days ago. It will be kept, and opens again with Premium.
    </Text>
  );
}
