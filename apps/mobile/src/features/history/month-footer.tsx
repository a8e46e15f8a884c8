import calendarIllustration from '@lobehub/fluent-emoji-3d/assets/1f5d3-fe0f.webp';
import { FREE_HISTORY_DAY_COUNT, type CalendarDate } from '@pcos/core';
import type { ReactNode } from 'react';
import { useFormatter } from '../../format/formatter';
import { Button } from '../../ui/button';
import { EmptyCard } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { SPACING } from '../../ui/tokens';
import { LockedCard } from '../paywall';
import { addMonths, getMonth, type Month } from './calendar-month';

interface MonthFooterProps {
  month: Month;
  /** `null` when no day is locked. */
  earliestDate: CalendarDate | null;
  /** Set when the month's list is empty: what it has none of. */
  missingNoun: string | null;
  onMonthChange: (month: Month) => void;
}

/** Ends a month's list with the way further back: the previous month, or the lock. */
export function MonthFooter(props: MonthFooterProps): ReactNode {
  const { month, earliestDate, missingNoun, onMonthChange } = props;
  const { formatDate } = useFormatter();
  const previousMonth = addMonths(month, -1);
  return (
    <Column gap="md" style={{ paddingTop: SPACING.md }}>
      {missingNoun !== null && (
        <EmptyCard
          illustration={calendarIllustration}
          title={`No ${missingNoun} to show for ${formatDate(`${month}-01`, 'month')}`}
          message="Tap a past day to add something to it."
        />
      )}
      {earliestDate !== null && previousMonth < getMonth(earliestDate) ? (
        <LockedCard
          placement="history_locked"
          title="Older days open with Premium"
          message={`You can see the last ${FREE_HISTORY_DAY_COUNT} days. Everything before them is kept safe.`}
        />
      ) : (
        <Button
          label={`Show ${formatDate(`${previousMonth}-01`, 'month')}`}
          variant="outlined"
          onPress={() => onMonthChange(previousMonth)}
        />
      )}
    </Column>
  );
}
