import type { CalendarDate } from '@pcos/core';
import type { ReactNode } from 'react';
import { useToday } from '../../services/use-today';
import { Card, Divider } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { DateChip } from '../../ui/date-chips';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { FieldError } from '../../ui/text-field';

interface OpenDateRange {
  startDate: CalendarDate;
  endDate: CalendarDate | null;
}

interface DateRangeCardProps {
  range: OpenDateRange;
  /** Names the choice of no end date. */
  openEndLabel: string;
  /** Offers today as the end date in one tap. */
  canEndToday: boolean;
  error: string | undefined;
  onChange: (changes: Partial<OpenDateRange>) => unknown;
}

export function DateRangeCard(props: DateRangeCardProps): ReactNode {
  const { range, openEndLabel, canEndToday, error, onChange } = props;
  const today = useToday();
  const pickedEndDate = canEndToday && range.endDate === today ? null : range.endDate;
  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <Text variant="bodyStrong">Started</Text>
        <DateChip
          label="Start date"
          value={range.startDate}
          onChange={(startDate) => onChange({ startDate })}
        />
      </Row>
      <Divider />
      <Text variant="bodyStrong">Ended</Text>
      <Row isWrapping>
        <Chip
          role="radio"
          label={openEndLabel}
          isSelected={range.endDate === null}
          onPress={() => onChange({ endDate: null })}
        />
        {canEndToday && (
          <Chip
            role="radio"
            label="Today"
            accessibilityLabel="Ended today"
            isSelected={range.endDate === today}
            onPress={() => onChange({ endDate: today })}
          />
        )}
        <DateChip
          label="End date"
          value={pickedEndDate}
          minimumDate={range.startDate}
          isSelected={pickedEndDate !== null}
          onChange={(endDate) => onChange({ endDate })}
        />
      </Row>
      <FieldError message={error} />
    </Card>
  );
}
